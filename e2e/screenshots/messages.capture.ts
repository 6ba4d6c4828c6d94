import { unwrap } from '@deskleaf/api-client';

import { expect, getSampleAccount, test } from '../support';
import { importHandouts, SAMPLE_PATHS } from '../support/imports';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { LONG_TITLE } from '../support/longNames';
import {
  attachItem,
  composeHomework,
  createClassWithStudent,
  getMessage,
  getMessageInput,
  getSendButton,
  openThread,
  pickDueDate,
  postClassMessage,
  sendText,
} from '../support/messages';
import { addNote } from '../support/reader';

test('teacher sheets', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('teacher'));
  await openThread(page);
  await expect(page.getByTestId('message').first()).toBeVisible();
  await capture('thread-teacher');
  await page.getByRole('button', { name: 'About this conversation' }).click();
  await capture('thread-info');
  await page.getByRole('button', { name: 'Close' }).click();
  await getMessage(page, 'Bring a clean glass jar')
    .getByRole('button', { name: 'Options' })
    .click();
  await capture('thread-read-receipts');
});

test('student thread', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await openThread(page, 'Explorers');
  await expect(page.getByTestId('message').first()).toBeVisible();
  await capture('thread-student');
});

test('composer', async ({ device, page, capture }) => {
  await device.signIn((await createClassWithStudent()).teacher);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, LONG_TITLE);
  await openLibraryTab(page, 'Handouts');
  await importHandouts(page, SAMPLE_PATHS.pdf);
  await page
    .getByTestId('shelf')
    .getByRole('button', { name: /^water/i })
    .click();
  await addNote(page, { x: 0.5, y: 0.5 }, 'Evaporation');
  await page.getByRole('button', { name: 'Back' }).click();
  await openThread(page);
  await capture('thread-empty');

  await attachItem(page, 'Notebooks', LONG_TITLE);
  await attachItem(page, 'Handouts', 'water');
  await getMessageInput(page).fill(
    'Use my notes if you get stuck.\nWe check it together on Friday.',
  );
  await capture('composer-attachments');
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  await capture('attachment-picker');
  await page.getByRole('button', { name: 'Done' }).click();

  await composeHomework(page, { title: 'The water cycle', steps: ['Read page 4', 'Label it'] });
  await page.getByRole('button', { name: /^Due date/ }).click();
  await capture('composer-calendar');
  await page.getByRole('button', { name: 'Close' }).click();
  await pickDueDate(page, -1);
  await capture('composer-homework');
  await pickDueDate(page, 1);
  await device.goOffline();
  await getSendButton(page).click();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await capture('thread-queued-homework');
});

test('refused message', async ({ device, page, capture }) => {
  const { teacher, student, classId, threadId } = await createClassWithStudent();
  const { id } = await postClassMessage(student, classId, { text: 'The answer is 42' });
  await unwrap(teacher.api.DELETE('/messages/{id}', { params: { path: { id } } }));
  await postClassMessage(teacher, classId, { text: 'Please keep your answers to yourselves.' });
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, LONG_TITLE);
  await expect(getShelfItem(page, LONG_TITLE)).toBeVisible();
  await openThread(page);
  await device.goOffline();
  await attachItem(page, 'Notebooks', LONG_TITLE);
  await sendText(page, 'Is this one right?');
  const params = { path: { id: threadId } };
  await unwrap(teacher.api.PATCH('/threads/{id}', { params, body: { repliesEnabled: false } }));
  await device.goOnline();
  await expect(getMessage(page, 'Is this one right?')).toContainText('Not sent.');
  await expect(getMessageInput(page)).toBeHidden();
  await capture('thread-replies-off');
  await page.getByRole('button', { name: 'Edit' }).click();
  await capture('thread-edit-elsewhere');
  await page.getByRole('button', { name: 'Close' }).click();

  const path = { id: classId, studentId: student.profile.id };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params: { path } }));
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await capture('thread-closed');
  await page.getByRole('button', { name: 'Kept for you' }).click();
  await capture('kept-items');
});

test('loading and failing', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(teacher, classId, { text: 'Welcome' });
  await device.holdRequests(/\/messages$/);
  await device.signIn(student);
  await openThread(page);
  await capture('thread-loading');

  await device.failRequests(/\/messages$/);
  await device.restart();
  await openThread(page);
  await expect(page.getByText('The messages did not load')).toBeVisible();
  await capture('thread-error');
});

test('removed message', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postClassMessage(student, classId, { text: 'The answer is 42' });
  await unwrap(teacher.api.DELETE('/messages/{id}', { params: { path: { id } } }));
  await postClassMessage(student, classId, { text: `https://school.example/${'a'.repeat(120)}` });
  await device.signIn(teacher);
  await openThread(page);
  await getMessageInput(page).fill('A very long message. '.repeat(100));
  await capture('thread-removed-message');
});
