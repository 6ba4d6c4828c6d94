import { NetworkError, unwrap, type Schemas } from '@deskleaf/api-client';

import { storeAttachments } from '../../database/attachmentRepository';
import type { Queryable } from '../../database/database';
import { findItem } from '../../database/libraryRepository';
import { upsertMessages, type Message } from '../../database/messageRepository';
import type { AttachmentContent } from '../../database/schema/messaging';
import { discardQueueEntry } from '../../database/sendQueueRepository';
import type { Thread } from '../../database/threadRepository';
import { enqueueItemUpload } from '../library/itemUpdates';
import type { SendHandler } from '../sendQueue/sendHandler';

export type MessageAudience = Pick<
  Thread,
  'id' | 'title' | 'classId' | 'audienceType' | 'audienceId'
>;

/** A message in the send queue. `id` is also the ID of its entry and of the sent message. */
export interface OutgoingMessage {
  id: string;
  thread: MessageAudience;
  text: string;
  attachments: AttachmentContent[];
  homework: Required<Schemas['HomeworkRequest']> | null;
  /** The account's directory, which holds the attachments' files. */
  directoryPath: string;
}

export function createAttachmentRequest(content: AttachmentContent): Schemas['AttachmentRequest'] {
  const { type, itemId, title, fileKey, snapshotKey, paper, pageCount } = content;
  const notebookFields = paper && pageCount ? { paper, pageCount } : {};
  return { type, itemId, title, fileKey, snapshotKey, ...notebookFields };
}

async function shareMediaItems(transaction: Queryable, message: OutgoingMessage): Promise<void> {
  for (const { itemId } of message.attachments) {
    const item = await findItem(transaction, 'media', itemId);
    if (item && !item.shared && item.deletedAt === null) {
      await enqueueItemUpload(transaction, message, item);
    }
  }
}

export const messageHandler: SendHandler<OutgoingMessage, Message> = {
  kind: 'message',

  async send({ id, thread, text, attachments, homework }, { api }) {
    const { classId, audienceType, audienceId } = thread;
    const body = { id, classId, audienceType, audienceId, text, homework };
    const message = await unwrap(
      api.POST('/messages', {
        body: { ...body, attachments: attachments.map(createAttachmentRequest) },
      }),
    );
    // A Wi-Fi portal can answer 200 with a body of its own.
    if (message?.id !== id) throw new NetworkError(`The response is not the message with id ${id}`);
    return message;
  },

  async onSent(transaction, outgoing, message) {
    await upsertMessages(transaction, [message]);
    await storeAttachments(transaction, message);
    await shareMediaItems(transaction, outgoing);
  },

  async onFailed(transaction, { id }, failure) {
    if (failure.code === 'already_sent') await discardQueueEntry(transaction, id);
  },
};
