import { setTimeout } from 'node:timers/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { createLine, moveFingers, moveStylus, sendTouchEvent, type Point } from './pointers';

// Unless stated otherwise, a point is a pair of fractions of the page's width and height.

type Color = [red: number, green: number, blue: number];

const PEN_BLUE: Color = [0x1d, 0x4e, 0xd8];
export const PEN_RED: Color = [0xdc, 0x26, 0x26];
const COLOR_TOLERANCE = 60;
const PROBE_SIZE = 12;
const CONTROLS_HEIGHT = 64;
const MAX_SCROLL_COUNT = 8;
const REST_DURATION_MS = 80;
const HOLD_DURATION_MS = 600;

/** Returns the page that the Reader shows. */
export function getCurrentPage(page: Page): Locator {
  return page.getByRole('group', { name: /^Page / });
}

async function getStableBox(locator: Locator) {
  const element = await locator.elementHandle();
  await element?.waitForElementState('stable');
  const box = await element?.boundingBox();
  await element?.dispose();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return box;
}

/** Returns the page's rectangle in the window once it has stopped moving. */
export function getPageBox(page: Page) {
  return getStableBox(getCurrentPage(page));
}

/** Pans with two fingers, which draw with no tool, and lifts them at rest. */
async function scrollPage(page: Page, start: Point, distance: number): Promise<void> {
  const getTouches = (offset: number) =>
    [-20, 20].map((x) => ({ x: start.x + x, y: start.y + offset }));
  await sendTouchEvent(page, 'touchStart', getTouches(0));
  await sendTouchEvent(page, 'touchMove', getTouches(distance));
  await setTimeout(REST_DURATION_MS);
  await sendTouchEvent(page, 'touchMove', getTouches(distance + 1));
  await sendTouchEvent(page, 'touchEnd', []);
}

/** First scrolls a page that is taller than the viewport, if `points` are out of sight. */
export async function convertToWindow(page: Page, points: Point[]): Promise<Point[]> {
  const viewport = page.getByTestId('page-viewport').filter({ has: getCurrentPage(page) });
  for (let scrollCount = 0; ; scrollCount += 1) {
    const box = await getPageBox(page);
    const result = points.map(({ x, y }) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
    const area = await viewport.boundingBox();
    if (!area || box.height <= area.height || scrollCount === MAX_SCROLL_COUNT) return result;
    const height = area.height - CONTROLS_HEIGHT;
    const top = Math.min(...result.map(({ y }) => y));
    const bottom = Math.max(...result.map(({ y }) => y));
    if (top >= area.y && bottom <= area.y + height) return result;
    const center = { x: area.x + area.width / 2, y: area.y + height / 2 };
    const distance = center.y - (top + bottom) / 2;
    await scrollPage(page, center, Math.sign(distance) * Math.min(Math.abs(distance), height / 2));
  }
}

export async function expectPage(page: Page, label: string): Promise<void> {
  await expect(getCurrentPage(page)).toHaveAccessibleName(new RegExp(`^Page ${label}(,|$)`));
}

export async function openPageStrip(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Go to page. Now on' }).click();
}

export async function turnToPage(page: Page, label: string): Promise<void> {
  await openPageStrip(page);
  await page.getByRole('tab', { name: `Page ${label}`, exact: true }).click();
}

export async function jumpToPage(page: Page, label: string): Promise<void> {
  await openPageStrip(page);
  await page.getByRole('button', { name: 'Type a page number' }).click();
  await page.getByLabel('Page number').fill(label);
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expectPage(page, label);
}

/** Selects a tool in the bar, or else under "Other tools". */
export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('radiogroup', { name: 'Tool', exact: true }).waitFor();
  const tool = page.getByRole('radio', { name, exact: true });
  const isInBar = await tool.isVisible();
  if (!isInBar) await page.getByRole('button', { name: /^Other tools/ }).click();
  if (!isInBar || !(await tool.isChecked())) await tool.click();
  await expect(page.getByRole('dialog', { name: 'Other tools' })).toBeHidden();
}

export async function selectInkColor(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Colour and thickness' }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectFitMode(
  page: Page,
  name: 'Fit width' | 'Whole page' | 'Two pages',
): Promise<void> {
  await page.getByRole('button', { name: /^Zoom/ }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectZoom(page: Page, percent: number): Promise<void> {
  await page.getByRole('button', { name: /^Zoom/ }).click();
  await page.getByRole('radio', { name: `${percent}%` }).click();
  await expect(page.getByRole('button', { name: `Zoom, ${percent}%` })).toBeVisible();
}

export async function waitUntilSaved(page: Page): Promise<void> {
  await expect(page.getByTestId('save-status')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByTestId('save-status')).toHaveText('Saved');
}

export async function drawWithStylus(page: Page, path: Point[], pressure?: number): Promise<void> {
  await moveStylus(page, await convertToWindow(page, path), pressure);
}

export async function drawWithFinger(page: Page, path: Point[]): Promise<void> {
  await moveFingers(page, await convertToWindow(page, path));
}

export async function holdAndDrag(page: Page, from: Point, to: Point): Promise<void> {
  const path = await convertToWindow(page, createLine(from, to));
  await sendTouchEvent(page, 'touchStart', path.slice(0, 1));
  await setTimeout(HOLD_DURATION_MS);
  for (const point of path) await sendTouchEvent(page, 'touchMove', [point]);
  await sendTouchEvent(page, 'touchEnd', []);
}

export function swipeToNextPage(page: Page): Promise<void> {
  return drawWithFinger(page, createLine({ x: 0.8, y: 0.5 }, { x: 0.1, y: 0.5 }));
}

/** Presses a note, marker or link. The page's gesture surface receives the pointer in its place. */
export async function tapPageTarget(target: Locator): Promise<void> {
  const box = await getStableBox(target);
  const surface = target
    .page()
    .getByTestId('page-viewport')
    .filter({ has: target })
    .getByTestId('page-surface');
  const origin = await getStableBox(surface);
  const position = { x: box.x + box.width / 2 - origin.x, y: box.y + box.height / 2 - origin.y };
  await surface.click({ position });
}

export async function addNote(page: Page, point: Point, text: string): Promise<void> {
  await selectTool(page, 'Text note');
  await drawWithFinger(page, [point]);
  await page.getByLabel('Note text').fill(text);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Returns the pixels of a small square around `point`, as the screen shows them. */
export async function readPixels(page: Page, point: Point, size = PROBE_SIZE): Promise<Color[]> {
  const [{ x, y } = point] = await convertToWindow(page, [point]);
  const clip = { x: x - size / 2, y: y - size / 2, width: size, height: size };
  const png = await page.screenshot({ clip });
  return page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const channels = [...(context?.getImageData(0, 0, bitmap.width, bitmap.height).data ?? [])];
      const pixelCount = channels.length / 4;
      return Array.from(
        { length: pixelCount },
        (_, i) => channels.slice(4 * i, 4 * i + 3) as Color,
      );
    },
    [...png],
  );
}

export async function countInkPixels(page: Page, point: Point, color = PEN_BLUE): Promise<number> {
  const pixels = await readPixels(page, point);
  const isInk = (pixel: Color) =>
    pixel.every((channel, index) => Math.abs(channel - (color[index] ?? 0)) < COLOR_TOLERANCE);
  return pixels.filter(isInk).length;
}

export async function expectInk(page: Page, point: Point, color = PEN_BLUE): Promise<void> {
  await expect.poll(() => countInkPixels(page, point, color)).toBeGreaterThan(0);
}

export async function expectNoInk(page: Page, point: Point, color = PEN_BLUE): Promise<void> {
  await expect.poll(() => countInkPixels(page, point, color)).toBe(0);
}
