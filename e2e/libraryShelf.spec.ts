import { createAccount, expect, test } from './support';
import {
  chooseItemOption,
  createCollection,
  createNotebook,
  getShelfItem,
  openLibraryTab,
} from './support/library';

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6', 'Maths 6'] }));
  await openLibraryTab(page, 'Books');
  await expect(getShelfItem(page, 'Science 6')).toBeVisible();
  await expect(page.getByTestId('backup-status')).toHaveAccessibleName('Everything is backed up');
  await device.goOffline();
});

test('filters by a collection that was created while moving a book', async ({ page }) => {
  await chooseItemOption(page, 'Science 6', 'Move to collection');
  await createCollection(page, 'This term');

  await page.getByRole('radio', { name: 'This term' }).click();

  await expect(getShelfItem(page, 'Science 6')).toBeVisible();
  await expect(getShelfItem(page, 'Maths 6')).toBeHidden();
});

test('opens the menu on a long press', async ({ page }) => {
  await getShelfItem(page, 'Science 6').click({ delay: 800 });

  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
});

test('undoes the deletion of a notebook', async ({ page }) => {
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry');
  await chooseItemOption(page, 'Geometry', 'Delete');
  await expect(page.getByRole('heading', { name: 'No notebooks yet' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getShelfItem(page, 'Geometry')).toBeVisible();
});

test('keeps a book hidden after a restart until it is restored', async ({ device, page }) => {
  await chooseItemOption(page, 'Science 6', 'Delete');
  await expect(getShelfItem(page, 'Science 6')).toBeHidden();
  await device.goOnline();
  await device.restart();
  await openLibraryTab(page, 'Books');

  await page.getByRole('button', { name: '1 hidden book' }).click();
  await page.getByRole('button', { name: 'Restore Science 6' }).click();

  await expect(getShelfItem(page, 'Science 6')).toBeVisible();
});

test('keeps the list view after a restart', async ({ device, page }) => {
  await page.getByRole('button', { name: 'List view' }).click();

  await device.restart();
  await openLibraryTab(page, 'Books');

  await expect(page.getByRole('button', { name: 'Grid view' })).toBeVisible();
});
