import { listCollections, type CollectionTab } from '@/database/library/collectionRepository';
import { collections, libraryItems } from '@/database/schema/library';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

export function useCollectionsQuery(tab: CollectionTab | null) {
  return useLocalQuery({
    queryKey: ['collections', tab],
    tables: [collections, libraryItems],
    read: async (database) => (tab ? listCollections(database, tab) : []),
  });
}

/** Returns no collections while they load, and for `null`. */
export function useCollections(tab: CollectionTab | null) {
  return useCollectionsQuery(tab).data ?? [];
}
