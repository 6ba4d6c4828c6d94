import type { Page } from '@playwright/test';

import { createAccount, createBookCode, expect, test, type Device } from './support';
import { chooseItemOption, getShelfItem, openLibraryTab, submitBookCode } from './support/library';
import { turnToPage } from './support/reader';

const TITLE = 'Science 6';
// The subtitle replaces the download's status once every page is on the device.
const DOWNLOADED_LABEL = `${TITLE}, Our living planet`;

/** Lets `fileCount` file requests through and drops the rest, as failing Wi-Fi does. */
async function limitFileRequests(page: Page, fileCount: number): Promise<void> {
  let requestCount = 0;
  await page.context().route('**/files/*', (route) => {
    requestCount += 1;
    return requestCount <= fileCount ? route.continue() : route.abort();
  });
}

async function expectDownloadedBook(page: Page): Promise<void> {
  await expect(getShelfItem(page, TITLE)).toHaveAccessibleName(DOWNLOADED_LABEL, {
    timeout: 60_000,
  });
}

async function downloadBook(device: Device): Promise<void> {
  await device.signIn(await createAccount('student', { books: [TITLE] }));
  await openLibraryTab(device.page, 'Books');
  await chooseItemOption(device.page, TITLE, 'Download');
  await expectDownloadedBook(device.page);
}

async function expectPageImage(page: Page, pageLabel: string): Promise<void> {
  const image = page.getByRole('group', { name: `Page ${pageLabel}`, exact: true }).locator('img');
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
}

test('resumes an interrupted download after a restart', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Books');
  await limitFileRequests(page, 4);
  await submitBookCode(page, await createBookCode(TITLE));
  await expect(getShelfItem(page, TITLE)).toContainText('Waiting for connection');
  await device.goOffline();
  await page.context().unrouteAll();
  await device.restart();
  await openLibraryTab(page, 'Books');
  await expect(getShelfItem(page, TITLE)).toContainText('Waiting for connection');

  await device.goOnline();

  await expectDownloadedBook(page);
});

test('opens a downloaded book offline after a restart', async ({ device, page }) => {
  await downloadBook(device);
  await device.goOffline();
  await device.restart();
  await openLibraryTab(page, 'Books');

  await getShelfItem(page, TITLE).click();
  await turnToPage(page, '5');

  await expectPageImage(page, '5');
});

test('shows the first page of a book whose download is incomplete', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: [TITLE] }));
  await openLibraryTab(page, 'Books');
  await expect(getShelfItem(page, TITLE)).toContainText('Not downloaded');
  await limitFileRequests(page, 4);

  await getShelfItem(page, TITLE).click();

  await expectPageImage(page, '1');
});

test('removes a download from the option that shows its size', async ({ device, page }) => {
  await downloadBook(device);

  await page.getByRole('button', { name: `Options for ${TITLE}` }).click();
  await page.getByText(/^Frees [\d.]+ MB/).click();
  await page.getByRole('button', { name: 'Remove download', exact: true }).click();

  await expect(getShelfItem(page, TITLE)).toContainText('Not downloaded');
});
