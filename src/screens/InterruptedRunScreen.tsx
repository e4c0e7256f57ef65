import type {ReactElement} from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import MessageScreen from '../components/MessageScreen';
import TextButton from '../components/TextButton';
import TotalsRow from '../components/TotalsRow';
import {useRuntime} from '../contexts/RuntimeContext';
import {formatStartTime} from '../domain/startTime';
import {useAppSelector} from '../store/hooks';
import {selectRunReport} from '../store/selectors';
import {colors} from '../theme';
import {useAsyncAction} from './hooks/useAsyncAction';
import {useSaveOrDiscardRun} from './hooks/useSaveOrDiscardRun';
import LocationAccessNotice from './sections/LocationAccessNotice';

const InterruptedRunScreen = (): ReactElement | null => {
  const {recordingTask} = useRuntime();
  const activity = useAppSelector(selectRunReport)?.activity;
  const {saveRun, discardRun} = useSaveOrDiscardRun();
  const [handleResume] = useAsyncAction(
    recordingTask.resumeInterruptedRun,
    "Couldn't resume the run. Try again, or save it.",
  );

  if (!activity) {
    return null;
  }

  return (
    <MessageScreen
      icon="person-running"
      title="Resume or save"
      message="Evenstride closed during your run. Everything up to then is here.">
      <TotalsRow activity={activity} unit={activity.unit} appearance="inline" />
      <AppText variant="caption" isCentered>
        {formatStartTime(activity)}
      </AppText>
      <LocationAccessNotice onRetry={handleResume} />
      <Button label="Resume" onPress={handleResume} />
      <Button label="Save" tone="tinted" onPress={() => saveRun(activity.id)} />
      <TextButton
        label="Discard"
        color={colors.danger}
        onPress={() => discardRun(activity.id)}
      />
    </MessageScreen>
  );
};

export default InterruptedRunScreen;
