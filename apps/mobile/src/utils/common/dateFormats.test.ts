import { setLocale } from '@/i18n/intl';

import { formatDay, formatDueDate, formatTime } from './dateFormats';

const TODAY = '2027-01-11';

it.each([
  ['en', 'en-GB', 'Friday 15 January'],
  ['en', 'en-US', 'Friday, January 15'],
  ['it', 'it-IT', 'Venerdì 15 gennaio'],
])('formats a day for %s (%s)', (language, locale, expectedText) => {
  setLocale({ language, locale });

  expect(formatDay('2027-01-15', TODAY)).toBe(expectedText);
});

it('names the year of a day outside the current year', () => {
  expect(formatDay('2026-12-15', TODAY)).toMatch(/^Tuesday,? 15 December 2026$/);
});

it('names a due date next to today by a word of the language', () => {
  setLocale({ language: 'it', locale: 'it-IT' });

  expect(formatDueDate('2027-01-12', TODAY)).toBe('Per domani');
});

it('uses the 12-hour clock where the locale does', () => {
  setLocale({ language: 'en', locale: 'en-US' });

  expect(formatTime(new Date(2027, 0, 11, 14, 5))).toMatch(/^2:05\sPM$/);
});
