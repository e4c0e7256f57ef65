import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import QueryFallback from '../components/QueryFallback';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TotalsRow from '../components/TotalsRow';
import {formatStartTime} from '../domain/startTime';
import type {RouteProps} from '../navigation/routes';
import {removeActivity} from '../store/activityThunks';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useGetActivityReportQuery} from '../store/queries';
import {selectUnit} from '../store/selectors';
import {useConfirmedAction} from './hooks/useConfirmedAction';
import ActivityAnalysis from './sections/ActivityAnalysis';

const ActivityDetailScreen = ({
  route,
  navigation,
}: RouteProps<'ActivityDetail'>): ReactElement => {
  const {activityId} = route.params;
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  const reportQuery = useGetActivityReportQuery(activityId);
  const report = reportQuery.data;

  const [handleDelete] = useConfirmedAction(
    async () => {
      await dispatch(removeActivity(activityId));
      navigation.goBack();
    },
    {
      title: 'Delete this run?',
      message: "Its splits, notes and summary go with it. You can't undo this.",
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      failureMessage: "Couldn't delete the run. Try again.",
    },
  );

  if (!report) {
    return (
      <Screen
        header={<ScreenHeader title="Activity" onBack={navigation.goBack} />}>
        <QueryFallback subject="this run" query={reportQuery} />
      </Screen>
    );
  }

  const {activity} = report;
  return (
    <Screen
      header={
        <ScreenHeader title="Activity" onBack={navigation.goBack}>
          <IconButton
            icon="pen"
            label="Edit name and notes"
            onPress={() => navigation.navigate('ActivityEditor', {activity})}
          />
        </ScreenHeader>
      }>
      <View>
        <AppText variant="heading" role="heading">
          {activity.name}
        </AppText>
        <AppText variant="caption">{formatStartTime(activity)}</AppText>
      </View>
      <TotalsRow activity={activity} unit={unit} appearance="tile" />
      {activity.notes !== '' && (
        <Card title="Notes">
          <AppText selectable>{activity.notes}</AppText>
        </Card>
      )}
      <ActivityAnalysis report={report} />
      <Button tone="plainDanger" label="Delete run" onPress={handleDelete} />
    </Screen>
  );
};

export default ActivityDetailScreen;
