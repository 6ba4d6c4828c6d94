import { useEffect, useEffectEvent, useRef } from 'react';

import { markItemOpened } from '@/database/reader/readingPositionRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';

import { useCurrentPane, useIsSideBySide, useWorkspace } from './workspaceContext';

/** Connects an open item to its pane: its title, its activation, and links to its pages. */
export function usePaneEvents(
  editor: AnnotationEditor,
  { document, pageIndex, goToPage }: ReaderSlotContext,
): void {
  const { database } = useAccount();
  const { updatePane, activatePane } = useWorkspace();
  const { paneId, item } = useCurrentPane();
  const isSideBySide = useIsSideBySide();
  const { title } = document;
  useEffect(() => updatePane(paneId, { title }), [updatePane, paneId, title]);

  // A palm can activate the other pane during a stroke, and a screen reader sends no touch at all.
  useEffect(() => {
    if (!isSideBySide) return;
    return editor.store.subscribe(({ history }, previous) => {
      if (history.undo.at(-1) !== previous.history.undo.at(-1)) activatePane(paneId);
    });
  }, [editor, activatePane, paneId, isSideBySide]);

  const shownItemRef = useRef(item);
  // The item is requested again by a link to one of its pages, or by a switch back to it.
  const reopenItem = useEffectEvent(() => {
    const pageId = document.pageIds[pageIndex];
    if (pageId) markItemOpened(database, item.itemId, pageId).catch(showErrorToast);
    if (item.pageIndex !== undefined) goToPage(Math.min(item.pageIndex, document.pageCount - 1));
  });
  useEffect(() => {
    if (shownItemRef.current !== item) reopenItem();
    shownItemRef.current = item;
  }, [item]);
}
