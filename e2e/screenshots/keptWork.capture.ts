import { expect, test } from '../support';
import { getButton } from '../support/classes';
import { annotateWorksheet } from '../support/keptWork';
import { getMessage, getMessageInput, postClassMessage } from '../support/messages';
import { loseMessages } from '../sync/serverBackup';

test('removed worksheet', async ({ device, page, capture }) => {
  await (await annotateWorksheet(device)).removeMessage();
  await expect(getButton(page, 'Open my notebook')).toBeVisible();
  await capture('reader-attachment-removed');
  await device.restart();
  await expect(page.getByText('is now a notebook')).toBeVisible();
  await capture('desk-notebook-notice');
});

test('lost messages and a kept draft', async ({ device, page, capture }) => {
  const { student, classId, threadId, removeStudent } = await annotateWorksheet(device);
  await postClassMessage(student, classId, { text: 'Is it due on Monday?' });
  await postClassMessage(student, classId, { text: 'I have finished the diagram.' });
  await getButton(page, 'Back').click();
  await expect(getMessage(page, 'I have finished the diagram.')).toBeVisible();
  await getMessageInput(page).fill('What does the third arrow');
  await loseMessages(threadId);
  await removeStudent();
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await device.restart();
  await expect(getButton(page, 'Review')).toBeVisible();
  await capture('desk-lost-messages');
  await getButton(page, 'Review').click();
  await expect(page.getByText('Drafts')).toBeVisible();
  await capture('kept-lost-messages');
});
