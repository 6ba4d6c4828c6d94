import { findItem } from '@/database/library/libraryRepository';
import { findHandoutText, listHandoutFiles } from '@/database/reader/handoutTextRepository';
import { findPageText } from '@/database/reader/pageTextRepository';
import { listBookPages, listOutlineTitles } from '@/database/reader/readerRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { ensureBookText } from '@/services/library/books/bookTexts';
import { findHeadingIndexes } from '@/utils/reader/pageHeadings';
import { reflowText } from '@/utils/reader/reflowText';
import { removePageNumber } from '@/utils/reader/removePageNumber';

import { downloadHandoutText } from './handoutTexts';

export interface TextSource {
  kind: 'book' | 'handout';
  itemId: string;
}

/** `noText` is a scanned or blank page; `notExtracted` is one beyond the server's limits. */
export type MissingTextReason = 'noText' | 'notUploaded' | 'notExtracted';

export interface PageText {
  paragraphs: string[];
  /** Indexes into `paragraphs`. */
  headingIndexes: number[];
  language: string | null;
  /** Set when `paragraphs` is empty. */
  missingReason?: MissingTextReason;
}

function createMissingText(missingReason: MissingTextReason): PageText {
  return { paragraphs: [], headingIndexes: [], language: null, missingReason };
}

/** Downloads the item's text unless it is stored. Rejects when that download fails. */
export async function loadPageText(
  context: AccountContext,
  { kind, itemId }: TextSource,
  pageIndex: number,
): Promise<PageText> {
  const { database } = context;
  if (kind === 'book') await ensureBookText(context, itemId);
  else if (!(await findHandoutText(database, itemId))) {
    const file = (await listHandoutFiles(database)).find((other) => other.itemId === itemId);
    if (!file?.isUploaded) return createMissingText(file ? 'notUploaded' : 'notExtracted');
    await downloadHandoutText(context, file);
  }

  const text = await findPageText(database, itemId, pageIndex);
  if (text === null) return createMissingText('notExtracted');
  const outlineTitles = await listOutlineTitles(database, itemId, pageIndex);
  const [bookPage] = await listBookPages(database, itemId, pageIndex, 1);
  const pageLabel = bookPage?.label ?? String(pageIndex + 1);
  const paragraphs = reflowText(removePageNumber(text, pageLabel), outlineTitles);
  if (paragraphs.length === 0) return createMissingText('noText');
  const item = await (kind === 'book'
    ? findItem(database, 'book', itemId)
    : findHandoutText(database, itemId));
  const headingIndexes = findHeadingIndexes(paragraphs, outlineTitles);
  return { paragraphs, headingIndexes, language: item?.language ?? null };
}
