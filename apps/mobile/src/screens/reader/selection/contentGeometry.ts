import { clamp, sumBy } from 'es-toolkit';

import { isStroke, type AnnotationContent, type Note } from '@/database/schema/annotations';
import { decodeSamples, encodeSamples, getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import { getStrokeBounds, getStrokePadding } from '@/screens/reader/ink/strokeHitTest';
import { NOTE_METRICS } from '@/screens/reader/notes/noteLayout';
import type { Point, Rect } from '@/screens/reader/viewport/geometry';

import { padRect, transformPoint, type Transform } from './selectionTransform';

/** The limits of the annotation schema. */
const MAX_STROKE_WIDTH = 1000;
const MAX_FONT_SIZE = 5000;
/** A character's average width relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
const MAX_NOTE_LINE_COUNT = 10;

/** A note stores no size, so this estimates that of its card from the text's length. */
function estimateNoteBounds({ x, y, text, isCollapsed }: Note): Rect {
  const { fontSize, lineHeight, padding, maxWidth } = NOTE_METRICS;
  const iconCardSize = lineHeight + 2 * padding;
  if (isCollapsed) return { x, y, width: iconCardSize, height: iconCardSize };
  const maxTextWidth = maxWidth - 2 * padding;
  const widths = text.split('\n').map(({ length }) => length * fontSize * CHARACTER_WIDTH_RATIO);
  const lineCount = sumBy(widths, (width) => Math.max(1, Math.ceil(width / maxTextWidth)));
  return {
    x,
    y,
    width: Math.min(Math.max(...widths), maxTextWidth) + 2 * padding,
    height: Math.min(lineCount, MAX_NOTE_LINE_COUNT) * lineHeight + 2 * padding,
  };
}

export function getContentBounds(content: AnnotationContent): Rect {
  if (isStroke(content)) {
    return padRect(getStrokeBounds(content), content.width / 2 - getStrokePadding(content));
  }
  if (content.kind === 'note') return estimateNoteBounds(content);
  const { x, y, width, height } = content;
  return { x, y, width, height };
}

export function getCombinedBounds(contents: AnnotationContent[]): Rect {
  const corners = contents.map(getContentBounds).flatMap(({ x, y, width, height }) => [
    { x, y },
    { x: x + width, y: y + height },
  ]);
  return getSampleBounds(corners, 0);
}

/** A note has a fixed size, so only its position follows the scale. */
export function transformContent(
  content: AnnotationContent,
  transform: Transform,
): AnnotationContent {
  const mapPoint = (point: Point) => {
    const { x, y } = transformPoint(point, transform);
    return { x: Math.round(x), y: Math.round(y) };
  };
  const scaleLength = (length: number, maxLength = Infinity) =>
    clamp(Math.round(length * transform.scale), 1, maxLength);

  if (isStroke(content)) {
    const samples = decodeSamples(content.points).map((sample) => ({
      ...sample,
      ...mapPoint(sample),
    }));
    const width = scaleLength(content.width, MAX_STROKE_WIDTH);
    return { ...content, width, points: encodeSamples(samples) };
  }
  if (content.kind === 'note') return { ...content, ...mapPoint(content) };
  const rect = {
    ...mapPoint(content),
    width: scaleLength(content.width),
    height: scaleLength(content.height),
  };
  return content.kind === 'text'
    ? { ...content, ...rect, fontSize: scaleLength(content.fontSize, MAX_FONT_SIZE) }
    : { ...content, ...rect };
}
