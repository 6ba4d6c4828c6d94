import { listKeptAttachments } from '../../../database/attachmentRepository';
import { parseAnnotationSnapshot } from '../../../services/annotations/annotationSnapshot';
import {
  downloadAttachment,
  getContentFile,
  getSnapshotPath,
} from '../../../services/attachments/attachmentFiles';
import type { PageSource, ReaderDocumentLoader } from './readerDocument';

export const loadAttachment: ReaderDocumentLoader = async (account, attachmentId) => {
  const { files } = account.adapters;
  const attachment = await downloadAttachment(account, attachmentId);
  const { title, pageCount, pageSizes, paper, snapshotKey } = attachment;
  const pdfFile = getContentFile(account, attachment);
  const source: PageSource = pdfFile
    ? { kind: 'pdf', uri: files.getUri(pdfFile.path), pageSizes }
    : { kind: 'paper', paper: paper ?? 'ruled' };
  const baseAnnotations = snapshotKey
    ? parseAnnotationSnapshot(await files.readText(getSnapshotPath(account, snapshotKey)))
    : [];
  const keptAttachments = await listKeptAttachments(account.database);
  const isReadOnly = keptAttachments.some(({ id }) => id === attachmentId);
  return { title, pageCount: pageCount ?? 1, source, baseAnnotations, isReadOnly };
};
