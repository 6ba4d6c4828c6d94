import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { listStoredAttachments } from '@/database/messages/attachmentRepository';
import { listItemAnnotations, saveAnnotationChange } from '@/database/reader/annotationRepository';
import { createAnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { getImageFile } from '@/services/common/filePaths';
import { storeImage } from '@/services/reader/annotations/annotationImages';
import { createAnnotationSnapshot } from '@/services/reader/annotations/annotationSnapshot';
import { createAttachmentScenario } from '@test/attachmentScenario';
import { addNotebook } from '@test/libraryFixtures';

const RECT = { x: 0, y: 0, width: 1000, height: 1000 };
const WAIT_OPTIONS = { timeout: 4000 };

async function clipWorksheet(itemType = 'attachment') {
  const scenario = await createAttachmentScenario();
  const { account } = scenario;
  const { message, attachment } = await scenario.openAttachment();
  const notebookId = randomUUID();
  await addNotebook(account.database, { id: notebookId });
  const fileKey = await storeImage(account, new Uint8Array(3));
  const page = { pageIndex: 0, pageLabel: '1', title: 'Sums', region: RECT };
  const source = { ...page, itemType, itemId: attachment.id };
  const content = { kind: 'clip', ...RECT, source, fileKey };
  const added = [{ id: randomUUID(), pageId: '0', zIndex: 1, content }];
  await account.database.runTransaction((transaction) =>
    saveAnnotationChange(transaction, notebookId, { pageId: '0', added, removed: [] }),
  );
  return {
    ...scenario,
    message,
    notebookId,
    fileKey,
    source,
    clip: added[0],
    readClip: async () => (await listItemAnnotations(account.database, notebookId))[0].content,
    getImageSize: () => account.adapters.files.getSize(getImageFile(account, fileKey).path),
    waitForCleanup: () =>
      waitFor(
        async () => expect(await listStoredAttachments(account.database)).toEqual([]),
        WAIT_OPTIONS,
      ),
  };
}

it("deletes a clip's image and keeps its reference when the attachment is removed", async () => {
  const scenario = await clipWorksheet();

  scenario.removeMessage(scenario.message);
  await scenario.account.classroomSync.catchUp();
  await scenario.waitForCleanup();

  expect(await scenario.readClip()).toEqual({ kind: 'clip', ...RECT, source: scenario.source });
  expect(await scenario.getImageSize()).toBeNull();
});

it("does not restore a removed attachment's image when a clip's deletion is undone", async () => {
  const scenario = await clipWorksheet();
  const editor = createAnnotationEditor(scenario.account, scenario.notebookId);
  editor.removeAnnotations(0, [scenario.clip]);
  await scenario.account.annotationWriter.flush();
  scenario.removeMessage(scenario.message);
  await scenario.account.classroomSync.catchUp();
  await scenario.waitForCleanup();

  editor.revertChange('undo');
  await scenario.account.annotationWriter.flush();

  expect(await scenario.readClip()).toEqual({ kind: 'clip', ...RECT, source: scenario.source });
});

it("keeps a clip's image when the student leaves the class", async () => {
  const scenario = await clipWorksheet();

  await scenario.leaveClass();
  await scenario.waitForCleanup();

  expect(await scenario.readClip()).toMatchObject({ fileKey: scenario.fileKey });
  expect(await scenario.getImageSize()).toBe(3);
});

it.each([
  ['attachment', false],
  ['handout', true],
])('for itemType %s, a snapshot has the fileKey: %s', async (itemType, expected) => {
  const { account, notebookId, fileKey } = await clipWorksheet(itemType);

  const snapshot = await createAnnotationSnapshot(account.database, notebookId);

  expect(snapshot.includes(fileKey)).toBe(expected);
});
