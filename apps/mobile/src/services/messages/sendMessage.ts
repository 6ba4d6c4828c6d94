import type { DraftAttachment } from '@/database/schema/messaging';
import { createId } from '@/utils/common/createId';
import { createHomeworkRequest, type HomeworkValues } from '@/utils/homework/homeworkValues';

import { snapshotAttachments, type SnapshotContext } from './attachments/snapshotAttachments';
import { addImageKeys } from './attachments/snapshotImages';
import { enqueueMessage, type MessageAudience, type OutgoingMessage } from './messageHandler';

export interface NewMessage {
  /** A form creates this when it opens, so that submitting it twice sends one message. */
  id?: string;
  thread: MessageAudience;
  text: string;
  /** Library items, or the attachments of one of the sender's earlier messages. */
  attachments: DraftAttachment[];
  homework: HomeworkValues | null;
}

/** Snapshots a message's attachments. Call it outside a transaction. */
export async function prepareMessage(
  context: SnapshotContext,
  { id: messageId = createId(), thread, text, attachments, homework }: NewMessage,
): Promise<OutgoingMessage> {
  const { id, title, classId, audienceType, audienceId } = thread;
  return {
    id: messageId,
    thread: { id, title, classId, audienceType, audienceId },
    text: text.trim(),
    attachments: await addImageKeys(context, await snapshotAttachments(context, attachments)),
    homework: homework && createHomeworkRequest(homework),
    directoryPath: context.directoryPath,
  };
}

/** Resolves once the message is in the send queue, which delivers it when it can. */
export async function sendMessage(context: SnapshotContext, newMessage: NewMessage): Promise<void> {
  const message = await prepareMessage(context, newMessage);
  await context.database.runTransaction((transaction) => enqueueMessage(transaction, message));
}
