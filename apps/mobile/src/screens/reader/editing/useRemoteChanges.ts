import { useEffect, useEffectEvent } from 'react';

import { findItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import { useCurrentPane, useWorkspace } from '@/screens/reader/workspace/workspaceContext';
import type { ReaderItemType } from '@/services/reader/document/readerDocument';
import { showToast } from '@/stores/common/overlayStore';

import type { AnnotationEditor } from './annotationEditor';

interface OpenItem {
  itemType: ReaderItemType;
  itemId: string;
  editor: AnnotationEditor;
}

/** Fetches the item's missing annotations first, and shows what other devices change in it. */
export function useRemoteChanges({ itemType, itemId, editor }: OpenItem) {
  const { formatMessage } = useIntl();
  const { database, librarySync } = useAccount();
  const navigation = useRootNavigation();
  const { closePane } = useWorkspace();
  const { paneId } = useCurrentPane();

  const showChanges = useEffectEvent(async () => {
    for (const pageIndex of editor.store.getState().pages.keys()) void editor.loadPage(pageIndex);
    if (itemType === 'attachment') return;
    const item = await findItem(database, itemType, itemId);
    if (!item) {
      // Strokes drawn from here on would have no item to belong to.
      showToast({
        message: formatMessage({
          id: 'reader.removed.deletedElsewhere',
          defaultMessage: 'This was deleted for good on another device.',
        }),
      });
      if (!closePane(paneId)) navigation.popToTop();
    }
  });

  useEffect(() => {
    librarySync.ensureAnnotations(itemId).catch(showErrorToast);
    return librarySync.subscribeToItem(itemId, () => void showChanges().catch(showErrorToast));
  }, [librarySync, itemId]);
}
