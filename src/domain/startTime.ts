import {format} from 'date-fns/format';
import type {Activity} from './activity';
import {padTwoDigits} from './format';

export type StartTime = Pick<Activity, 'startedAtMs' | 'utcOffsetMinutes'>;

/** Returns a date whose UTC fields are the local time where the run started. */
function shiftToLocalTime({startedAtMs, utcOffsetMinutes}: StartTime): Date {
  return new Date(startedAtMs + utcOffsetMinutes * 60_000);
}

/** Returns the run's own calendar date, as noon in the phone's time zone. */
export function getStartDate(startTime: StartTime): Date {
  const time = shiftToLocalTime(startTime);
  return new Date(
    time.getUTCFullYear(),
    time.getUTCMonth(),
    time.getUTCDate(),
    12,
  );
}

/** Returns "Thu, Jan 7, 2027 · 08:00", in the local time of the run. */
export function formatStartTime(startTime: StartTime): string {
  const time = shiftToLocalTime(startTime);
  const hours = padTwoDigits(time.getUTCHours());
  const minutes = padTwoDigits(time.getUTCMinutes());
  return `${format(getStartDate(startTime), 'EEE, MMM d, yyyy')} · ${hours}:${minutes}`;
}

export function getQuickRunName(startTime: StartTime): string {
  const hour = shiftToLocalTime(startTime).getUTCHours();
  if (hour < 4 || hour >= 22) {
    return 'Night run';
  }
  if (hour < 12) {
    return 'Morning run';
  }
  return hour < 17 ? 'Afternoon run' : 'Evening run';
}
