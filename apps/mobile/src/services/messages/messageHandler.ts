import { NetworkError, unwrap, type ApiClient, type Schemas } from '@deskleaf/api-client';
import { eq } from 'drizzle-orm';
import { intersection, uniq } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { findItem } from '@/database/library/libraryRepository';
import { storeAttachments } from '@/database/messages/attachmentRepository';
import { listMessages, upsertMessages, type Message } from '@/database/messages/messageRepository';
import type { Thread } from '@/database/messages/threadRepository';
import {
  listOwnImageKeys,
  listOwnImageKeysOnMessage,
} from '@/database/reader/annotationImageRepository';
import { messages } from '@/database/schema/classroom';
import type { AttachmentContent } from '@/database/schema/messaging';
import { discardQueueEntry, enqueueSend } from '@/database/sync/sendQueueRepository';
import { getImageFile } from '@/services/common/filePaths';
import { enqueueProgress } from '@/services/homework/homeworkProgress';
import { enqueueItemUpload } from '@/services/library/itemUpdates';
import type { SendHandler } from '@/services/sync/sendQueue/sendHandler';

import { listAttachmentFiles } from './attachments/attachmentFiles';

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
  /** Set for a submission, whose `id` is this message's, and for its return. */
  submission?: Schemas['Submission'];
  /** Files of the homework or the submission, which are on the server under another owner. */
  receivedFileKeys?: string[];
  /** The account's directory, which holds the attachments' files. */
  directoryPath: string;
}

function createAttachmentRequest(content: AttachmentContent): Schemas['AttachmentRequest'] {
  const { type, itemId, title, fileKey, snapshotKey, paper, pageCount, firstPageIndex } = content;
  const pageHeight = content.pageSizes?.[0]?.height;
  const notebookFields = paper && pageCount ? { paper, pageCount, pageHeight } : {};
  const bookFields =
    type === 'book' && pageCount ? { firstPageIndex: firstPageIndex ?? 0, pageCount } : {};
  const { imageKeys } = content;
  return { type, itemId, title, fileKey, snapshotKey, imageKeys, ...notebookFields, ...bookFields };
}

export function getOutgoingKind({ id, submission }: OutgoingMessage): Message['kind'] {
  if (!submission) return 'message';
  return submission.id === id ? 'submission' : 'return';
}

function postMessage(api: ApiClient, outgoing: OutgoingMessage): Promise<Message> {
  const { id, thread, text, homework, submission } = outgoing;
  const attachments = outgoing.attachments.map(createAttachmentRequest);
  if (!submission) {
    const { classId, audienceType, audienceId } = thread;
    const body = { id, classId, audienceType, audienceId, text, homework, attachments };
    return unwrap(api.POST('/messages', { body }));
  }
  if (getOutgoingKind(outgoing) === 'return') {
    const params = { path: { id: submission.id } };
    return unwrap(
      api.POST('/submissions/{id}/return', { params, body: { id, text, attachments } }),
    );
  }
  const params = { path: { id: submission.homeworkId } };
  const body = { id, attachments, submittedAt: submission.submittedAt };
  return unwrap(api.POST('/homework/{id}/submissions', { params, body }));
}

async function shareMediaItems(transaction: Queryable, message: OutgoingMessage): Promise<void> {
  for (const { itemId } of message.attachments) {
    const item = await findItem(transaction, 'media', itemId);
    if (item && !item.shared && item.deletedAt === null) {
      await enqueueItemUpload(transaction, message, item);
    }
  }
}

/** Unsent work must not leave its homework marked done, where the student would not look again. */
async function reopenHomework(transaction: Queryable, { id, submission }: OutgoingMessage) {
  if (submission?.id !== id) return;
  const { homeworkId } = submission;
  const accepted = await listMessages(transaction, eq(messages.submissionHomeworkId, homeworkId));
  if (accepted.length === 0) {
    await enqueueProgress(transaction, homeworkId, () => ({ done: false }));
  }
}

/** Removes a pending or rejected message from the send queue. */
export async function discardMessage(
  transaction: Queryable,
  outgoing: OutgoingMessage,
): Promise<void> {
  await discardQueueEntry(transaction, outgoing.id);
  await reopenHomework(transaction, outgoing);
}

export const messageHandler: SendHandler<OutgoingMessage, Message> = {
  kind: 'message',

  async send(outgoing, { api }) {
    const { id } = outgoing;
    const message = await postMessage(api, outgoing);
    // A Wi-Fi portal can answer 200 with a body of its own.
    if (message?.id !== id) throw new NetworkError(`The response is not the message with id ${id}`);
    return message;
  },

  async onSent(transaction, outgoing, message) {
    await upsertMessages(transaction, [message]);
    await storeAttachments(transaction, message);
    await shareMediaItems(transaction, outgoing);
  },

  async onFailed(transaction, outgoing, failure) {
    if (failure.code === 'already_sent') return discardQueueEntry(transaction, outgoing.id);
    await reopenHomework(transaction, outgoing);
  },
};

/** The images of a submission or a return that are not the user's own are on the server already. */
async function listImageFiles(transaction: Queryable, message: OutgoingMessage) {
  const keys = uniq(message.attachments.flatMap(({ imageKeys = [] }) => imageKeys));
  const ownKeys = message.submission
    ? intersection(keys, await listOwnImageKeys(transaction))
    : keys;
  return ownKeys.map((key) => getImageFile(message, key));
}

/**
 * A submitted snapshot can name any key, so a return lists only the images of the corrections. The
 * server adds those that the submission carried.
 */
async function restrictReturnImages(
  transaction: Queryable,
  message: OutgoingMessage,
): Promise<OutgoingMessage> {
  const { id, submission } = message;
  if (!submission || submission.id === id) return message;
  const correctionKeys = await listOwnImageKeysOnMessage(transaction, submission.id);
  const attachments = message.attachments.map((attachment) => ({
    ...attachment,
    imageKeys: attachment.imageKeys && intersection(attachment.imageKeys, correctionKeys),
  }));
  return { ...message, attachments };
}

export async function enqueueMessage(
  transaction: Queryable,
  outgoing: OutgoingMessage,
): Promise<void> {
  const message = await restrictReturnImages(transaction, outgoing);
  return enqueueSend(transaction, messageHandler, {
    id: message.id,
    partitionKey: message.thread.id,
    payload: message,
    files: message.attachments
      .flatMap((attachment) => listAttachmentFiles(message, attachment))
      .filter(({ key }) => !message.receivedFileKeys?.includes(key))
      .concat(await listImageFiles(transaction, message)),
  });
}
