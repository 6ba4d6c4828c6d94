import { listCollections, type CollectionTab } from '../../../database/collectionRepository';
import { collections, libraryItems } from '../../../database/schema/library';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

/** Returns no collections while they load, and for `null`. */
export function useCollections(tab: CollectionTab | null) {
  const { data = [] } = useLocalQuery({
    queryKey: ['collections', tab],
    tables: [collections, libraryItems],
    read: async (database) => (tab ? listCollections(database, tab) : []),
  });
  return data;
}
