import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { Screen } from '@/components/common/Screen';
import { useLibraryCompletion } from '@/hooks/sync/useSyncCompletion';
import type { TabRoutes } from '@/navigation/routes';

import { LibraryHeader } from './LibraryHeader';
import { LibraryTabBar } from './LibraryTabBar';
import { Shelf } from './shelf/Shelf';
import { useShelf } from './shelf/useShelf';
import { useTabActions } from './useTabActions';

export function LibraryScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  const shelf = useShelf(route.params?.tab ?? 'books');
  const { actions, sheets } = useTabActions(shelf);
  // The empty state has the actions, but it is shown only after the first sync.
  const hasEmptyState = useLibraryCompletion().isComplete && shelf.isEmpty;
  return (
    <Screen>
      <LibraryHeader
        actions={hasEmptyState ? [] : actions}
        searchText={shelf.searchText}
        onSearch={shelf.setSearchText}
      />
      <LibraryTabBar selectedTab={shelf.tab} onSelect={(tab) => navigation.setParams({ tab })} />
      <Shelf shelf={shelf} actions={actions} />
      {sheets}
    </Screen>
  );
}
