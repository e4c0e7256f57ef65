import type {Clock} from '../../../src/services/clock';
import {createSimulatedClock} from '../../simulation/simulatedClock';

const WALL_TIME_KEY = 'preview.wallMs';
const TICK_INTERVAL_MS = 16;
/** Promises settle only between ticks, so a longer step would delay cues and writes. */
const MAX_STEP_MS = 1000;

/** Returns a simulated clock that follows real time, multiplied by `getTimeScale()`. */
export function startPreviewClock(getTimeScale: () => number): Clock {
  // A speed-up moves wall time ahead of real time, and a reload must not move it back.
  const clock = createSimulatedClock({
    wallMs: Math.max(Date.now(), Number(localStorage.getItem(WALL_TIME_KEY))),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  });
  window.addEventListener('pagehide', () =>
    localStorage.setItem(WALL_TIME_KEY, String(clock.getWallMs())),
  );

  let previousTickMs = Math.round(performance.now());
  setInterval(() => {
    const tickMs = Math.round(performance.now());
    const stepMs = (tickMs - previousTickMs) * getTimeScale();
    previousTickMs = tickMs;
    clock.advanceBy(Math.min(stepMs, MAX_STEP_MS));
  }, TICK_INTERVAL_MS);
  return clock;
}
