import { defineMessages, type MessageDescriptor } from '@formatjs/intl';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import type { Queryable } from '@/database/database';
import { LIBRARY_TABLES, listItems, type LibraryItem } from '@/database/library/libraryRepository';
import { getPageSourceId } from '@/database/messages/attachmentRepository';
import {
  SEARCH_TABLES,
  searchNotes,
  searchPages,
  type SearchHit,
  type SearchRequest,
} from '@/database/search/searchRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { createTextMatcher } from '@/utils/search/searchText';

const RESULTS_PER_BATCH = 30;
const ITEM_TYPES = ['book', 'notebook', 'handout', 'media'] as const;

const SECTION_TITLES = defineMessages({
  titles: { id: 'search.results.titles', defaultMessage: 'Titles' },
  notes: { id: 'search.results.notes', defaultMessage: 'Your notes' },
  pages: { id: 'search.results.pages', defaultMessage: 'Pages' },
});

export type SearchResult = LibraryItem | SearchHit;

interface SearchSection {
  title: MessageDescriptor;
  data: SearchResult[];
  hasMore: boolean;
}

async function searchTitles(database: Queryable, { query }: SearchRequest) {
  const isMatch = createTextMatcher(query);
  const itemLists = await Promise.all(ITEM_TYPES.map((type) => listItems(database, type)));
  return itemLists.flat().filter((item) => isMatch(item.title));
}

async function readSections(database: Queryable, request: SearchRequest): Promise<SearchSection[]> {
  // One extra row tells whether there are more.
  const extendedRequest = { ...request, limit: request.limit + 1 };
  const pageSourceId = request.itemId && (await getPageSourceId(database, request.itemId));
  const sections = [
    {
      title: SECTION_TITLES.titles,
      results: request.itemId ? [] : await searchTitles(database, request),
    },
    { title: SECTION_TITLES.notes, results: await searchNotes(database, extendedRequest) },
    {
      title: SECTION_TITLES.pages,
      results: await searchPages(database, { ...extendedRequest, itemId: pageSourceId }),
    },
  ];
  return sections
    .filter(({ results }) => results.length > 0)
    .map(({ title, results }) => ({
      title,
      data: results.slice(0, request.limit),
      hasMore: results.length > request.limit,
    }));
}

export function useSearchResults(query: string, itemId?: string) {
  const [expansion, setExpansion] = useState({ query, limit: RESULTS_PER_BATCH });
  const limit = expansion.query === query ? expansion.limit : RESULTS_PER_BATCH;
  const request = { query, itemId, limit };
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['search', request],
    tables: [...LIBRARY_TABLES, ...SEARCH_TABLES],
    read: (database) => readSections(database, request),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const showMore = () => setExpansion({ query, limit: limit + RESULTS_PER_BATCH });
  return { sections: data, error, refetch, showMore };
}
