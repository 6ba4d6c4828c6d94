import { createAccount, expect, test, VIEWPORTS } from './support';
import { openBook, openOwnedBook } from './support/extras';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { createLine, moveFingers, moveStylus } from './support/pointers';
import {
  expectInk,
  expectPage,
  getCurrentPage,
  getPageBox,
  jumpToPage,
  selectFitMode,
  selectTool,
  selectZoom,
  swipeToNextPage,
} from './support/reader';

test.use({ viewport: VIEWPORTS.landscape, hasTouch: true });

test('on a phone on its side, a page fills the width and scrolls clear of the controls', async ({
  device,
  page,
}) => {
  await openOwnedBook(device, 'Science 6');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await getPageBox(page)).width).toBe(820);
  const controls = await page.getByRole('button', { name: 'Next page' }).boundingBox();

  await expect(async () => {
    await moveFingers(page, createLine({ x: 200, y: 320 }, { x: 150, y: 100 }));
    const { y, height } = await getPageBox(page);
    expect(y + height).toBeLessThan(controls?.y ?? NaN);
  }).toPass({ intervals: [0] });

  await expectPage(page, '1');
});

test('the mode and the zoom survive a page turn and a restart', async ({ device, page }) => {
  await openOwnedBook(device, 'Science 6');
  await selectFitMode(page, 'Whole page');
  await selectZoom(page, 150);
  const { width } = await getPageBox(page);

  await page.getByRole('button', { name: 'Next page' }).click();
  await expectPage(page, '2');
  await device.restart();
  await openBook(device, 'Science 6');

  await expect(page.getByRole('button', { name: 'Zoom, 150%' })).toBeVisible();
  expect((await getPageBox(page)).width).toBeCloseTo(width);
});

test('each of two facing pages keeps what is written on it', async ({ device, page }) => {
  await openOwnedBook(device, 'Science 6');
  await jumpToPage(page, '4');
  await selectFitMode(page, 'Two pages');
  await selectTool(page, 'Pen');
  await expect(getCurrentPage(page)).toHaveCount(2);

  for (const [index, top] of [0.3, 0.6].entries()) {
    const box = await getCurrentPage(page).nth(index).boundingBox();
    if (!box) throw new Error(`The page at index ${index} has no bounding box`);
    const y = box.y + top * box.height;
    await moveStylus(page, createLine({ x: box.x + 20, y }, { x: box.x + box.width / 2, y }), 1);
  }
  await selectFitMode(page, 'Whole page');

  await expectPage(page, '5');
  await expectInk(page, { x: 0.3, y: 0.6 });
  await jumpToPage(page, '4');
  await expectInk(page, { x: 0.3, y: 0.3 });
});

test("a swipe past a notebook's last page offers a new one", async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Drafts', { pageCount: 1 });
  await getShelfItem(page, 'Drafts').click();
  await selectTool(page, 'Hand');

  await swipeToNextPage(page);
  await page.getByRole('button', { name: 'New page' }).click();

  await expectPage(page, '2');
});
