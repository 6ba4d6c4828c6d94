import { createAccount, expect, test } from '../support';
import { openBackupSheet, syncLibrary } from '../support/backup';
import { importMedia, SAMPLE_PATHS } from '../support/imports';
import {
  chooseItemOption,
  createNotebook,
  ITEM_LIST_STATEMENT,
  openLibraryTab,
} from '../support/library';

const LONG_TITLE = 'Everything we found out about volcanoes on our trip to Etna';

test('backup and Recently deleted', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Media');
  await importMedia(page, 'audio', SAMPLE_PATHS.audio);
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await openLibraryTab(page, 'Notebooks');
  for (const title of ['Fractions', 'Spelling', LONG_TITLE]) await createNotebook(page, title);
  await syncLibrary(page);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await openBackupSheet(page);
  await capture('backup-complete');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await device.goOffline();
  for (const title of ['Spelling', LONG_TITLE]) await chooseItemOption(page, title, 'Delete');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await openBackupSheet(page);
  await capture('backup-waiting');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await capture('recently-deleted');
  await page.getByRole('button', { name: 'Delete all' }).click();
  await capture('recently-deleted-confirm');
  await page.getByRole('button', { name: 'Delete for good', exact: true }).click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await capture('recently-deleted-empty');
});

test('Recently deleted while loading and failing', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await device.openTab('Profile');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await device.holdStatements(ITEM_LIST_STATEMENT);
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await capture('recently-deleted-loading');

  await device.failStatements(ITEM_LIST_STATEMENT);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('recently-deleted-error');
});
