import { findItem } from '@/database/library/libraryRepository';
import { listNotebookPages } from '@/database/library/notebookPageRepository';
import { getPageOrder } from '@/database/library/pageOrder';
import { listPageAnnotations } from '@/database/reader/annotationRepository';
import type { Annotation } from '@/database/schema/annotations';
import { getIntl } from '@/i18n/intl';
import type { Account } from '@/services/account/account';
import { writeExportFile } from '@/services/common/exportFiles';
import { ensureHandoutFile, getHandoutPath } from '@/services/library/itemFiles';
import {
  downloadAttachment,
  getContentFile,
  listAttachmentPapers,
  readSnapshot,
  requireAttachment,
} from '@/services/messages/attachments/attachmentFiles';
import { waitForAnnotations } from '@/services/messages/attachments/snapshotAttachments';
import { readImage } from '@/services/reader/annotations/annotationImages';
import { requireItem } from '@/services/reader/document/requireItem';
import { UserError } from '@/utils/common/userError';
import { getPaperHeight } from '@/utils/reader/paperSize';

import { createAnnotatedPdf, type ExportOptions, type PdfSource } from './createAnnotatedPdf';

export type ExportableType = 'notebook' | 'handout' | 'attachment';

interface ExportContent {
  title: string;
  source: PdfSource;
  /** The sender's annotations, which go under the user's own. */
  baseAnnotations?: Annotation[];
}

async function loadLibraryContent(
  account: Account,
  type: 'notebook' | 'handout',
  itemId: string,
): Promise<ExportContent> {
  const item = requireItem(await findItem(account.database, type, itemId));
  if (item.type === 'notebook') {
    const papers = (await listNotebookPages(account.database, itemId)).map(({ paper }) => paper);
    return { title: item.title, source: { papers, pageHeight: item.pageHeight } };
  }
  await ensureHandoutFile(account, item.fileKey);
  const path = getHandoutPath(account, item.fileKey);
  const bytes = await account.adapters.files.readBytes(path, 0, item.sizeBytes);
  return { title: item.title, source: { bytes } };
}

async function loadAttachmentContent(account: Account, id: string): Promise<ExportContent> {
  const attachment = await downloadAttachment(account, id);
  const { type, title, pageSizes, sizeBytes } = attachment;
  if (type === 'book')
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.export.bookRejected',
        defaultMessage: 'Textbooks cannot be exported.',
      }),
    );
  const snapshot = await readSnapshot(account, attachment);
  const pdfFile = getContentFile(account, attachment);
  const source: PdfSource = pdfFile
    ? { bytes: await account.adapters.files.readBytes(pdfFile.path, 0, sizeBytes ?? 0) }
    : { papers: listAttachmentPapers(attachment, snapshot), pageHeight: getPaperHeight(pageSizes) };
  return { title, source, baseAnnotations: snapshot.annotations };
}

/** Opens the share sheet with the item as a PDF file that includes its annotations. */
export async function exportItem(
  account: Account,
  type: ExportableType,
  itemId: string,
  options: ExportOptions = {},
) {
  const {
    title,
    source,
    baseAnnotations = [],
  } = await (type === 'attachment'
    ? loadAttachmentContent(account, itemId)
    : loadLibraryContent(account, type, itemId));
  // A pull during the wait can change the order, which must match `source` and `options.pages`.
  const pageOrder = await getPageOrder(account.database, itemId);
  await waitForAnnotations(account, itemId);
  const listAnnotations = async (pageIndex: number) => {
    const pageId = pageOrder.getPageId(pageIndex);
    if (pageId === undefined) return [];
    return [
      ...baseAnnotations.filter((annotation) => annotation.pageId === pageId),
      ...(await listPageAnnotations(account.database, itemId, pageId)),
    ];
  };
  const typefaces = await account.adapters.loadPrintFonts();
  const bytes = await createAnnotatedPdf(source, listAnnotations, typefaces, {
    ...options,
    loadImage: (fileKey) => readImage(account, fileKey),
  });
  // The teacher can remove it while a long export is prepared.
  if (type === 'attachment') await requireAttachment(account, itemId);
  const uri = await writeExportFile(account, title, bytes);
  if (options.signal?.aborted) return;
  await account.adapters.shareFile({ uri, mimeType: 'application/pdf', title });
}
