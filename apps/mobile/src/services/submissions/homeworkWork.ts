import { eq } from 'drizzle-orm';

import { listAnnotatedPageIndexes } from '../../database/annotationRepository';
import { findAttachmentMessage, type Attachment } from '../../database/attachmentRepository';
import type { Queryable } from '../../database/database';
import { listMessages } from '../../database/messageRepository';
import { messages } from '../../database/schema/classroom';
import { isInPageRange } from '../../utils/bookPages';
import type { HomeworkMessage } from '../../utils/homeworkStatus';
import { isBookLink } from '../attachments/attachmentFiles';
import { listCurrentHomework } from '../homework/agendaEntries';
import { isPagedAttachment } from './submissionQueries';

export interface WorkOption {
  attachment: Attachment;
  isCorrectedCopy: boolean;
  hasWriting: boolean;
}

interface BookLink {
  homeworkId: string;
  attachment: Attachment;
}

/** Returns the ID under which the user's own annotations of the attachment are stored. */
export function getAnnotatedItemId(attachment: Attachment): string {
  return isBookLink(attachment) ? attachment.itemId : attachment.id;
}

async function hasWriting(database: Queryable, attachment: Attachment): Promise<boolean> {
  const pageIndexes = await listAnnotatedPageIndexes(database, getAnnotatedItemId(attachment));
  return pageIndexes.some((index) => !isBookLink(attachment) || isInPageRange(attachment, index));
}

/**
 * Returns the pages to write on and hand in, newest first: those of the latest return, those of
 * earlier returns that the student has written on, and those of the homework.
 */
export async function listWorkOptions(
  database: Queryable,
  message: HomeworkMessage,
): Promise<WorkOption[]> {
  const returns = (await listMessages(database, eq(messages.submissionHomeworkId, message.id)))
    .filter(({ kind }) => kind === 'return')
    .reverse();
  const options: WorkOption[] = [];
  for (const source of [...returns, message]) {
    const isCorrectedCopy = source !== message;
    const isSuperseded = isCorrectedCopy && source !== returns[0];
    for (const attachment of source.attachments.filter(isPagedAttachment)) {
      const option = {
        attachment,
        isCorrectedCopy,
        hasWriting: await hasWriting(database, attachment),
      };
      if (option.hasWriting || !isSuperseded) options.push(option);
    }
  }
  return options;
}

/** Returns the homework that an open attachment belongs to, with the kind of its message. */
export async function findAttachmentHomework(database: Queryable, attachmentId: string) {
  const message = await findAttachmentMessage(database, attachmentId);
  const homeworkId = message?.submission?.homeworkId ?? message?.homework?.messageId;
  return message && homeworkId ? { homeworkId, kind: message.kind } : null;
}

/** Returns the current homework's links to pages of the book, by due date. */
export async function listBookLinks(
  database: Queryable,
  bookId: string,
  today: string,
): Promise<BookLink[]> {
  return (await listCurrentHomework(database, today)).flatMap(({ id, attachments }) =>
    attachments
      .filter((attachment) => isBookLink(attachment) && attachment.itemId === bookId)
      .map((attachment) => ({ homeworkId: id, attachment })),
  );
}
