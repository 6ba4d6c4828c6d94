'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { LiveLayer, LivePage } from '@/screens/reader/tools/toolDefinition';
import type { Size } from '@/screens/reader/viewport/geometry';

interface FramePage extends LivePage {
  pageIndex: number;
  storedInk: SkPicture | undefined;
}

function drawPage(
  canvas: SkCanvas,
  page: FramePage,
  liveLayers: LiveLayer[],
  pixelRatio: number,
): void {
  const { rect } = page;
  const scale = rect.width / PAGE_WIDTH_UNITS;
  canvas.save();
  // On whole pixels the cached tiles are copied without resampling, so they stay sharp.
  canvas.translate(
    Math.round(rect.x * pixelRatio) / pixelRatio,
    Math.round(rect.y * pixelRatio) / pixelRatio,
  );
  canvas.scale(scale, scale);
  if (page.storedInk) canvas.drawPicture(page.storedInk);
  for (const layer of liveLayers) layer.draw(canvas, page.pageIndex, page);
  canvas.restore();
}

/** Records the ink on and beside `pages`. The caller disposes the picture. */
export function recordInkFrame(
  pages: FramePage[],
  liveLayers: LiveLayer[],
  viewport: Size,
  pixelRatio: number,
): SkPicture {
  const viewportRect = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(viewportRect);
  for (const page of pages) drawPage(canvas, page, liveLayers, pixelRatio);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
