import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Activity} from '../domain/activity';
import type {Plan} from '../domain/plans/plan';

export type RouteParams = {
  Onboarding: undefined;
  Tabs: undefined;
  PlanEditor: {plan?: Plan};
  PreRun: undefined;
  LiveRun: undefined;
  InterruptedRun: undefined;
  RunSummary: undefined;
  ActivityDetail: {activityId: string};
  ActivityEditor: {activity: Activity};
  Paywall: undefined;
  Legal: {document: 'terms' | 'privacy'};
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<RouteParams>
>;
