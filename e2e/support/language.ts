import type { Page } from '@playwright/test';

import englishCatalog from '../../apps/mobile/src/i18n/catalogs/en.json';
import { LANGUAGES, type Language } from '../../apps/mobile/src/i18n/languages';

/** Changes the language in the device's settings. The app stays on its screen. */
export async function setDeviceLanguage(page: Page, language: Language): Promise<void> {
  await page.evaluate((locale) => {
    Object.defineProperty(navigator, 'languages', { configurable: true, value: [locale] });
    window.dispatchEvent(new Event('languagechange'));
  }, LANGUAGES[language].defaultLocale);
}

/** Lists the visible texts and their state. A text is clipped when it overflows its box. */
export function listVisibleTexts(page: Page) {
  return page.locator('#root').evaluate((root) =>
    [...root.querySelectorAll<HTMLElement>('[dir=auto], [aria-label]')]
      .filter((element) => element.checkVisibility())
      .map((element) => ({
        text: element.ariaLabel ?? element.textContent ?? '',
        isClipped:
          element.matches('div[dir=auto]') &&
          (element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 4),
      })),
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
  return translatedTexts.flatMap(({ text, isClipped }, index) => {
    if (englishMessages.has(text) && !translations.has(text)) return [`untranslated: "${text}"`];
    return isClipped && !englishTexts[index]?.isClipped ? [`clipped: "${text}"`] : [];
  });
}
