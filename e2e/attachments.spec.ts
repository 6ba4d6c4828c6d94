import { unwrap } from '@deskleaf/api-client';
import type { Page } from '@playwright/test';

import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { expect, test } from './support';
import { expectPlaybackToAdvance } from './support/extras';
import { importMedia, SAMPLE_PATHS } from './support/imports';
import { chooseItemOption, createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  attachItem,
  createClassWithStudent,
  getMessage,
  openAttachment,
  openThread,
  postClassMessage,
  sendText,
} from './support/messages';
import { expectInk, expectNoInk, expectPage } from './support/reader';
import { drawLineAt } from './support/submissions';

const SENT_POINT = { x: 0.5, y: 0.3 };
const LATER_POINT = { x: 0.5, y: 0.6 };

function goBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Back' }).click();
}

test('a sent notebook keeps its strokes after the sender edits and deletes the original', async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student } = await createClassWithStudent();
  await device.signIn(teacher);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Fractions', { paper: 'Squared' });
  await getShelfItem(page, 'Fractions').click();
  await drawLineAt(page, SENT_POINT);
  await goBack(page);
  await openThread(page);
  await device.goOffline();
  await attachItem(page, 'Notebooks', 'Fractions');
  await sendText(page, 'My worked example');
  await expect(getMessage(page, 'My worked example')).toContainText('Waiting for connection');
  await goBack(page);

  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Fractions').click();
  await drawLineAt(page, LATER_POINT);
  await goBack(page);
  await chooseItemOption(page, 'Fractions', 'Delete');
  await expect(getShelfItem(page, 'Fractions')).toBeHidden();
  await device.restart();
  await device.goOnline();

  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);
  await openAttachment(studentDevice.page, 'Fractions');
  await expectInk(studentDevice.page, SENT_POINT);
  await expectNoInk(studentDevice.page, LATER_POINT);
});

async function receiveHandout() {
  const school = await createClassWithStudent();
  const attachments = [await uploadSampleFile(school.teacher, 'diagram')];
  await postClassMessage(school.teacher, school.classId, { text: 'Label it', attachments });
  return school;
}

test('a received handout opens offline once it has been opened', async ({ device, page }) => {
  await device.signIn((await receiveHandout()).student);
  await openThread(page);
  await openAttachment(page, 'Water cycle diagram');
  await expectPage(page, '1');

  await device.goOffline();
  await device.restart();
  await openThread(page);
  await openAttachment(page, 'Water cycle diagram');

  await expectPage(page, '1');
});

test('a copy that the student annotated stays, read-only, after they leave the class', async ({
  device,
  page,
}) => {
  const { teacher, student, classId } = await receiveHandout();
  await device.signIn(student);
  await openThread(page);
  await openAttachment(page, 'Water cycle diagram');
  await drawLineAt(page, LATER_POINT);
  await goBack(page);

  const params = { path: { id: classId, studentId: student.profile.id } };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params }));
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await page.getByRole('button', { name: 'Kept for you' }).click();
  await openAttachment(page, 'Water cycle diagram');

  await expectInk(page, LATER_POINT);
  await expect(page.getByText('Read-only', { exact: true })).toBeVisible();
});

test('an attached video plays for its recipient', async ({ device, page, createDevice }) => {
  const { teacher, student } = await createClassWithStudent();
  await device.signIn(teacher);
  await openLibraryTab(page, 'Media');
  await importMedia(page, 'video', SAMPLE_PATHS.video);
  await openThread(page);
  await attachItem(page, 'Media', 'rain-in-a-jar');
  await sendText(page, 'Watch this');
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openThread(studentDevice.page);

  await openAttachment(studentDevice.page, 'rain-in-a-jar');

  await expectPlaybackToAdvance(studentDevice.page, 'video');
});
