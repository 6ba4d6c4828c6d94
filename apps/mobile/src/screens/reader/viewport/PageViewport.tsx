import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { ToastArea } from '@/components/common/overlay/ToastArea';
import { getIntl } from '@/i18n/intl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { usePageOrderLock } from '@/screens/reader/editing/usePageOrderLock';
import { InkCanvas } from '@/screens/reader/ink/InkCanvas';
import { PageNotes } from '@/screens/reader/notes/PageNotes';
import { PageObjects } from '@/screens/reader/objects/PageObjects';
import { PageContent } from '@/screens/reader/pages/PageContent';
import { PageFrame } from '@/screens/reader/pages/PageFrame';
import { PageMarkers } from '@/screens/reader/pages/PageMarkers';
import { PAGE_COLOR } from '@/screens/reader/pages/PaperBackground';
import { PaperExtension } from '@/screens/reader/pages/PaperExtension';
import { Ruler } from '@/screens/reader/ruler/Ruler';
import { LassoControls } from '@/screens/reader/selection/LassoControls';
import { showNoteSheet } from '@/screens/reader/tools/noteTool';
import { createToolHandlers, type Tool } from '@/screens/reader/tools/tool';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import type { Inks } from '@/screens/reader/tools/useInks';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import { getPageZoom, type PageLayout, type Size, type Zoom } from './geometry';
import { createTargetRegistry, TargetRegistryContext } from './targets/targetRegistry';
import type { Camera } from './useCamera';
import { usePageGesture } from './usePageGesture';
import { usePageLayout } from './usePageLayout';

const OPEN_PAGE_COUNT = 3;

interface PageViewportProps {
  document: ReaderDocument;
  editor: AnnotationEditor;
  pane: PaneContext;
  camera: Camera;
  /** Its `pageIndex` is the current page. */
  settledZoom: Zoom;
  tool: Tool;
  inks: Inks;
  markers?: (page: PageLayout) => ReactNode;
  pageText: ReactNode;
}

/** Returns the current page and its neighbours, which stay mounted so that a swipe reveals them. */
function useOpenPages({ document, editor, settledZoom }: PageViewportProps, viewport: Size) {
  const { pageIndex } = settledZoom;
  const previous = usePageLayout(document, editor, pageIndex - 1, viewport);
  const current = usePageLayout(document, editor, pageIndex, viewport);
  const next = usePageLayout(document, editor, pageIndex + 1, viewport);
  return useMemo(() => {
    const openPages = [previous, current, next].filter((openPage) => openPage !== null);
    const pages = openPages.map(({ page }) => page);
    return { openPages, pages, currentPage: current?.page };
  }, [previous, current, next]);
}

/**
 * A PDF view is costly to mount, so the view of a page that closes shows the page that opens. The
 * order is by key, because Android detaches a view that moves among its siblings, which reloads it.
 */
function assignViewKeys<OpenPage extends { page: PageLayout }>(
  { source }: ReaderDocument,
  openPages: OpenPage[],
) {
  return openPages
    .map((openPage) => {
      const { pageIndex } = openPage.page;
      return { ...openPage, key: source.kind === 'pdf' ? pageIndex % OPEN_PAGE_COUNT : pageIndex };
    })
    .sort((first, second) => first.key - second.key);
}

/** The handlers last as long as the viewport, so a change of tool interrupts no drag. */
function useToolHandlers(pane: PaneContext) {
  const [overlay, setOverlay] = useState<ReactNode>(null);
  const tools = useMemo(() => {
    const toolContext = { ...pane, setOverlay };
    const handlers = createToolHandlers(toolContext);
    const liveLayers = Object.values(handlers).flatMap(({ liveLayer }) => liveLayer ?? []);
    return { toolContext, handlers, liveLayers };
  }, [pane]);
  return { ...tools, overlay };
}

function PageLayers(props: PageViewportProps & { viewport: Size }) {
  const { document, editor, camera, settledZoom, tool, markers, viewport } = props;
  const { pageCount, source } = document;
  const { openPages, pages, currentPage } = useOpenPages(props, viewport);
  const { toolContext, handlers, liveLayers, overlay } = useToolHandlers(props.pane);
  useEffect(() => editor.setOpenPages(pages.map((page) => page.pageIndex)), [editor, pages]);

  const { pen, highlighter } = props.inks;
  const dragTool = useSharedValue(tool);
  const [targetRegistry] = useState(createTargetRegistry);
  const targets = targetRegistry.shared;
  const gesture = usePageGesture(
    useMemo(() => {
      if (!currentPage) return null;
      const inks = { pen, highlighter };
      return {
        camera,
        page: currentPage,
        viewport,
        pageCount,
        handlers,
        tool,
        dragTool,
        inks,
        targets,
      };
    }, [
      camera,
      currentPage,
      viewport,
      pageCount,
      handlers,
      tool,
      dragTool,
      pen,
      highlighter,
      targets,
    ]),
    usePageOrderLock(editor, !!overlay),
  );

  const getScale = (page: PageLayout) => getPageZoom(settledZoom, page.pageIndex).scale;
  const frameProps = { viewport, camera };
  return (
    <TargetRegistryContext value={targetRegistry}>
      {assignViewKeys(document, openPages).map(({ key, info, page }) => (
        <PageFrame
          key={key}
          {...frameProps}
          page={page}
          role="group"
          aria-label={getIntl().formatMessage(
            {
              id: 'reader.page.label',
              defaultMessage:
                '{paper, select, ruled {Page {pageLabel}, ruled paper} squared {Page {pageLabel}, squared paper} other {Page {pageLabel}}}',
            },
            { paper: info.paper, pageLabel: info.label },
          )}
          aria-hidden={page !== currentPage}
          style={styles.page}
        >
          <PaperExtension page={page} viewport={viewport} />
          <PageContent source={source} info={info} page={page} scale={getScale(page)} />
          <PageObjects editor={editor} page={page} scale={getScale(page)} />
          {page === currentPage && props.pageText}
        </PageFrame>
      ))}
      <GestureDetector gesture={gesture}>
        <View testID="page-surface" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {pages.map((page) => (
        <PageFrame
          key={page.pageIndex}
          {...frameProps}
          page={page}
          aria-hidden={page !== currentPage}
          pointerEvents="box-none"
        >
          <PageNotes
            editor={editor}
            page={page}
            isReadOnly={document.isReadOnly === true}
            scale={getScale(page)}
            onOpen={(openNote) => showNoteSheet(toolContext, openNote)}
          />
        </PageFrame>
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        <InkCanvas
          {...frameProps}
          editor={editor}
          liveLayers={liveLayers}
          pages={pages}
          settledZoom={settledZoom}
        />
      </View>
      {markers && currentPage && (
        <PageMarkers {...frameProps} page={currentPage}>
          {markers(currentPage)}
        </PageMarkers>
      )}
      {tool === 'lasso' && currentPage && (
        <LassoControls {...frameProps} editor={editor} page={currentPage} />
      )}
      <Ruler ruler={props.pane.ruler} viewport={viewport} />
      {overlay}
    </TargetRegistryContext>
  );
}

/** From the bottom: page content, the gesture surface, text notes, ink and markers. */
export function PageViewport(props: PageViewportProps) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="page-viewport"
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setViewport({ width: layout.width, height: layout.height });
        }
      }}
    >
      <ToastArea />
      {viewport && <PageLayers {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { backgroundColor: PAGE_COLOR, boxShadow: '0 1px 10px rgba(17, 24, 39, 0.14)' },
  inert: { pointerEvents: 'none' },
});
