import { listAnnotatedPageIndexes } from '../../database/annotationRepository';
import { findAttachmentMessage, type Attachment } from '../../database/attachmentRepository';
import type { Queryable } from '../../database/database';
import { isInPageRange } from '../../utils/bookPages';
import type { HomeworkMessage } from '../../utils/homeworkStatus';
import { isBookLink } from '../attachments/attachmentFiles';
import { listCurrentHomework } from '../homework/agendaEntries';
import { isPagedAttachment, listSubmissions } from './submissionQueries';

export interface WorkOption {
  attachment: Attachment;
  isCorrectedCopy: boolean;
  hasWriting: boolean;
}

interface BookLink {
  homeworkId: string;
  attachment: Attachment;
}

async function hasWriting(database: Queryable, attachment: Attachment): Promise<boolean> {
  if (!isBookLink(attachment))
    return (await listAnnotatedPageIndexes(database, attachment.id)).length > 0;
  const pageIndexes = await listAnnotatedPageIndexes(database, attachment.itemId);
  return pageIndexes.some((pageIndex) => isInPageRange(attachment, pageIndex));
}

/** Returns the pages that came with the homework or its latest return, to write on and hand in. */
export async function listWorkOptions(
  database: Queryable,
  message: HomeworkMessage,
): Promise<WorkOption[]> {
  const returned = (await listSubmissions(database, message.id)).filter(
    (item) => item.returnMessage,
  );
  const correctedCopies = returned.at(-1)?.returnMessage?.attachments ?? [];
  return Promise.all(
    [...correctedCopies, ...message.attachments]
      .filter(isPagedAttachment)
      .map(async (attachment) => ({
        attachment,
        isCorrectedCopy: correctedCopies.includes(attachment),
        hasWriting: await hasWriting(database, attachment),
      })),
  );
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
