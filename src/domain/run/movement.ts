import type {LocationPoint} from '../location';
import {confirmProgress} from './confirmation';
import {restartPaceWindow} from './currentPace';
import {GPS_TIMEOUT_MS} from './gpsSignal';
import {announceGoal, announceMilestones} from './milestones';
import {measureDistance} from './odometer';
import {coachPace} from './paceCoach';
import type {RunUpdate} from './runState';
import {patchRun} from './runUpdate';
import {recordSegmentResults} from './segmentResults';
import {advanceDistanceSegment, advanceTimedSegments} from './segments';
import {recordFullSplits} from './splits';
import {startStopwatch} from './stopwatch';

/** One step can cross several segment boundaries, of either measure. */
function advanceSegments(
  update: RunUpdate,
  timestampMs: number,
  isAfterGap: boolean,
): RunUpdate {
  const recorded = recordSegmentResults(
    advanceTimedSegments(update, timestampMs),
    timestampMs,
    {isAnnounced: !isAfterGap},
  );
  const advanced = advanceDistanceSegment(recorded);
  return advanced === recorded
    ? recorded
    : advanceSegments(advanced, timestampMs, isAfterGap);
}

/** Missing points are neither a standstill nor evidence of the current pace. */
function restartAfterGap(update: RunUpdate, timestampMs: number): RunUpdate {
  const tracked = patchRun(update, {
    trackedTime: startStopwatch(update.run.trackedTime, timestampMs),
  });
  return restartPaceWindow(confirmProgress(tracked, timestampMs), timestampMs);
}

/** Applies an accepted point of a runner who is not at a standstill. */
export function recordMovement(
  update: RunUpdate,
  point: LocationPoint,
): RunUpdate {
  const {timestampMs} = point;
  const previous = update.run.samples.at(-1);
  const isAfterGap =
    !previous || timestampMs - previous.timestampMs >= GPS_TIMEOUT_MS;

  let next = isAfterGap ? restartAfterGap(update, timestampMs) : update;
  next = measureDistance(next, point);
  next = advanceSegments(next, timestampMs, isAfterGap);
  next = recordFullSplits(next);
  next = announceMilestones(next);
  next = announceGoal(next);
  return coachPace(next);
}
