import { readFile } from 'node:fs/promises';

import { createAccount, expect, getSampleAccount, test } from '../support';
import { getButton } from '../support/classes';
import { openBook } from '../support/extras';
import { createPdf, importHandouts, SAMPLE_PATHS, writeDeviceFile } from '../support/imports';
import { getShelfItem, openLibraryTab } from '../support/library';
import { openThread } from '../support/messages';
import { expectPage, jumpToPage } from '../support/reader';
import { getCurrentSentence, openTextView } from '../support/reading';

test('text view', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openBook(device, 'Science 6');
  await jumpToPage(page, '4');
  await openTextView(page, 'Read aloud');
  await expect(getCurrentSentence(page)).toContainText('The Sun warms');
  await getButton(page, 'Pause reading').click();
  await capture('reading-text-view');

  await getButton(page, /^Voice speed/).click();
  await capture('reading-voice-speed');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reading settings').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await capture('reading-settings');
});

test('page without text', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  const pdf = createPdf([{ attributes: '/MediaBox [0 0 595 842]', content: '' }]);
  await importHandouts(page, await writeDeviceFile('Scan.pdf', pdf));
  await getShelfItem(page, 'Scan').click();
  await expect(await openTextView(page)).toContainText('This page has no text');
  await capture('reading-no-text');
});

test('text that is not on the device', async ({ device, page, capture }) => {
  await device.holdRequests(/\/text$/);
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openBook(device, 'Science 6');
  await openTextView(page);
  await capture('reading-loading');

  await device.clearFaults();
  await device.goOffline();
  await device.restart();
  await openBook(device, 'Science 6');
  await expect(await openTextView(page)).toContainText('The text did not load');
  await capture('reading-offline');
});

test('handout that is not uploaded', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  await device.goOffline();
  await importHandouts(
    page,
    await writeDeviceFile('Water cycle.pdf', await readFile(SAMPLE_PATHS.pdf)),
  );
  await getShelfItem(page, 'Water cycle').click();
  await expectPage(page, '1');
  await expect(page.getByText('Imported 1 file')).toBeHidden();
  await capture('reader-handout');

  await expect(await openTextView(page)).toContainText('The text is not ready yet');
  await capture('reading-not-uploaded');
});

test('message', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await openThread(page);
  await expect(getButton(page, 'Read aloud').last()).toBeVisible();
  await capture('reading-message');
});
