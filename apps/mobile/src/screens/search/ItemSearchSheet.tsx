import { useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { QUERY_MAX_LENGTH } from '@/database/search/searchRepository';
import { useIntl } from '@/hooks/common/useIntl';

import { SearchResults } from './SearchResults';

interface ItemSearchProps {
  itemId: string;
  initialQuery: string;
  onOpenPage: (pageIndex: number, query: string) => void;
}

// The query is kept inside the sheet, whose content renders one step after its owner.
function ItemSearch({ itemId, initialQuery, onOpenPage }: ItemSearchProps) {
  const { formatMessage } = useIntl();
  const [query, setQuery] = useState(initialQuery);
  return (
    <>
      <SearchField
        autoFocus={initialQuery === ''}
        label={formatMessage({ id: 'search.field.item', defaultMessage: 'Search pages and notes' })}
        value={query}
        maxLength={QUERY_MAX_LENGTH}
        onChangeText={setQuery}
      />
      {query.trim() ? (
        <SearchResults
          query={query.trim()}
          itemId={itemId}
          onOpen={({ pageIndex }) => onOpenPage(pageIndex ?? 0, query)}
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title={formatMessage({
            id: 'search.prompt.title',
            defaultMessage: 'What are you looking for?',
          })}
          hint={formatMessage({
            id: 'search.prompt.itemHint',
            defaultMessage: 'Find a word on a page or in your notes.',
          })}
        />
      )}
    </>
  );
}

interface ItemSearchSheetProps extends ItemSearchProps {
  onClose: () => void;
}

export function ItemSearchSheet({ onClose, ...searchProps }: ItemSearchSheetProps) {
  const { formatMessage } = useIntl();
  return (
    <Sheet
      hasOwnList
      title={formatMessage({ id: 'search.field.label', defaultMessage: 'Search' })}
      onClose={onClose}
    >
      <ItemSearch {...searchProps} />
    </Sheet>
  );
}
