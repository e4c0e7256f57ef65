import {createFixedCue} from '../cues/cueSentences';
import {confirmProgress} from './confirmation';
import {hasGpsTimedOut, patchSignal} from './gpsSignal';
import {getProgress} from './progress';
import type {RunUpdate} from './runState';
import {addCue, patchRun} from './runUpdate';
import {recordSegmentResults} from './segmentResults';
import {endSegment, startNextSegment} from './segments';
import {recordPartialSplit} from './splits';
import {startStopwatch, stopStopwatch} from './stopwatch';

/** The distance of a GPS gap that is still open will never be known, so no pace counts its time. */
function excludeOpenGapFromPace(update: RunUpdate): RunUpdate {
  const {run} = update;
  if (!hasGpsTimedOut(run)) {
    return update;
  }
  const trackedTime = stopStopwatch(run.trackedTime, run.signal.lastAcceptedMs);
  const endedSegments = run.endedSegments.map(segment => ({
    ...segment,
    end: {...segment.end, trackedMs: trackedTime.accumulatedMs},
  }));
  return patchRun(update, {trackedTime, endedSegments});
}

/** Pauses without a cue. The position is forgotten, so later travel is not counted. */
export function stopRecording(update: RunUpdate): RunUpdate {
  const current = excludeOpenGapFromPace(update);
  const {nowMs, movingTime, trackedTime} = current.run;
  const recorded = recordSegmentResults(
    confirmProgress(current, nowMs),
    nowMs,
    {
      isAnnounced: false,
    },
  );
  return patchRun(recorded, {
    status: 'paused',
    movingTime: stopStopwatch(movingTime, nowMs),
    trackedTime: stopStopwatch(trackedTime, nowMs),
    samples: [],
    outliers: [],
    stepStart: null,
    standstillPosition: null,
  });
}

function startRecording(update: RunUpdate): RunUpdate {
  const {nowMs, movingTime} = update.run;
  return patchRun(patchSignal(update, {lastAcceptedMs: nowMs}), {
    status: 'running',
    resumedAtMs: nowMs,
    movingTime: startStopwatch(movingTime, nowMs),
  });
}

export function applyPause(update: RunUpdate): RunUpdate {
  return update.run.status === 'paused'
    ? update
    : addCue(stopRecording(update), createFixedCue('paused'));
}

/** Ends a manual pause or an auto-pause. */
export function applyResume(update: RunUpdate): RunUpdate {
  return update.run.status === 'running'
    ? update
    : addCue(startRecording(stopRecording(update)), createFixedCue('resumed'));
}

/** Ends a standstill too, since the next segment can be a timed recovery. */
export function applySkip(update: RunUpdate): RunUpdate {
  const {segment, standstillPosition} = update.run;
  if (!segment) {
    return update;
  }
  const current = standstillPosition
    ? startRecording(stopRecording(update))
    : update;
  return startNextSegment(current, segment, getProgress(current.run));
}

export function applyFinish(update: RunUpdate): RunUpdate {
  const {segment} = update.run;
  const end = getProgress(update.run);
  const ended =
    segment && end.movingMs > segment.startMovingMs
      ? endSegment(update, segment, end)
      : update;
  return patchRun(recordPartialSplit(stopRecording(ended)), {
    status: 'finished',
  });
}
