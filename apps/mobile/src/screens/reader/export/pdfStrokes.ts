/* eslint-disable deskleaf/no-bare-text -- The strings are PDF names and operators. */

// A stroke is exported as its centre line with round caps, which covers the area of the Reader's
// outline with a fraction of the coordinates. The operators are written as text, because a page
// has tens of thousands and pdf-lib allocates several objects for each.

import { colorString, setStrokingColor, type PDFPage } from '@cantoo/pdf-lib';

import type { Stroke } from '@/database/schema/annotations';
import { HIGHLIGHTER_OPACITY } from '@/screens/reader/ink/strokeDrawing';
import { createStrokeRuns, decodeSamples, type Disc } from '@/screens/reader/ink/strokeGeometry';

import { drawInPageUnits } from './pageSpace';

/** In page units: how far an edge may deviate. It is one dot at 600 dpi on A4 paper. */
const TOLERANCE = 2;

function getMidpoint(first: Disc, second: Disc): Disc {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    radius: (first.radius + second.radius) / 2,
  };
}

/** Appends the segments that approximate a quadratic curve, of both position and radius. */
function appendCurve(line: Disc[], start: Disc, control: Disc, end: Disc): void {
  const bendX = start.x - 2 * control.x + end.x;
  const bendY = start.y - 2 * control.y + end.y;
  const deviation = Math.sqrt(bendX * bendX + bendY * bendY) / 4;
  const radiusChange =
    Math.abs(control.radius - start.radius) + Math.abs(end.radius - control.radius);
  const segmentCount = Math.ceil(
    Math.max(1, Math.sqrt(deviation / TOLERANCE), radiusChange / TOLERANCE),
  );
  for (let index = 1; index <= segmentCount; index += 1) {
    const t = index / segmentCount;
    const [startWeight, controlWeight, endWeight] = [(1 - t) ** 2, 2 * t * (1 - t), t * t];
    line.push({
      x: startWeight * start.x + controlWeight * control.x + endWeight * end.x,
      y: startWeight * start.y + controlWeight * control.y + endWeight * end.y,
      radius: startWeight * start.radius + controlWeight * control.radius + endWeight * end.radius,
    });
  }
}

/** As in `createStrokePath`, each disc controls a curve between the midpoints of its two edges. */
function createCenterLine(stroke: Stroke): Disc[] {
  const line: Disc[] = [];
  for (const run of createStrokeRuns(stroke, decodeSamples(stroke.points))) {
    run.forEach((disc, index) => {
      if (line.length === 0) line.push(disc);
      const start = getMidpoint(run[index - 1] ?? disc, disc);
      appendCurve(line, start, disc, getMidpoint(disc, run[index + 1] ?? disc));
    });
  }
  return line;
}

/** A path has one width, so a new one starts where the pressure has changed the width visibly. */
function formatStroke(stroke: Stroke): string {
  const line = createCenterLine(stroke);
  const [originX = 0, originY = 0] = stroke.points;
  // Coordinates relative to the stroke are short and repeat, so they compress well.
  let content = `q 1 0 0 1 ${originX} ${originY} cm`;
  let pathWidth = 0;
  let previousPoint = '';
  line.forEach(({ x, y, radius }, index) => {
    const point = ` ${Math.round(x - originX)} ${Math.round(y - originY)}`;
    const previous = line[index - 1];
    if (previous) {
      const width = previous.radius + radius;
      if (index === 1 || Math.abs(width - pathWidth) > TOLERANCE) {
        pathWidth = Math.max(1, Math.round(width));
        content += `${index === 1 ? '' : ' S'} ${pathWidth} w${previousPoint} m`;
      }
      // Viewers draw a segment without length differently, so a dot is a tenth of a unit long.
      content += point === previousPoint ? `${point}.1 l` : `${point} l`;
    }
    previousPoint = point;
  });
  return `${content} S Q`;
}

function formatStrokes(strokes: Stroke[]): string[] {
  return strokes.map((stroke, index) =>
    stroke.color === strokes[index - 1]?.color
      ? formatStroke(stroke)
      : `${setStrokingColor(colorString(stroke.color).rgb).toString()} ${formatStroke(stroke)}`,
  );
}

export function drawStrokes(page: PDFPage, strokes: Stroke[]): void {
  // As in the Reader, each highlighter stroke lies under all earlier strokes.
  const highlights = strokes.filter(({ kind }) => kind === 'highlighter').reverse();
  const opacity = page.doc.context.obj({ Type: 'ExtGState', CA: HIGHLIGHTER_OPACITY });
  drawInPageUnits(page, [
    // Round caps, round joins and no dashes.
    '1 J 1 j [] 0 d',
    `q ${page.node.newExtGState('Highlighter', opacity).toString()} gs`,
    ...formatStrokes(highlights),
    'Q',
    ...formatStrokes(strokes.filter(({ kind }) => kind === 'pen')),
  ]);
}
