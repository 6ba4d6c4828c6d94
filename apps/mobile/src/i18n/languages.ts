import italianCatalog from './catalogs/it.json';

interface LanguageDefinition {
  /** The language's name in that language. */
  nativeName: string;
  /** Formats dates and numbers on a device that does not list the language. */
  defaultLocale: string;
  catalog: Record<string, string>;
}

export const LANGUAGES = {
  // The English text is each message's defaultMessage.
  en: { nativeName: 'English', defaultLocale: 'en-GB', catalog: {} },
  it: { nativeName: 'Italiano', defaultLocale: 'it-IT', catalog: italianCatalog },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

export const DEFAULT_LANGUAGE: Language = 'en';

export interface LocaleSelection {
  language: Language;
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && Object.hasOwn(LANGUAGES, languageCode);
}

/** Selects `chosenLanguage`, or else the first supported language in the device's list. */
export function selectLocale(
  chosenLanguage: Language | null,
  deviceLocales: DeviceLocale[],
): LocaleSelection {
  const deviceLanguage = deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage);
  const language = chosenLanguage ?? deviceLanguage ?? DEFAULT_LANGUAGE;
  const regionCode = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.regionCode;
  const locale = regionCode ? `${language}-${regionCode}` : LANGUAGES[language].defaultLocale;
  return { language, locale };
}
