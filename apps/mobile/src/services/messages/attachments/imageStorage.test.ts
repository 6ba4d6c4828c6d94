import { waitFor } from '@testing-library/react-native';

import { storeAttachments } from '@/database/messages/attachmentRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import type { Annotation } from '@/database/schema/annotations';
import { getQueuedFileKeys } from '@/database/sync/sendQueueRepository';
import type { Account } from '@/services/account/account';
import { getImageFile } from '@/services/common/filePaths';
import { enqueueMessage } from '@/services/messages/messageHandler';
import { downloadImage, storeImage } from '@/services/reader/annotations/annotationImages';
import { createId } from '@/utils/common/createId';
import { createAttachmentScenario } from '@test/attachmentScenario';
import { createAttachment } from '@test/fakeMessageServer';

import { getSnapshotPath } from './attachmentFiles';
import { removeUnusedImages, startImagePrefetch } from './imageStorage';

function createPicture(fileKey: string): Annotation {
  const content = { kind: 'picture', x: 0, y: 0, width: 10, height: 10, fileKey } as const;
  return { id: createId(), pageId: '0', zIndex: 1, content };
}

function savePicture({ database }: Account, fileKey: string) {
  const change = { pageId: '0', added: [createPicture(fileKey)], removed: [] };
  return database.runTransaction((transaction) =>
    saveAnnotationChange(transaction, createId(), change),
  );
}

async function isImageStored(account: Account, key: string) {
  return (await account.adapters.files.getSize(getImageFile(account, key).path)) !== null;
}

/** Opens a received handout whose snapshot has one picture. */
async function openPictureAttachment() {
  const scenario = await createAttachmentScenario();
  const [imageKey, snapshotKey] = [createId(), createId()];
  const { pageId: _pageId, ...picture } = createPicture(imageKey);
  const snapshot = { version: 1, annotations: [{ ...picture, pageIndex: 0 }] };
  scenario.server.filesByKey.set(snapshotKey, Buffer.from(JSON.stringify(snapshot)));
  scenario.server.filesByKey.set(imageKey, Buffer.from('jpeg'));
  const { message } = await scenario.openAttachment(createAttachment({ snapshotKey }));
  return { ...scenario, message, imageKey, snapshotKey };
}

it('removes only the images that no annotation shows', async () => {
  const { account } = await createAttachmentScenario();
  const shownKey = await storeImage(account, Uint8Array.of(1));
  await savePicture(account, shownKey);
  const unusedKey = await storeImage(account, Uint8Array.of(2));

  await removeUnusedImages(account);

  expect(await isImageStored(account, shownKey)).toBe(true);
  expect(await isImageStored(account, unusedKey)).toBe(false);
});

it('keeps an image that only a snapshot shows', async () => {
  const { account, imageKey } = await openPictureAttachment();
  await downloadImage(account, imageKey);

  await removeUnusedImages(account);

  expect(await isImageStored(account, imageKey)).toBe(true);
});

it("fetches a downloaded attachment's images before their page is opened", async () => {
  const { account, imageKey } = await openPictureAttachment();

  startImagePrefetch(account)();

  await waitFor(async () => expect(await isImageStored(account, imageKey)).toBe(true));
});

it('removes the image of a message that the teacher removed', async () => {
  const { server, account, message, imageKey } = await openPictureAttachment();
  await downloadImage(account, imageKey);

  server.saveMessage({ ...message, removed: true, text: '', attachments: [] });
  await account.classroomSync.catchUp();

  await waitFor(async () => expect(await isImageStored(account, imageKey)).toBe(false));
});

it('removes the image of withdrawn homework although a submission shows it', async () => {
  const { server, account, message, imageKey, snapshotKey } = await openPictureAttachment();
  await downloadImage(account, imageKey);
  const { files } = account.adapters;
  const [id, submittedKey] = [createId(), createId()];
  const submission = {
    ...message,
    id,
    kind: 'submission' as const,
    attachments: [createAttachment({ type: 'notebook', fileKey: null, snapshotKey: submittedKey })],
    submission: { id, homeworkId: message.id, homeworkTitle: 'Rain', submittedAt: message.sentAt },
  };
  server.saveMessage(submission);
  await account.classroomSync.catchUp();
  await storeAttachments(account.database, submission);
  await files.write(
    getSnapshotPath(account, submittedKey),
    await files.readText(getSnapshotPath(account, snapshotKey)),
  );

  server.saveMessage({ ...message, removed: true, text: '', attachments: [] });
  await account.classroomSync.catchUp();

  await waitFor(async () => expect(await isImageStored(account, imageKey)).toBe(false));
});

it("uploads the user's own images with a submission, and not the teacher's", async () => {
  const { server, account, imageKey: receivedKey } = await openPictureAttachment();
  const ownKey = await storeImage(account, Uint8Array.of(1));
  await savePicture(account, ownKey);
  server.isOnline = false;
  const id = createId();

  await account.database.runTransaction((transaction) =>
    enqueueMessage(transaction, {
      id,
      thread: server.state.threads[0]!,
      text: '',
      attachments: [{ ...createAttachment({ fileKey: null }), imageKeys: [receivedKey, ownKey] }],
      homework: null,
      submission: { id, homeworkId: createId(), homeworkTitle: 'Rain', submittedAt: '' },
      directoryPath: account.directoryPath,
    }),
  );

  expect(await getQueuedFileKeys(account.database)).toEqual(new Set([ownKey]));
});
