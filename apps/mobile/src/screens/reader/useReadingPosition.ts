import { getTableName } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { PageOrder } from '@/database/library/pageOrder';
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
import { usePageView } from './viewport/usePageView';

interface OpenItem {
  itemId: string;
  document: ReaderDocument;
  editor: AnnotationEditor;
  reloadDocument: () => Promise<void>;
  initialPageIndex: number;
  /** True when a link or a search hit named `initialPageIndex`. */
  isPageRequested: boolean;
}

/** Returns `pageIndex`, or the last page's index when the item is shorter. */
function findLastValidIndex(pageOrder: PageOrder, pageIndex: number): number {
  return range(pageIndex + 1).findLast((index) => pageOrder.getPageId(index) !== undefined) ?? 0;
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
  const restoredIdRef = useRef(
    isPageRequested ? null : (document.pageIds[initialPageIndex] ?? null),
  );
  const currentIndexRef = useRef(initialPageIndex);

  const savePosition = useCallback(
    (pageIndex: number) => {
      const pageId = editor.getPageId(pageIndex);
      currentIndexRef.current = pageIndex;
      if (pageId !== restoredIdRef.current) restoredIdRef.current = null;
      const saving =
        restoredIdRef.current === null
          ? saveReadingPosition(database, itemId, pageId)
          : markItemOpened(database, itemId, pageId);
      if (bookId) bookDownloads.setCurrentPage(bookId, pageIndex);
      return saving.catch((error: unknown) =>
        console.error(`Saving pageIndex ${pageIndex} failed`, error),
      );
    },
    [database, bookDownloads, editor, itemId, bookId],
  );
  const cameraState = useCamera(initialPageIndex, savePosition, usePageView(itemId));

  const saveInitialPosition = useEffectEvent(() => void savePosition(initialPageIndex));
  useEffect(() => saveInitialPosition(), []);

  useEffect(
    () =>
      editor.store.subscribe(({ history }) => {
        if (restoredIdRef.current === null || history.undo.length === 0) return;
        restoredIdRef.current = null;
        void savePosition(currentIndexRef.current);
      }),
    [editor, savePosition],
  );

  const followPage = useEffectEvent((pageOrder: PageOrder, previousOrder: PageOrder) => {
    const previousIndex = currentIndexRef.current;
    const pageId = previousOrder.getPageId(previousIndex) ?? '';
    const pageIndex =
      pageOrder.findPageIndex(pageId) ?? findLastValidIndex(pageOrder, previousIndex);
    if (restoredIdRef.current !== null) restoredIdRef.current = editor.getPageId(pageIndex);
    if (pageIndex !== previousIndex) cameraState.reindexPage(pageIndex);
  });
  useEffect(
    () =>
      editor.store.subscribe(({ pageOrder }, previous) => {
        if (pageOrder !== previous.pageOrder) followPage(pageOrder, previous.pageOrder);
      }),
    [editor],
  );

  usePulledPosition(itemId, async () => {
    if (restoredIdRef.current === null) return;
    await editor.pageOrderLock.waitForRelease();
    await item.reloadDocument();
    const lastIndex = await getLastPageIndex(database, itemId, document.defaultPageIndex);
    const storedIndex = findLastValidIndex(editor.store.getState().pageOrder, lastIndex);
    const storedId = editor.getPageId(storedIndex);
    if (restoredIdRef.current === null || restoredIdRef.current === storedId) return;
    restoredIdRef.current = storedId;
    cameraState.goToPage(storedIndex);
  });

  return { ...cameraState, savePosition };
}
