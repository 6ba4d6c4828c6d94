import { createAccount, expect, test } from './support';
import { getButton } from './support/classes';
import { corruptDownloads, openOwnedBook } from './support/extras';
import { getShelfItem, openLibraryTab } from './support/library';
import { getCurrentPage } from './support/reader';

test('Retry downloads a page whose download failed', async ({ device, page }) => {
  await device.failRequests(/\/files\//, 404);
  await device.signIn(await createAccount('student', { books: ['History 6'] }));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'History 6').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await device.clearFaults();

  await getButton(page, 'Retry').click();

  await expect(getCurrentPage(page).locator('img')).toBeVisible();
});

test('Download again replaces a corrupt page image', async ({ device, page }) => {
  await corruptDownloads(page, /\/files\//);
  await openOwnedBook(device, 'Science 6');
  await expect(getButton(page, 'Download again')).toBeVisible();
  await device.clearFaults();

  await getButton(page, 'Download again').click();

  await expect(getCurrentPage(page).locator('img')).toHaveJSProperty('naturalHeight', 1600);
});
