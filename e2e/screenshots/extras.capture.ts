import { expect, test } from '../support';
import { getButton } from '../support/classes';
import {
  corruptDownloads,
  expectPlaybackToAdvance,
  getGameFrame,
  openBook,
  openWaterCyclePage,
  unloadGame,
} from '../support/extras';
import { getShelfItem } from '../support/library';
import { tapPageTarget, turnToPage } from '../support/reader';

test.beforeEach(({ device }) => openWaterCyclePage(device));

test('lists', async ({ device, page, capture }) => {
  await getButton(page, 'Beyond the text').click();
  // A click on a row that is still sliding in would scroll the sheet's container.
  await expect(getButton(page, /^Order the water cycle/)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Download Ten kinds of cloud').click();
  await getButton(page, /^The journey of a raindrop/).click();
  await expectPlaybackToAdvance(page, 'audio');
  await expect(getButton(page, 'Remove download of Ten kinds of cloud')).toBeVisible();
  await capture('extras-page');

  await page.getByRole('radio', { name: 'Whole book' }).click();
  await device.holdRequests(/\/files\//);
  await getButton(page, /^Download all/).click();
  await capture('extras-whole-book');
});

test('downloaded extras', async ({ page, capture }) => {
  await getButton(page, 'Beyond the text').click();
  await expect(getButton(page, /^Order the water cycle/)).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Whole book' }).click();
  await getButton(page, /^Download all/).click();
  await expect(page.getByText('All extras work offline.')).toBeVisible();
  await capture('extras-downloaded');

  await getButton(page, 'Remove download of Ten kinds of cloud').click();
  await capture('extras-remove-download');
});

test('page without extras', async ({ page, capture }) => {
  await turnToPage(page, '3');
  await getButton(page, 'Beyond the text').click();
  await capture('extras-empty');
});

test('audio', async ({ page, capture }) => {
  await tapPageTarget(getButton(page, 'Listen: The journey of a raindrop'));
  await expectPlaybackToAdvance(page, 'audio');
  await getButton(page, 'Pause The journey of a raindrop').click();
  await getButton(page, /^Open audio player/).click();
  await getButton(page, 'Forward 10 seconds').click();
  await capture('audio-player');

  await getButton(page, 'Close').click();
  await capture('mini-player-reader');

  await getButton(page, 'Back').click();
  await capture('mini-player-library');
});

test('viewers', async ({ page, capture }) => {
  await tapPageTarget(getButton(page, 'Watch: Ten kinds of cloud'));
  await getButton(page, 'Next picture').click();
  await expect(page.locator('img[alt^="Cumulonimbus"]')).toBeInViewport({ ratio: 0.99 });
  await capture('gallery');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Watch: Make it rain in a jar'));
  await expectPlaybackToAdvance(page, 'video');
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await capture('video');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Play: Order the water cycle'));
  await capture('game-download');

  await getButton(page, /^Download and play/).click();
  await expect(getGameFrame(page).getByText('Round 1 of 3')).toBeVisible();
  await capture('game');

  await unloadGame(page);
  await expect(page.getByText('The game stopped')).toBeVisible();
  await capture('game-stopped');
});

test('offline', async ({ device, page, capture }) => {
  // The subtitle replaces the download's status once every page is on the device.
  await getButton(page, 'Back').click();
  await expect(getShelfItem(page, 'Science 6')).toHaveAccessibleName(/Our living planet/);
  await openBook(device, 'Science 6');
  await device.goOffline();
  await tapPageTarget(getButton(page, 'Listen: The journey of a raindrop'));
  await capture('mini-player-offline');

  await getButton(page, /^Open audio player/).click();
  await capture('audio-player-offline');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Watch: Ten kinds of cloud'));
  await capture('gallery-offline');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Watch: Make it rain in a jar'));
  await capture('video-offline');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Play: Order the water cycle'));
  await getButton(page, /^Download and play/).click();
  await capture('game-offline');
});

test('loading', async ({ device, page, capture }) => {
  await device.holdRequests(/\/(files|games)\//);
  await tapPageTarget(getButton(page, 'Watch: Ten kinds of cloud'));
  await capture('gallery-loading');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Watch: Make it rain in a jar'));
  await capture('video-loading');

  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Play: Order the water cycle'));
  await getButton(page, /^Download and play/).click();
  await capture('game-loading');
});

test('damaged game', async ({ page, capture }) => {
  await corruptDownloads(page, /\/games\//);
  await tapPageTarget(getButton(page, 'Play: Order the water cycle'));
  await getButton(page, /^Download and play/).click();
  await expect(page.getByText('The game did not start')).toBeVisible();
  await capture('game-error');
});
