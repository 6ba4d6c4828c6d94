import type { Page } from '@playwright/test';

import { expect, test, VIEWPORTS } from './support';
import { getButton } from './support/classes';
import {
  corruptDownloads,
  expectPlaybackToAdvance,
  getGameFrame,
  openBook,
  openWaterCyclePage,
  readPlayer,
  unloadGame,
} from './support/extras';
import { expectPage, tapPageTarget, turnToPage } from './support/reader';

const READING = 'Listen: The journey of a raindrop';
const GALLERY = 'Watch: Ten kinds of cloud';
const VIDEO = 'Watch: Make it rain in a jar';
const GAME = 'Play: Order the water cycle';
const GAME_ROUNDS = [
  ['Drip rises', 'A cloud forms', 'Rain falls', 'A river runs'],
  ['Evaporation', 'Condensation', 'Precipitation', 'Collection'],
  ['Snow falls', 'Snow melts', 'The river meets', 'Sea water evaporates'],
];

function getPicture(page: Page, captionStart: string) {
  return page.locator(`img[alt^="${captionStart}"]`);
}

async function startGame(page: Page): Promise<void> {
  await tapPageTarget(getButton(page, GAME));
  await getButton(page, /^Download and play/).click();
  await expect(getGameFrame(page).getByText('Round 1 of 3')).toBeVisible();
}

test.beforeEach(({ device }) => openWaterCyclePage(device));

test.describe('audio', () => {
  test.beforeEach(async ({ page }) => {
    await tapPageTarget(getButton(page, READING));
    await expectPlaybackToAdvance(page, 'audio');
  });

  test('seeks with the seek bar', async ({ page }) => {
    await getButton(page, /^Open audio player/).click();

    await page.getByRole('slider', { name: 'Position' }).click();

    await expect.poll(() => readPlayer(page, 'audio')).toHaveProperty('isPaused', false);
    expect((await readPlayer(page, 'audio')).positionSec).toBeGreaterThan(25);
  });

  test('changes speed', async ({ page }) => {
    await getButton(page, 'Speed 1×').click();

    expect(await readPlayer(page, 'audio')).toMatchObject({ rate: 1.25, isPaused: false });
  });

  test('keeps playing above the tabs after the Reader closes', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expectPlaybackToAdvance(page, 'audio');
    const player = await page.getByRole('region', { name: 'Mini player' }).boundingBox();
    const tab = await page.getByRole('tab', { name: 'Desk' }).boundingBox();
    expect(tab!.y - (player!.y + player!.height)).toBeCloseTo(9, 0);
  });

  test('pauses when a video starts', async ({ page }) => {
    await tapPageTarget(getButton(page, VIDEO));

    await expectPlaybackToAdvance(page, 'video');
    expect(await readPlayer(page, 'audio')).toMatchObject({ isPaused: true });
  });
});

test('shows the next caption after a swipe in the gallery', async ({ page }) => {
  await tapPageTarget(getButton(page, GALLERY));
  await getPicture(page, 'Cumulus.').hover();

  await page.mouse.wheel(300, 0);

  await expect(page.getByText('2 of 10')).toBeVisible();
  await expect(page.getByText(/^Cumulonimbus\./)).toBeVisible();
  await expect(getPicture(page, 'Cumulonimbus.')).toBeInViewport({ ratio: 0.9 });
});

test('zooms a picture with a double tap', async ({ page }) => {
  await tapPageTarget(getButton(page, GALLERY));
  const picture = getPicture(page, 'Cumulus.');

  await picture.dblclick({ delay: 30 });

  await expect.poll(async () => (await picture.boundingBox())?.width).toBeCloseTo(390 * 2.5, 0);
});

test('plays a downloaded game to its end', async ({ page }) => {
  await tapPageTarget(getButton(page, GAME));
  await getButton(page, /^Download and play/).click();
  const game = getGameFrame(page);

  for (const [roundIndex, cardLabels] of GAME_ROUNDS.entries()) {
    if (roundIndex > 0) await game.getByRole('button', { name: 'Next round' }).click();
    for (const name of cardLabels) await game.getByRole('button', { name }).click();
  }

  await expect(game.getByText('You collected 9 of 9 stars.')).toBeVisible();
});

test('returns to the page when a running game closes', async ({ page }) => {
  await startGame(page);

  await getButton(page, 'Close').click();

  await expect(getButton(page, GAME)).toBeVisible();
});

test.describe('offline', () => {
  test('rejects a game download at once', async ({ device, page }) => {
    await device.goOffline();
    await tapPageTarget(getButton(page, GAME));

    await getButton(page, /^Download and play/).click();

    await expect(page.getByText('You are offline. Check your connection')).toBeVisible();
  });

  test('explains why a reading that is not downloaded does not play', async ({ device, page }) => {
    await device.goOffline();

    await tapPageTarget(getButton(page, READING));

    await expect(page.getByRole('region', { name: 'Mini player' })).toContainText(
      'Check your connection',
    );
  });

  test('opens every kind of downloaded extra after a restart', async ({ device, page }) => {
    await getButton(page, 'Beyond the text').click();
    await page.getByRole('radio', { name: 'Whole book' }).click();
    await getButton(page, /^Download all/).click();
    await expect(page.getByText('All extras work offline.')).toBeVisible();
    await device.goOffline();
    await device.restart();
    await openBook(device, 'Science 6');
    await turnToPage(page, '4');

    await tapPageTarget(getButton(page, READING));
    await expectPlaybackToAdvance(page, 'audio');
    await tapPageTarget(getButton(page, VIDEO));
    await expectPlaybackToAdvance(page, 'video');
    await getButton(page, 'Close').click();
    await tapPageTarget(getButton(page, GALLERY));
    await expect(getPicture(page, 'Cumulus.')).not.toHaveJSProperty('naturalWidth', 0);
    await getButton(page, 'Close').click();
    await tapPageTarget(getButton(page, GAME));
    await expect(getGameFrame(page).getByText('Round 1 of 3')).toBeVisible();
  });
});

test('starts a damaged game after Download again', async ({ device, page }) => {
  await corruptDownloads(page, /\/games\//);
  await tapPageTarget(getButton(page, GAME));
  await getButton(page, /^Download and play/).click();
  await expect(page.getByText('The game did not start')).toBeVisible();
  await device.clearFaults();

  await getButton(page, 'Download again').click();

  await expect(getGameFrame(page).getByText('Round 1 of 3')).toBeVisible();
});

test('restarts a stopped game with Start again', async ({ page }) => {
  await startGame(page);
  await unloadGame(page);

  await getButton(page, 'Start again').click();

  await expect(getGameFrame(page).getByText('Round 1 of 3')).toBeVisible();
});

test.describe('the list of the whole book', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Beyond the text').click();
    await expect(getButton(page, /^Order the water cycle/)).toBeInViewport({ ratio: 1 });
    await page.getByRole('radio', { name: 'Whole book' }).click();
  });

  test('stays selected after a rotation', async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.landscape);

    await expect(page.getByRole('complementary').getByText('5 extras in this book')).toBeVisible();
  });

  test('closes to show the page that it links to', async ({ page }) => {
    await getButton(page, 'Go to page 9').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expectPage(page, '9');
  });
});
