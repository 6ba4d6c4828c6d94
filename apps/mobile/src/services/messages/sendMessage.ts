import type { Queryable } from '../../database/database';
import type { DraftAttachment } from '../../database/schema/messaging';
import { enqueueSend } from '../../database/sendQueueRepository';
import { createId } from '../../utils/createId';
import { createHomeworkRequest, type HomeworkValues } from '../../utils/homeworkValues';
import { listAttachmentFiles } from '../attachments/attachmentFiles';
import { freezeAttachments, type FreezeContext } from '../attachments/freezeAttachments';
import { messageHandler, type MessageAudience, type OutgoingMessage } from './messageHandler';

export interface NewMessage {
  thread: MessageAudience;
  text: string;
  /** Library items, or the attachments of one of the sender's earlier messages. */
  attachments: DraftAttachment[];
  homework: HomeworkValues | null;
}

/** Freezes a message's attachments. Call it outside a transaction. */
export async function prepareMessage(
  context: FreezeContext,
  { thread, text, attachments, homework }: NewMessage,
): Promise<OutgoingMessage> {
  const { id, title, classId, audienceType, audienceId } = thread;
  return {
    id: createId(),
    thread: { id, title, classId, audienceType, audienceId },
    text: text.trim(),
    attachments: await freezeAttachments(context, attachments),
    homework: homework && createHomeworkRequest(homework),
    directoryPath: context.directoryPath,
  };
}

export function enqueueMessage(transaction: Queryable, message: OutgoingMessage): Promise<void> {
  return enqueueSend(transaction, messageHandler, {
    id: message.id,
    lane: message.thread.id,
    payload: message,
    files: message.attachments
      .flatMap((attachment) => listAttachmentFiles(message, attachment))
      .filter(({ key }) => !message.receivedFileKeys?.includes(key)),
  });
}

/** Resolves once the message is in the send queue, which delivers it when it can. */
export async function sendMessage(context: FreezeContext, newMessage: NewMessage): Promise<void> {
  const message = await prepareMessage(context, newMessage);
  await context.database.runTransaction((transaction) => enqueueMessage(transaction, message));
}
