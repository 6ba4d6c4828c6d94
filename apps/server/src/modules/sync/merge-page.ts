import type { SyncRecordRow } from '../../database/schema/sync.schema.js';
import { ALL_FIELDS } from './merge-item.js';
import { getRecordPageId, type PageData } from './record-types.js';

export function parsePageData(data: string | null | undefined): PageData | null {
  return data ? (JSON.parse(data) as PageData) : null;
}

/** A numbered page exists without a record. */
export function isNumberedPage(pageId: string): boolean {
  return /^\d+$/.test(pageId);
}

/** Counts a notebook's pages that are not deleted. */
export function countPages(
  numberedPageCount: number,
  pageRecords: Pick<SyncRecordRow, 'id' | 'data'>[],
): number {
  let pageCount = numberedPageCount;
  for (const { id, data } of pageRecords) {
    const page = parsePageData(data);
    if (!page) continue;
    const isNumbered = isNumberedPage(getRecordPageId(id));
    if (isNumbered && page.isDeleted) pageCount -= 1;
    if (!isNumbered && !page.isDeleted) pageCount += 1;
  }
  return pageCount;
}

/** Takes the changed fields from `incoming`. A resent page can restore, but never delete. */
export function mergePage(stored: PageData, incoming: PageData, fields: string[]): PageData {
  const isResent = fields.includes(ALL_FIELDS);
  const merged = { ...stored };
  if (isResent || fields.includes('sortKey')) merged.sortKey = incoming.sortKey;
  if (isResent || fields.includes('paper')) merged.paper = incoming.paper;
  if (fields.includes('isDeleted') || (isResent && !incoming.isDeleted)) {
    merged.isDeleted = incoming.isDeleted;
  }
  return merged;
}
