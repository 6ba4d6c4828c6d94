import type { Queryable } from '@/database/database';
import { findItem } from '@/database/library/libraryRepository';
import { insertNotebook } from '@/database/library/notebookRepository';
import {
  insertAnnotatedAttachment,
  listUnconvertedAttachments,
  listUnrecordedAttachments,
  updateAccessFromMessages,
} from '@/database/messages/annotatedAttachmentRepository';
import type { Attachment } from '@/database/messages/attachmentRepository';
import { listAnnotatedPageIndexes } from '@/database/reader/annotationRepository';
import { listBookPages } from '@/database/reader/readerRepository';
import { getPaperHeight } from '@/utils/reader/paperSize';

/** Attached book pages open as the whole book, so any of its pages can have annotations. */
async function getPages(database: Queryable, attachment: Attachment) {
  const { type, itemId, firstPageIndex, pageSizes } = attachment;
  const pageCount = attachment.pageCount ?? 1;
  if (type !== 'book') return { pageCount, pageSizes };
  const startIndex = firstPageIndex ?? 0;
  return {
    pageCount: (await findItem(database, 'book', itemId))?.pageCount ?? startIndex + pageCount,
    pageSizes: await listBookPages(database, itemId, startIndex, pageCount),
  };
}

/**
 * The notebook takes the attachment's ID. No annotation moves, so every device creates the same
 * notebook, and strokes that arrive later land in it.
 */
async function convertToNotebook(transaction: Queryable, attachment: Attachment): Promise<void> {
  const { id, title, paper } = attachment;
  const pages = await getPages(transaction, attachment);
  const annotatedIndexes = await listAnnotatedPageIndexes(transaction, id);
  const pageCount = Math.max(pages.pageCount, ...annotatedIndexes.map((index) => index + 1));
  const notebook = { id, title, paper: paper ?? 'ruled', pageCount, collectionId: null };
  await insertNotebook(transaction, notebook, getPaperHeight(pages.pageSizes));
}

/** Records the attachments that the user has annotated, and turns removed ones into notebooks. */
export async function preserveAnnotations(transaction: Queryable): Promise<void> {
  for (const row of await listUnrecordedAttachments(transaction)) {
    await insertAnnotatedAttachment(transaction, row);
  }
  await updateAccessFromMessages(transaction);
  for (const { data } of await listUnconvertedAttachments(transaction)) {
    await convertToNotebook(transaction, data);
  }
}
