'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { PaintStyle, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { padRect } from '@/screens/reader/selection/selectionTransform';
import type { Point, Rect } from '@/screens/reader/viewport/geometry';

// These lengths are in points on screen, and the colours do not follow the theme because paper does not.
export const FRAME_PADDING = 10;
const FRAME_RADIUS = 10;
const HANDLE_RADIUS = 7;
const LINE_WIDTH = 1.5;
const DASH_LENGTH = 6;
const GAP_LENGTH = 4;
const LINE_COLOR = '#2F6FB5';
const FILL_COLOR = '#2F6FB514';
const HANDLE_COLOR = '#FFFFFF';

/** Returns the dashed rectangle around `bounds`. Its bottom right corner is the resize handle. */
export function getSelectionFrame(bounds: Rect, unitsPerPoint: number): Rect {
  return padRect(bounds, FRAME_PADDING * unitsPerPoint);
}

function createPaint(color: string, lineWidth?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (lineWidth === undefined) return paint;
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(lineWidth);
  return paint;
}

function drawDashedShape(unitsPerPoint: number, drawShape: (paint: SkPaint) => void): void {
  const fill = createPaint(FILL_COLOR);
  const line = createPaint(LINE_COLOR, LINE_WIDTH * unitsPerPoint);
  const dash = Skia.PathEffect.MakeDash([DASH_LENGTH * unitsPerPoint, GAP_LENGTH * unitsPerPoint]);
  line.setPathEffect(dash);
  drawShape(fill);
  drawShape(line);
  for (const resource of [fill, line, dash]) resource.dispose();
}

export function drawLoop(canvas: SkCanvas, loop: Point[], unitsPerPoint: number): void {
  const builder = Skia.PathBuilder.Make();
  loop.forEach(({ x, y }, index) => (index === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y)));
  const path = builder.detach();
  drawDashedShape(unitsPerPoint, (paint) => canvas.drawPath(path, paint));
  path.dispose();
  builder.dispose();
}

export function drawSelectionFrame(canvas: SkCanvas, bounds: Rect, unitsPerPoint: number): void {
  const rect = getSelectionFrame(bounds, unitsPerPoint);
  const radius = FRAME_RADIUS * unitsPerPoint;
  drawDashedShape(unitsPerPoint, (paint) =>
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
  );
  for (const paint of [createPaint(HANDLE_COLOR), createPaint(LINE_COLOR, 2 * unitsPerPoint)]) {
    canvas.drawCircle(
      rect.x + rect.width,
      rect.y + rect.height,
      HANDLE_RADIUS * unitsPerPoint,
      paint,
    );
    paint.dispose();
  }
}
