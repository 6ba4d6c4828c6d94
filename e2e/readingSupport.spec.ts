import type { Locator, Page } from '@playwright/test';

import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { createAccount, expect, test } from './support';
import { getButton, getThreadRow } from './support/classes';
import { importHandouts, SAMPLE_PATHS } from './support/imports';
import { getShelfItem, openLibraryTab } from './support/library';
import {
  createClassWithStudent,
  getMessage,
  getMessageInput,
  getSendButton,
  listMessageTexts,
  openAttachment,
  openThread,
  postClassMessage,
} from './support/messages';
import { expectPage, getCurrentPage, jumpToPage } from './support/reader';
import { getCurrentSentence, getTextView, openTextView } from './support/reading';

const FIRST_PARAGRAPH =
  'The Sun warms seas and lakes, and some of the water turns into vapour. High in the sky the vapour cools and gathers into tiny drops that form clouds.';
const WORKSHEET_TEXT = 'Write the name of each stage in its box.';

async function openWaterCyclePage(page: Page): Promise<void> {
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await expect(page.getByRole('article', { name: FIRST_PARAGRAPH })).toBeAttached();
}

/** Presses Tab until `control` has the focus, then Enter. */
async function activateWithKeyboard(control: Locator): Promise<void> {
  const { keyboard } = control.page();
  await control.waitFor();
  for (let pressCount = 0; pressCount < 120; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}

test('a book page is reflowed offline', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openWaterCyclePage(page);
  await device.goOffline();

  const textView = await openTextView(page);

  await expect(textView.getByText(FIRST_PARAGRAPH, { exact: true })).toBeVisible();
});

test('a page turn in the text view also turns the Reader', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openWaterCyclePage(page);
  await device.goOffline();
  const textView = await openTextView(page);

  await textView.getByRole('button', { name: 'Next page' }).click();
  await expect(textView).toContainText('Cleaning water');
  await getButton(page, 'Close text view').click();

  await expectPage(page, '5');
});

test("the text view shows the page's outline entries as headings", async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openWaterCyclePage(page);

  const textView = await openTextView(page);

  await expect(textView.getByRole('heading')).toHaveText([
    'Science 6',
    'The water cycle',
    'Try it',
  ]);
});

test('the text view omits the printed page number', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openWaterCyclePage(page);

  const textView = await openTextView(page);

  await expect(textView).toContainText('Try it');
  await expect(textView.getByText('4', { exact: true })).toHaveCount(0);
});

test('reading settings survive a restart and apply to the text view', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await device.openTab('Profile');
  await page.getByRole('button', { name: 'Reading settings' }).click();
  await getButton(page, 'Increase text size').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await expect(page.getByRole('radio', { name: 'Sepia' })).toBeChecked();

  await device.restart();
  await openWaterCyclePage(page);
  const textView = await openTextView(page);

  await expect(textView).toHaveCSS('background-color', 'rgb(248, 240, 222)');
  await expect(textView.getByText(FIRST_PARAGRAPH)).toHaveCSS('font-size', '22px');
});

test('a received worksheet has its text offline', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const attachment = await uploadSampleFile(teacher, 'diagram');
  await postClassMessage(teacher, classId, { text: 'Fill this in', attachments: [attachment] });
  await device.signIn(student);
  await openThread(page);
  await openAttachment(page, attachment.title);
  await expect(page.getByRole('article', { name: WORKSHEET_TEXT })).toBeAttached();

  await device.goOffline();
  await device.restart();
  await openThread(page);
  await openAttachment(page, attachment.title);

  await expect(await openTextView(page)).toContainText(WORKSHEET_TEXT);
});

test('a handout imported offline gets its text after the upload', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  await device.proxy.disconnect();
  await importHandouts(page, SAMPLE_PATHS.pdf);
  await page
    .getByTestId('shelf')
    .getByRole('button', { name: /^water.cycle.diagram,/i })
    .click();
  const textView = await openTextView(page);
  await expect(textView).toContainText('The text is not ready yet');

  await device.proxy.reconnect();

  await expect(textView).toContainText(WORKSHEET_TEXT, { timeout: 30_000 });
});

test('read aloud highlights each sentence and continues on the next page', async ({
  device,
  page,
}) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openWaterCyclePage(page);

  await openTextView(page, 'Read aloud');

  await expect(getCurrentSentence(page)).toContainText('The Sun warms');
  await expect(getCurrentSentence(page)).toContainText('High in the sky');
  await expect(getCurrentSentence(page)).toContainText('About 97%', { timeout: 30_000 });
  await getButton(page, 'Pause reading').click();
  await expect(getTextView(page)).toContainText('Page 5');
  await expect(getButton(page, 'Read aloud')).toBeVisible();
});

test('reading one message aloud stops the other', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  for (const text of ['Bring a jar. ', 'Bring some ice. ']) {
    await postClassMessage(teacher, classId, { text: text.repeat(20) });
  }
  await device.signIn(student);
  await openThread(page);
  await getMessage(page, 'a jar').getByRole('button', { name: 'Read aloud' }).click();

  await getMessage(page, 'some ice').getByRole('button', { name: 'Read aloud' }).click();

  await expect(getMessage(page, 'a jar').getByRole('button')).toHaveAccessibleName('Read aloud');
  await expect(getMessage(page, 'some ice').getByRole('button')).toHaveAccessibleName(
    'Stop reading',
  );
});

test('roles and the keyboard reach the page text, page turns and extras', async ({
  device,
  page,
}) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await activateWithKeyboard(page.getByRole('tab', { name: 'Library' }));
  await activateWithKeyboard(getShelfItem(page, 'Science 6'));

  for (const label of ['2', '3', '4']) {
    await activateWithKeyboard(getButton(page, 'Next page'));
    await expectPage(page, label);
  }
  await expect(getCurrentPage(page).getByRole('article', { name: FIRST_PARAGRAPH })).toBeAttached();
  await activateWithKeyboard(getButton(page, 'Watch: Ten kinds of cloud'));
  await activateWithKeyboard(getButton(page, 'Next picture'));

  await expect(page.getByText('2 of 10')).toBeVisible();
});

test('roles and the keyboard are enough to reply', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { threadId } = await postClassMessage(teacher, classId, { text: 'Any questions?' });
  await device.signIn(student);

  await activateWithKeyboard(page.getByRole('tab', { name: 'Classroom' }));
  await activateWithKeyboard(getThreadRow(page, 'Whole class'));
  await activateWithKeyboard(getMessageInput(page));
  await page.keyboard.type('Which page?');
  await activateWithKeyboard(getSendButton(page));

  await expect.poll(() => listMessageTexts(teacher, threadId)).toContain('Which page?');
});
