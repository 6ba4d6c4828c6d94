import { unwrap } from '@deskleaf/api-client';

import { expect, test } from '../support';
import { importMedia, SAMPLE_PATHS } from '../support/imports';
import { openLibraryTab } from '../support/library';
import {
  attachItem,
  composeHomework,
  createClassWithStudent,
  getMessage,
  getSendButton,
  listMessageTexts,
  openThread,
  pickDueDate,
  sendText,
} from '../support/messages';

test('check 9: a reply with audio reaches the teacher and raises the unread count by 1', async ({
  createDevice,
}) => {
  const { teacher, student } = await createClassWithStudent();
  const teacherDevice = await createDevice();
  await teacherDevice.signIn(teacher);
  const classroomTab = teacherDevice.page.getByRole('tab', { name: 'Classroom' });
  await expect(classroomTab).toHaveAccessibleName('Classroom');
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openLibraryTab(studentDevice.page, 'Media');
  await importMedia(studentDevice.page, 'audio', SAMPLE_PATHS.audio);

  await openThread(studentDevice.page);
  await attachItem(studentDevice.page, 'Media', 'rain');
  await sendText(studentDevice.page, 'Here is my song');

  await expect(classroomTab).toHaveAccessibleName('Classroom, 1 unread');
  await openThread(teacherDevice.page);
  const reply = getMessage(teacherDevice.page, 'Here is my song');
  await reply.getByRole('button', { name: /^Play rain/i }).click();
  await expect(reply.getByText(/^0:0[1-9] \//)).toBeVisible();
  await expect
    .poll(async () => (await unwrap(student.api.GET('/library'))).media)
    .toMatchObject([{ shared: true }]);
});

test('check 10: a message that is sent offline waits for the connection, then sends', async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);
  await device.signIn(teacher);
  await openThread(page);
  await device.goOffline();

  await sendText(page, 'Bring a glass jar');
  await expect(getMessage(page, 'Bring a glass jar')).toContainText('Waiting for connection');
  await device.goOnline();

  await expect(getMessage(studentDevice.page, 'Bring a glass jar')).toBeVisible();
  await expect(getMessage(page, 'Bring a glass jar')).toContainText('Read by 1 of 1');
  expect(await listMessageTexts(student, threadId)).toEqual(['Bring a glass jar']);
});

test('check 11: a past due date disables Send and shows the date error', async ({
  device,
  page,
}) => {
  const { teacher } = await createClassWithStudent();
  await device.signIn(teacher);
  await openThread(page);
  await composeHomework(page, { title: 'The water cycle' });
  await expect(getSendButton(page)).toBeEnabled();

  await pickDueDate(page, -1);

  await expect(page.getByText('The due date is in the past.')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});
