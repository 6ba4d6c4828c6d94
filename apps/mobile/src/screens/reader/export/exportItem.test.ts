import { PDFDocument } from '@cantoo/pdf-lib';
import { randomUUID } from 'node:crypto';

import { insertNotebookPage } from '@/database/library/notebookPageRepository';
import { upsertMessages } from '@/database/messages/messageRepository';
import { threads } from '@/database/schema/classroom';
import { getContentFile, getSnapshotPath } from '@/services/messages/attachments/attachmentFiles';
import { createMessage, createThread } from '@test/classroomFixtures';
import { addTextNote, createAttachment } from '@test/fakeMessageServer';
import { addNotebook } from '@test/libraryFixtures';
import { renderPdfPage } from '@test/renderPdf';
import { createTestContext } from '@test/testAccount';

import { exportItem } from './exportItem';

async function receiveAttachment(attachment) {
  const account = {
    ...(await createTestContext()),
    annotationWriter: { flush: async () => true },
    librarySync: { ensureAnnotations: async () => undefined },
  };
  const data = createThread();
  await account.database.insert(threads).values({ id: data.id, data, isHomeworkStale: false });
  await upsertMessages(account.database, [createMessage({ attachments: [attachment] })]);
  return account;
}

async function createWorksheetBytes() {
  const document = await PDFDocument.create();
  document.addPage([600, 800]).drawText('Question');
  return document.save();
}

it("exports a received worksheet with the sender's and the user's notes", async () => {
  const bytes = await createWorksheetBytes();
  const worksheet = createAttachment({
    title: 'Fractions',
    sizeBytes: bytes.length,
    snapshotKey: randomUUID(),
  });
  const account = await receiveAttachment(worksheet);
  const { files } = account.adapters;
  const content = { kind: 'note', x: 3000, y: 3000, text: 'Correction' };
  const annotations = [{ id: randomUUID(), pageIndex: 0, zIndex: 0, content }];
  await files.write(getContentFile(account, worksheet).path, bytes);
  await files.write(
    getSnapshotPath(account, worksheet.snapshotKey),
    JSON.stringify({ version: 1, annotations }),
  );
  await addTextNote(account, worksheet.id, 'Answer');

  await exportItem(account, 'attachment', worksheet.id);

  const exportPath = `${account.directoryPath}/pdf-export/Fractions.pdf`;
  const rendering = await renderPdfPage(await files.readBytes(exportPath, 0, 100_000));
  expect(rendering.text.split(/\s+/).sort()).toEqual(['Answer', 'Correction', 'Question']);
});

it('keeps the annotations of a page when a page is inserted before it during the export', async () => {
  const account = await receiveAttachment(createAttachment());
  const { database, adapters } = account;
  await addNotebook(database, { id: 'item', title: 'Maths', pageCount: 1 });
  await addTextNote(account, 'item', 'Answer');
  account.librarySync.ensureAnnotations = () =>
    insertNotebookPage(database, 'item', { pageId: randomUUID(), pageIndex: 0 });

  await exportItem(account, 'notebook', 'item');

  const exportPath = `${account.directoryPath}/pdf-export/Maths.pdf`;
  const rendering = await renderPdfPage(await adapters.files.readBytes(exportPath, 0, 100_000));
  expect(rendering.text).toContain('Answer');
});

it('rejects pages of a book', async () => {
  const pages = createAttachment({ type: 'book', fileKey: null });
  const account = await receiveAttachment(pages);

  await expect(exportItem(account, 'attachment', pages.id)).rejects.toThrow('Textbooks');
  expect(account.adapters.shareFile).not.toHaveBeenCalled();
});
