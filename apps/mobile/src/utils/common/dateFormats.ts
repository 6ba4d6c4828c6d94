import dayjs, { type ConfigType } from 'dayjs';

import { getIntl } from '@/i18n/intl';

import { getToday } from './calendarDates';

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

// The examples are for en-GB.
const DATE_STYLES = {
  /** 14:05 */
  time: TIME,
  /** Mon */
  weekday: { weekday: 'short' },
  /** Monday */
  longWeekday: { weekday: 'long' },
  /** Mon 11 */
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  /** 11 Jan */
  shortDay: { day: 'numeric', month: 'short' },
  /** 11 Jan, 14:05 */
  shortDayAndTime: { day: 'numeric', month: 'short', ...TIME },
  /** Mon 11 Jan, 14:05 */
  weekdayAndTime: { weekday: 'short', day: 'numeric', month: 'short', ...TIME },
  /** 11 Jan 2027 */
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 11 Jan 2027, 14:05 */
  shortDateAndTime: { day: 'numeric', month: 'short', year: 'numeric', ...TIME },
  /** 11 January */
  longDay: { day: 'numeric', month: 'long' },
  /** 11 January 2027 */
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 11 January */
  fullDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Monday, 11 January 2027 */
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats an instant in the device's time zone, or a calendar date, for the current locale. */
export function formatDate(value: ConfigType, style: keyof typeof DATE_STYLES): string {
  // A cached formatter keeps the time zone of its creation, so it is given the local time as UTC.
  const localTime = new Date(dayjs(value).format('YYYY-MM-DDTHH:mm:ss[Z]'));
  return getIntl().formatDate(localTime, { ...DATE_STYLES[style], timeZone: 'UTC' });
}

export function formatTime(instant: ConfigType): string {
  return formatDate(instant, 'time');
}

/** Capitalizes a date that starts a line, for languages whose weekdays and months are lower case. */
export function capitalizeDate(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getDayValues(date: string, today: string) {
  const day = dayjs(date);
  const relativeDays: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
  return {
    relativeDay: relativeDays[day.diff(today, 'day')] ?? 'other',
    date: formatDate(date, day.isSame(today, 'year') ? 'fullDay' : 'fullDate'),
  };
}

/** Returns "Yesterday", "Today", "Tomorrow" or a date such as "Monday 11 January". */
export function formatDay(date: string, today = getToday()): string {
  return capitalizeDate(
    getIntl().formatMessage(
      {
        id: 'common.date.day',
        defaultMessage:
          '{relativeDay, select, yesterday {Yesterday} today {Today} tomorrow {Tomorrow} other {{date}}}',
      },
      getDayValues(date, today),
    ),
  );
}

export function formatDueDate(dueDate: string, today = getToday()): string {
  return getIntl().formatMessage(
    {
      id: 'common.date.due',
      defaultMessage:
        '{relativeDay, select, yesterday {Due yesterday} today {Due today} tomorrow {Due tomorrow} other {Due {date}}}',
    },
    getDayValues(dueDate, today),
  );
}

/** The time for today, the weekday for the past week, and the date before that. */
export function formatRecentTime(instant: string, now = dayjs()): string {
  const time = dayjs(instant);
  if (time.isSame(now, 'day')) return formatTime(time);
  if (time.isAfter(now.subtract(7, 'day'), 'day')) return formatDate(time, 'weekday');
  return formatDate(time, time.isSame(now, 'year') ? 'shortDay' : 'shortDate');
}
