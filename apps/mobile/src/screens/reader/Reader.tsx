import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { saveReadingPosition } from '../../database/readingPositionRepository';
import { useAccount } from '../../hooks/useAccount';
import { useReaderToolStore } from '../../stores/readerToolStore';
import { spacing } from '../../theme';
import { HomeworkBar } from '../submissions/reader/HomeworkBar';
import { AddPageButton } from './bars/AddPageButton';
import { ReaderBottomBar } from './bars/ReaderBottomBar';
import { ReaderMenuButton } from './bars/ReaderMenuButton';
import { ReaderTopBar } from './bars/ReaderTopBar';
import type { ReaderDocument, ReaderItemType } from './document/readerDocument';
import { usePageInfo } from './document/usePageInfo';
import { StorageFailureBanner } from './editing/StorageFailureBanner';
import { useAnnotationEditor } from './editing/useAnnotationEditor';
import { useRemoteChanges } from './editing/useRemoteChanges';
import { ReaderLayout } from './ReaderLayout';
import type { Tool } from './tools/tool';
import { useReaderSlots } from './useReaderSlots';
import { PageViewport } from './viewport/PageViewport';
import { useCamera } from './viewport/useCamera';

interface ReaderProps {
  itemType: ReaderItemType;
  itemId: string;
  document: ReaderDocument;
  initialPageIndex: number;
  reloadDocument: () => Promise<unknown>;
}

/** The pen is ready in a notebook, and wherever it does not take the swipe away from a finger. */
function getInitialTool(itemType: ReaderItemType): Tool {
  const { hasSeenStylus, allowsFingerDrawing } = useReaderToolStore.getState();
  return itemType === 'notebook' || (hasSeenStylus && !allowsFingerDrawing) ? 'pen' : 'hand';
}

/** Remembers the page for the next visit and moves it to the front of a book's download. */
function useReadingPosition(itemId: string, { source }: ReaderDocument, pageIndex: number): void {
  const { database, bookDownloads } = useAccount();
  const bookId = source.kind === 'book' ? source.bookId : null;
  useEffect(() => {
    if (bookId) bookDownloads.setCurrentPage(bookId, pageIndex);
    saveReadingPosition(database, itemId, pageIndex).catch((error: unknown) =>
      console.error(`Saving pageIndex ${pageIndex} failed`, error),
    );
  }, [database, bookDownloads, itemId, bookId, pageIndex]);
}

export function Reader({
  itemType,
  itemId,
  document,
  initialPageIndex,
  reloadDocument,
}: ReaderProps) {
  const editor = useAnnotationEditor(itemId, document.baseAnnotations);
  const { camera, pageIndex, settledZoom, goToPage, setScale } = useCamera(initialPageIndex);
  const [tool, setTool] = useState(() => getInitialTool(itemType));
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  useReadingPosition(itemId, document, pageIndex);
  useRemoteChanges({ itemType, itemId, pageCount: document.pageCount, editor, reloadDocument });

  const pageLabel = usePageInfo(document, pageIndex)?.label ?? String(pageIndex + 1);
  const slotContext = { itemType, itemId, document, pageIndex, pageLabel, goToPage };
  const slots = useReaderSlots(slotContext);

  async function showAddedPage(addedPageIndex: number): Promise<void> {
    await reloadDocument();
    goToPage(addedPageIndex);
  }

  const topBar = (
    <ReaderTopBar
      title={document.title}
      isReadOnly={document.isReadOnly}
      tool={tool}
      editor={editor}
      goToPage={goToPage}
      onSelectTool={setTool}
    >
      {slots.topBarButtons}
      <ReaderMenuButton
        title={document.title}
        items={slots.menuItems ?? []}
        onHideBars={() => setAreBarsHidden(true)}
      />
    </ReaderTopBar>
  );
  const bottomBar = (
    <ReaderBottomBar {...slotContext} scale={settledZoom.scale} setScale={setScale}>
      {itemType === 'notebook' && <AddPageButton notebookId={itemId} onAdd={showAddedPage} />}
      {slots.bottomBarButton}
    </ReaderBottomBar>
  );
  return (
    <>
      <ReaderLayout
        topBar={
          !areBarsHidden && (
            <>
              {topBar}
              <HomeworkBar itemType={itemType} itemId={itemId} pageIndex={pageIndex} />
            </>
          )
        }
        bottomBar={!areBarsHidden && bottomBar}
        sidePanel={slots.sidePanel}
        pageFooter={slots.pageFooter}
      >
        <PageViewport
          document={document}
          editor={editor}
          camera={camera}
          settledZoom={settledZoom}
          tool={document.isReadOnly ? 'hand' : tool}
          markers={slots.pageMarkers}
          pageText={slots.pageText}
        />
        {areBarsHidden && (
          <IconButton
            icon="contract-outline"
            label="Show toolbars"
            variant="tinted"
            style={styles.showBarsButton}
            onPress={() => setAreBarsHidden(false)}
          />
        )}
        <StorageFailureBanner editor={editor} pageIndex={pageIndex} />
      </ReaderLayout>
      {slots.overlay}
    </>
  );
}

const styles = StyleSheet.create({
  showBarsButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
