import { sortBy } from 'es-toolkit';

import { isStroke, type Annotation, type AnnotationContent } from '@/database/schema/annotations';
import { decodeSamples, getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import { createStrokeHitTest } from '@/screens/reader/ink/strokeHitTest';
import { doRectsIntersect, getDistance, type Point } from '@/screens/reader/viewport/geometry';

import { getContentBounds } from './contentGeometry';
import { isPointInRect, padRect } from './selectionTransform';

/** The part of an annotation that a loop must enclose. */
const MIN_ENCLOSED_FRACTION = 0.5;
/** In page units: the longest distance between two tested points of a stroke. */
const PROBE_SPACING = 100;
const PROBE_FRACTIONS = [0.1, 0.5, 0.9];

/** Uses the winding number, so a loop that overlaps its own start still encloses that area. */
function isPointInLoop({ x, y }: Point, loop: Point[]): boolean {
  let windingNumber = 0;
  loop.forEach((end, index) => {
    const start = loop.at(index - 1) ?? end;
    if (start.y > y === end.y > y) return;
    const crossingX = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
    if (crossingX > x) windingNumber += Math.sign(end.y - start.y);
  });
  return windingNumber !== 0;
}

function listProbePoints(content: AnnotationContent): Point[] {
  if (!isStroke(content)) {
    const { x, y, width, height } = getContentBounds(content);
    return PROBE_FRACTIONS.flatMap((row) =>
      PROBE_FRACTIONS.map((column) => ({ x: x + width * column, y: y + height * row })),
    );
  }
  return decodeSamples(content.points).flatMap((end, index, samples) => {
    const start = samples[index - 1] ?? end;
    const length = Math.max(1, Math.ceil(getDistance(start, end) / PROBE_SPACING));
    return Array.from({ length }, (_, step) => ({
      x: end.x + ((start.x - end.x) * step) / length,
      y: end.y + ((start.y - end.y) * step) / length,
    }));
  });
}

export function listEnclosedAnnotations(annotations: Annotation[], loop: Point[]): Annotation[] {
  const loopBounds = getSampleBounds(loop, 0);
  return annotations.filter(({ content }) => {
    if (!doRectsIntersect(getContentBounds(content), loopBounds)) return false;
    const points = listProbePoints(content);
    const enclosedCount = points.filter((point) => isPointInLoop(point, loop)).length;
    return enclosedCount >= points.length * MIN_ENCLOSED_FRACTION;
  });
}

/** Returns the topmost annotation within `radius` of `point`. Ink is above text, and text above images. */
export function findAnnotationAt(annotations: Annotation[], point: Point, radius: number) {
  const isStrokeHit = createStrokeHitTest([point], radius);
  const hits = annotations.filter(({ content }) =>
    isStroke(content)
      ? isStrokeHit(content)
      : isPointInRect(point, padRect(getContentBounds(content), radius)),
  );
  return (
    hits.findLast(({ content }) => isStroke(content)) ??
    hits.findLast(({ content }) => 'text' in content) ??
    hits.at(-1)
  );
}

/** Groups the strokes whose vertical extents overlap, from the top of the page down. */
export function listHandwritingLines(annotations: Annotation[]): Annotation[][] {
  const strokes = annotations
    .filter(({ content }) => isStroke(content))
    .map((annotation) => ({ annotation, ...getContentBounds(annotation.content) }));
  const lines: Annotation[][] = [];
  let lineBottom = -Infinity;
  for (const { annotation, y, height } of sortBy(strokes, ['y'])) {
    if (y > lineBottom) lines.push([]);
    lines.at(-1)?.push(annotation);
    lineBottom = Math.max(lineBottom, y + height);
  }
  return lines;
}
