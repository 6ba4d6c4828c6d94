import { findItem } from '@/database/library/libraryRepository';
import type { Account } from '@/services/account/account';
import { ensureHandoutFile } from '@/services/library/itemFiles';

import { loadAttachment } from './loadAttachment';
import { loadBook } from './loadBook';
import type { ReaderDocument, ReaderDocumentLoader, ReaderItemType } from './readerDocument';
import { requireItem } from './requireItem';

const loadNotebook: ReaderDocumentLoader = async ({ database }, itemId) => {
  const { title, pageCount, paper, pageHeight } = requireItem(
    await findItem(database, 'notebook', itemId),
  );
  return { title, pageCount, source: { kind: 'paper', paper, pageHeight } };
};

const loadHandout: ReaderDocumentLoader = async (account, itemId) => {
  const handout = requireItem(await findItem(account.database, 'handout', itemId));
  const { title, pageCount, pageSizes, fileKey } = handout;
  const uri = await ensureHandoutFile(account, fileKey);
  return { title, pageCount, source: { kind: 'pdf', uri, pageSizes } };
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
