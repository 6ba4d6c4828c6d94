import { uploadSampleFile } from '../../dev/seed/classroom/uploadSampleFile';
import { createAccount, type Device, expect, test, unwrap } from '../support';
import { getButton } from '../support/classes';
import { corruptDownloads, openOwnedBook } from '../support/extras';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import {
  createClassWithStudent,
  openAttachment,
  openThread,
  postClassMessage,
} from '../support/messages';
import { expectPage } from '../support/reader';
import { openTextView } from '../support/reading';
import { pressReaderAction } from '../support/study';
import { drawLineAt } from '../support/submissions';

async function openReceivedWorksheet(device: Device) {
  const { teacher, student, classId } = await createClassWithStudent();
  const attachment = await uploadSampleFile(teacher, 'diagram');
  await postClassMessage(teacher, classId, { text: 'Fill this in', attachments: [attachment] });
  await device.signIn(student);
  await openThread(device.page);
  await openAttachment(device.page, attachment.title);
  await expectPage(device.page, '1');
  return { teacher, student, classId, attachment };
}

test('export in progress', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry');
  await getShelfItem(page, 'Geometry').click();
  await drawLineAt(page, { y: 0.4 });
  await device.holdStatements(/from "annotations"/);
  await pressReaderAction(page, 'Export as PDF');
  await getButton(page, 'Export').click();
  await expect(page.getByText('Preparing the PDF…')).toBeVisible();
  await capture('reader-export-progress');
});

test('full device', async ({ device, page, capture }) => {
  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.resolve({ quota: 0, usage: 0 });
  });
  await openOwnedBook(device, 'Science 6');
  await expect(page.getByText('Free some space to continue the download')).toBeVisible();
  await capture('reader-device-full');
});

test('corrupt page image', async ({ device, page, capture }) => {
  await corruptDownloads(page, /\/files\//);
  await openOwnedBook(device, 'Science 6');
  await expect(page.getByText('This page did not open').first()).toBeVisible();
  await capture('reader-page-corrupt');
  await device.clearFaults();
});

test('text that was not extracted', async ({ device, page, capture }) => {
  const json = { language: null, pages: [] };
  await page.route(/\/files\/[^/]+\/text$/, (route) => route.fulfill({ json }));
  await openReceivedWorksheet(device);
  await expect(await openTextView(page)).toContainText('No text for this page');
  await capture('reading-not-extracted');
});

test('read-only worksheet', async ({ device, page, capture }) => {
  const { teacher, student, classId, attachment } = await openReceivedWorksheet(device);
  await drawLineAt(page, { y: 0.4 });
  await getButton(page, 'Back').click();
  const params = { path: { id: classId, studentId: student.profile.id } };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params }));
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await page.getByRole('button', { name: 'Kept for you' }).click();
  await openAttachment(page, attachment.title);
  await expect(page.getByText('Read-only', { exact: true })).toBeVisible();
  await capture('reader-read-only');
});
