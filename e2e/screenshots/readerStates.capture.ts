import { createAccount, type Device, expect, test, VIEWPORTS } from '../support';
import { getButton } from '../support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLine } from '../support/pointers';
import { drawWithFinger } from '../support/reader';

async function showBooks(device: Device): Promise<void> {
  await device.signIn(await createAccount('student', { books: ['History 6'] }));
  await openLibraryTab(device.page, 'Books');
}

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test('opening', async ({ device, page, capture }) => {
  await device.holdRequests(/\/books\//);
  await showBooks(device);
  await getShelfItem(page, 'History 6').click();
  await capture('reader-loading');

  await device.clearFaults();
  await device.goOffline();
  await device.restart();
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'History 6').click();
  await expect(page.getByText('This did not open')).toBeVisible();
  await capture('reader-offline');

  await device.failRequests(/\/books\//);
  await device.goOnline();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('reader-error');
});

test('page that is not downloaded', async ({ device, page, capture }) => {
  await device.holdRequests(/\/files\//);
  await showBooks(device);
  await getShelfItem(page, 'History 6').click();
  await expect(page.getByText('Downloading this page').first()).toBeVisible();
  await capture('reader-page-loading');

  await device.goOffline();
  await capture('reader-page-offline');
});

test('failed download', async ({ device, page, capture }) => {
  await device.failRequests(/\/files\//, 404);
  await showBooks(device);
  await getShelfItem(page, 'History 6').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('reader-page-error');
});

test('failed save', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Sketches');
  await getShelfItem(page, 'Sketches').click();
  await device.failStatements(/^insert into "annotations"/);
  await drawWithFinger(page, createLine({ x: 0.2, y: 0.4 }, { x: 0.8, y: 0.4 }));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('reader-save-error');
});
