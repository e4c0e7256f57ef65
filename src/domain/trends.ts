import {addWeeks} from 'date-fns/addWeeks';
import {differenceInCalendarISOWeeks} from 'date-fns/differenceInCalendarISOWeeks';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import type {Activity} from './activity';
import {getStartDate, type StartTime} from './startTime';
import {METERS_PER_UNIT} from './units';

const TREND_WEEK_COUNT = 12;
/** Covers the trend's weeks in every time zone. */
export const TREND_LOOKBACK_MS = (TREND_WEEK_COUNT + 1) * 7 * 24 * 3_600_000;

export type TrendActivity = StartTime &
  Pick<Activity, 'distanceM' | 'avgPaceSec' | 'unit'>;

export interface WeekTotals {
  /** Monday at 00:00 in the phone's time zone. */
  weekStartMs: number;
  distanceM: number;
  /** The time behind the runs' paces, which omits time without any GPS distance. */
  trackedSec: number;
}

/** Returns the last 12 weeks, oldest first, ending with the week of `today`. */
export function calculateWeekTotals(
  activities: TrendActivity[],
  today: Date,
): WeekTotals[] {
  const firstMonday = addWeeks(startOfISOWeek(today), 1 - TREND_WEEK_COUNT);
  const weeks = Array.from({length: TREND_WEEK_COUNT}, (_, index) => ({
    weekStartMs: addWeeks(firstMonday, index).getTime(),
    distanceM: 0,
    trackedSec: 0,
  }));
  for (const activity of activities) {
    const week =
      weeks[differenceInCalendarISOWeeks(getStartDate(activity), firstMonday)];
    if (week) {
      week.distanceM += activity.distanceM;
      week.trackedSec +=
        (activity.avgPaceSec * activity.distanceM) /
        METERS_PER_UNIT[activity.unit];
    }
  }
  return weeks;
}
