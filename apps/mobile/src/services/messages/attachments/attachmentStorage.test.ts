import type { Schemas } from '@deskleaf/api-client';
import { waitFor } from '@testing-library/react-native';

import { listKeptAttachments } from '@/database/messages/annotatedAttachmentRepository';
import { listStoredAttachments } from '@/database/messages/attachmentRepository';
import type { Account } from '@/services/account/account';
import { createAttachmentScenario, isOnDevice } from '@test/attachmentScenario';
import { addLocalFileItem, addTextNote, createAttachment } from '@test/fakeMessageServer';
import { createTestAccount } from '@test/testAccount';

import { downloadAttachment, getSnapshotPath } from './attachmentFiles';

const HOMEWORK: Schemas['Homework'] = {
  messageId: 'message-1',
  title: 'Clouds',
  dueDate: '2027-01-12',
  isStudyPlan: false,
  steps: [],
  stepIds: [],
  assignedTo: [],
  doneBy: [],
  completedStepIds: [],
  stepProgress: [],
};

function waitForStoredCount({ database }: Account, rowCount: number) {
  return waitFor(async () => expect(await listStoredAttachments(database)).toHaveLength(rowCount));
}

describe('attachment storage', () => {
  it('fetches the attachments of pending homework, and no others', async () => {
    const { account, receiveAttachment } = await createAttachmentScenario();
    const doneBy = [account.session.profile.id];
    const plain = await receiveAttachment();
    const done = await receiveAttachment({ homework: { ...HOMEWORK, doneBy } });

    const pending = await receiveAttachment({ homework: HOMEWORK });

    await waitFor(async () => expect(await isOnDevice(account, pending.attachment)).toBe(true));
    expect(await isOnDevice(account, plain.attachment)).toBe(false);
    expect(await isOnDevice(account, done.attachment)).toBe(false);
  });

  it('keeps only the annotated copies after the student leaves the class', async () => {
    const { server, account, openAttachment, leaveClass } = await createAttachmentScenario();
    const { attachment: untouched } = await openAttachment();
    const { attachment: annotated } = await openAttachment();
    await addTextNote(account, annotated.id, 'my answer');

    await leaveClass();
    await waitForStoredCount(account, 1);

    server.isOnline = false;
    expect(await isOnDevice(account, untouched)).toBe(false);
    expect(await listKeptAttachments(account.database)).toMatchObject([{ id: annotated.id }]);
    await expect(downloadAttachment(account, annotated.id)).resolves.toEqual(annotated);
  });

  it('removes the copy of a message that the teacher removed', async () => {
    const { server, account, openAttachment } = await createAttachmentScenario();
    const { message, attachment } = await openAttachment();

    server.saveMessage({ ...message, removed: true, text: '', attachments: [] });
    await account.classroomSync.catchUp();
    await waitForStoredCount(account, 0);

    expect(await isOnDevice(account, attachment)).toBe(false);
    await expect(downloadAttachment(account, attachment.id)).rejects.toThrow('no longer available');
  });

  it("keeps the file of the user's own handout when its message is purged", async () => {
    const { account, openAttachment, leaveClass } = await createAttachmentScenario();
    const { fileKey } = await addLocalFileItem(account, 'handout');
    const { attachment } = await openAttachment(createAttachment({ fileKey }));

    await leaveClass();
    await waitForStoredCount(account, 0);

    expect(await isOnDevice(account, attachment)).toBe(true);
  });

  it('removes the snapshot of a discarded send at the next start', async () => {
    const { account } = await createAttachmentScenario();
    const { session, adapters } = account;
    const path = getSnapshotPath(account, 'discarded');
    await account.close();
    await adapters.files.write(path, '{}');

    await createTestAccount({ session, adapters });

    await waitFor(async () => expect(await adapters.files.getSize(path)).toBeNull());
  });
});
