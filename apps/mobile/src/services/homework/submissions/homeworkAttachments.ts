import { eq } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { findAttachmentMessage, type Attachment } from '@/database/messages/attachmentRepository';
import { listMessages } from '@/database/messages/messageRepository';
import {
  listAnnotatedPageIndexes,
  listItemAnnotations,
} from '@/database/reader/annotationRepository';
import { messages } from '@/database/schema/classroom';
import type { AttachmentContent } from '@/database/schema/messaging';
import type { AccountContext } from '@/services/common/accountContext';
import { listCurrentHomework } from '@/services/homework/agendaEntries';
import { isBookLink, readSnapshot } from '@/services/messages/attachments/attachmentFiles';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';
import { isInPageRange } from '@/utils/library/bookPages';

import { isPagedAttachment, listQueuedEntries } from './submissionQueries';

export interface SubmittableAttachment {
  attachment: Attachment;
  isCorrectedCopy: boolean;
  hasAnnotations: boolean;
}

interface BookLink {
  homeworkId: string;
  attachment: Attachment;
}

/** Returns the ID under which the user's own annotations of the attachment are stored. */
export function getAnnotatedItemId(attachment: Attachment): string {
  return isBookLink(attachment) ? attachment.itemId : attachment.id;
}

function includesPage(attachment: Attachment, pageIndex: number): boolean {
  return !isBookLink(attachment) || isInPageRange(attachment, pageIndex);
}

async function hasAnnotations(database: Queryable, attachment: Attachment): Promise<boolean> {
  const pageIndexes = await listAnnotatedPageIndexes(database, getAnnotatedItemId(attachment));
  return pageIndexes.some((index) => includesPage(attachment, index));
}

/**
 * Returns the pages to annotate and submit, newest first: those of the latest return, those of
 * earlier returns that the student has written on, and those of the homework.
 */
export async function listSubmittableAttachments(
  database: Queryable,
  message: HomeworkMessage,
): Promise<SubmittableAttachment[]> {
  const returns = (await listMessages(database, eq(messages.submissionHomeworkId, message.id)))
    .filter(({ kind }) => kind === 'return')
    .reverse();
  const options: SubmittableAttachment[] = [];
  for (const source of [...returns, message]) {
    const isCorrectedCopy = source !== message;
    const isSuperseded = isCorrectedCopy && source !== returns[0];
    for (const attachment of source.attachments.filter(isPagedAttachment)) {
      const option = {
        attachment,
        isCorrectedCopy,
        hasAnnotations: await hasAnnotations(database, attachment),
      };
      if (option.hasAnnotations || !isSuperseded) options.push(option);
    }
  }
  return options;
}

/** Reads the snapshots that are on the device. A corrected copy's includes the submission's. */
async function listSubmittedAnnotationIds(
  context: AccountContext,
  homeworkId: string,
  types: Attachment['type'][],
) {
  const { database } = context;
  const queued = (await listQueuedEntries(database, homeworkId)).filter(({ failure }) => !failure);
  const stored = await listMessages(database, eq(messages.submissionHomeworkId, homeworkId));
  const snapshots = await Promise.all(
    [...queued.map(({ payload }) => payload), ...stored]
      .flatMap(({ attachments }): AttachmentContent[] => attachments)
      .filter(({ type }) => types.includes(type))
      .map((attachment) => readSnapshot(context, attachment).catch(() => null)),
  );
  return new Set(snapshots.flatMap((snapshot) => snapshot?.annotations ?? []).map(({ id }) => id));
}

/** Returns the attachment IDs of the options with annotations that are not known to be submitted. */
export async function listNewlyAnnotatedIds(
  context: AccountContext,
  homeworkId: string,
  options: SubmittableAttachment[],
): Promise<string[]> {
  // A submitted notebook is slow to read, and says nothing about a worksheet or book pages.
  const types = options.map(({ attachment }) => attachment.type);
  const submittedIds = await listSubmittedAnnotationIds(context, homeworkId, types);
  const attachmentIds: string[] = [];
  for (const { attachment } of options) {
    const annotations = await listItemAnnotations(context.database, getAnnotatedItemId(attachment));
    const hasNewAnnotations = annotations.some(
      ({ id, pageId }) => !submittedIds.has(id) && includesPage(attachment, Number(pageId)),
    );
    if (hasNewAnnotations) attachmentIds.push(attachment.id);
  }
  return attachmentIds;
}

/** Returns the homework that an open attachment belongs to, with the kind of its message. */
export async function findAttachmentHomework(database: Queryable, attachmentId: string) {
  const message = await findAttachmentMessage(database, attachmentId);
  const homeworkId = message?.submission?.homeworkId ?? message?.homework?.messageId;
  return message && homeworkId ? { homeworkId, kind: message.kind } : null;
}

/**
 * Returns homework's links to pages of the book: those of the homework that has `openedLinkId`,
 * however old it is, and then those of the current homework by due date.
 */
export async function listBookLinks(
  database: Queryable,
  bookId: string,
  { today, openedLinkId }: { today: string; openedLinkId?: string },
): Promise<BookLink[]> {
  const openedMessage = openedLinkId ? await findAttachmentMessage(database, openedLinkId) : null;
  const homeworkMessages = unionBy(
    openedMessage?.homework ? [openedMessage] : [],
    await listCurrentHomework(database, today),
    ({ id }) => id,
  );
  return homeworkMessages.flatMap(({ id, attachments }) =>
    attachments
      .filter((attachment) => isBookLink(attachment) && attachment.itemId === bookId)
      .map((attachment) => ({ homeworkId: id, attachment })),
  );
}
