import { and, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations } from '@/database/schema/annotations';
import { libraryItems } from '@/database/schema/library';
import { storedAttachments } from '@/database/schema/messaging';
import { pageTexts } from '@/database/schema/study';

import { createMatchExpression } from './matchExpression';

/** Every table that a hit is read from, for `useLocalQuery`. */
export const SEARCH_TABLES = [pageTexts, annotations, libraryItems, storedAttachments];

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

type HitRow = [SearchHit['itemType'], string, string, number, string];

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
  /** Added to a search within one item. */
  itemCondition?: SQL;
  order: SQL;
}

async function selectHits(
  database: Queryable,
  { query, itemId, limit }: SearchRequest,
  { index, source, itemCondition, order }: IndexClauses,
): Promise<SearchHit[]> {
  const scope = itemId
    ? and(sql`source.item_id = ${itemId}`, itemCondition)
    : sql`(item.id is not null or attachment.id is not null)`;
  // A cross join keeps the index as the outer loop.
  const rows = await database.values<HitRow>(sql`
    select coalesce(item.type, 'attachment'), source.item_id,
      coalesce(item.title, attachment.data ->> 'title', ''), source.page_index,
      snippet(${index}, 0, ${MATCH_MARKER}, ${MATCH_MARKER}, '…', ${SNIPPET_WORD_COUNT})
    from ${index} cross join ${source}
    left join ${libraryItems} as item on item.id = source.item_id and item.deleted_at is null
    left join ${storedAttachments} as attachment on attachment.id = source.item_id
    where ${index} match ${createMatchExpression(query)} and ${scope}
    order by ${order} limit ${limit}`);
  return rows.map(([itemType, hitItemId, itemTitle, pageIndex, snippet]) => ({
    itemType,
    itemId: hitItemId,
    itemTitle,
    pageIndex,
    snippet: parseSnippet(snippet),
  }));
}

/** Hits are in page order, which stops at `limit`; ranking by relevance would read every match. */
export function searchPages(database: Queryable, request: SearchRequest): Promise<SearchHit[]> {
  const selectItemRowId = (direction: SQL) => sql`(
    select id from ${pageTexts} where item_id = ${request.itemId}
    order by page_index ${direction} limit 1)`;
  return selectHits(database, request, {
    index: sql`page_search`,
    source: sql`${pageTexts} as source on source.id = page_search.rowid`,
    itemCondition: sql`page_search.rowid
      between ${selectItemRowId(sql`asc`)} and ${selectItemRowId(sql`desc`)}`,
    order: sql`page_search.rowid`,
  });
}

export function searchNotes(database: Queryable, request: SearchRequest): Promise<SearchHit[]> {
  return selectHits(database, request, {
    index: sql`note_search`,
    source: sql`${annotations} as source on source.id = note_search.annotation_id`,
    order: sql`source.item_id, source.page_index, source.z_index`,
  });
}
