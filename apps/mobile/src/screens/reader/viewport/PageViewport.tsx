import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { ToastArea } from '@/components/common/overlay/ToastArea';
import { getIntl } from '@/i18n/intl';
import { PageClipLinks } from '@/screens/reader/clips/PageClipLinks';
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
import { PageTextBoxes } from '@/screens/reader/textBoxes/PageTextBoxes';
import { TextBoxHost } from '@/screens/reader/textBoxes/TextBoxHost';
import { showNoteSheet } from '@/screens/reader/tools/noteTool';
import { createToolHandlers, type Tool } from '@/screens/reader/tools/tool';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import type { Inks } from '@/screens/reader/tools/useInks';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import { MIN_SCALE, type PageLayout, type Size, type Zoom } from './geometry';
import { createTargetRegistry, TargetRegistryContext } from './targets/targetRegistry';
import type { Camera } from './useCamera';
import { usePageGesture } from './usePageGesture';
import { useSettledSize } from './useSettledSize';
import { useSpreadLayout } from './useSpreadLayout';

const OPEN_PAGE_COUNT = 3;

interface PageViewportProps {
  document: ReaderDocument;
  editor: AnnotationEditor;
  pane: PaneContext;
  camera: Camera;
  pageIndex: number;
  settledZoom: Zoom;
  tool: Tool;
  inks: Inks;
  markers?: (page: PageLayout) => ReactNode;
  pageText?: (pageIndex: number) => ReactNode;
  /** Called when a swipe would turn past the last page. */
  onTurnPastEnd?: () => void;
}

/** Returns the current spread and its neighbours, which stay mounted so that a swipe reveals them. */
function useOpenPages(props: PageViewportProps, viewport: Size) {
  const { document, editor, camera, pageIndex } = props;
  const { spreadIndex } = props.settledZoom;
  const context = { document, editor, mode: camera.mode, viewport };
  const previous = useSpreadLayout(context, spreadIndex - 1);
  const current = useSpreadLayout(context, spreadIndex);
  const next = useSpreadLayout(context, spreadIndex + 1);
  const layout = useMemo(() => {
    const openPages = [...previous, ...current, ...next];
    const pages = openPages.map(({ page }) => page);
    return { openPages, pages, visiblePages: current.map(({ page }) => page) };
  }, [previous, current, next]);
  return {
    ...layout,
    currentPage: layout.visiblePages.find((page) => page.pageIndex === pageIndex),
  };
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
  const { document, editor, camera, settledZoom, tool, markers, viewport, onTurnPastEnd } = props;
  const { pageCount, source } = document;
  const { openPages, pages, visiblePages, currentPage } = useOpenPages(props, viewport);
  const { toolContext, handlers, liveLayers, overlay } = useToolHandlers(props.pane);
  useEffect(() => editor.setOpenPages(pages.map((page) => page.pageIndex)), [editor, pages]);

  const { pen, highlighter } = props.inks;
  const dragTool = useSharedValue(tool);
  const dragPageIndex = useSharedValue(props.pageIndex);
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
        visiblePages,
        dragPageIndex,
        onTurnPastEnd,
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
      visiblePages,
      dragPageIndex,
      onTurnPastEnd,
    ]),
    usePageOrderLock(editor, !!overlay),
  );

  const isVisible = (page: PageLayout) => visiblePages.includes(page);
  // A neighbour is rendered at 100% until it is shown, which bounds the memory of a zoomed document.
  const getScale = (page: PageLayout) => (isVisible(page) ? settledZoom.scale : MIN_SCALE);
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
          aria-hidden={!isVisible(page)}
          style={styles.page}
        >
          <PaperExtension page={page} viewport={viewport} />
          <PageContent
            isVisible={isVisible(page)}
            source={source}
            info={info}
            page={page}
            scale={getScale(page)}
          />
          <PageObjects editor={editor} page={page} scale={getScale(page)} />
          {isVisible(page) && props.pageText?.(page.pageIndex)}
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
          aria-hidden={!isVisible(page)}
          pointerEvents="box-none"
        >
          <PageTextBoxes
            pane={props.pane}
            document={document}
            page={page}
            scale={getScale(page)}
            isToolSelected={tool === 'text'}
          />
          <PageClipLinks editor={editor} page={page} scale={getScale(page)} />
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
      {markers &&
        visiblePages.map((page) => (
          <PageMarkers key={page.pageIndex} {...frameProps} page={page}>
            {markers(page)}
          </PageMarkers>
        ))}
      {tool === 'lasso' && currentPage && (
        <LassoControls {...frameProps} editor={editor} page={currentPage} />
      )}
      <Ruler ruler={props.pane.ruler} viewport={viewport} />
      {overlay}
    </TargetRegistryContext>
  );
}

/** Centres layers that are laid out for `viewport` in `size`, and scales them to its width. */
function getLayerStyle(viewport: Size, size: Size, { mode }: Camera) {
  const ratio = size.width / viewport.width;
  const scale = mode === 'fitWidth' ? ratio : Math.min(1, ratio);
  const left = (size.width - viewport.width) / 2;
  // Clipping hides the adjacent pages during a resize. At rest it would cut off an open text box.
  const overflow: 'visible' | 'hidden' = ratio === 1 ? 'visible' : 'hidden';
  return { ...viewport, left, overflow, transform: [{ scale }] };
}

/** From the bottom: page content, the gesture surface, text notes, ink and markers. */
export function PageViewport(props: PageViewportProps) {
  const { size, settledSize, handleLayout } = useSettledSize();
  return (
    <View testID="page-viewport" style={styles.viewport} onLayout={handleLayout}>
      <ToastArea />
      <TextBoxHost
        pane={props.pane}
        pageIndex={props.pageIndex}
        tool={props.tool}
        viewport={settledSize}
      >
        {size && settledSize && (
          <View style={[styles.layers, getLayerStyle(settledSize, size, props.camera)]}>
            <PageLayers {...props} viewport={settledSize} />
          </View>
        )}
      </TextBoxHost>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layers: { position: 'absolute', top: 0, transformOrigin: '50% 0%' },
  page: { backgroundColor: PAGE_COLOR, boxShadow: '0 1px 10px rgba(17, 24, 39, 0.14)' },
  inert: { pointerEvents: 'none' },
});
