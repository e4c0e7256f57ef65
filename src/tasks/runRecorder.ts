import type {Database} from '../database/database';
import {writeRunProgress} from '../database/runRepository';
import type {TrackPoint} from '../domain/location';
import {type ActivityHeader, createActivity} from '../domain/recordedActivity';
import type {RunState, RunUpdate} from '../domain/run/runState';
import type {CancelTimer, Clock} from '../services/clock';

/** Keeps the loss from a killed app under 5 s. Also the delay before a retry. */
const WRITE_INTERVAL_MS = 2000;
/** Bounds the cost of a retry, however long writes have been failing. */
const MAX_POINTS_PER_WRITE = 300;

export interface RunRecorder {
  recordUpdate(update: RunUpdate): void;
  /** Writes everything recorded so far. After a rejection it is still buffered. */
  flush(): Promise<void>;
  /** Waits for the write in progress and cancels any retry. */
  stop(): Promise<void>;
}

interface RunRecorderOptions {
  database: Database;
  clock: Clock;
  header: ActivityHeader;
  onWriteResult(isSuccess: boolean): void;
}

/** Persists one run, from its start or its recovery. */
export function createRunRecorder({
  database,
  clock,
  header,
  onWriteResult,
}: RunRecorderOptions): RunRecorder {
  // A fixed offset keeps the points in order when the phone's clock changes.
  const wallOffsetMs =
    Math.max(clock.getWallMs(), header.endedAtMs) - clock.getMonotonicMs();
  const toWallMs = (monotonicMs: number) =>
    Math.round(monotonicMs + wallOffsetMs);

  const unwrittenPoints: TrackPoint[] = [];
  let latestRun: RunState | null = null;
  let writtenRun: RunState | null = null;
  let endedAtMs = header.endedAtMs;
  let lastFlushMs = clock.getMonotonicMs();
  let writeQueue = Promise.resolve();
  let cancelRetry: CancelTimer | null = null;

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
  }

  function handleWriteResult(isSuccess: boolean): void {
    cancelRetry?.();
    cancelRetry = isSuccess ? null : clock.setTimeout(flush, WRITE_INTERVAL_MS);
    onWriteResult(isSuccess);
  }

  function flush(): Promise<void> {
    lastFlushMs = clock.getMonotonicMs();
    const write = writeQueue.then(writeChanges);
    writeQueue = write.then(
      () => handleWriteResult(true),
      () => handleWriteResult(false),
    );
    return write;
  }

  function recordUpdate({run, cues, trackPoints}: RunUpdate): void {
    // A cue is stored at once, so that recovery does not repeat it.
    const isUrgent = cues.length > 0 || run.status !== latestRun?.status;
    const nowMs = clock.getMonotonicMs();
    latestRun = run;
    for (const point of trackPoints) {
      unwrittenPoints.push({
        ...point,
        timestampMs: toWallMs(point.timestampMs),
      });
    }
    if (run.status === 'running' || run.status === 'autoPaused') {
      endedAtMs = toWallMs(nowMs);
    }
    if (isUrgent || nowMs - lastFlushMs >= WRITE_INTERVAL_MS) {
      void flush();
    }
  }

  async function stop(): Promise<void> {
    cancelRetry?.();
    await writeQueue;
    cancelRetry?.();
  }

  return {recordUpdate, flush, stop};
}
