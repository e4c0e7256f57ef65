import type {Clock} from '../clock';

// React Native installs this global, and its types omit it.
declare const performance: {now(): number};

export const systemClock: Clock = {
  // Stops while the CPU is suspended. During a run the wake lock (Android) and
  // background location updates (iOS) keep the CPU running.
  getMonotonicMs: () => Math.round(performance.now()),
  getWallMs: () => Date.now(),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
