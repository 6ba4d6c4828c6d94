import { selectLocale } from './languages';

const GERMAN = { languageCode: 'de', regionCode: 'CH' };
const ITALIAN = { languageCode: 'it', regionCode: 'CH' };
const ENGLISH = { languageCode: 'en', regionCode: 'US' };

it('selects the first supported language of the device, with its region', () => {
  expect(selectLocale(null, [GERMAN, ITALIAN, ENGLISH])).toEqual({
    language: 'it',
    locale: 'it-CH',
  });
});

it('selects English when the device lists no supported language', () => {
  expect(selectLocale(null, [GERMAN])).toEqual({ language: 'en', locale: 'en-GB' });
});

it('prefers the chosen language to the language of the device', () => {
  expect(selectLocale('it', [ENGLISH])).toEqual({ language: 'it', locale: 'it-IT' });
});
