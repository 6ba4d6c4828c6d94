import { findItem } from '../../../database/libraryRepository';
import { hasBookContent } from '../../../database/readerRepository';
import type { Account } from '../../../services/account';
import { ensureHandoutFile } from '../../../services/library/itemFiles';
import { UserError } from '../../../utils/userError';
import { loadAttachment } from './loadAttachment';
import type { ReaderDocument, ReaderDocumentLoader, ReaderItemType } from './readerDocument';

function requireItem<Item>(item: Item | null | undefined): Item {
  if (!item) throw new UserError('It is no longer in your library.');
  return item;
}

const loadBook: ReaderDocumentLoader = async ({ database, bookDownloads }, bookId) => {
  const { title, pageCount } = requireItem(await findItem(database, 'book', bookId));
  if (!(await hasBookContent(database, bookId))) await bookDownloads.loadBookContent(bookId);
  return { title, pageCount, source: { kind: 'book', bookId } };
};

const loadNotebook: ReaderDocumentLoader = async ({ database }, itemId) => {
  const { title, pageCount, paper } = requireItem(await findItem(database, 'notebook', itemId));
  return { title, pageCount, source: { kind: 'paper', paper } };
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
