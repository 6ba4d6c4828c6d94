import { useMemo, useState } from 'react';

import { LIBRARY_TABLES, listItems } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import type { LibraryTab } from '@/navigation/routes';
import { useCollections } from '@/screens/library/collections/useCollections';
import { LIBRARY_TABS } from '@/screens/library/libraryTabs';
import { usePreferencesStore } from '@/stores/common/preferencesStore';

import { filterAndSortItems } from './shelfFilter';

/** A tab's items, narrowed by the search text and the selected collection. */
export function useShelf(tab: LibraryTab) {
  const { collator } = useIntl();
  const [searchText, setSearchText] = useState('');
  const [selectedCollectionId, selectCollection] = useState<string | null>(null);
  const sortOrder = usePreferencesStore((state) => state.librarySortOrder);
  const collections = useCollections(tab === 'media' ? null : tab);
  const { itemType } = LIBRARY_TABS[tab];
  const {
    data: allItems,
    error,
    refetch,
  } = useLocalQuery({
    queryKey: ['libraryItems', itemType],
    tables: LIBRARY_TABLES,
    read: (database) => listItems(database, itemType),
  });

  // A deleted collection, or one of another tab, selects "All".
  const collectionId = collections.find(({ id }) => id === selectedCollectionId)?.id ?? null;
  const items = useMemo(
    () =>
      allItems && filterAndSortItems(allItems, { searchText, collectionId, sortOrder, collator }),
    [allItems, searchText, collectionId, sortOrder, collator],
  );

  return {
    tab,
    /** `undefined` while loading. */
    items,
    isEmpty: allItems?.length === 0,
    error,
    refetch,
    collections,
    collectionId,
    selectCollection,
    searchText,
    setSearchText,
    sortOrder,
    clearFilters() {
      setSearchText('');
      selectCollection(null);
    },
  };
}

export type ShelfState = ReturnType<typeof useShelf>;
