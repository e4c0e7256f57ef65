import {replayScenario} from '../../../dev/replay/replayScenario';
import {offsetCoordinates} from '../../../dev/simulation/geodesy';
import {createSimulatedRunner} from '../../../dev/simulation/simulatedRunner';
import {
  createQuickRunPlan,
  createWorkout,
} from '../../../src/domain/plans/workout';
import {createDefaultProfile} from '../../../src/domain/profile';
import {applyRunEvent, startRun} from '../../../src/domain/run/runEngine';
import {getRunTotals} from '../../../src/domain/run/runTotals';
import {getRunView} from '../../../src/domain/run/runView';

/** Defaults to a steady run at 6:00/km with a tolerance of 15 s. */
export function buildWorkout(overrides = {}) {
  const profile = createDefaultProfile(overrides.unit ?? 'km');
  return {...createWorkout(createQuickRunPlan(profile), profile), ...overrides};
}

export const buildIntervals = (repeats, ...segments) => ({
  type: 'interval',
  repeats,
  segments,
});

export const buildTimedSegment = (kind, amount, targetPaceSec = null) => ({
  kind,
  measure: 'time',
  amount,
  targetPaceSec,
});

export const buildDistanceSegment = (...fields) => ({
  ...buildTimedSegment(...fields),
  measure: 'distance',
});

export const MINUTE_INTERVALS = buildIntervals(
  3,
  buildTimedSegment('work', 60, 300),
  buildTimedSegment('recover', 60),
);

export const runFor = (durationSec, paceSecPerKm) => ({
  durationSec,
  speedMps: 1000 / paceSecPerKm,
});

export const standFor = durationSec => ({durationSec, speedMps: 0});

/** Heads north from timestamp 0. At the default rate, index `n` is second `n`. */
export function generateTrack(legs, {rateHz = 1, ...runnerOptions} = {}) {
  const runner = createSimulatedRunner(runnerOptions);
  const firstPoint = runner.getPoint();
  const laterPoints = legs.flatMap(leg =>
    Array.from({length: leg.durationSec * rateHz}, () =>
      runner.advanceBy({...leg, durationSec: 1 / rateHz}),
    ),
  );
  return [firstPoint, ...laterPoints];
}

/** Removes the points after `startSec` and before `endSec`. */
export function removePoints(points, startSec, endSec) {
  return points.filter(
    ({timestampMs}) =>
      timestampMs <= startSec * 1000 || timestampMs >= endSec * 1000,
  );
}

export function shiftPoints(points, eastM, startIndex, endIndex = Infinity) {
  return points.map((point, index) =>
    index >= startIndex && index < endIndex
      ? {...point, ...offsetCoordinates(point, eastM, 0)}
      : point,
  );
}

export function replayTrack(points, workoutOverrides = {}, actions = []) {
  const replay = replayScenario({
    workout: buildWorkout(workoutOverrides),
    points,
    actions,
  });
  const {splits, segmentResults} = replay.run;
  return {...replay, ...getRunTotals(replay.run), splits, segmentResults};
}

export function replayLegs(legs, ...options) {
  return replayTrack(generateTrack(legs), ...options);
}

const filterCues = ({cues}, kinds) =>
  cues.filter(cue => kinds.includes(cue.kind));

export const getCueTimes = (result, ...kinds) =>
  filterCues(result, kinds).map(cue => cue.elapsedSec);

export const getCueTexts = (result, ...kinds) =>
  filterCues(result, kinds).map(cue => cue.text);

export const sumField = (rows, field) =>
  rows.reduce((sum, row) => sum + row[field], 0);

/** Starts a run at timestamp 0, for tests that control each event. */
export function createRunDriver(workoutOverrides = {}) {
  const driver = {
    ...startRun(buildWorkout(workoutOverrides), 0),
    applyEvent(event) {
      const {run, cues, trackPoints} = applyRunEvent(driver.run, event);
      driver.run = run;
      driver.cues.push(
        ...cues.map(cue => ({...cue, elapsedSec: run.nowMs / 1000})),
      );
      driver.trackPoints.push(...trackPoints);
      return driver;
    },
    sendEvent: (type, nowSec) =>
      driver.applyEvent({type, nowMs: nowSec * 1000}),
    sendPoints(points) {
      points.forEach(point => driver.applyEvent({type: 'location', point}));
      return driver;
    },
    sendLegs: (legs, options) =>
      driver.sendPoints(generateTrack(legs, options)),
    getView: () => getRunView(driver.run),
  };
  return driver;
}
