import { useState } from 'react';

import type { IconName } from '@/components/common/Icon';
import { RedeemCodeSheet } from '@/components/library/RedeemCodeSheet';
import { useIntl } from '@/hooks/common/useIntl';
import type { LibraryTab } from '@/navigation/routes';

import { NewNotebookSheet } from './forms/NewNotebookSheet';
import { useImportActions } from './imports/useImportActions';
import type { ShelfState } from './shelf/useShelf';

export interface TabAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns the ways to add an item to the shelf's tab, the main one first, and their sheets. */
export function useTabActions(shelf: ShelfState) {
  const { formatMessage } = useIntl();
  const [openSheet, setOpenSheet] = useState<'redeem' | 'notebook' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  /** Removes the filters that would hide a new item. */
  function revealItem(collectionId: string | null): void {
    shelf.clearFilters();
    if (collectionId === shelf.collectionId) shelf.selectCollection(collectionId);
  }

  const imports = useImportActions(revealItem);

  const actionsByTab: Record<LibraryTab, TabAction[]> = {
    books: [
      {
        label: formatMessage({ id: 'library.redeem.title', defaultMessage: 'Redeem code' }),
        icon: 'add',
        onPress: () => setOpenSheet('redeem'),
      },
    ],
    notebooks: [
      {
        label: formatMessage({ id: 'library.notebook.new', defaultMessage: 'New notebook' }),
        icon: 'add',
        onPress: () => setOpenSheet('notebook'),
      },
    ],
    handouts: [
      {
        label: formatMessage({ id: 'library.import.action', defaultMessage: 'Import' }),
        icon: 'add',
        onPress: () => imports.importHandouts(shelf.collectionId),
      },
    ],
    media: [
      {
        label: formatMessage({ id: 'library.import.action', defaultMessage: 'Import' }),
        icon: 'add',
        onPress: imports.importMedia,
      },
      {
        label: formatMessage({ id: 'library.header.record', defaultMessage: 'Record' }),
        icon: 'mic-outline',
        onPress: imports.recordAudio,
      },
    ],
  };
  const sheets = (
    <>
      {openSheet === 'redeem' && (
        <RedeemCodeSheet onRedeemed={() => revealItem(null)} onClose={closeSheet} />
      )}
      {openSheet === 'notebook' && (
        <NewNotebookSheet
          initialCollectionId={shelf.collectionId}
          onCreated={({ collectionId }) => revealItem(collectionId)}
          onClose={closeSheet}
        />
      )}
      {imports.sheets}
    </>
  );
  return { actions: actionsByTab[shelf.tab], sheets };
}
