import { findNotebookDocument } from '../../../database/readerRepository';
import type { Account } from '../../../services/account';
import { UserError } from '../../../utils/userError';
import type { ReaderDocument, ReaderDocumentLoader, ReaderItemType } from './readerDocument';

function requireItem<Item>(item: Item | undefined): Item {
  if (!item) throw new UserError('It is no longer in your library.');
  return item;
}

const loadNotebook: ReaderDocumentLoader = async ({ database }, itemId) => {
  const { title, pageCount, paper } = requireItem(await findNotebookDocument(database, itemId));
  return { title, pageCount, source: { kind: 'paper', paper } };
};

const DOCUMENT_LOADERS: Partial<Record<ReaderItemType, ReaderDocumentLoader>> = {
  notebook: loadNotebook,
};

export function loadReaderDocument(
  account: Account,
  itemType: ReaderItemType,
  itemId: string,
): Promise<ReaderDocument> {
  return requireItem(DOCUMENT_LOADERS[itemType])(account, itemId);
}
