import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

// A calendar date is a YYYY-MM-DD string, so string order is date order.

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function getStartOfDay(date: string, timeZone: string): Date {
  return dayjs.tz(date, timeZone).toDate();
}

/** The first instant of the following day. */
export function getEndOfDay(date: string, timeZone: string): Date {
  return getStartOfDay(addDays(date, 1), timeZone);
}

/** Returns a function from an instant to its calendar date in `timeZone`. */
export function createDateFormatter(timeZone: string): (instant: Date) => string {
  // The sv-SE locale writes dates as YYYY-MM-DD.
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return (instant) => formatter.format(instant);
}

export function getToday(timeZone: string): string {
  return createDateFormatter(timeZone)(new Date());
}
