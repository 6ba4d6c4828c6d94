import { createAccount, expect, test } from './support';
import { importHandouts, SAMPLE_PATHS } from './support/imports';
import { openRecentlyDeleted, syncLibrary } from './support/backup';
import {
  chooseItemOption,
  createCollection,
  createNotebook,
  getShelfItem,
  openLibraryTab,
} from './support/library';
import { createLine } from './support/pointers';
import {
  addNote,
  drawWithStylus,
  expectInk,
  expectPage,
  getCurrentPage,
  jumpToPage,
  waitUntilSaved,
} from './support/reader';

const FIRST_POINT = { x: 0.5, y: 0.3 };
const SECOND_POINT = { x: 0.5, y: 0.5 };

async function drawThrough(page, { y }) {
  await drawWithStylus(page, createLine({ x: 0.2, y }, { x: 0.8, y }));
  await waitUntilSaved(page);
}

function goBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('restores a library on a second device', async ({ device, page, createDevice }) => {
  test.slow();
  const account = await createAccount('student', { books: ['Science 6'] });
  await device.signIn(account);
  await openLibraryTab(page, 'Books');
  await chooseItemOption(page, 'Science 6', 'Delete');
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, SAMPLE_PATHS.pdf);
  await expect(page.getByRole('button', { name: /^Options for/ })).toBeVisible();
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Volcanoes', { pageCount: 5 });
  await page.getByRole('button', { name: 'Manage collections' }).click();
  await createCollection(page, 'Geography');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await getShelfItem(page, 'Volcanoes').click();
  await jumpToPage(page, '3');
  await drawThrough(page, FIRST_POINT);
  await addNote(page, { x: 0.3, y: 0.7 }, 'Etna is active');
  await goBack(page);
  await syncLibrary(page);

  const second = await createDevice();
  await second.signIn(account);

  await openLibraryTab(second.page, 'Books');
  await expect(second.page.getByText('1 hidden book')).toBeVisible();
  await openLibraryTab(second.page, 'Handouts');
  await expect(second.page.getByTestId('shelf').locator('img')).toHaveJSProperty(
    'naturalHeight',
    640,
  );
  await openLibraryTab(second.page, 'Notebooks');
  await expect(second.page.getByText('Geography')).toBeVisible();
  await getShelfItem(second.page, 'Volcanoes').click();
  await expectPage(second.page, '3');
  await expectInk(second.page, FIRST_POINT);
  await expect(second.page.getByText('Etna is active')).toBeVisible();

  await test.step('an open Reader shows a stroke that arrives', async () => {
    await getShelfItem(page, 'Volcanoes').click();
    await drawThrough(page, SECOND_POINT);
    await expect(() => expectInk(second.page, SECOND_POINT)).toPass({ timeout: 60_000 });
  });
});

test('restores one deleted notebook and deletes another for good', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  for (const title of ['Kept', 'Restored', 'Purged']) await createNotebook(page, title);
  for (const title of ['Restored', 'Purged']) await chooseItemOption(page, title, 'Delete');
  await openRecentlyDeleted(page);

  await page.getByRole('button', { name: 'Restore Restored' }).click();
  await page.getByRole('button', { name: 'Delete Purged for good' }).click();
  await page.getByRole('button', { name: 'Delete for good', exact: true }).click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await goBack(page);
  await syncLibrary(page);
  await expect(getShelfItem(page, 'Restored')).toBeVisible();
  await expect(getShelfItem(page, 'Purged')).toBeHidden();
});

test('moves a book that is opened before the first pull to the saved page', async ({
  device,
  page,
  createDevice,
}) => {
  // The failed pull is repeated after its backoff.
  test.slow();
  const account = await createAccount('student', { books: ['Science 6'] });
  await device.signIn(account);
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '6');
  await goBack(page);
  await syncLibrary(page);
  const second = await createDevice();
  await second.failRequests(/\/sync\/pull/, 503);
  await second.signIn(account);
  await openLibraryTab(second.page, 'Books');
  await getShelfItem(second.page, 'Science 6').click();
  await expectPage(second.page, '1');

  await second.clearFaults();

  await expect(getCurrentPage(second.page)).toHaveAccessibleName('Page 6', { timeout: 45_000 });
});
