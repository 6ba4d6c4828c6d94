import dayjs, { type ConfigType } from 'dayjs';

// A calendar date is a `YYYY-MM-DD` string, so dates compare as text and no time zone shifts them.

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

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

/** Returns "Yesterday", "Today", "Tomorrow" or a date such as "Monday 11 January". */
export function formatDay(date: string, today = getToday()): string {
  const day = dayjs(date);
  const pattern = day.isSame(today, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY';
  return RELATIVE_DAY_NAMES[day.diff(today, 'day')] ?? day.format(pattern);
}

export function formatDueDate(dueDate: string, today = getToday()): string {
  const relativeName = RELATIVE_DAY_NAMES[dayjs(dueDate).diff(today, 'day')];
  return `Due ${relativeName?.toLowerCase() ?? formatDay(dueDate, today)}`;
}

export function formatTime(instant: ConfigType): string {
  return dayjs(instant).format('H:mm');
}
