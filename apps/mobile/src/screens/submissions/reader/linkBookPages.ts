import type { Queryable } from '../../../database/database';
import { listBookPages } from '../../../database/readerRepository';
import type { AttachmentContent } from '../../../database/schema/messaging';
import { formatBookPagesTitle } from '../../../utils/bookPages';
import { UserError } from '../../../utils/userError';
import { findPageIndex } from '../../reader/document/pageLabels';
import type { ReaderDocument } from '../../reader/document/readerDocument';

/** Returns a link to the pages between two typed labels, in either order. A blank one is ignored. */
export async function linkBookPages(
  database: Queryable,
  { bookId, document }: { bookId: string; document: ReaderDocument },
  typedLabels: string[],
): Promise<AttachmentContent> {
  const pageIndexes: number[] = [];
  for (const label of typedLabels.filter((typed) => typed.trim() !== '')) {
    const pageIndex = await findPageIndex(database, document, label);
    if (pageIndex === null) throw new UserError(`This book has no page “${label.trim()}”.`);
    pageIndexes.push(pageIndex);
  }
  if (pageIndexes.length === 0) throw new UserError('Enter a page.');

  const firstPageIndex = Math.min(...pageIndexes);
  const pageCount = Math.max(...pageIndexes) - firstPageIndex + 1;
  const pages = await listBookPages(database, bookId, firstPageIndex, pageCount);
  return {
    type: 'book',
    itemId: bookId,
    title: formatBookPagesTitle(document.title, pages[0]?.label ?? '', pages.at(-1)?.label ?? ''),
    firstPageIndex,
    pageCount,
    fileKey: null,
    snapshotKey: null,
    paper: null,
    durationSec: null,
    extension: null,
  };
}
