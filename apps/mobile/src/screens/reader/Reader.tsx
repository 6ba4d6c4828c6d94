import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';
import { showToast } from '@/stores/common/overlayStore';
import { useReaderToolStore } from '@/stores/reader/readerToolStore';
import { MAX_FORM_WIDTH, spacing } from '@/theme';

import { AddPageButton } from './bars/AddPageButton';
import { ReaderBottomBar } from './bars/ReaderBottomBar';
import { ReaderMenuButton } from './bars/ReaderMenuButton';
import { ReaderTopBar } from './bars/ReaderTopBar';
import { StorageFailureBanner } from './editing/StorageFailureBanner';
import { useAnnotationEditor } from './editing/useAnnotationEditor';
import { useRemoteChanges } from './editing/useRemoteChanges';
import { HomeworkBar } from './homeworkBars/HomeworkBar';
import { DownloadFailureBanner } from './pages/DownloadFailureBanner';
import { UnreadablePageBanner } from './pages/UnreadablePageBanner';
import { ReaderLayout } from './ReaderLayout';
import { TOOLS, type Tool } from './tools/tool';
import { useInks } from './tools/useInks';
import { useReaderSlots } from './useReaderSlots';
import { useReadingPosition } from './useReadingPosition';
import { PageViewport } from './viewport/PageViewport';

interface ReaderProps {
  itemType: ReaderItemType;
  itemId: string;
  /** The attachment that linked to this book. */
  linkId?: string;
  document: ReaderDocument;
  initialPageIndex: number;
  isPageRequested: boolean;
  /** True when a teacher has a student's submission open. */
  isCorrecting: boolean;
  reloadDocument: () => Promise<unknown>;
}

/** The pen is ready in a notebook, and wherever it does not take the swipe away from a finger. */
function getInitialTool(itemType: ReaderItemType): Tool {
  const { hasSeenStylus, allowsFingerDrawing } = useReaderToolStore.getState();
  return itemType === 'notebook' || (hasSeenStylus && !allowsFingerDrawing) ? 'pen' : 'hand';
}

export function Reader({
  itemType,
  itemId,
  linkId,
  document,
  initialPageIndex,
  isPageRequested,
  isCorrecting,
  reloadDocument,
}: ReaderProps) {
  const { formatMessage } = useIntl();
  const editor = useAnnotationEditor(itemId, document.baseAnnotations);
  const { camera, pageIndex, settledZoom, goToPage, setScale, savePosition } = useReadingPosition({
    itemId,
    document,
    editor,
    initialPageIndex,
    isPageRequested,
  });
  const [tool, setTool] = useState(() => getInitialTool(itemType));
  const inks = useInks(isCorrecting);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  useRemoteChanges({ itemType, itemId, pageCount: document.pageCount, editor, reloadDocument });

  const pageInfo = usePageInfo(document, pageIndex);
  const pageLabel = pageInfo?.label ?? '';
  const slotContext = { itemType, itemId, document, pageIndex, pageLabel, goToPage, jumpToPage };
  const slots = useReaderSlots(slotContext);

  async function jumpToPage(targetIndex: number): Promise<void> {
    await savePosition(targetIndex);
    goToPage(targetIndex);
  }

  async function showAddedPage(addedPageIndex: number): Promise<void> {
    await reloadDocument();
    goToPage(addedPageIndex);
  }

  function selectTool(selectedTool: Tool): void {
    setTool(selectedTool);
    const { hint } = TOOLS[selectedTool];
    if (hint) showToast({ message: formatMessage(hint) });
  }

  const topBar = (
    <ReaderTopBar
      title={document.title}
      isReadOnly={document.isReadOnly}
      tool={tool}
      inks={inks}
      editor={editor}
      goToPage={goToPage}
      onSelectTool={selectTool}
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
        areBarsHidden={areBarsHidden}
        topBar={
          <>
            {topBar}
            <HomeworkBar
              itemType={itemType}
              itemId={itemId}
              linkId={linkId}
              pageIndex={pageIndex}
            />
          </>
        }
        bottomBar={bottomBar}
        sidePanel={slots.sidePanel}
        pageFooter={slots.pageFooter}
      >
        <PageViewport
          document={document}
          editor={editor}
          camera={camera}
          settledZoom={settledZoom}
          tool={document.isReadOnly ? 'hand' : tool}
          inks={inks}
          markers={slots.pageMarkers}
          pageText={slots.pageText}
        />
        <View style={styles.banners}>
          <StorageFailureBanner editor={editor} pageIndex={pageIndex} />
          {document.source.kind === 'book' && pageInfo?.bookPage && (
            <>
              <DownloadFailureBanner bookId={document.source.bookId} page={pageInfo.bookPage} />
              <UnreadablePageBanner bookId={document.source.bookId} page={pageInfo.bookPage} />
            </>
          )}
        </View>
        {areBarsHidden && (
          <IconButton
            icon="contract-outline"
            label={formatMessage({ id: 'reader.bars.show', defaultMessage: 'Show toolbars' })}
            variant="tinted"
            style={styles.showBarsButton}
            onPress={() => setAreBarsHidden(false)}
          />
        )}
      </ReaderLayout>
      {slots.overlay}
    </>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    top: 0,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    padding: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  showBarsButton: { position: 'absolute', top: spacing.sm, start: spacing.sm },
});
