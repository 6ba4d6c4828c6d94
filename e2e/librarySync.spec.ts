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

const STROKE_POINT = { x: 0.5, y: 0.3 };

async function drawThrough(page, { y }) {
  await drawWithStylus(page, createLine({ x: 0.2, y }, { x: 0.8, y }));
  await waitUntilSaved(page);
}

function goBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function openNotebook(page, title: string) {
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, title).click();
}

/** Creates the notebooks Kept and Rivers, and deletes the second. */
async function openDeletedNotebooks(device) {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(device.page, 'Notebooks');
  for (const title of ['Kept', 'Rivers']) await createNotebook(device.page, title);
  await chooseItemOption(device.page, 'Rivers', 'Delete');
  await openRecentlyDeleted(device.page);
}

test('restores the items and collections on a second device', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const account = await createAccount('student', { books: ['Science 6'] });
  await device.signIn(account);
  await openLibraryTab(page, 'Books');
  await chooseItemOption(page, 'Science 6', 'Delete');
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, SAMPLE_PATHS.pdf);
  await expect(page.getByRole('button', { name: /^Options for/ })).toBeVisible();
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Volcanoes');
  await page.getByRole('button', { name: 'Manage collections' }).click();
  await createCollection(page, 'Geography');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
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
  await expect(getShelfItem(second.page, 'Volcanoes')).toBeVisible();
});

test('opens a notebook on a second device at its annotated page', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const account = await createAccount('student');
  await device.signIn(account);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Volcanoes', { pageCount: 5 });
  await getShelfItem(page, 'Volcanoes').click();
  await jumpToPage(page, '3');
  await drawThrough(page, STROKE_POINT);
  await addNote(page, { x: 0.3, y: 0.7 }, 'Etna is active');
  await goBack(page);
  await syncLibrary(page);

  const second = await createDevice();
  await second.signIn(account);
  await openNotebook(second.page, 'Volcanoes');

  await expectPage(second.page, '3');
  await expectInk(second.page, STROKE_POINT);
  await expect(second.page.getByText('Etna is active')).toBeVisible();
});

test("shows another device's stroke in an open Reader", async ({ device, page, createDevice }) => {
  test.slow();
  const account = await createAccount('student');
  await device.signIn(account);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Volcanoes');
  await syncLibrary(page);
  const second = await createDevice();
  await second.signIn(account);
  await openNotebook(second.page, 'Volcanoes');
  await expectPage(second.page, '1');

  await getShelfItem(page, 'Volcanoes').click();
  await drawThrough(page, STROKE_POINT);

  await expect(() => expectInk(second.page, STROKE_POINT)).toPass({ timeout: 60_000 });
});

test('restores a deleted notebook', async ({ device, page }) => {
  await openDeletedNotebooks(device);

  await page.getByRole('button', { name: 'Restore Rivers' }).click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await goBack(page);
  await syncLibrary(page);
  await expect(getShelfItem(page, 'Rivers')).toBeVisible();
});

test('purges a deleted notebook', async ({ device, page }) => {
  await openDeletedNotebooks(device);

  await page.getByRole('button', { name: 'Delete Rivers for good' }).click();
  await page.getByRole('button', { name: 'Delete for good', exact: true }).click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await goBack(page);
  await syncLibrary(page);
  await expect(getShelfItem(page, 'Rivers')).toBeHidden();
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
