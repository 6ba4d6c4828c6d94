import type { Queryable } from '@/database/database';
import type { Attachment } from '@/database/messages/attachmentRepository';
import { listThreadRows, type Thread } from '@/database/messages/threadRepository';
import { hasAnnotations } from '@/database/reader/annotationRepository';
import type { AttachmentContent, DraftAttachment } from '@/database/schema/messaging';
import { discardQueueEntry } from '@/database/sync/sendQueueRepository';
import { getIntl } from '@/i18n/intl';
import { enqueueProgress } from '@/services/homework/homeworkProgress';
import {
  downloadAttachment,
  isBookLink,
  readSnapshot,
} from '@/services/messages/attachments/attachmentFiles';
import {
  waitForAnnotations,
  snapshotAttachments,
  writeSnapshot,
  type SnapshotContext,
} from '@/services/messages/attachments/snapshotAttachments';
import { enqueueMessage, type OutgoingMessage } from '@/services/messages/messageHandler';
import { prepareMessage, type NewMessage } from '@/services/messages/sendMessage';
import { UserError } from '@/utils/common/userError';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { isPagedAttachment, listQueuedEntries, type Submission } from './submissionQueries';

export interface SubmissionContent {
  /** Attachments of the homework or of a return, which go with the student's annotations. */
  received: Attachment[];
  /** Items of the student's own library. */
  own: DraftAttachment[];
}

/** Returns the attachment with the user's annotations added to its snapshot. */
async function snapshotReceived(
  context: SnapshotContext,
  attachment: Attachment,
): Promise<AttachmentContent> {
  if (isBookLink(attachment)) {
    const snapshotKey = await writeSnapshot(context, attachment.itemId, { pageRange: attachment });
    return { ...attachment, snapshotKey };
  }
  await downloadAttachment(context, attachment.id);
  const base = await readSnapshot(context, attachment);
  return {
    ...attachment,
    snapshotKey: await writeSnapshot(context, attachment.id, { base }),
  };
}

async function getWritableThread(database: Queryable, isMatch: (thread: Thread) => boolean) {
  const thread = (await listThreadRows(database)).map(({ data }) => data).find(isMatch);
  if (!thread?.canSend)
    throw new UserError(
      getIntl().formatMessage({
        id: 'homework.submit.threadReadOnly',
        defaultMessage: 'This conversation is now read-only.',
      }),
    );
  return thread;
}

/** The new entry replaces rejected ones for the same student and homework. */
async function enqueueReplacing(
  transaction: Queryable,
  message: OutgoingMessage,
  homeworkId: string,
) {
  for (const { id, partitionKey, failure } of await listQueuedEntries(transaction, homeworkId)) {
    if (failure && partitionKey === message.thread.id) await discardQueueEntry(transaction, id);
  }
  await enqueueMessage(transaction, message);
}

function listFileKeys(attachments: AttachmentContent[]): string[] {
  return attachments.flatMap(({ fileKey }) => fileKey ?? []);
}

function assertHasAnnotations({ title, snapshotKey }: AttachmentContent): void {
  if (!snapshotKey)
    throw new UserError(
      getIntl().formatMessage(
        {
          id: 'homework.submit.blankAttachment',
          defaultMessage: 'You have not written on “{title}” yet.',
        },
        { title },
      ),
    );
}

/** The student's own handout or recording is complete in itself. Other pages need annotations. */
async function snapshotContent(context: SnapshotContext, { received, own }: SubmissionContent) {
  const receivedItems = await Promise.all(received.map((item) => snapshotReceived(context, item)));
  const ownItems = await snapshotAttachments(context, own);
  receivedItems.forEach(assertHasAnnotations);
  ownItems.filter(({ type }) => type === 'notebook').forEach(assertHasAnnotations);
  return [...receivedItems, ...ownItems];
}

/** Queues the submission for the student's private thread, and marks the homework done. */
export async function submitHomework(
  context: SnapshotContext,
  { id: homeworkId, classId, homework }: HomeworkMessage,
  { id, ...content }: SubmissionContent & Pick<NewMessage, 'id'>,
): Promise<void> {
  const submittedAt = new Date().toISOString();
  const thread = await getWritableThread(
    context.database,
    (candidate) => candidate.classId === classId && candidate.audienceType === 'student',
  );
  const attachments = await snapshotContent(context, content);
  const message = await prepareMessage(context, {
    id,
    thread,
    text: '',
    attachments,
    homework: null,
  });
  const submission = { id: message.id, homeworkId, homeworkTitle: homework.title, submittedAt };
  await context.database.runTransaction(async (transaction) => {
    const outgoing = { ...message, submission, receivedFileKeys: listFileKeys(content.received) };
    await enqueueReplacing(transaction, outgoing, homeworkId);
    await enqueueProgress(transaction, homeworkId, () => ({ done: true }));
  });
}

/** Queues the comment, with each attachment that the teacher has written on. */
export async function returnSubmission(
  context: SnapshotContext,
  { id, homeworkId, homeworkTitle, submittedAt, threadId, ...submission }: Submission,
  comment: Pick<NewMessage, 'id' | 'text'>,
): Promise<void> {
  const thread = await getWritableThread(
    context.database,
    (candidate) => candidate.id === threadId,
  );
  const attachments: AttachmentContent[] = [];
  for (const attachment of submission.attachments.filter(isPagedAttachment)) {
    await waitForAnnotations(context, attachment.id);
    if (await hasAnnotations(context.database, attachment.id)) {
      attachments.push(await snapshotReceived(context, attachment));
    }
  }
  const outgoing = {
    ...(await prepareMessage(context, { ...comment, thread, attachments, homework: null })),
    submission: { id, homeworkId, homeworkTitle, submittedAt },
    receivedFileKeys: listFileKeys(attachments),
  };
  await context.database.runTransaction((transaction) =>
    enqueueReplacing(transaction, outgoing, homeworkId),
  );
}
