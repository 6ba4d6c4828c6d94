import { useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { QUERY_MAX_LENGTH } from '@/database/search/searchRepository';

import { SearchResults } from './SearchResults';

interface ItemSearchProps {
  itemId: string;
  initialQuery: string;
  onOpenPage: (pageIndex: number, query: string) => void;
}

// The query is kept inside the sheet, whose content renders one step after its owner.
function ItemSearch({ itemId, initialQuery, onOpenPage }: ItemSearchProps) {
  const [query, setQuery] = useState(initialQuery);
  return (
    <>
      <SearchField
        autoFocus={initialQuery === ''}
        label="Search pages and notes"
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
          title="What are you looking for?"
          hint="Find a word on a page or in your notes."
        />
      )}
    </>
  );
}

interface ItemSearchSheetProps extends ItemSearchProps {
  onClose: () => void;
}

export function ItemSearchSheet({ onClose, ...searchProps }: ItemSearchSheetProps) {
  return (
    <Sheet hasOwnList title="Search" onClose={onClose}>
      <ItemSearch {...searchProps} />
    </Sheet>
  );
}
