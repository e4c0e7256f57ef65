import {createSummaryRequest} from '../../src/domain/summaryRequest';

const activity = {
  id: 'activity-1',
  planId: 'plan-1',
  type: 'interval',
  name: 'Canal repeats',
  notes: 'With Sam',
  state: 'saved',
  startedAtMs: 1_800_000_000_000,
  endedAtMs: 1_800_000_400_000,
  utcOffsetMinutes: 60,
  unit: 'km',
  targetPaceSec: 360,
  toleranceSec: 15,
  movingSec: 365,
  distanceM: 1000,
  avgPaceSec: 365,
  bestPaceSec: 365,
  offPaceCues: 1,
  inRangePct: 90,
} as const;

test('contains exactly six fields', () => {
  expect(createSummaryRequest(activity, [], [])).toStrictEqual({
    type: 'interval',
    distanceM: 1000,
    movingSec: 365,
    offPaceCues: 1,
    splits: [],
    segmentResults: [],
  });
});

test('omits the activity ID of a split row', () => {
  const split = {index: 1, distanceM: 1000, sec: 365, paceSec: 365};
  const row = {...split, activityId: activity.id};

  expect(createSummaryRequest(activity, [row], []).splits).toStrictEqual([
    split,
  ]);
});

test('omits the activity ID of a segment result row', () => {
  const result = {
    order: 1,
    kind: 'work',
    sec: 60,
    distanceM: 200,
    avgPaceSec: 300,
    targetPaceSec: null,
    inRangePct: 0,
  } as const;
  const row = {...result, activityId: activity.id};

  expect(
    createSummaryRequest(activity, [], [row]).segmentResults,
  ).toStrictEqual([result]);
});
