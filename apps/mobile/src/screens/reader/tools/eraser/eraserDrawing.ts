'worklet';

import {
  BlendMode,
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { Point } from '@/screens/reader/viewport/geometry';

const CURSOR_COLOR = '#5F677544';

/** One drag of the eraser, in page units. */
export interface Erasure {
  pageIndex: number;
  radius: number;
  path: Point[];
  /** Identifies the drag, whose changes are undone together. */
  sequence: number;
}

/**
 * Clears the canvas under the eraser's path, at a cost that ignores the number of strokes.
 * `baseInk` is somebody else's, so it is drawn there again.
 */
export function drawErasedArea(
  canvas: SkCanvas,
  { path, radius }: Erasure,
  baseInk?: SkPicture,
): void {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setAntiAlias(true);
  paint.setStrokeWidth(2 * radius);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setBlendMode(BlendMode.Clear);
  const builder = Skia.PathBuilder.Make();
  path.forEach(({ x, y }, index) =>
    index === 0 ? builder.moveTo(x, y).lineTo(x, y) : builder.lineTo(x, y),
  );
  const centerLine = builder.detach();
  canvas.drawPath(centerLine, paint);
  const outline =
    baseInk &&
    Skia.Path.Stroke(centerLine, {
      width: 2 * radius,
      cap: StrokeCap.Round,
      join: StrokeJoin.Round,
    });
  if (baseInk && outline) {
    canvas.save();
    canvas.clipPath(outline, ClipOp.Intersect, true);
    canvas.drawPicture(baseInk);
    canvas.restore();
  }
  for (const resource of [paint, builder, centerLine, outline]) resource?.dispose();
}

export function drawCursor(canvas: SkCanvas, { path, radius }: Erasure): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(CURSOR_COLOR));
  for (const { x, y } of path.slice(-1)) canvas.drawCircle(x, y, radius, paint);
  paint.dispose();
}
