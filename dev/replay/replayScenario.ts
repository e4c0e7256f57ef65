import type {Cue} from '../../src/domain/cues/cue';
import type {LocationPoint, TrackPoint} from '../../src/domain/location';
import type {Workout} from '../../src/domain/plans/workout';
import {
  applyRunEvent,
  type RunEvent,
  startRun,
} from '../../src/domain/run/runEngine';
import type {RunState, RunUpdate} from '../../src/domain/run/runState';
import {createSimulatedClock} from '../simulation/simulatedClock';

const TICK_INTERVAL_MS = 1000;

export const ACTION_TYPES = ['pause', 'resume', 'skipSegment'] as const;

export interface ScenarioAction {
  elapsedSec: number;
  type: (typeof ACTION_TYPES)[number];
}

export interface Scenario {
  workout: Workout;
  points: LocationPoint[];
  actions?: ScenarioAction[];
}

export interface TimedCue extends Cue {
  elapsedSec: number;
}

export interface Replay {
  run: RunState;
  cues: TimedCue[];
  trackPoints: TrackPoint[];
}

/** A point at the very time of a pause or a resume belongs to the run. */
function isActionBeforePoint(
  {elapsedSec, type}: ScenarioAction,
  pointElapsedSec: number,
): boolean {
  return type === 'resume'
    ? elapsedSec <= pointElapsedSec
    : elapsedSec < pointElapsedSec;
}

/** Runs the engine from the first point's timestamp to the last point's. */
export function replayScenario({
  workout,
  points,
  actions = [],
}: Scenario): Replay {
  const startMs = points[0]?.timestampMs ?? 0;
  const endMs = points.at(-1)?.timestampMs ?? 0;
  const clock = createSimulatedClock({monotonicMs: startMs});
  const pendingActions = [...actions].sort(
    (left, right) => left.elapsedSec - right.elapsedSec,
  );
  const cues: TimedCue[] = [];
  const trackPoints: TrackPoint[] = [];
  let run = collectOutput(startRun(workout, startMs));

  function collectOutput(update: RunUpdate): RunState {
    const elapsedSec = (clock.getMonotonicMs() - startMs) / 1000;
    cues.push(...update.cues.map(cue => ({elapsedSec, ...cue})));
    trackPoints.push(...update.trackPoints);
    return update.run;
  }

  function applyEvent(event: RunEvent): void {
    run = collectOutput(applyRunEvent(run, event));
  }

  function advanceClockTo(timestampMs: number): number {
    clock.advanceBy(Math.max(0, timestampMs - clock.getMonotonicMs()));
    return clock.getMonotonicMs();
  }

  function applyActionsBefore({timestampMs}: LocationPoint): void {
    const pointElapsedSec = (timestampMs - startMs) / 1000;
    const dueCount =
      pendingActions.findLastIndex(action =>
        isActionBeforePoint(action, pointElapsedSec),
      ) + 1;
    for (const {type, elapsedSec} of pendingActions.splice(0, dueCount)) {
      applyEvent({type, nowMs: advanceClockTo(startMs + elapsedSec * 1000)});
    }
  }

  clock.setInterval(
    () => applyEvent({type: 'tick', nowMs: clock.getMonotonicMs()}),
    TICK_INTERVAL_MS,
  );
  for (const point of points.filter(({timestampMs}) => timestampMs <= endMs)) {
    applyActionsBefore(point);
    advanceClockTo(point.timestampMs);
    applyEvent({type: 'location', point});
  }
  applyEvent({type: 'finish', nowMs: endMs});
  return {run, cues, trackPoints};
}
