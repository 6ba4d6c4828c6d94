import type { Page } from '@playwright/test';

import englishCatalog from '../../apps/mobile/src/i18n/catalogs/en.json';
import { LANGUAGES, type Language } from '../../apps/mobile/src/i18n/languages';

// Errors, toasts and confirmations are formatted once, so they keep the language of their event.
const EVENT_SELECTOR = '[role=alert], [role=status], [data-testid=confirmation]';
const PLACEHOLDER = /\{(\w+)(?:, number)?\}/g;

/** Changes the language in the device's settings. The app stays on its screen. */
export async function setDeviceLanguage(page: Page, language: Language): Promise<void> {
  await page.evaluate((locale) => {
    Object.defineProperty(navigator, 'languages', { configurable: true, value: [locale] });
    window.dispatchEvent(new Event('languagechange'));
  }, LANGUAGES[language].defaultLocale);
}

/** Lists the visible texts and their state. A text is clipped when it overflows its box. */
export function listVisibleTexts(page: Page) {
  return page.locator('#root').evaluate(
    (root, eventSelector) =>
      [...root.querySelectorAll<HTMLElement>('[dir=auto], [aria-label]')]
        .filter((element) => element.checkVisibility())
        // A book's own words, such as "Contents", can equal an English message.
        .filter((element) => !element.closest('[data-testid=document-text]'))
        .map((element) => ({
          text: element.ariaLabel ?? element.textContent ?? '',
          isEventText: element.closest(eventSelector) !== null,
          isClipped:
            element.matches('div[dir=auto]') &&
            (element.scrollWidth > element.clientWidth + 1 ||
              element.scrollHeight > element.clientHeight + 4),
        })),
    EVENT_SELECTOR,
  );
}

type VisibleText = Awaited<ReturnType<typeof listVisibleTexts>>[number];

/** Lists the texts that stayed English, and those that are clipped only in the translation. */
export function findTranslationViolations(
  language: Language,
  englishTexts: VisibleText[],
  translatedTexts: VisibleText[],
): string[] {
  const catalog: Record<string, string> = LANGUAGES[language].catalog;
  const translations = new Set(Object.values(catalog));
  const englishMessages = new Set<string>(Object.values(englishCatalog));
  return translatedTexts.flatMap(({ text, isEventText, isClipped }, index) => {
    const isEnglish = englishMessages.has(text) && !translations.has(text);
    if (isEnglish && !isEventText) return [`untranslated: "${text}"`];
    // A user's own text is the same in every language, and a preview of it may be cut short.
    const isUserText = englishTexts.some((english) => english.text === text);
    const isNewlyClipped = isClipped && !isUserText && !englishTexts[index]?.isClipped;
    return isNewlyClipped ? [`clipped: "${text}"`] : [];
  });
}

/** Returns the translation of the message that yields `text`. Plurals and selects never match. */
function findTranslation(language: Language, text: string): string | undefined {
  const catalog: Record<string, string> = LANGUAGES[language].catalog;
  const messages = Object.entries<string>(englishCatalog)
    .map(([id, message]) => ({ id, message, literalText: message.replace(PLACEHOLDER, '') }))
    .filter(({ literalText }) => /\p{L}/u.test(literalText) && !literalText.includes('{'))
    .sort((first, second) => second.literalText.length - first.literalText.length);
  for (const { id, message } of messages) {
    const pattern = message.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(PLACEHOLDER, '(.+)');
    const values = new RegExp(`^${pattern}$`).exec(text)?.slice(1);
    if (!values) continue;
    const names = [...message.matchAll(PLACEHOLDER)].map(([, name]) => name);
    return catalog[id]?.replace(PLACEHOLDER, (_, name) => values[names.indexOf(name)] ?? '');
  }
  return undefined;
}

async function replaceEventTexts(page: Page, replacements: [string, string][]): Promise<void> {
  await page.locator(EVENT_SELECTOR).evaluateAll((elements, entries) => {
    const replacementsByText = new Map(entries);
    for (const element of elements) {
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        node.nodeValue = replacementsByText.get(node.nodeValue ?? '') ?? node.nodeValue;
      }
    }
  }, replacements);
}

/**
 * Shows the events among `englishTexts` as the catalogue translates them, so that an image shows
 * whether they fit. Returns a function that restores the English text.
 */
export async function translateEventTexts(
  page: Page,
  language: Language,
  englishTexts: VisibleText[],
): Promise<() => Promise<void>> {
  const currentTexts = new Set((await listVisibleTexts(page)).map(({ text }) => text));
  const replacements = englishTexts
    .filter(({ text, isEventText }) => isEventText && currentTexts.has(text))
    .map(({ text }): [string, string] => [text, findTranslation(language, text) ?? text]);
  await replaceEventTexts(page, replacements);
  return () =>
    replaceEventTexts(
      page,
      replacements.map(([text, translation]) => [translation, text]),
    );
}
