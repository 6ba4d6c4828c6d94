import { StyleSheet, View } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';
import { showToast } from '@/stores/common/overlayStore';
import { MAX_FORM_WIDTH, spacing } from '@/theme';

import { AddPageButton } from './bars/AddPageButton';
import { PageControls } from './bars/PageControls';
import { ReaderMenuButton } from './bars/ReaderMenuButton';
import { ReaderTopBar } from './bars/ReaderTopBar';
import { useAddPage } from './bars/useAddPage';
import { ZoomButton } from './bars/ZoomButton';
import { ClipSender } from './clips/ClipSender';
import { useClipRefresh } from './clips/useClipRefresh';
import { usePendingClip } from './clips/usePendingClip';
import { StorageFailureBanner } from './editing/StorageFailureBanner';
import { useOpenDocument } from './editing/useOpenDocument';
import { HomeworkBar } from './homeworkBars/HomeworkBar';
import { useInsertionSlots } from './insertion/useInsertionSlots';
import { DownloadFailureBanner } from './pages/DownloadFailureBanner';
import { UnreadablePageBanner } from './pages/UnreadablePageBanner';
import { ReaderLayout } from './ReaderLayout';
import { listAvailableTools, TOOLS, type Tool } from './tools/tool';
import { useInks } from './tools/useInks';
import { usePaneContext } from './tools/usePaneContext';
import { useReaderSlots } from './useReaderSlots';
import { useReadingPosition } from './useReadingPosition';
import { PageViewport } from './viewport/PageViewport';
import { OpenBesideButton } from './workspace/OpenBesideButton';
import { SwitchItemButton } from './workspace/SwitchItemButton';
import { usePaneEvents } from './workspace/usePaneEvents';
import { useCurrentPane, useWorkspace } from './workspace/workspaceContext';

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
  const { camera, pageIndex, settledZoom, goToPage, setScale, setMode, savePosition } =
    useReadingPosition({
      itemId,
      document,
      editor,
      reloadDocument,
      initialPageIndex,
      isPageRequested,
    });
  const workspace = useWorkspace();
  const { tool: selectedTool } = useCurrentPane();
  const availableTools = listAvailableTools(document);
  const tool = availableTools.includes(selectedTool) ? selectedTool : 'hand';
  const inks = useInks(isCorrecting);

  const pageInfo = usePageInfo(document, pageIndex);
  const pageLabel = pageInfo?.label ?? '';
  const slotContext = { itemType, itemId, document, pageIndex, pageLabel, goToPage, jumpToPage };
  const slots = useReaderSlots(slotContext);
  const pane = usePaneContext(editor, slotContext);
  const insertionSlots = useInsertionSlots({ pane, pageInfo, camera, settledZoom, pen: inks.pen });
  usePaneEvents(editor, slotContext);
  const { addPage, offerPage } = useAddPage(itemId, showAddedPage);
  const onTurnPastEnd = itemType === 'notebook' ? offerPage : undefined;
  useClipRefresh(editor);
  usePendingClip(pane, camera, reloadDocument, goToPage);

  async function jumpToPage(targetIndex: number): Promise<void> {
    await savePosition(targetIndex);
    goToPage(targetIndex);
  }

  async function showAddedPage(addedPageIndex: number): Promise<void> {
    await reloadDocument();
    goToPage(addedPageIndex);
  }

  function selectTool(nextTool: Tool): void {
    workspace.selectTool(nextTool);
    const { hint } = TOOLS[nextTool];
    if (hint) showToast({ message: formatMessage(hint) });
  }

  const topBar = (
    <ReaderTopBar
      title={document.title}
      titleButton={<SwitchItemButton itemId={itemId} />}
      isReadOnly={document.isReadOnly}
      tool={tool}
      inks={inks}
      pane={pane}
      availableTools={availableTools}
      goToPage={goToPage}
      onSelectTool={selectTool}
    >
      <OpenBesideButton itemId={itemId} />
      {slots.topBarButtons}
      <ReaderMenuButton
        title={document.title}
        items={[...(slots.menuItems ?? []), ...(insertionSlots.menuItems ?? [])]}
        onHideBars={() => workspace.store.setState({ areBarsHidden: true })}
      />
    </ReaderTopBar>
  );
  const pageControls = (
    <PageControls {...slotContext} mode={camera.mode} onTurnPastEnd={onTurnPastEnd}>
      <ZoomButton
        isBook={document.source.kind === 'book'}
        mode={camera.mode}
        setMode={setMode}
        scale={settledZoom.scale}
        setScale={setScale}
      />
      {itemType === 'notebook' && <AddPageButton onPress={addPage} />}
      {slots.pageControl}
    </PageControls>
  );
  return (
    <>
      <ReaderLayout
        topBar={topBar}
        pageHeader={
          <HomeworkBar itemType={itemType} itemId={itemId} linkId={linkId} pageIndex={pageIndex} />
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
          pageIndex={pageIndex}
          settledZoom={settledZoom}
          tool={tool}
          inks={inks}
          markers={slots.pageMarkers}
          pageText={slots.pageText}
          onTurnPastEnd={onTurnPastEnd}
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
      </ReaderLayout>
      <ClipSender pane={pane} />
      {insertionSlots.overlay}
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
});
