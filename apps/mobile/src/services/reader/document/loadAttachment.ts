import { minBy } from 'es-toolkit';

import { createNumberedPageIds } from '@/database/library/pageOrder';
import { listKeptAttachments } from '@/database/messages/annotatedAttachmentRepository';
import { findAttachmentMessage, type Attachment } from '@/database/messages/attachmentRepository';
import type { Account } from '@/services/account/account';
import {
  downloadAttachment,
  getContentFile,
  listAttachmentPapers,
  readSnapshot,
} from '@/services/messages/attachments/attachmentFiles';
import type { Snapshot } from '@/services/reader/annotations/annotationSnapshot';
import { getPaperHeight } from '@/utils/reader/paperSize';

import { loadBook } from './loadBook';
import type { PageSource, ReaderDocumentLoader } from './readerDocument';

/** Book pages are not in the attachment: they come from the user's own copy. */
async function loadPages(account: Account, attachment: Attachment, snapshot: Snapshot) {
  const { type, itemId, pageSizes } = attachment;
  const pageCount = attachment.pageCount ?? 1;
  if (type === 'book') return loadBook(account, itemId);
  const pdfFile = getContentFile(account, attachment);
  const source: PageSource = pdfFile
    ? {
        kind: 'pdf',
        path: pdfFile.path,
        uri: account.adapters.files.getUri(pdfFile.path),
        pageSizes,
      }
    : {
        kind: 'paper',
        papers: listAttachmentPapers(attachment, snapshot),
        pageHeight: getPaperHeight(pageSizes),
      };
  return { pageCount, pageIds: createNumberedPageIds(pageCount), source };
}

/** No later submission or return includes annotations on the sender's own copy of an earlier one. */
async function isOwnSubmissionOrReturn({ database, session }: Account, attachmentId: string) {
  const message = await findAttachmentMessage(database, attachmentId);
  return !!message?.submission && message.senderId === session.profile.id;
}

function getFirstAnnotatedIndex({ annotations }: Snapshot): number {
  return Number(minBy(annotations, ({ pageId }) => Number(pageId))?.pageId ?? 0);
}

export const loadAttachment: ReaderDocumentLoader = async (account, attachmentId) => {
  const attachment = await downloadAttachment(account, attachmentId);
  const snapshot = await readSnapshot(account, attachment);
  const keptAttachments = await listKeptAttachments(account.database);
  return {
    ...(await loadPages(account, attachment, snapshot)),
    title: attachment.title,
    defaultPageIndex: attachment.type === 'notebook' ? getFirstAnnotatedIndex(snapshot) : 0,
    baseAnnotations: snapshot.annotations,
    isReadOnly:
      keptAttachments.some(({ id }) => id === attachmentId) ||
      (await isOwnSubmissionOrReturn(account, attachmentId)),
  };
};
