import type { Page } from '@playwright/test';

import { createAccount, expect, test } from '../support';
import {
  chooseItemOption,
  createCollection,
  createNotebook,
  getShelfItem,
  openLibraryTab,
  submitBookCode,
} from '../support/library';

const BOOK_TITLES = ['History 6', 'Maths 6', 'Science 6'];
const LONG_TITLE = 'Everything we found out about volcanoes on our trip to Etna';

function closeSheet(page: Page) {
  return page.getByRole('button', { name: 'Close', exact: true }).click();
}

async function readToPage(page: Page, title: string, pageNumber: number) {
  await getShelfItem(page, title).click();
  await page.getByRole('tab', { name: `Page ${pageNumber}`, exact: true }).click();
  await expect(page.getByRole('group', { name: `Page ${pageNumber}` })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('first run', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { displayName: 'Sofia Bianchi' }));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  await capture('desk-first-run');
  for (const tab of ['Media', 'Handouts', 'Notebooks', 'Books'] as const) {
    await openLibraryTab(page, tab);
    await capture(`library-empty-${tab.toLowerCase()}`);
  }
  await submitBookCode(page, 'ABCD-EFGH-JKMN');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('library-redeem-invalid');
});

test('books', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: BOOK_TITLES }));
  await openLibraryTab(page, 'Books');
  await chooseItemOption(page, 'Science 6', 'Download');
  await expect(getShelfItem(page, 'Science 6')).toHaveAccessibleName(/Our living planet/);
  await device.goOffline();
  await chooseItemOption(page, 'Maths 6', 'Download');

  await page.getByRole('button', { name: 'Manage collections' }).click();
  await capture('library-collections-empty');
  for (const name of ['This term', 'Sciences', 'Humanities']) await createCollection(page, name);
  await capture('library-collections');
  await closeSheet(page);
  await capture('library-books');

  await page.getByRole('button', { name: 'Options for Science 6' }).click();
  await capture('library-menu');
  await page.getByRole('button', { name: 'Move to collection' }).click();
  await capture('library-move');
  await closeSheet(page);

  await page.getByRole('button', { name: 'List view' }).click();
  await capture('library-books-list');
  await chooseItemOption(page, 'History 6', 'Delete');
  await page.getByRole('button', { name: '1 hidden book' }).click();
  await capture('library-hidden-books');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Open search' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Latin');
  await capture('library-no-matches');
});

test('notebooks', async ({ device, page, capture }) => {
  await device.signIn(
    await createAccount('student', { displayName: 'Sofia Bianchi', books: BOOK_TITLES }),
  );
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, LONG_TITLE, { pageCount: 200 });
  await createNotebook(page, 'French verbs');
  await createNotebook(page, 'Stories', { pageCount: 40 });
  await createNotebook(page, 'Geometry', { paper: 'Squared' });
  await capture('library-notebooks');

  await page.getByRole('button', { name: 'New notebook' }).click();
  await page.getByLabel('Title', { exact: true }).fill('Science notes');
  await capture('library-new-notebook');
  await page.getByRole('button', { name: 'Create notebook' }).click();

  await readToPage(page, 'Geometry', 3);
  await openLibraryTab(page, 'Books');
  await readToPage(page, 'Maths 6', 6);
  await readToPage(page, 'Science 6', 4);
  await device.openTab('Desk');
  await capture('desk');
});
