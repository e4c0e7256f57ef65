import {deleteActivity} from '../database/activityRepository';
import type {Database} from '../database/database';
import {markRunSaved, writeRunProgress} from '../database/runRepository';
import type {TrackPoint} from '../domain/location';
import {type ActivityHeader, createActivity} from '../domain/recordedActivity';
import type {RunState, RunUpdate} from '../domain/run/runState';
import type {CancelTimer, Clock} from '../services/clock';
import {createSerialQueue} from '../services/serialQueue';

/** Keeps the loss from a killed app under 5 s. Also the delay before a retry. */
const WRITE_INTERVAL_MS = 2000;
/** Bounds the cost of a retry, however long writes have been failing. */
const MAX_POINTS_PER_WRITE = 300;

/** Writes nothing more once `save` or `discard` has succeeded. Either can be retried. */
export interface RunRecorder {
  recordUpdate(update: RunUpdate): void;
  save(): Promise<void>;
  discard(): Promise<void>;
}

interface RunRecorderOptions {
  database: Database;
  clock: Clock;
  header: ActivityHeader;
  onWriteResult(isSuccess: boolean): void;
}

function isRecording(run: RunState | null): boolean {
  return run?.status === 'running' || run?.status === 'autoPaused';
}

/** Persists one run, from its start or its recovery. */
export function createRunRecorder({
  database,
  clock,
  header,
  onWriteResult,
}: RunRecorderOptions): RunRecorder {
  const enqueueWrite = createSerialQueue();
  const unwrittenPoints: TrackPoint[] = [];
  let latestRun: RunState | null = null;
  let writtenRun: RunState | null = null;
  let endedAtMs = header.endedAtMs;
  // Recovery emits the points held in the checkpoint, which end at `endedAtMs`.
  let wallOffsetMs = endedAtMs - clock.getMonotonicMs();
  let lastFlushMs = clock.getMonotonicMs();
  let cancelRetry: CancelTimer | null = null;
  let isClosed = false;

  function convertToWallMs(monotonicMs: number): number {
    return Math.round(monotonicMs + wallOffsetMs);
  }

  async function writeChanges(): Promise<void> {
    while (
      latestRun &&
      (latestRun !== writtenRun || unwrittenPoints.length > 0)
    ) {
      const run = latestRun;
      const newTrackPoints = unwrittenPoints.slice(0, MAX_POINTS_PER_WRITE);
      await writeRunProgress(database, {
        activity: createActivity({...header, endedAtMs}, run),
        run,
        newTrackPoints,
        newSplits: run.splits.slice(writtenRun?.splits.length),
        newSegmentResults: run.segmentResults.slice(
          writtenRun?.segmentResults.length,
        ),
      });
      unwrittenPoints.splice(0, newTrackPoints.length);
      writtenRun = run;
    }
    onWriteResult(true);
  }

  function flushChanges(): void {
    lastFlushMs = clock.getMonotonicMs();
    void enqueueWrite(async () => {
      if (isClosed) {
        return;
      }
      cancelRetry?.();
      try {
        await writeChanges();
      } catch {
        cancelRetry = clock.setTimeout(flushChanges, WRITE_INTERVAL_MS);
        onWriteResult(false);
      }
    });
  }

  function recordUpdate({run, cues, trackPoints}: RunUpdate): void {
    const nowMs = clock.getMonotonicMs();
    const previousRun = latestRun;
    latestRun = run;
    if (isRecording(run) && !isRecording(previousRun)) {
      // It never decreases, so points stay in order when the wall clock goes back.
      wallOffsetMs = Math.max(wallOffsetMs, clock.getWallMs() - nowMs);
    }
    if (isRecording(run) || isRecording(previousRun)) {
      endedAtMs = convertToWallMs(nowMs);
    }
    for (const point of trackPoints) {
      const timestampMs = convertToWallMs(point.timestampMs);
      unwrittenPoints.push({...point, timestampMs});
    }
    // A cue is stored at once, so that recovery does not repeat it.
    const isUrgent = cues.length > 0 || run.status !== previousRun?.status;
    if (isUrgent || nowMs - lastFlushMs >= WRITE_INTERVAL_MS) {
      flushChanges();
    }
  }

  function closeRecorder(finalWrite: () => Promise<void>): Promise<void> {
    return enqueueWrite(async () => {
      if (!isClosed) {
        await finalWrite();
        isClosed = true;
        cancelRetry?.();
      }
    });
  }

  return {
    recordUpdate,
    save: () =>
      closeRecorder(async () => {
        await writeChanges();
        await markRunSaved(database, header.id);
      }),
    discard: () => closeRecorder(() => deleteActivity(database, header.id)),
  };
}
