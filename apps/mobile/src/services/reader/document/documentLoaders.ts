import { findItem } from '@/database/library/libraryRepository';
import { listNotebookPages } from '@/database/library/notebookPageRepository';
import { createNumberedPageIds } from '@/database/library/pageOrder';
import type { Account } from '@/services/account/account';
import { ensureHandoutFile, getHandoutPath } from '@/services/library/itemFiles';

import { loadAttachment } from './loadAttachment';
import { loadBook } from './loadBook';
import type { ReaderDocument, ReaderDocumentLoader, ReaderItemType } from './readerDocument';
import { requireItem } from './requireItem';

const loadNotebook: ReaderDocumentLoader = async ({ database }, itemId) => {
  const { title, pageHeight } = requireItem(await findItem(database, 'notebook', itemId));
  const pages = await listNotebookPages(database, itemId);
  return {
    title,
    pageCount: pages.length,
    pageIds: pages.map(({ id }) => id),
    source: { kind: 'paper', papers: pages.map(({ paper }) => paper), pageHeight },
  };
};

const loadHandout: ReaderDocumentLoader = async (account, itemId) => {
  const handout = requireItem(await findItem(account.database, 'handout', itemId));
  const { title, pageCount, pageSizes, fileKey } = handout;
  const uri = await ensureHandoutFile(account, fileKey);
  return {
    title,
    pageCount,
    pageIds: createNumberedPageIds(pageCount),
    source: { kind: 'pdf', path: getHandoutPath(account, fileKey), uri, pageSizes },
  };
};

const DOCUMENT_LOADERS: Record<ReaderItemType, ReaderDocumentLoader> = {
  book: loadBook,
  notebook: loadNotebook,
  handout: loadHandout,
  attachment: loadAttachment,
};

export function loadReaderDocument(
  account: Account,
  itemType: ReaderItemType,
  itemId: string,
): Promise<ReaderDocument> {
  return DOCUMENT_LOADERS[itemType](account, itemId);
}
