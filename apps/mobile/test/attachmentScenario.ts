import type { Schemas } from '@deskleaf/api-client';

import type { Account } from '@/services/account/account';
import { downloadAttachment } from '@/services/messages/attachments/attachmentFiles';
import { getHandoutPath } from '@/services/library/itemFiles';
import { getInstant } from './classroomFixtures';
import { createAttachment, installFakeMessageServer } from './fakeMessageServer';
import { createTestAccount } from './testAccount';

/** A student in one class, and the events that take an attachment away from them. */
export async function createAttachmentScenario() {
  const server = installFakeMessageServer();
  const account = await createTestAccount();

  async function receiveAttachment(fields = {}, attachment = createAttachment()) {
    server.filesByKey.set(attachment.fileKey!, Buffer.from('pdf'));
    const message = server.saveMessage({ attachments: [attachment], ...fields });
    await account.classroomSync.catchUp();
    return { message, attachment };
  }

  async function openAttachment(attachment = createAttachment()) {
    const received = await receiveAttachment({}, attachment);
    await downloadAttachment(account, attachment.id);
    return received;
  }

  /** The device learns of it at its next catch-up or lookup. */
  function removeMessage(message: Schemas['Message']): void {
    server.saveMessage({ ...message, removed: true });
  }

  function leaveClass() {
    server.state.threads = [];
    return account.classroomSync.catchUp();
  }

  /** Goes back to a backup that has only `messages`. */
  function restoreServer(messages: Schemas['Message'][] = []) {
    const { state } = server;
    server.filesByKey.clear();
    state.messages = messages;
    state.threads = state.threads.map((thread) => ({ ...thread, joinedAt: getInstant(1000) }));
    return account.classroomSync.catchUp();
  }

  return {
    server,
    account,
    receiveAttachment,
    openAttachment,
    removeMessage,
    leaveClass,
    restoreServer,
  };
}

export async function isOnDevice(account: Account, { fileKey }: Schemas['Attachment']) {
  return (await account.adapters.files.getSize(getHandoutPath(account, fileKey!))) !== null;
}
