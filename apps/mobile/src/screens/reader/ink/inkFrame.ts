'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { Rect, Size } from '@/screens/reader/viewport/geometry';

import { createStrokePath, drawStrokePath } from './strokeDrawing';
import type { Sample, StrokeStyle } from './strokeGeometry';

const ERASER_CURSOR_COLOR = '#5F677544';

export interface EraserStyle {
  kind: 'eraser';
  width: number;
}

/** A stroke that is being drawn, or that is finished and not yet part of its page's picture. */
export interface LiveStroke<Style = StrokeStyle | EraserStyle> {
  pageIndex: number;
  style: Style;
  samples: Sample[];
}

interface FramePage {
  rect: Rect;
  storedInk: SkPicture | undefined;
  liveStrokes: LiveStroke[];
}

function drawEraserCursor(canvas: SkCanvas, { x, y }: Sample, { width }: EraserStyle): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(ERASER_CURSOR_COLOR));
  canvas.drawCircle(x, y, width / 2, paint);
  paint.dispose();
}

function drawLiveStroke(canvas: SkCanvas, { style, samples }: LiveStroke): void {
  if (style.kind === 'eraser') {
    for (const sample of samples.slice(-1)) drawEraserCursor(canvas, sample, style);
    return;
  }
  const path = createStrokePath(style, samples);
  drawStrokePath(canvas, style, path);
  path.dispose();
}

function drawPage(canvas: SkCanvas, page: FramePage, pixelRatio: number): void {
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
  for (const stroke of page.liveStrokes) drawLiveStroke(canvas, stroke);
  canvas.restore();
}

/** Records the ink on and beside `pages`. The caller disposes the picture. */
export function recordInkFrame(pages: FramePage[], viewport: Size, pixelRatio: number): SkPicture {
  const viewportRect = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(viewportRect);
  for (const page of pages) drawPage(canvas, page, pixelRatio);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
