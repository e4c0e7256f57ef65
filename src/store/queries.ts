import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {
  type ActivityFilter,
  loadActivities,
  loadActivityReport,
  loadTrackSamples,
  loadTrendActivities,
} from '../database/activityRepository';
import {
  type AiSummary,
  createFailedOutcome,
  loadAiSummary,
} from '../database/aiSummaryRepository';
import {loadPlans} from '../database/planRepository';
import type {Activity, ActivityReport} from '../domain/activity';
import {
  calculatePaceSeries,
  getBucketSec,
  type PaceSample,
} from '../domain/paceSeries';
import type {Plan} from '../domain/plans/plan';
import {getStartDate} from '../domain/startTime';
import {
  calculateWeekTotals,
  TREND_LOOKBACK_MS,
  type WeekTotals,
} from '../domain/trends';
import type {Dependencies} from './dependencies';

const ACTIVITY_PAGE_SIZE = 50;

type Loader = (dependencies: Dependencies) => Promise<unknown>;

const runLoader: BaseQueryFn<Loader, unknown, string> = async (
  load,
  {extra},
) => {
  try {
    return {data: await load(extra as Dependencies)};
  } catch (error) {
    return {error: String(error)};
  }
};

/** The cached reads of the database. A thunk that writes invalidates their tags. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runLoader,
  tagTypes: ['Plans', 'Activities', 'AiSummaries', 'Today'],
  endpoints: build => ({
    getPlans: build.query<Plan[], void>({
      query:
        () =>
        ({database}) =>
          loadPlans(database),
      providesTags: ['Plans'],
    }),
    getActivities: build.infiniteQuery<Activity[], ActivityFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _, lastOffset) =>
          lastPage.length === ACTIVITY_PAGE_SIZE
            ? lastOffset + ACTIVITY_PAGE_SIZE
            : null,
      },
      query:
        ({queryArg: filter, pageParam: offset}) =>
        ({database}) =>
          loadActivities(database, {filter, offset, limit: ACTIVITY_PAGE_SIZE}),
      providesTags: ['Activities'],
    }),
    getLastActivity: build.query<Activity | null, void>({
      query:
        () =>
        async ({database}) => {
          const [activity] = await loadActivities(database, {
            filter: 'all',
            offset: 0,
            limit: 1,
          });
          return activity ?? null;
        },
      providesTags: ['Activities'],
    }),
    getWeekTotals: build.query<WeekTotals[], ActivityFilter>({
      query:
        filter =>
        async ({database, clock}) => {
          const wallMs = clock.getWallMs();
          const today = getStartDate({
            startedAtMs: wallMs,
            utcOffsetMinutes: clock.getUtcOffsetMinutes(),
          });
          const activities = await loadTrendActivities(
            database,
            filter,
            wallMs - TREND_LOOKBACK_MS,
          );
          return calculateWeekTotals(activities, today);
        },
      providesTags: ['Activities', 'Today'],
    }),
    getActivityReport: build.query<ActivityReport, string>({
      query:
        activityId =>
        ({database}) =>
          loadActivityReport(database, activityId),
      providesTags: ['Activities'],
    }),
    getPaceSeries: build.query<
      PaceSample[],
      Pick<Activity, 'id' | 'type' | 'movingSec' | 'unit'>
    >({
      query:
        ({id, type, movingSec, unit}) =>
        async ({database}) =>
          calculatePaceSeries(
            await loadTrackSamples(database, id, getBucketSec(movingSec, type)),
            unit,
          ),
      providesTags: ['Activities'],
    }),
    getAiSummary: build.query<AiSummary | null, string>({
      query:
        activityId =>
        async ({database, activeSummaryRequests}) => {
          const isActive = activeSummaryRequests.has(activityId);
          const summary = await loadAiSummary(database, activityId);
          // The row stays 'pending' when the write of its outcome fails.
          return summary?.status === 'pending' && !isActive
            ? {...summary, ...createFailedOutcome('timeout')}
            : summary;
        },
      providesTags: ['AiSummaries'],
    }),
  }),
});

export const {
  useGetPlansQuery,
  useGetActivitiesInfiniteQuery,
  useGetLastActivityQuery,
  useGetWeekTotalsQuery,
  useGetActivityReportQuery,
  useGetPaceSeriesQuery,
  useGetAiSummaryQuery,
} = queries;
