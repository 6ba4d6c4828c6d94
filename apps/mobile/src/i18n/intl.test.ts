import { getIntl, setLocale } from './intl';

it.each([
  ['en', 'en-GB', 1],
  ['en', 'en-US', 0],
  ['en', 'en-EG', 6],
  ['it', 'it-IT', 1],
])('starts the week of %s (%s) on weekday index %i', (language, locale, expectedIndex) => {
  setLocale({ language, locale });

  expect(getIntl().firstWeekdayIndex).toBe(expectedIndex);
});

it('formats plurals and lists on an engine that has only the Intl APIs of Hermes', () => {
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  jest.replaceProperty(globalThis, 'Intl', {
    Collator,
    DateTimeFormat,
    NumberFormat,
    getCanonicalLocales,
  });

  jest.isolateModules(() => {
    const { formatMessage, formatList } = require('./intl').getIntl();
    const message = {
      id: 'pages',
      defaultMessage: '{count, plural, one {# page} other {# pages}}',
    };

    expect(formatList([1, 1200].map((count) => formatMessage(message, { count })))).toBe(
      '1 page and 1,200 pages',
    );
  });
  jest.restoreAllMocks();
});
