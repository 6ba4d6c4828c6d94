import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { uploadBytes } from '../dev/seed/classroom/uploadSampleFile';
import { expect, test, unwrap } from './support';
import { getButton } from './support/classes';
import { SAMPLE_PATHS } from './support/imports';
import { annotateWorksheet, INK_POINT, WORKSHEET_TITLE } from './support/keptWork';
import {
  createClassWithStudent,
  getMessage,
  listMessageTexts,
  openAttachment,
  openThread,
  postClassMessage,
  sendText,
} from './support/messages';
import { expectInk } from './support/reader';
import { loseMessages, queryServer } from './sync/serverBackup';

/** Waits until the server has the stroke and the record of its attachment. */
async function waitForSync(ownerId: string) {
  const query = `select from sync_records where owner_id = $1 and type like 'annotat%'`;
  await expect.poll(() => queryServer(query, [ownerId])).toHaveLength(2);
}

async function openKeptWorksheet(page: Page) {
  const download = page.waitForResponse(
    (response) => /\/files\/[^/]+$/.test(response.url()) && response.ok(),
  );
  await getButton(page, /^Kept for you/).click();
  await openAttachment(page, WORKSHEET_TITLE);
  await download;
}

test('a removal closes the open worksheet, and its annotations open as a notebook', async ({
  device,
  page,
}) => {
  const { removeMessage } = await annotateWorksheet(device);

  await removeMessage();

  await expect(page.getByText('This is no longer available')).toBeVisible();
  await getButton(page, 'Open my notebook').click();
  await expectInk(page, INK_POINT);
});

test('a removal closes the open video', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const fileKey = await uploadBytes(teacher, 'video', await readFile(SAMPLE_PATHS.video));
  const attachments = [{ type: 'video', itemId: randomUUID(), title: 'Rain', fileKey }];
  const { id } = await postClassMessage(teacher, classId, { text: 'Watch', attachments });
  await device.signIn(student);
  await openThread(page);
  await openAttachment(page, 'Rain');
  await expect(page.locator('video')).toBeVisible();

  await unwrap(teacher.api.DELETE('/messages/{id}', { params: { path: { id } } }));

  await expect(page.getByText('This is no longer available')).toBeVisible();
  await expect(page.locator('video')).toBeHidden();
});

test('a student who was offline for a removal and then left is told about the notebook', async ({
  device,
  page,
}) => {
  const { removeMessage, removeStudent } = await annotateWorksheet(device);
  await device.goOffline();
  await device.restart();
  await removeMessage();
  await removeStudent();

  await device.goOnline();

  await expect(page.getByText('Your writing on it is now a notebook')).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expectInk(page, INK_POINT);
});

test('a new device opens the worksheet after the student has left', async ({
  device,
  createDevice,
}) => {
  const { student, removeStudent } = await annotateWorksheet(device);
  await waitForSync(student.profile.id);
  await removeStudent();

  const newDevice = await createDevice();
  await newDevice.signIn(student);
  await newDevice.openTab('Classroom');
  await openKeptWorksheet(newDevice.page);

  await expectInk(newDevice.page, INK_POINT);
});

test('a new device opens a worksheet that a restore has lost', async ({ device, createDevice }) => {
  const { student, threadId } = await annotateWorksheet(device);
  await waitForSync(student.profile.id);
  await loseMessages(threadId);
  const backup = device.page.waitForResponse(
    (response) =>
      response.url().endsWith('/attachment-backups') &&
      response.status() === 204 &&
      response.request().method() === 'POST',
  );
  await device.restart();
  await backup;

  const newDevice = await createDevice();
  await newDevice.signIn(student);
  await newDevice.openTab('Classroom');
  await openKeptWorksheet(newDevice.page);

  await expectInk(newDevice.page, INK_POINT);
});

test('a message that a restore has lost can be sent again', async ({ device, page }) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await sendText(page, 'Is it due on Monday?');
  await expect.poll(() => listMessageTexts(teacher, threadId)).toHaveLength(1);
  await expect(getMessage(page, 'Is it due on Monday?')).not.toContainText('Sending');
  await loseMessages(threadId);
  await device.restart();

  await getButton(page, 'Review').click();
  await getButton(page, 'Send again').click();

  await expect.poll(() => listMessageTexts(teacher, threadId)).toEqual(['Is it due on Monday?']);
});
