import './polyfills';

import { createIntl, createIntlCache, type IntlShape } from '@formatjs/intl';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { LANGUAGES, selectLocale, type Language, type LocaleSelection } from './languages';

export interface AppIntl extends IntlShape<ReactNode> {
  language: Language;
  /** Orders names and titles, with digits compared as numbers. */
  collator: Intl.Collator;
  /** From 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
}

// TypeScript's library does not declare getWeekInfo.
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo(): { firstDay: number } };

const formatterCache = createIntlCache();

function createAppIntl({ language, locale }: LocaleSelection): AppIntl {
  const defaultLocale = language === 'en' ? locale : 'en';
  const messages = LANGUAGES[language].catalog;
  return {
    ...createIntl<ReactNode>({ locale, defaultLocale, messages }, formatterCache),
    language,
    collator: new Intl.Collator(locale, { numeric: true }),
    firstWeekdayIndex: (new Intl.Locale(locale) as LocaleWithWeekInfo).getWeekInfo().firstDay % 7,
  };
}

export const intlStore = createStore(() => createAppIntl(selectLocale(null, [])));

/** For plain functions. A component calls `useIntl`, which renders it again in a new language. */
export function getIntl(): AppIntl {
  return intlStore.getState();
}

export function setLocale(selection: LocaleSelection): void {
  if (selection.locale !== getIntl().locale) intlStore.setState(createAppIntl(selection), true);
}
