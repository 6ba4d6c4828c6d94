import type { LibraryItem } from '@/database/library/libraryRepository';
import type { LibrarySortOrder } from '@/stores/common/preferencesStore';
import { createTextMatcher } from '@/utils/search/searchText';

interface ShelfFilter {
  searchText: string;
  /** `null` selects all items. */
  collectionId: string | null;
  sortOrder: LibrarySortOrder;
  collator: Intl.Collator;
}

function createComparator({ sortOrder, collator }: ShelfFilter) {
  const comparators: Record<LibrarySortOrder, (a: LibraryItem, b: LibraryItem) => number> = {
    added: (a, b) => b.createdAt - a.createdAt,
    opened: (a, b) => (b.openedAt ?? 0) - (a.openedAt ?? 0) || b.createdAt - a.createdAt,
    title: (a, b) => collator.compare(a.title, b.title),
  };
  return comparators[sortOrder];
}

function getSearchableText(item: LibraryItem): string {
  return item.type === 'book' ? `${item.title} ${item.subtitle ?? ''} ${item.subject}` : item.title;
}

export function filterAndSortItems(items: LibraryItem[], filter: ShelfFilter): LibraryItem[] {
  const { searchText, collectionId } = filter;
  const matchesSearch = createTextMatcher(searchText);
  return items
    .filter((item) => collectionId === null || item.collectionId === collectionId)
    .filter((item) => searchText === '' || matchesSearch(getSearchableText(item)))
    .sort(createComparator(filter));
}
