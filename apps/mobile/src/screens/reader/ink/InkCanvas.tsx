import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import type { LiveLayer } from '@/screens/reader/tools/toolDefinition';
import {
  getPageRect,
  type PageLayout,
  type Size,
  type Zoom,
} from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';

import { createInkCache, type InkLayer, type InkView } from './inkCache';
import { recordInkFrame } from './inkFrame';

/** Skia reads the current frame from the JavaScript thread at mount, so disposal trails behind. */
const RETAINED_FRAME_COUNT = 4;

/** Returns the pictures of `layer` by page index. It follows the editor without renders. */
function useStoredInk(editor: AnnotationEditor, view: InkView, layer: InkLayer) {
  const pictures = useSharedValue<Record<number, SkPicture>>({});
  const inkCache = useMemo(() => {
    const replacePicture = (pageIndex: number, picture: SkPicture | null) => {
      'worklet';
      const nextPictures = { ...pictures.get() };
      nextPictures[pageIndex]?.dispose();
      delete nextPictures[pageIndex];
      if (picture) nextPictures[pageIndex] = picture;
      pictures.set(nextPictures);
    };
    return createInkCache(layer, (pageIndex, picture) =>
      scheduleOnUI(replacePicture, pageIndex, picture),
    );
  }, [pictures, layer]);

  useEffect(() => {
    const { store, selection } = editor;
    const updateInk = () =>
      inkCache.update(view, store.getState().pages, selection.store.getState().selected);
    updateInk();
    const subscriptions = [store.subscribe(updateInk), selection.store.subscribe(updateInk)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, inkCache, view]);
  useEffect(() => inkCache.clear, [inkCache]);
  return pictures;
}

const FrameCanvas = memo(function FrameCanvas({ frame }: { frame: DerivedValue<SkPicture> }) {
  const retiredFrames = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => frame.get(),
    (currentFrame, previousFrame) => {
      if (!previousFrame || previousFrame === currentFrame) return;
      const frames = retiredFrames.get();
      frames.push(previousFrame);
      if (frames.length > RETAINED_FRAME_COUNT) frames.shift()?.dispose();
    },
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={frame} />
    </Canvas>
  );
});

interface InkCanvasProps {
  editor: AnnotationEditor;
  liveLayers: LiveLayer[];
  camera: Camera;
  pages: PageLayout[];
  viewport: Size;
  settledZoom: Zoom;
}

/** Draws all ink on one viewport-sized canvas, whose content follows the camera on the UI thread. */
export function InkCanvas({
  editor,
  liveLayers,
  camera,
  pages,
  viewport,
  settledZoom,
}: InkCanvasProps) {
  const { scale: pixelRatio } = useWindowDimensions();
  const view = useMemo(
    () => ({ pages, viewport, zoom: settledZoom, pixelRatio }),
    [pages, viewport, settledZoom, pixelRatio],
  );
  const storedInk = useStoredInk(editor, view, 'stored');
  const selectedInk = useStoredInk(editor, view, 'selected');
  const baseInk = useStoredInk(editor, view, 'base');
  const { zoom, position } = camera;

  const frame = useDerivedValue(() => {
    const framePages = pages.map((page) => ({
      pageIndex: page.pageIndex,
      rect: getPageRect(page, viewport, zoom.get(), position.get()),
      storedInk: storedInk.get()[page.pageIndex],
      selectedInk: selectedInk.get()[page.pageIndex],
      baseInk: baseInk.get()[page.pageIndex],
    }));
    return recordInkFrame(framePages, liveLayers, viewport, pixelRatio);
  });

  return <FrameCanvas frame={frame} />;
}
