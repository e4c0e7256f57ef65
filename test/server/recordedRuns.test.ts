import fc from 'fast-check';
import {ACTION_TYPES, replayScenario} from '../../dev/replay/replayScenario';
import {parseSummaryRequest} from '../../server/requestSchema';
import {computeRunFacts} from '../../server/summary/runFacts';
import {LIMITS} from '../../src/domain/limits';
import {SEGMENT_KINDS, SEGMENT_MEASURES} from '../../src/domain/plans/plan';
import {
  createQuickRunPlan,
  createWorkout,
} from '../../src/domain/plans/workout';
import {createDefaultProfile} from '../../src/domain/profile';
import {createActivity} from '../../src/domain/recordedActivity';
import {createSummaryRequest} from '../../src/domain/summaryRequest';
import {UNITS} from '../../src/domain/units';

const METERS_PER_DEGREE = 111_195;

const phaseArbitrary = fc.record({
  durationSec: fc.integer({min: 1, max: 200}),
  speedMps: fc.constantFrom(0, 0.01, 0.9, 3, 5, 9.9, 50),
  accuracyM: fc.constantFrom(5, 5, 5, 100),
});
const segmentArbitrary = fc.record({
  kind: fc.constantFrom(...SEGMENT_KINDS),
  measure: fc.constantFrom(...SEGMENT_MEASURES),
  amount: fc.integer({min: 50, max: 400}),
  targetPaceSec: fc.constantFrom(null, LIMITS.paceSec.min, LIMITS.paceSec.max),
});
const actionArbitrary = fc.record({
  elapsedSec: fc.nat(600),
  type: fc.constantFrom(...ACTION_TYPES),
});
const scenarioArbitrary = fc.record({
  planUnit: fc.constantFrom(...UNITS),
  unit: fc.constantFrom(...UNITS),
  segments: fc.array(segmentArbitrary, {maxLength: 3}),
  phases: fc.array(phaseArbitrary),
  actions: fc.array(actionArbitrary),
});

function createPoints(phases) {
  let distanceM = 0;
  return phases
    .flatMap(phase => Array(phase.durationSec).fill(phase))
    .map(({speedMps, accuracyM}, index) => {
      distanceM += speedMps;
      const latitude = distanceM / METERS_PER_DEGREE;
      return {
        timestampMs: index * 1000,
        latitude,
        longitude: 0,
        accuracyM,
        speedMps: null,
      };
    });
}

function recordRun({planUnit, unit, segments, phases, actions}) {
  const plan = {
    ...createQuickRunPlan(createDefaultProfile(planUnit)),
    type: segments.length > 0 ? 'interval' : 'steady',
    repeats: 5,
    segments,
  };
  const workout = createWorkout(plan, createDefaultProfile(unit));
  const {run} = replayScenario({
    workout,
    points: createPoints(phases),
    actions,
  });
  const activity = createActivity({}, run);
  return {
    activity,
    body: createSummaryRequest(activity, run.splits, run.segmentResults),
  };
}

const recordedRuns = fc
  .sample(scenarioArbitrary, {seed: 1, numRuns: 200})
  .map(recordRun);
const longRuns = recordedRuns.filter(({body}) => body.distanceM > 1100);

test('accepts every run that the engine records', () => {
  for (const {body} of recordedRuns) {
    expect(parseSummaryRequest(body)).toEqual(body);
  }
});

test('infers the unit of the recording', () => {
  expect.hasAssertions();
  for (const {activity, body} of longRuns) {
    expect(computeRunFacts(body).unit).toBe(activity.unit);
  }
});

test("derives the app's average pace to within 1 s", () => {
  expect.hasAssertions();
  for (const {activity, body} of longRuns) {
    const differenceSec =
      computeRunFacts(body).avgPaceSec - activity.avgPaceSec;
    expect(Math.abs(differenceSec)).toBeLessThanOrEqual(1);
  }
});
