import type {RunUpdate} from './runState';
import {readStopwatchMs} from './stopwatch';

/**
 * Makes time and distance up to `timestampMs` final, and emits the samples up
 * to there as track points. Later samples are withheld, because a back-dated
 * pause can still remove their time and distance.
 */
export function confirmProgress(
  update: RunUpdate,
  timestampMs: number,
): RunUpdate {
  const {run} = update;
  const confirmedUntilMs = Math.max(run.confirmedUntilMs, timestampMs);
  const emittedUntilMs = run.lastTrackPointMs ?? -Infinity;
  const newSamples = run.samples.filter(
    sample =>
      sample.timestampMs > emittedUntilMs &&
      sample.timestampMs <= confirmedUntilMs,
  );
  const newTrackPoints = newSamples.map(sample => ({
    ...sample,
    timestampMs: sample.timestampMs + run.clockOffsetMs,
    movingSec: readStopwatchMs(run.movingTime, sample.timestampMs) / 1000,
  }));
  const lastTrackPointMs =
    newSamples.at(-1)?.timestampMs ?? run.lastTrackPointMs;
  return {
    run: {...run, confirmedUntilMs, lastTrackPointMs},
    cues: update.cues,
    trackPoints: [...update.trackPoints, ...newTrackPoints],
  };
}
