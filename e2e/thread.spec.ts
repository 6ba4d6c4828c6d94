import { unwrap } from '@deskleaf/api-client';

import { expect, test } from './support';
import {
  composeHomework,
  createClassWithStudent,
  getMessage,
  getMessageInput,
  getSendButton,
  listMessageTexts,
  openThread,
  postClassMessage,
  sendText,
} from './support/messages';

test('a draft keeps its text and homework across a restart', async ({ device, page }) => {
  const { teacher } = await createClassWithStudent();
  await device.signIn(teacher);
  await openThread(page);
  await getMessageInput(page).fill('Use a pencil');
  await composeHomework(page, { title: 'Clouds', steps: ['Look up', 'Draw one'] });
  await page.getByRole('button', { name: 'Back' }).click();
  await openThread(page);

  await device.restart();
  await openThread(page);

  await expect(getMessageInput(page)).toHaveValue('Use a pencil');
  await expect(page.getByLabel('Step 2', { exact: true })).toHaveValue('Draw one');
});

test('homework without a title is not sent, and the field says why', async ({ device, page }) => {
  const { teacher, threadId } = await createClassWithStudent();
  await device.signIn(teacher);
  await openThread(page);
  await composeHomework(page, { title: ' ' });

  await getSendButton(page).click();

  await expect(page.getByText('Enter a title.')).toBeVisible();
  expect(await listMessageTexts(teacher, threadId)).toEqual([]);
});

test('a removed message stays visible to the teacher alone', async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(student, classId, { text: 'The answer is 42' });
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);
  await device.signIn(teacher);
  await openThread(page);

  await page.getByRole('button', { name: 'Options for the message' }).click();
  await page.getByRole('button', { name: 'Remove message' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(getMessage(page, 'The answer is 42')).toContainText('Only you can see it');
  await expect(studentDevice.page.getByText('A message was removed')).toBeVisible();
  await expect(studentDevice.page.getByText('The answer is 42')).toHaveCount(0);
});

test('a teacher mutes the sender of a message', async ({ device, page, createDevice }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(student, classId, { text: 'Spam 1' });
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);
  await device.signIn(teacher);
  await openThread(page);

  await getMessage(page, 'Spam 1').getByRole('button', { name: 'Options' }).click();
  await page.getByRole('button', { name: /^Mute student/ }).click();

  await expect(page.getByRole('button', { name: /^Unmute student/ })).toBeVisible();
  await expect(studentDevice.page.getByText('Your teacher has muted you here.')).toBeVisible();
});

test("a teacher removes all of a student's messages at once", async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student, classId, threadId } = await createClassWithStudent();
  await postClassMessage(teacher, classId, { text: 'Good morning' });
  for (const text of ['Spam 1', 'Spam 2']) await postClassMessage(student, classId, { text });
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);
  await device.signIn(teacher);
  await openThread(page);

  await getMessage(page, 'Spam 1').getByRole('button', { name: 'Options' }).click();
  await page.getByRole('button', { name: 'Select 2 from this student' }).click();
  await page.getByRole('button', { name: 'Remove 2 messages' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(studentDevice.page.getByText('A message was removed')).toHaveCount(2);
  expect(await listMessageTexts(student, threadId)).toEqual(['Good morning', '', '']);
});

test('a reply that is rejected while replies are off can be edited once they are on', async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await device.goOffline();
  await sendText(page, 'Can we work in pairs?');
  const teacherDevice = await createDevice();
  await teacherDevice.signIn(teacher);
  await openThread(teacherDevice.page);
  await teacherDevice.page.getByRole('button', { name: 'About this conversation' }).click();
  const repliesSwitch = teacherDevice.page.getByRole('switch', { name: 'Student replies' });
  await repliesSwitch.click();
  await expect(teacherDevice.page.getByText('Replies are off.')).toBeAttached();
  await device.goOnline();
  await expect(getMessage(page, 'Can we work in pairs?')).toContainText('Not sent.');
  await expect(getMessageInput(page)).toBeHidden();

  await repliesSwitch.click();
  await expect(getMessageInput(page)).toBeVisible();
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(getMessageInput(page)).toHaveValue('Can we work in pairs?');
  await expect(page.getByTestId('message')).toHaveCount(0);
});

test('a rejected reply can be sent privately instead', async ({ device, page }) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await device.goOffline();
  await sendText(page, 'I was away on Friday');
  const params = { path: { id: threadId } };
  await unwrap(teacher.api.PATCH('/threads/{id}', { params, body: { repliesEnabled: false } }));
  await device.goOnline();
  await expect(getMessageInput(page)).toBeHidden();

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Test teacher' }).click();

  await expect(page.getByText('Only Test teacher')).not.toHaveCount(0);
  await expect(getMessageInput(page)).toHaveValue('I was away on Friday');
});

test('a message stays unread while its thread is not on the screen', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(teacher, classId, { text: 'Good morning' });
  await page.setViewportSize({ width: 1180, height: 820 });
  await device.signIn(student);
  await openThread(page);
  const classroomTab = page.getByRole('tab', { name: 'Classroom' });
  await expect(classroomTab).toHaveAccessibleName('Classroom');
  await device.openTab('Library');

  await postClassMessage(teacher, classId, { text: 'Open your books' });

  await expect(classroomTab).toHaveAccessibleName('Classroom, 1 unread');
  await classroomTab.click();
  await expect(classroomTab).toHaveAccessibleName('Classroom');
});

test.describe('a thread of 200 messages', () => {
  async function createLongThread(readCount: number) {
    const { teacher, student, classId, threadId } = await createClassWithStudent();
    for (let number = 1; number <= 200; number += 1) {
      const { sentAt } = await postClassMessage(teacher, classId, { text: `Number ${number}.` });
      if (number !== readCount) continue;
      const params = { path: { id: threadId } };
      await unwrap(student.api.POST('/threads/{id}/read', { params, body: { sentAt } }));
    }
    return student;
  }

  test('opens at its newest message and scrolls back to its first', async ({ device, page }) => {
    await device.signIn(await createLongThread(200));
    await openThread(page);
    await expect(getMessage(page, 'Number 200.')).toBeInViewport();

    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(getMessage(page, 'Number 1.')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });
  });

  test('opens at its first unread message when that is beyond the newest pages', async ({
    device,
    page,
  }) => {
    await device.signIn(await createLongThread(20));

    await openThread(page);

    await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
    await expect(getMessage(page, 'Number 21.')).toBeInViewport();
  });

  test('opens at its first unread message', async ({ device, page }) => {
    await device.signIn(await createLongThread(175));

    await openThread(page);

    await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  });

  test('scrolls to its newest message from the unread count', async ({ device, page }) => {
    await device.signIn(await createLongThread(175));
    await openThread(page);

    await page.getByRole('button', { name: '25 new messages' }).click();

    await expect(getMessage(page, 'Number 200.')).toBeInViewport();
  });
});
