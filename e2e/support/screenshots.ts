import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Browser, type CDPSession, expect, type Page } from '@playwright/test';

import { LANGUAGES, type Language } from '../../apps/mobile/src/i18n/languages';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { findAccessibilityViolations } from './accessibility';
import { VIEWPORTS } from './device';
import {
  findTranslationViolations,
  listVisibleTexts,
  setDeviceLanguage,
  translateEventTexts,
} from './language';
import { runWithTextScale } from './textScale';

type Size = keyof typeof VIEWPORTS;

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_ATTEMPTS = 5;
const LARGE_TEXT_SCALE = 2;
const SAFE_AREA_INSETS = {
  phone: { top: 47, bottom: 34 },
  tablet: { top: 24, bottom: 20 },
  landscape: { top: 24, bottom: 20 },
};

function selectValues<Value extends string>(variableName: string, values: Value[]): Value[] {
  const selection = process.env[variableName]?.split(',') ?? values;
  const unknownValue = selection.find((value) => !values.includes(value as Value));
  if (unknownValue === undefined) return selection as Value[];
  throw new Error(`${variableName} contains "${unknownValue}"; expected ${values.join(', ')}`);
}

/** Returns a screenshot once two in a row are equal, or the last one of an endless animation. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

async function writeContactSheet(browser: Browser, rows: Buffer[][], path: string): Promise<void> {
  const toTag = (image: Buffer) => `<img src="data:image/png;base64,${image.toString('base64')}">`;
  // With a single size, the colour schemes fit side by side.
  const layoutRows = rows[0]?.length === 1 ? [rows.flat()] : rows;
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`
    <style>
      body { width: max-content; margin: 0; padding: 10px; background: #8a93a3 }
      div { display: flex }
      img { height: ${VIEWPORTS.phone.height}px; margin: 10px }
    </style>
    ${layoutRows.map((row) => `<div>${row.map(toTag).join('')}</div>`).join('')}`);
  await page.locator('body').screenshot({ path });
  await page.close();
}

async function emulateSize(page: Page, session: CDPSession, size: Size): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[size] });
  await page.setViewportSize(VIEWPORTS[size]);
}

async function takeLargeTextScreenshot(page: Page, name: string): Promise<Buffer> {
  const image = await runWithTextScale(page, LARGE_TEXT_SCALE, () => takeSettledScreenshot(page));
  await writeFile(join(OUTPUT_DIRECTORY, name, 'phone-large-text.png'), image);
  return image;
}

/** Scenarios find controls by their English text, so the language changes only for the image. */
async function takeTranslatedScreenshot(page: Page, name: string, language: Language) {
  const englishTexts = await listVisibleTexts(page);
  await setDeviceLanguage(page, language);
  const restoreEventTexts = await translateEventTexts(page, language, englishTexts);
  const image = await takeSettledScreenshot(page);
  await writeFile(join(OUTPUT_DIRECTORY, name, `phone-${language}.png`), image);
  const violations = findTranslationViolations(
    language,
    englishTexts,
    await listVisibleTexts(page),
  );
  expect.soft(violations, `${language} translation of "${name}"`).toEqual([]);
  await restoreEventTexts();
  await setDeviceLanguage(page, 'en');
  return image;
}

/**
 * Writes screenshots/<name>/<size>-<scheme>.png, and all of them in screenshots/<name>.png.
 * An accessibility violation in any of them fails the scenario, which still runs to its end.
 */
export async function captureScreenshots(browser: Browser, page: Page, name: string) {
  const sizes = selectValues('SIZES', Object.keys(VIEWPORTS) as Size[]);
  const schemes = selectValues('SCHEMES', ['light', 'dark']);
  const languages = selectValues('LANGUAGES', Object.keys(LANGUAGES) as Language[]);
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  const session = await page.context().newCDPSession(page);
  await mkdir(join(OUTPUT_DIRECTORY, name), { recursive: true });

  const rows = schemes.map((): Buffer[] => []);
  const phoneVariantImages: Buffer[] = [];
  const violations = new Set<string>();
  for (const size of sizes) {
    await emulateSize(page, session, size);
    for (const [rowIndex, colorScheme] of schemes.entries()) {
      await page.emulateMedia({ colorScheme });
      const image = await takeSettledScreenshot(page);
      await writeFile(join(OUTPUT_DIRECTORY, name, `${size}-${colorScheme}.png`), image);
      rows[rowIndex]?.push(image);
      for (const violation of await findAccessibilityViolations(page)) violations.add(violation);
    }
    if (size !== 'phone') continue;
    for (const language of languages.filter((candidate) => candidate !== 'en')) {
      phoneVariantImages.push(await takeTranslatedScreenshot(page, name, language));
    }
    phoneVariantImages.push(await takeLargeTextScreenshot(page, name));
  }
  rows.at(-1)?.push(...phoneVariantImages);
  expect.soft([...violations], `accessibility violations in "${name}"`).toEqual([]);

  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeContactSheet(browser, rows, join(OUTPUT_DIRECTORY, `${name}.png`));
}
