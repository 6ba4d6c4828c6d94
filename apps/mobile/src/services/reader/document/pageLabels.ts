import type { Queryable } from '@/database/database';
import { findBookPageByLabel } from '@/database/reader/readerRepository';

import type { ReaderDocument } from './readerDocument';

/** Accepts what people copy from the board, such as " p. 042 ", "Page iv" or "pag. 7". */
function normalizePageLabel(input: string): string {
  return input
    .trim()
    .replace(/^(?:(?:page|pagina|pag\.?|pp?\.)\s*|p\s*(?=\d))/i, '')
    .replace(/^0+(?=\d)/, '');
}

/** Returns the index of the page that `input` names, or `null`. Books go by printed labels. */
export async function findPageIndex(
  database: Queryable,
  { source, pageCount }: ReaderDocument,
  input: string,
): Promise<number | null> {
  const label = normalizePageLabel(input);
  if (source.kind === 'book') {
    const page =
      (await findBookPageByLabel(database, source.bookId, input.trim())) ??
      (await findBookPageByLabel(database, source.bookId, label));
    return page?.index ?? null;
  }
  const pageNumber = /^\d+$/.test(label) ? Number(label) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}
