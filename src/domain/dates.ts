import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './types';

/** Returns the local calendar date of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon on `date`, which no daylight saving change moves to another day. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the first and last date of `year`. */
export function getYearBounds(year: number): [CalendarDate, CalendarDate] {
  const yearText = String(year).padStart(4, '0');
  return [`${yearText}-01-01`, `${yearText}-12-31`];
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(toLocalNoon(text));
}

/**
 * Returns a formatter for the device's locale. It formats in UTC, because a
 * cached `Intl.DateTimeFormat` keeps its time zone when the device changes zone.
 */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: CalendarDate) => string {
  const dateFormat = new Intl.DateTimeFormat(undefined, {
    ...options,
    timeZone: 'UTC',
  });
  return date => dateFormat.format(parseISO(`${date}T12:00:00Z`));
}

const formatDayAndMonth = createDateFormatter({
  day: 'numeric',
  month: 'short',
});

const formatDayMonthAndYear = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export const formatFullDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Returns "Today", "Yesterday" or the date, with its year unless that is the current year. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const daysAgo = differenceInCalendarDays(
    toLocalNoon(today),
    toLocalNoon(date),
  );
  if (daysAgo === 0) {
    return 'Today';
  }
  if (daysAgo === 1) {
    return 'Yesterday';
  }
  return getYear(date) === getYear(today)
    ? formatDayAndMonth(date)
    : formatDayMonthAndYear(date);
}
