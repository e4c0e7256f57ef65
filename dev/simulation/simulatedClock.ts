import type {CancelTimer, Clock} from '../../src/services/clock';

const DEFAULT_WALL_MS = Date.UTC(2026, 5, 15, 8);

export interface SimulatedClockOptions {
  monotonicMs?: number;
  wallMs?: number;
  utcOffsetMinutes?: number;
}

export interface SimulatedClock extends Clock {
  /** Fires due timers in order, synchronously, each at its own due time. */
  advanceBy(durationMs: number): void;
  /** Changes the date and time. Monotonic time and timers are unaffected. */
  setWallMs(wallMs: number): void;
  setUtcOffsetMinutes(offsetMinutes: number): void;
}

interface Timer {
  dueMs: number;
  /** Null for a timeout. */
  intervalMs: number | null;
  callback: () => void;
}

export function createSimulatedClock({
  monotonicMs = 0,
  wallMs = DEFAULT_WALL_MS,
  utcOffsetMinutes = 0,
}: SimulatedClockOptions = {}): SimulatedClock {
  const timers = new Set<Timer>();
  let wallOffsetMs = wallMs - monotonicMs;

  function addTimer(timer: Timer): CancelTimer {
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  /** Of timers with equal `dueMs`, returns the one that was created first. */
  function findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (
        timer.dueMs <= endMs &&
        timer.dueMs < (nextTimer?.dueMs ?? Infinity)
      ) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }

  function fireTimer(timer: Timer): void {
    monotonicMs = timer.dueMs;
    if (timer.intervalMs === null) {
      timers.delete(timer);
    } else {
      timer.dueMs += timer.intervalMs;
    }
    timer.callback();
  }

  return {
    getMonotonicMs: () => monotonicMs,
    getWallMs: () => monotonicMs + wallOffsetMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setTimeout(callback, delayMs) {
      const dueMs = monotonicMs + Math.max(0, delayMs);
      return addTimer({dueMs, intervalMs: null, callback});
    },
    setInterval(callback, intervalMs) {
      if (intervalMs <= 0) {
        throw new RangeError(`intervalMs must be positive, got ${intervalMs}`);
      }
      return addTimer({dueMs: monotonicMs + intervalMs, intervalMs, callback});
    },
    advanceBy(durationMs) {
      if (durationMs < 0) {
        throw new RangeError(
          `durationMs must not be negative, got ${durationMs}`,
        );
      }
      const endMs = monotonicMs + durationMs;
      let timer = findNextTimer(endMs);
      while (timer) {
        fireTimer(timer);
        timer = findNextTimer(endMs);
      }
      monotonicMs = endMs;
    },
    setWallMs(newWallMs) {
      wallOffsetMs = newWallMs - monotonicMs;
    },
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
  };
}
