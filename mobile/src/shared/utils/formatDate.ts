// Every function uses the phone's time zone.
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {i18n} from '../i18n';

const DAYS_PER_WEEK = 7;

export function formatTimeOfDay(timestamp: string): string {
  return format(timestamp, 'h:mm a');
}

/** "Today", "Yesterday", a weekday within the last week, or else a date. */
export function formatDay(timestamp: string, today: number): string {
  const dayCount = differenceInCalendarDays(today, timestamp);
  if (dayCount === 0 || dayCount === 1) {
    return i18n.t(dayCount === 0 ? 'common.today' : 'common.yesterday');
  }
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) {
    return format(timestamp, 'EEEE');
  }
  return format(
    timestamp,
    isSameYear(timestamp, today) ? 'MMM d' : 'MMM d, yyyy',
  );
}

/** The time for today, otherwise the day. */
export function formatTimeOrDay(timestamp: string, today: number): string {
  return differenceInCalendarDays(today, timestamp) === 0
    ? formatTimeOfDay(timestamp)
    : formatDay(timestamp, today);
}
