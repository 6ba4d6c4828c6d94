import { createAccount, expect, test } from '../support';
import { getButton } from '../support/classes';
import {
  chooseItemOption,
  createCollection,
  createNotebook,
  getShelfItem,
  ITEM_LIST_STATEMENT,
  openLibraryTab,
  submitBookCode,
} from '../support/library';

const BOOK_TITLES = ['History 6', 'Maths 6', 'Science 6'];
const LONG_TITLE = 'Everything we found out about volcanoes on our trip to Etna';
const LONG_COLLECTION_NAME = 'Revision for the end-of-year examination';

test('empty tabs', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  for (const tab of ['Media', 'Handouts', 'Notebooks', 'Books'] as const) {
    await openLibraryTab(page, tab);
    await capture(`library-empty-${tab.toLowerCase()}`);
  }
  await submitBookCode(page, 'ABCD-EFGH-JKMN');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('library-redeem-invalid');

  await device.goOffline();
  await getButton(page, 'Redeem').click();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await capture('library-redeem-offline');
});

test('loading and error', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  await device.holdStatements(ITEM_LIST_STATEMENT);
  await device.openTab('Library');
  await capture('library-loading');

  await device.failStatements(ITEM_LIST_STATEMENT);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('library-error');
});

test('books', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: BOOK_TITLES }));
  await openLibraryTab(page, 'Books');
  await chooseItemOption(page, 'Science 6', 'Download');
  await expect(getShelfItem(page, 'Science 6')).toHaveAccessibleName(/Our living planet/);
  await device.goOffline();
  await chooseItemOption(page, 'Maths 6', 'Download');
  await capture('library-books');

  await getButton(page, 'Options for Science 6').click();
  await capture('library-menu');
  await getButton(page, /^Remove download/).click();
  await capture('library-remove-download');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'List view').click();
  await capture('library-books-list');
  await chooseItemOption(page, 'History 6', 'Delete');
  await getButton(page, '1 hidden book').click();
  await capture('library-hidden-books');
  await getButton(page, 'Close').click();

  await getButton(page, /^Sort/).click();
  await capture('library-sort');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open search').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Latin');
  await capture('library-no-matches');
});

test('collections', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('teacher', { books: BOOK_TITLES }));
  await openLibraryTab(page, 'Books');
  await getButton(page, 'Manage collections').click();
  await capture('library-collections-empty');
  for (const name of ['This term', 'Sciences', LONG_COLLECTION_NAME]) {
    await createCollection(page, name);
  }
  await capture('library-collections');

  await getButton(page, `Delete ${LONG_COLLECTION_NAME}`).click();
  await capture('library-collection-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Rename Sciences').click();
  await page.getByLabel('Collection name').fill('this term');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('library-collection-name-taken');
  await getButton(page, 'Close').click();
  await capture('library-discard');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Close').click();

  await chooseItemOption(page, 'Science 6', 'Move to collection');
  await capture('library-move');
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Sciences' }).click();
  await capture('library-collection-no-items');
});

test('notebooks', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await getButton(page, 'New notebook').click();
  await page.getByLabel('Pages (1–200)').fill('500');
  await getButton(page, 'Create notebook').click();
  await capture('library-new-notebook-invalid');
  await page.getByLabel('Pages (1–200)').fill('20');
  await page.getByLabel('Title', { exact: true }).fill('Science notes');
  await capture('library-new-notebook');
  await getButton(page, 'Create notebook').click();

  await createNotebook(page, LONG_TITLE, { pageCount: 200 });
  for (const title of ['French verbs', 'Stories', 'Spelling', 'Poems', 'History', 'Music']) {
    await createNotebook(page, title);
  }
  await createNotebook(page, 'Geometry', { paper: 'Squared' });
  await capture('library-notebooks');

  await chooseItemOption(page, LONG_TITLE, 'Rename');
  await capture('library-rename');
  await getButton(page, 'Close').click();

  // The toast would otherwise time out between two sizes.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    Reflect.set(window, 'setTimeout', (handler: () => void, delayMs = 0) =>
      delayMs < 4000 ? scheduleTimer(handler, delayMs) : 0,
    );
  });
  await getButton(page, 'List view').click();
  await chooseItemOption(page, LONG_TITLE, 'Delete');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await capture('library-undo-toast');
});
