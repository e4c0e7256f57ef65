export interface Stopwatch {
  accumulatedMs: number;
  /** Null while stopped. */
  startedAtMs: number | null;
}

export const ZERO_STOPWATCH: Stopwatch = {accumulatedMs: 0, startedAtMs: null};

export function readStopwatchMs(
  {accumulatedMs, startedAtMs}: Stopwatch,
  timestampMs: number,
): number {
  return startedAtMs === null
    ? accumulatedMs
    : accumulatedMs + Math.max(0, timestampMs - startedAtMs);
}

/** Has no effect on a running stopwatch. */
export function startStopwatch(
  stopwatch: Stopwatch,
  timestampMs: number,
): Stopwatch {
  return {...stopwatch, startedAtMs: stopwatch.startedAtMs ?? timestampMs};
}

export function stopStopwatch(
  stopwatch: Stopwatch,
  timestampMs: number,
): Stopwatch {
  return {
    accumulatedMs: readStopwatchMs(stopwatch, timestampMs),
    startedAtMs: null,
  };
}
