import { expect, getSampleAccount, test } from '../support';
import { getButton } from '../support/classes';
import { createPdf, importHandouts, writeDeviceFile } from '../support/imports';
import { getShelfItem, openLibraryTab } from '../support/library';
import { openThread } from '../support/messages';
import { jumpToPage } from '../support/reader';
import { getCurrentSentence, openTextView } from '../support/reading';

test('text view', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await openTextView(page, 'Read aloud');
  await expect(getCurrentSentence(page)).toContainText('The Sun warms');
  await getButton(page, 'Pause reading').click();
  await capture('reading-text-view');

  await getButton(page, 'Reading settings').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await capture('reading-settings');
});

test('page without text', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('noah'));
  await openLibraryTab(page, 'Handouts');
  const pdf = createPdf([{ attributes: '/MediaBox [0 0 595 842]', content: '' }]);
  await importHandouts(page, await writeDeviceFile('Scan.pdf', pdf));
  await getShelfItem(page, 'Scan').click();
  await expect(await openTextView(page)).toContainText('This page has no text');
  await capture('reading-no-text');
});

test('message', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await openThread(page);
  await expect(getButton(page, 'Read aloud').last()).toBeVisible();
  await capture('reading-message');
});
