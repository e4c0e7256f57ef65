import {format} from 'date-fns/format';
import {formatElapsedTime} from '../../domain/format';
import type {WeekTotals} from '../../domain/trends';
import type {Unit} from '../../domain/units';

const MAX_INTERVAL_COUNT = 4;
const WEEKS_PER_TICK = 4;

const PACE_TICK_STEPS_SEC = [15, 30, 60, 120, 300, 600, 1200];
const DISTANCE_TICK_STEPS = [0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100];

export interface Tick {
  value: number;
  label: string;
}

/** `start` is at the left of an x axis and at the bottom of a y axis. */
export interface Axis {
  start: number;
  end: number;
  ticks: Tick[];
}

/** Returns an axis over `values`, widened to multiples of the smallest step that fits. */
function createAxis(
  values: number[],
  steps: number[],
  formatTick: (value: number) => string,
): Axis {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step =
    steps.find(
      size =>
        Math.ceil(max / size) - Math.floor(min / size) <= MAX_INTERVAL_COUNT,
    ) ?? Math.ceil(max);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  const ticks = Array.from({length: lastIndex - firstIndex + 1}, (_, index) => {
    const value = Number(((firstIndex + index) * step).toFixed(2));
    return {value, label: formatTick(value)};
  });
  return {start: firstIndex * step, end: lastIndex * step, ticks};
}

/** Returns an axis on which a faster pace is higher and no pace lies on an edge. */
export function createPaceAxis(pacesSec: number[]): Axis {
  const {start, end, ticks} = createAxis(
    [Math.min(...pacesSec) - 1, Math.max(...pacesSec) + 1],
    PACE_TICK_STEPS_SEC,
    formatElapsedTime,
  );
  return {start: end, end: start, ticks};
}

/** Returns an axis from zero, in counts of `unit`. */
export function createDistanceAxis(maxUnitCount: number, unit: Unit): Axis {
  return createAxis([0, maxUnitCount], DISTANCE_TICK_STEPS, value =>
    value === 0 ? '0' : `${value} ${unit}`,
  );
}

/** Returns an axis over the indexes of `weeks`, labeled with their Mondays. */
export function createWeekAxis(weeks: WeekTotals[]): Axis {
  const ticks = weeks
    .map((week, index) => ({
      value: index,
      label: format(week.weekStartMs, 'MMM d'),
    }))
    .filter(({value}) => (weeks.length - 1 - value) % WEEKS_PER_TICK === 0);
  return {start: -0.5, end: weeks.length - 0.5, ticks};
}
