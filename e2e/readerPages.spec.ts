import { createAccount, expect, test, VIEWPORTS } from './support';
import { getShelfItem, openLibraryTab } from './support/library';
import { createLine, moveFingers } from './support/pointers';
import {
  convertToWindow,
  drawWithFinger,
  expectPage,
  getCurrentPage,
  getPageBox,
  jumpToPage,
  selectFitMode,
  selectZoom,
  swipeToNextPage,
} from './support/reader';

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['History 6'] }));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'History 6').click();
  await expectPage(page, 'i');
});

test('a swipe turns the page', async ({ page }) => {
  await swipeToNextPage(page);

  await expectPage(page, 'ii');
});

test('the jump control accepts printed labels', async ({ page }) => {
  await jumpToPage(page, '3');

  await expect(page.getByRole('button', { name: 'Go to page' })).toHaveText('3 (5 / 8)');
});

test('the page survives a kill right after a jump', async ({ device, page }) => {
  await jumpToPage(page, '3');

  await device.restart();
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'History 6').click();

  await expectPage(page, '3');
});

test('a double tap zooms in', async ({ page }) => {
  const tap = await convertToWindow(page, [{ x: 0.5, y: 0.5 }]);

  await moveFingers(page, tap);
  await moveFingers(page, tap);

  await expect(page.getByRole('button', { name: 'Zoom, 250%' })).toBeVisible();
});

test('a zoomed page pans without turning', async ({ page }) => {
  await selectZoom(page, 300);
  const initialBox = await getPageBox(page);

  await drawWithFinger(page, createLine({ x: 0.55, y: 0.5 }, { x: 0.45, y: 0.5 }));

  expect((await getPageBox(page)).x).toBeLessThan(initialBox.x - 150);
  await expectPage(page, 'i');
});

test('a zoomed page shows its zoom-resolution image', async ({ page }) => {
  await selectZoom(page, 400);

  const image = getCurrentPage(page).locator('img').last();

  await expect(image).toHaveJSProperty('naturalHeight', 4096);
});

test('the page grows while the toolbars are hidden', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await selectFitMode(page, 'Whole page');

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Hide toolbars' }).click();

  await expect.poll(async () => (await getPageBox(page)).height).toBeGreaterThan(780);
  await page.getByRole('button', { name: 'Show toolbars' }).click();
  await expect(page.getByRole('heading', { name: 'History 6' })).toBeVisible();
});
