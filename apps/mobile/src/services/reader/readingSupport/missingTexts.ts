import { findItem, listItems } from '@/database/library/libraryRepository';
import { getPageSourceId } from '@/database/messages/attachmentRepository';
import { listHandoutFiles, listHandoutTextIds } from '@/database/reader/handoutTextRepository';
import { hasPageTexts } from '@/database/reader/pageTextRepository';
import { getIntl } from '@/i18n/intl';
import type { AccountContext } from '@/services/common/accountContext';
import { assertOnline } from '@/services/common/connectivity';
import { ensureBookText, isBookOnDevice } from '@/services/library/books/bookTexts';
import { UserError } from '@/utils/common/userError';

import { downloadHandoutText } from './handoutTexts';

async function listBooksToSearch(context: AccountContext, sourceId: string | undefined) {
  if (sourceId) return (await findItem(context.database, 'book', sourceId)) ? [sourceId] : [];
  const bookIds: string[] = [];
  for (const book of await listItems(context.database, 'book')) {
    if (await isBookOnDevice(context, book)) bookIds.push(book.id);
  }
  return bookIds;
}

/**
 * Downloads the texts that a search of `itemId`, or of the whole library, covers and that the
 * device lacks. Rejects when one stays missing.
 */
export async function downloadMissingTexts(
  context: AccountContext,
  itemId?: string,
): Promise<void> {
  const { database } = context;
  const sourceId = itemId && (await getPageSourceId(database, itemId));
  for (const bookId of await listBooksToSearch(context, sourceId)) {
    if (await hasPageTexts(database, bookId)) continue;
    assertOnline(context.connectivity);
    await ensureBookText(context, bookId);
  }
  const storedIds = new Set(await listHandoutTextIds(database));
  for (const file of await listHandoutFiles(database)) {
    const isSearched = !sourceId || file.itemId === sourceId;
    if (!isSearched || storedIds.has(file.itemId)) continue;
    if (file.isUploaded) {
      assertOnline(context.connectivity);
      await downloadHandoutText(context, file);
    } else if (sourceId) {
      throw new UserError(
        getIntl().formatMessage({
          id: 'reader.search.notBackedUp',
          defaultMessage: 'The pages of a handout can be searched once it is backed up.',
        }),
      );
    }
  }
}
