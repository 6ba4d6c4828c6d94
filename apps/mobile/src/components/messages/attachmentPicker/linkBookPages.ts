import { listBookPages } from '@/database/reader/readerRepository';
import type { AttachmentContent } from '@/database/schema/messaging';
import { getIntl } from '@/i18n/intl';
import type { Account } from '@/services/account/account';
import { loadBook } from '@/services/reader/document/loadBook';
import { findPageIndex } from '@/services/reader/document/pageLabels';
import { UserError } from '@/utils/common/userError';
import { formatBookPagesTitle } from '@/utils/library/bookPages';

export interface PageRangeValues {
  firstLabel: string;
  lastLabel: string;
}

/** Returns a link to the pages between two typed labels, in either order. A blank one is ignored. */
export async function linkBookPages(
  account: Account,
  bookId: string,
  { firstLabel, lastLabel }: PageRangeValues,
): Promise<AttachmentContent> {
  const { database } = account;
  const document = await loadBook(account, bookId);
  const pageIndexes: number[] = [];
  for (const label of [firstLabel, lastLabel].filter((typed) => typed.trim() !== '')) {
    const pageIndex = await findPageIndex(database, document, label);
    if (pageIndex === null)
      throw new UserError(
        getIntl().formatMessage(
          {
            id: 'messages.bookPages.unknownPage',
            defaultMessage: 'This book has no page “{label}”.',
          },
          { label: label.trim() },
        ),
      );
    pageIndexes.push(pageIndex);
  }
  if (pageIndexes.length === 0)
    throw new UserError(
      getIntl().formatMessage({
        id: 'messages.bookPages.pageRequired',
        defaultMessage: 'Enter a page.',
      }),
    );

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
