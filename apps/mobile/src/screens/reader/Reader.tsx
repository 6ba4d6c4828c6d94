import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';
import { showToast } from '@/stores/common/overlayStore';
import { isFingerDrawingOn, type ToolSettings } from '@/stores/reader/readerToolStore';
import { MAX_FORM_WIDTH, spacing } from '@/theme';

import { AddPageButton } from './bars/AddPageButton';
import { PageControls } from './bars/PageControls';
import { ReaderMenuButton } from './bars/ReaderMenuButton';
import { ReaderTopBar } from './bars/ReaderTopBar';
import { ZoomButton } from './bars/ZoomButton';
import { StorageFailureBanner } from './editing/StorageFailureBanner';
import { useOpenDocument } from './editing/useOpenDocument';
import { HomeworkBar } from './homeworkBars/HomeworkBar';
import { DownloadFailureBanner } from './pages/DownloadFailureBanner';
import { UnreadablePageBanner } from './pages/UnreadablePageBanner';
import { ReaderLayout } from './ReaderLayout';
import { listAvailableTools, TOOLS, type Tool } from './tools/tool';
import { useInks } from './tools/useInks';
import { usePaneContext } from './tools/usePaneContext';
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
}

/** The pen is ready in a notebook, and wherever it does not take the swipe away from a finger. */
function getInitialTool(itemType: ReaderItemType, settings: ToolSettings): Tool {
  return itemType === 'notebook' || !isFingerDrawingOn(settings) ? 'pen' : 'hand';
}

export function Reader({
  itemType,
  itemId,
  linkId,
  document: initialDocument,
  initialPageIndex,
  isPageRequested,
  isCorrecting,
}: ReaderProps) {
  const { formatMessage } = useIntl();
  const { document, editor, reloadDocument } = useOpenDocument(itemType, itemId, initialDocument);
  const { camera, pageIndex, settledZoom, goToPage, setScale, savePosition } = useReadingPosition({
    itemId,
    document,
    editor,
    reloadDocument,
    initialPageIndex,
    isPageRequested,
  });
  const { toolSettings } = useAccount();
  const [selectedTool, setTool] = useState(() => getInitialTool(itemType, toolSettings.getState()));
  const availableTools = listAvailableTools(document);
  const tool = availableTools.includes(selectedTool) ? selectedTool : 'hand';
  const inks = useInks(isCorrecting);
  const [areBarsHidden, setAreBarsHidden] = useState(false);

  const pageInfo = usePageInfo(document, pageIndex);
  const pageLabel = pageInfo?.label ?? '';
  const slotContext = { itemType, itemId, document, pageIndex, pageLabel, goToPage, jumpToPage };
  const slots = useReaderSlots(slotContext);
  const pane = usePaneContext(editor, slotContext);

  async function jumpToPage(targetIndex: number): Promise<void> {
    await savePosition(targetIndex);
    goToPage(targetIndex);
  }

  async function showAddedPage(addedPageIndex: number): Promise<void> {
    await reloadDocument();
    goToPage(addedPageIndex);
  }

  function selectTool(nextTool: Tool): void {
    setTool(nextTool);
    const { hint } = TOOLS[nextTool];
    if (hint) showToast({ message: formatMessage(hint) });
  }

  const topBar = (
    <ReaderTopBar
      title={document.title}
      isReadOnly={document.isReadOnly}
      tool={tool}
      inks={inks}
      pane={pane}
      availableTools={availableTools}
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
  const pageControls = (
    <PageControls {...slotContext}>
      <ZoomButton scale={settledZoom.scale} setScale={setScale} />
      {itemType === 'notebook' && <AddPageButton notebookId={itemId} onAdd={showAddedPage} />}
      {slots.pageControl}
    </PageControls>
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
        pageControls={pageControls}
        sidePanel={slots.sidePanel}
        pageFooter={slots.pageFooter}
      >
        <PageViewport
          document={document}
          editor={editor}
          pane={pane}
          camera={camera}
          settledZoom={settledZoom}
          tool={tool}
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
