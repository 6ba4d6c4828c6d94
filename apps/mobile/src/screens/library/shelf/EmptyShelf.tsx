import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useIntl } from '@/hooks/common/useIntl';
import type { LibraryTab } from '@/navigation/routes';
import { LIBRARY_TABS } from '@/screens/library/libraryTabs';
import { ShelfIllustration } from '@/screens/library/ShelfIllustration';
import type { TabAction } from '@/screens/library/useTabActions';

import { HiddenBooksButton } from './HiddenBooksButton';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';

export function EmptyShelf({ tab, actions }: { tab: LibraryTab; actions: TabAction[] }) {
  const { formatMessage } = useIntl();
  const { emptyTitle, emptyHint, itemType } = LIBRARY_TABS[tab];
  return (
    <EmptyState
      illustration={<ShelfIllustration tab={tab} />}
      title={formatMessage(emptyTitle)}
      hint={formatMessage(emptyHint)}
    >
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'tinted'} {...action} />
      ))}
      {tab === 'books' ? <HiddenBooksButton /> : <RecentlyDeletedLink itemType={itemType} />}
    </EmptyState>
  );
}

interface NoMatchesProps {
  searchText: string;
  onShowAll: () => void;
}

/** Shown when the tab has items but the search or the collection excludes them all. */
export function NoMatches({ searchText, onShowAll }: NoMatchesProps) {
  const { formatMessage } = useIntl();
  const content = searchText.trim()
    ? ({
        icon: 'search-outline',
        title: formatMessage({ id: 'library.shelf.noMatchesTitle', defaultMessage: 'No matches' }),
        hint: formatMessage(
          {
            id: 'library.shelf.noMatchesHint',
            defaultMessage:
              'Nothing here matches “{searchText}”. Check the spelling or try another tab.',
          },
          { searchText: searchText.trim() },
        ),
      } as const)
    : ({
        icon: 'albums-outline',
        title: formatMessage({
          id: 'library.shelf.emptyCollectionTitle',
          defaultMessage: 'This collection is empty',
        }),
        hint: formatMessage({
          id: 'library.shelf.emptyCollectionHint',
          defaultMessage: 'Under All, open an item’s options and choose “Move to collection”.',
        }),
      } as const);
  return (
    <EmptyState {...content}>
      <Button
        label={formatMessage({ id: 'library.shelf.showAll', defaultMessage: 'Show all' })}
        variant="tinted"
        onPress={onShowAll}
      />
    </EmptyState>
  );
}
