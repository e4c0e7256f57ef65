import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import ActivityDetailScreen from '../screens/ActivityDetailScreen';
import ActivityEditorScreen from '../screens/ActivityEditorScreen';
import InterruptedRunScreen from '../screens/InterruptedRunScreen';
import LegalScreen from '../screens/legal/LegalScreen';
import LiveRunScreen from '../screens/LiveRunScreen';
import LoadingScreen from '../screens/LoadingScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import PlanEditorScreen from '../screens/planEditor/PlanEditorScreen';
import PreRunScreen from '../screens/preRun/PreRunScreen';
import RunSummaryScreen from '../screens/RunSummaryScreen';
import {useAppSelector} from '../store/hooks';
import {selectRunPhase} from '../store/selectors';
import type {RouteParams} from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * The run's phase decides which screens exist, and the first of them shows.
 * So the screen follows the run, also when it changes with no React tree mounted.
 */
const RootNavigator = (): ReactElement => {
  const isReady = useAppSelector(state => state.launch === 'ready');
  const isOnboarded = useAppSelector(state => state.profile.onboarded);
  const runPhase = useAppSelector(selectRunPhase);
  const phase = runPhase === 'idle' && !isOnboarded ? 'onboarding' : runPhase;

  if (!isReady) {
    return <LoadingScreen />;
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {phase === 'onboarding' && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {phase === 'preRun' && (
        <Stack.Screen name="PreRun" component={PreRunScreen} />
      )}
      {phase === 'live' && (
        <Stack.Screen name="LiveRun" component={LiveRunScreen} />
      )}
      {phase === 'interrupted' && (
        <Stack.Screen name="InterruptedRun" component={InterruptedRunScreen} />
      )}
      {phase === 'finished' && (
        <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
      )}
      {(phase === 'idle' || phase === 'finished') && (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{animationTypeForReplace: 'pop'}}
          />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen
            name="ActivityDetail"
            component={ActivityDetailScreen}
          />
          <Stack.Screen
            name="ActivityEditor"
            component={ActivityEditorScreen}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{animation: 'slide_from_bottom'}}
          />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};

export default RootNavigator;
