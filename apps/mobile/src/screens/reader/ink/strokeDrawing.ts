'worklet';

// The active stroke and the stored strokes are both drawn by these functions, so they look alike.

import { BlendMode, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { createStrokeOutlines, type Sample, type StrokeStyle } from './strokeGeometry';

export const HIGHLIGHTER_OPACITY = 0.36;

/** A stroke that is being drawn, or that is finished and not yet part of its page's picture. */
export interface LiveStroke {
  pageIndex: number;
  style: StrokeStyle;
  samples: Sample[];
}

/** The caller disposes the path. */
export function createStrokePath(style: StrokeStyle, samples: Sample[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const outline of createStrokeOutlines(style, samples)) {
    // Each vertex is the control point of a curve between the midpoints of its two edges.
    outline.forEach((vertex, index) => {
      const next = outline[(index + 1) % outline.length] ?? vertex;
      if (index === 0) {
        const last = outline[outline.length - 1] ?? vertex;
        builder.moveTo((last.x + vertex.x) / 2, (last.y + vertex.y) / 2);
      }
      builder.quadTo(vertex.x, vertex.y, (vertex.x + next.x) / 2, (vertex.y + next.y) / 2);
    });
    builder.close();
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

export function drawStrokePath(canvas: SkCanvas, style: StrokeStyle, path: SkPath): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(style.color));
  if (style.kind === 'highlighter') {
    paint.setAlphaf(HIGHLIGHTER_OPACITY);
    // Goes under the ink that is already there, so that handwriting stays legible.
    paint.setBlendMode(BlendMode.DstOver);
  }
  canvas.drawPath(path, paint);
  paint.dispose();
}

export function drawLiveStroke(canvas: SkCanvas, { style, samples }: LiveStroke): void {
  const path = createStrokePath(style, samples);
  drawStrokePath(canvas, style, path);
  path.dispose();
}
