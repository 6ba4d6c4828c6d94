import { expect, type Page } from '@playwright/test';

import { createAccount } from './accounts';
import type { Device } from './device';
import { getShelfItem } from './library';
import { turnToPage } from './reader';

/** Signs in as a new student who owns the book, and opens it. */
export async function openOwnedBook(device: Device, title: string): Promise<void> {
  await device.signIn(await createAccount('student', { books: [title] }));
  await openBook(device, title);
}

export async function openBook(device: Device, title: string): Promise<void> {
  await device.openTab('Library');
  await getShelfItem(device.page, title).click();
  await expect(device.page.getByRole('button', { name: 'Beyond the text' })).toBeVisible();
}

/** Opens page 4 of Science 6, which has a reading, a gallery, a video and a game. */
export async function openWaterCyclePage(device: Device): Promise<void> {
  await openOwnedBook(device, 'Science 6');
  await turnToPage(device.page, '4');
}

/** Returns the game's own document, which is a frame of the host document in the game view. */
export function getGameFrame(page: Page) {
  return page.frameLocator('iframe').frameLocator('iframe');
}

/** Unloads the running game's host document, as the end of a web view's process does. */
export async function unloadGame(page: Page): Promise<void> {
  await expect(page.getByLabel('Loading game')).toBeHidden();
  const hostDocument = page.frameLocator('iframe').locator('html');
  // The timer lets the evaluation return before its execution context is destroyed.
  await hostDocument.evaluate(() => void setTimeout(() => location.replace('about:blank')));
}

export function readPlayer(page: Page, tagName: 'audio' | 'video') {
  return page.locator(tagName).evaluate((element: HTMLMediaElement) => ({
    positionSec: element.currentTime,
    isPaused: element.paused,
    rate: element.playbackRate,
  }));
}

/** Asserts that the media element's own position moves on by a second. */
export async function expectPlaybackToAdvance(page: Page, tagName: 'audio' | 'video') {
  const readPosition = async () => (await readPlayer(page, tagName)).positionSec;
  const startSec = await readPosition();
  await expect.poll(readPosition).toBeGreaterThan(startSec + 1);
}

/** Replaces each matching response body with as many zero bytes, until `device.clearFaults()`. */
export async function corruptDownloads(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: Buffer.alloc((await response.body()).length) });
  });
}
