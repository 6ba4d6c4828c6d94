import { listPageAnnotations } from '../../database/annotationRepository';
import { findItem, type LibraryItem } from '../../database/libraryRepository';
import type { Account } from '../../services/account';
import { writeExportFile } from '../../services/exportFiles';
import { ensureHandoutFile, getHandoutPath } from '../../services/library/itemFiles';
import { UserError } from '../../utils/userError';
import { createAnnotatedPdf, type PdfSource } from './createAnnotatedPdf';

export type ExportableType = 'notebook' | 'handout';

async function loadSource(account: Account, item: LibraryItem<ExportableType>): Promise<PdfSource> {
  if (item.type === 'notebook') return item;
  await ensureHandoutFile(account, item.fileKey);
  const path = getHandoutPath(account, item.fileKey);
  return { bytes: await account.adapters.files.readBytes(path, 0, item.sizeBytes) };
}

/** Opens the share sheet with the item as a PDF file that includes the user's annotations. */
export async function exportItem(account: Account, type: ExportableType, itemId: string) {
  const { adapters, annotationWriter, database } = account;
  const item = await findItem(database, type, itemId);
  if (!item) throw new UserError('It is no longer in your library.');
  if (!(await annotationWriter.flush())) {
    throw new UserError('Your latest writing is not saved yet. Free some space and try again.');
  }
  await account.librarySync.ensureAnnotations(itemId);
  const bytes = await createAnnotatedPdf(await loadSource(account, item), (pageIndex) =>
    listPageAnnotations(database, itemId, pageIndex),
  );
  const uri = await writeExportFile(account, item.title, bytes);
  await adapters.shareFile({ uri, mimeType: 'application/pdf', title: item.title });
}
