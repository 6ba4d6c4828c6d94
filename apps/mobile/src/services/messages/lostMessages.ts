import { listLibraryFileKeys } from '@/database/messages/attachmentRepository';
import {
  deleteUnconfirmedMessage,
  listLostMessages,
  type UnconfirmedMessage,
} from '@/database/messages/unconfirmedMessageRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { createHomeworkRequest, getHomeworkValues } from '@/utils/homework/homeworkValues';

import { addImageKeys } from './attachments/snapshotImages';
import { enqueueMessage, type OutgoingMessage } from './messageHandler';

function createOutgoingMessage(
  { directoryPath }: AccountContext,
  { threadTitle, data }: UnconfirmedMessage,
  ownFileKeys: string[],
): OutgoingMessage {
  const { id, threadId, classId, audienceType, audienceId, text, attachments, homework } = data;
  const message = {
    id,
    thread: { id: threadId, title: threadTitle, classId, audienceType, audienceId },
    text,
    attachments,
    homework: homework && createHomeworkRequest(getHomeworkValues(homework)),
    directoryPath,
  };
  if (!data.submission) return message;
  const receivedFileKeys = attachments
    .flatMap(({ fileKey }) => fileKey ?? [])
    .filter((fileKey) => !ownFileKeys.includes(fileKey));
  return { ...message, submission: data.submission, receivedFileKeys };
}

/**
 * Queues the messages that a restore has lost, in their original order. They keep their IDs, so
 * the server stores each once however many devices send it.
 */
export function resendLostMessages(context: AccountContext, ids: string[]): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const ownFileKeys = await listLibraryFileKeys(transaction);
    for (const row of await listLostMessages(transaction)) {
      if (!ids.includes(row.id)) continue;
      const message = createOutgoingMessage(context, row, ownFileKeys);
      const attachments = await addImageKeys(context, message.attachments);
      await enqueueMessage(transaction, { ...message, attachments });
      await deleteUnconfirmedMessage(transaction, row.id);
    }
  });
}
