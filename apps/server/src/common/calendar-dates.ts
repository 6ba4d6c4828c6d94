import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { attempt, memoize } from 'es-toolkit';

dayjs.extend(utc);
dayjs.extend(timezone);

// A calendar date is a YYYY-MM-DD string, so string order is date order.

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function getStartOfDay(date: string, timeZone: string): Date {
  // dayjs caches a formatter for each spelling of a zone.
  return dayjs.tz(date, timeZone.toLowerCase()).toDate();
}

/** The first instant of the following day. */
export function getEndOfDay(date: string, timeZone: string): Date {
  return getStartOfDay(addDays(date, 1), timeZone);
}

// Creating a formatter takes longer than a database query. The sv-SE locale writes YYYY-MM-DD.
const getDateFormatter = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('sv-SE', { timeZone }),
  // Time zone names ignore letter case, so this key bounds the cache by the number of zones.
  { getCacheKey: (timeZone) => timeZone.toLowerCase() },
);

export function isTimeZone(value: unknown): boolean {
  if (typeof value !== 'string') return false;
  const [error] = attempt(() => getDateFormatter(value));
  return error === null;
}

export function toCalendarDate(instant: Date, timeZone: string): string {
  return getDateFormatter(timeZone).format(instant);
}

export function getToday(timeZone: string): string {
  return toCalendarDate(new Date(), timeZone);
}
