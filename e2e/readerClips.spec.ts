import { createAccount, expect, test, VIEWPORTS } from './support';
import { createPdf, importHandouts, writeDeviceFile } from './support/imports';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { expectInk, expectPage, jumpToPage, tapPageTarget } from './support/reader';
import { selectClipRegion, sendClip } from './support/shapes';

const RED_SQUARE_AT_CENTER = '1 0 0 rg 180 280 40 40 re f';

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Working');
});

test("a handout's region shows in the chosen notebook", async ({ page }) => {
  const pdf = createPdf([{ attributes: '/MediaBox [0 0 400 600]', content: RED_SQUARE_AT_CENTER }]);
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, await writeDeviceFile('Worksheet.pdf', pdf));
  await getShelfItem(page, 'Worksheet').click();

  await selectClipRegion(page, { x: 0.3, y: 0.4 }, { x: 0.7, y: 0.6 });
  await sendClip(page, 'Working');

  await expect(page.getByRole('button', { name: 'Open Worksheet, page 1' })).toBeAttached();
  await expectInk(page, { x: 0.3, y: 0.15 }, [255, 0, 0]);
});

test("a book's clip in a new notebook links back to its page", async ({ page }) => {
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await selectClipRegion(page, { x: 0.1, y: 0.2 }, { x: 0.8, y: 0.4 });
  await sendClip(page, 'New notebook');
  await expect(page.getByTestId('clip-page').first()).toBeVisible();

  await tapPageTarget(page.getByRole('button', { name: 'Open Science 6, page 4' }));

  await expectPage(page, '4');
});
