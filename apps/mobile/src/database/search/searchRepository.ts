import { and, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { addPageIndexes, getPageOrder, NUMBERED_PAGE_ORDER } from '@/database/library/pageOrder';
import { annotations } from '@/database/schema/annotations';
import { libraryItems, notebookPages } from '@/database/schema/library';
import { storedAttachments } from '@/database/schema/messaging';
import { pageTexts } from '@/database/schema/study';

import { createMatchExpression } from './matchExpression';

/** Every table that a hit is read from, for `useLocalQuery`. */
export const SEARCH_TABLES = [
  pageTexts,
  annotations,
  libraryItems,
  notebookPages,
  storedAttachments,
];

export const QUERY_MAX_LENGTH = 200;
const SNIPPET_WORD_COUNT = 20;
/** A Unicode noncharacter that SQLite puts on both sides of each match. */
const MATCH_MARKER = '\uFDD0';

export interface SearchRequest {
  /** As typed. A hit has, for each word, a word that starts with it. */
  query: string;
  /** Restricts the search to one item. */
  itemId?: string;
  limit: number;
}

export interface SearchHit {
  itemType: 'book' | 'notebook' | 'handout' | 'attachment';
  itemId: string;
  itemTitle: string;
  pageIndex: number;
  snippet: { text: string; isMatch: boolean }[];
}

type HitRow = [SearchHit['itemType'], string, string, string, string];

function parseSnippet(snippet: string): SearchHit['snippet'] {
  return snippet
    .replace(/\s+/g, ' ')
    .split(MATCH_MARKER)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }));
}

interface IndexClauses {
  /** An FTS5 table. */
  index: SQL;
  /** The indexed table under the alias `source`, with its join condition. */
  source: SQL;
  pageId: SQL;
  /** Added to a search within one item. */
  itemCondition?: SQL;
  order: SQL;
}

async function selectHits(
  database: Queryable,
  { query, itemId, limit }: SearchRequest,
  { index, source, pageId, itemCondition, order }: IndexClauses,
): Promise<SearchHit[]> {
  const scope = itemId
    ? and(sql`source.item_id = ${itemId}`, itemCondition)
    : sql`(item.id is not null or attachment.id is not null)`;
  // A cross join keeps the index as the outer loop.
  const rows = await database.values<HitRow>(sql`
    select coalesce(item.type, 'attachment'), source.item_id,
      coalesce(item.title, attachment.data ->> 'title', ''), ${pageId},
      snippet(${index}, 0, ${MATCH_MARKER}, ${MATCH_MARKER}, '…', ${SNIPPET_WORD_COUNT})
    from ${index} cross join ${source}
    left join ${libraryItems} as item on item.id = source.item_id and item.deleted_at is null
    left join ${storedAttachments} as attachment on attachment.id = source.item_id
    where ${index} match ${createMatchExpression(query)} and ${scope}
      and not exists (select 1 from ${notebookPages} as page
        where page.item_id = source.item_id and page.id = ${pageId} and page.is_deleted)
    order by ${order} limit ${limit}`);
  const unorderedHits = rows.map(([itemType, hitItemId, itemTitle, hitPageId, snippet]) => ({
    itemType,
    itemId: hitItemId,
    itemTitle,
    pageId: hitPageId,
    snippet: parseSnippet(snippet),
  }));
  const hits: SearchHit[] = [];
  for (const [hitItemId, itemHits] of Object.entries(groupBy(unorderedHits, (hit) => hit.itemId))) {
    const isNotebook = itemHits[0]?.itemType === 'notebook';
    const pageOrder = isNotebook ? await getPageOrder(database, hitItemId) : NUMBERED_PAGE_ORDER;
    hits.push(...addPageIndexes(pageOrder, itemHits));
  }
  return hits;
}

/** Hits are in page order, which stops at `limit`; ranking by relevance would read every match. */
export function searchPages(database: Queryable, request: SearchRequest): Promise<SearchHit[]> {
  const selectItemRowId = (direction: SQL) => sql`(
    select id from ${pageTexts} where item_id = ${request.itemId}
    order by page_index ${direction} limit 1)`;
  return selectHits(database, request, {
    index: sql`page_search`,
    source: sql`${pageTexts} as source on source.id = page_search.rowid`,
    pageId: sql`cast(source.page_index as text)`,
    itemCondition: sql`page_search.rowid
      between ${selectItemRowId(sql`asc`)} and ${selectItemRowId(sql`desc`)}`,
    order: sql`page_search.rowid`,
  });
}

export function searchNotes(database: Queryable, request: SearchRequest): Promise<SearchHit[]> {
  return selectHits(database, request, {
    index: sql`note_search`,
    source: sql`${annotations} as source on source.id = note_search.annotation_id`,
    pageId: sql`source.page_id`,
    order: sql`source.item_id, cast(source.page_id as integer), source.z_index`,
  });
}
