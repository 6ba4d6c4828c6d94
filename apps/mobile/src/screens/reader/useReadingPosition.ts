import { getTableName } from 'drizzle-orm';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import {
  getLastPageIndex,
  markItemOpened,
  saveReadingPosition,
} from '@/database/reader/readingPositionRepository';
import { readingPositions } from '@/database/schema/library';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import type { AnnotationEditor } from './editing/annotationEditor';
import { useCamera } from './viewport/useCamera';

interface OpenItem {
  itemId: string;
  document: ReaderDocument;
  editor: AnnotationEditor;
  initialPageIndex: number;
  /** True when a link or a search hit named `initialPageIndex`. */
  isPageRequested: boolean;
}

/** Calls `onChange` after each write of a reading position, until a fresh pull has succeeded. */
function usePulledPosition(itemId: string, onChange: () => Promise<void>): void {
  const { database, librarySync } = useAccount();
  const handleChange = useEffectEvent(() => void onChange().catch(showErrorToast));
  useEffect(() => {
    const unsubscribe = database.subscribe((tableNames) => {
      if (tableNames.has(getTableName(readingPositions))) handleChange();
    });
    // After a failure, the subscription stays for the pull of a later sync run.
    librarySync.refreshAnnotations([itemId]).then(unsubscribe, () => undefined);
    return unsubscribe;
  }, [database, librarySync, itemId]);
}

/**
 * Returns the camera, and `savePosition`, which stores a page and downloads it first. Only a page
 * that the user has turned to, requested or annotated is synced. Until there is one, a position
 * that arrives from another device replaces the initial page.
 */
export function useReadingPosition(item: OpenItem) {
  const { itemId, document, editor, initialPageIndex, isPageRequested } = item;
  const { database, bookDownloads } = useAccount();
  const bookId = document.source.kind === 'book' ? document.source.bookId : null;
  /** The page that was restored from the database; `null` once the user has selected one. */
  const restoredIndexRef = useRef(isPageRequested ? null : initialPageIndex);

  const savePosition = useCallback(
    (pageIndex: number) => {
      if (pageIndex !== restoredIndexRef.current) restoredIndexRef.current = null;
      const saving =
        restoredIndexRef.current === null
          ? saveReadingPosition(database, itemId, pageIndex)
          : markItemOpened(database, itemId);
      if (bookId) bookDownloads.setCurrentPage(bookId, pageIndex);
      return saving.catch((error: unknown) =>
        console.error(`Saving pageIndex ${pageIndex} failed`, error),
      );
    },
    [database, bookDownloads, itemId, bookId],
  );
  const cameraState = useCamera(initialPageIndex, savePosition);

  // A reloaded document has a new `initialPageIndex`, which the Reader does not show.
  const saveInitialPosition = useEffectEvent(() => void savePosition(initialPageIndex));
  useEffect(() => saveInitialPosition(), []);

  useEffect(
    () =>
      editor.store.subscribe(({ history }) => {
        const pageIndex = restoredIndexRef.current;
        if (pageIndex === null || history.undo.length === 0) return;
        restoredIndexRef.current = null;
        void savePosition(pageIndex);
      }),
    [editor, savePosition],
  );

  usePulledPosition(itemId, async () => {
    if (restoredIndexRef.current === null) return;
    const storedIndex = Math.min(await getLastPageIndex(database, itemId), document.pageCount - 1);
    if (restoredIndexRef.current === null || restoredIndexRef.current === storedIndex) return;
    restoredIndexRef.current = storedIndex;
    cameraState.goToPage(storedIndex);
  });

  return { ...cameraState, savePosition };
}
