import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ActivityRow from '../components/ActivityRow';
import AppText from '../components/AppText';
import EmptyState from '../components/EmptyState';
import PlanRow from '../components/PlanRow';
import QueryFallback from '../components/QueryFallback';
import QuickRunCard from '../components/QuickRunCard';
import TabScreen from '../components/TabScreen';
import TextButton from '../components/TextButton';
import {useRuntime} from '../contexts/RuntimeContext';
import type {Plan} from '../domain/plans/plan';
import {convertPlan, createQuickRunPlan} from '../domain/plans/workout';
import {useAppNavigation} from '../navigation/routes';
import {useAppSelector} from '../store/hooks';
import {useGetLastActivityQuery, useGetPlansQuery} from '../store/queries';
import {sharedStyles, spacing} from '../theme';
import {useAsyncAction} from './hooks/useAsyncAction';
import {useIsPremium, usePremiumGate} from './hooks/usePremium';

const HomeScreen = (): ReactElement => {
  const {preRunTask} = useRuntime();
  const navigation = useAppNavigation();
  const profile = useAppSelector(state => state.profile);
  const isPremium = useIsPremium();
  const runWithPremium = usePremiumGate();
  const plansQuery = useGetPlansQuery();
  const lastActivityQuery = useGetLastActivityQuery();
  const {data: plans} = plansQuery;
  const {data: lastActivity} = lastActivityQuery;

  const [prepareRun] = useAsyncAction(
    preRunTask.prepareRun,
    "Couldn't start the run. Try again.",
  );

  const handleStart = (plan: Plan) =>
    plan.type === 'interval'
      ? runWithPremium(() => prepareRun(plan))
      : prepareRun(plan);

  return (
    <TabScreen title="Ready to run?">
      <QuickRunCard
        plan={createQuickRunPlan(profile)}
        isVoiceOn={profile.voiceOn}
        onPress={prepareRun}
      />

      <View style={styles.sectionHeader}>
        <AppText variant="heading" role="heading" style={sharedStyles.fill}>
          Your plans
        </AppText>
        <TextButton
          icon="plus"
          label="New plan"
          onPress={() => navigation.navigate('PlanEditor', {})}
        />
      </View>
      {plans === undefined && (
        <QueryFallback subject="your plans" query={plansQuery} />
      )}
      {plans?.length === 0 && (
        <EmptyState
          icon="clipboard-list"
          message="No plans yet – create one or start a quick run."
        />
      )}
      {plans?.map(plan => (
        <PlanRow
          key={plan.id}
          plan={convertPlan(plan, profile.unit)}
          isLocked={plan.type === 'interval' && !isPremium}
          onEdit={() => navigation.navigate('PlanEditor', {plan})}
          onStart={() => handleStart(plan)}
        />
      ))}

      <AppText variant="heading" role="heading">
        Last run
      </AppText>
      {lastActivity === undefined && (
        <QueryFallback subject="your last run" query={lastActivityQuery} />
      )}
      {lastActivity === null && (
        <EmptyState
          icon="person-running"
          message="No runs yet. Your first is one tap away."
        />
      )}
      {lastActivity && (
        <ActivityRow
          activity={lastActivity}
          unit={profile.unit}
          onPress={() =>
            navigation.navigate('ActivityDetail', {activityId: lastActivity.id})
          }
        />
      )}
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  sectionHeader: {...sharedStyles.row, marginVertical: -spacing.sm},
});

export default HomeScreen;
