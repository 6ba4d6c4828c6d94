import dayjs, { type ConfigType } from 'dayjs';

// A calendar date is a `YYYY-MM-DD` string, so dates compare as text and no time zone shifts them.

/** Returns the calendar date of `instant` in the device's time zone. */
export function getCalendarDate(instant: ConfigType): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): string {
  return getCalendarDate(Date.now());
}

export function addDays(date: string, dayCount: number): string {
  return getCalendarDate(dayjs(date).add(dayCount, 'day'));
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
