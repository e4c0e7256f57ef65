import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TotalsRow from '../components/TotalsRow';
import {isShortRun} from '../domain/run/runTotals';
import {useAppSelector} from '../store/hooks';
import {selectRunReport} from '../store/selectors';
import {sharedStyles} from '../theme';
import {useSaveOrDiscardRun} from './hooks/useSaveOrDiscardRun';
import ActivityAnalysis from './sections/ActivityAnalysis';
import DefaultPaceOffer from './sections/DefaultPaceOffer';

const RunSummaryScreen = (): ReactElement | null => {
  const report = useAppSelector(selectRunReport);
  const isWriteFailing = useAppSelector(
    state => state.recording?.isWriteFailing,
  );
  const {saveRun, discardRun, isSaving} = useSaveOrDiscardRun();

  if (!report) {
    return null;
  }

  const {activity} = report;
  const isShort = isShortRun(activity);
  const saveAction = {
    label: 'Save',
    isBusy: isSaving,
    onPress: () => saveRun(activity.id),
  };
  const discardAction = {
    label: 'Discard',
    isDisabled: isSaving,
    onPress: () => discardRun(activity.id),
  };

  return (
    <Screen
      header={<ScreenHeader title="Run summary" />}
      footer={
        <View style={sharedStyles.columns}>
          <Button
            {...(isShort ? saveAction : discardAction)}
            tone="plain"
            style={styles.secondaryAction}
          />
          <Button
            {...(isShort ? discardAction : saveAction)}
            style={styles.defaultAction}
          />
        </View>
      }>
      <TotalsRow activity={activity} unit={activity.unit} appearance="tile" />
      {isWriteFailing && (
        <Notice
          title="This run isn't stored yet"
          message="Your phone may be out of storage. Keep Evenstride running, free up some space, then tap Save."
        />
      )}
      {isShort && (
        <Notice
          icon="circle-info"
          title="That was a very short run"
          message="Started by accident? Discard it. You can still save it if you like."
        />
      )}
      <DefaultPaceOffer activity={activity} />
      <ActivityAnalysis report={report} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  secondaryAction: {flex: 2},
  defaultAction: {flex: 3},
});

export default RunSummaryScreen;
