import {
  appendBezierCurve,
  closePath,
  colorString,
  fill,
  moveTo,
  rectangle,
  setFillingColor,
  type PDFOperator,
} from '@cantoo/pdf-lib';

import type { Stroke } from '@/database/schema/annotations';
import type { Paper } from '@/database/schema/library';
import { createStrokeOutlines, decodeSamples } from '@/screens/reader/ink/strokeGeometry';
import {
  getPaperLines,
  MARGIN_LINE_COLOR,
  PAPER_LINE_COLOR,
} from '@/screens/reader/pages/paperLines';
import type { Point, Rect, Size } from '@/screens/reader/viewport/geometry';

// Every coordinate in this file is in page units.

const PAPER_LINE_WIDTH = 12;

function createFillColor(hexColor: string): PDFOperator {
  return setFillingColor(colorString(hexColor).rgb);
}

function createFilledRect(hexColor: string, { x, y, width, height }: Rect): PDFOperator[] {
  return [createFillColor(hexColor), rectangle(x, y, width, height), fill()];
}

/** Rounds to a tenth of a unit, which is invisible and halves the file's size. */
function interpolatePoint(from: Point, to: Point, fraction: number): [x: number, y: number] {
  const interpolateCoordinate = (start: number, end: number) =>
    Math.round(10 * (start + (end - start) * fraction)) / 10;
  return [interpolateCoordinate(from.x, to.x), interpolateCoordinate(from.y, to.y)];
}

/** The curves of `createStrokePath`, raised to cubics because PDF has no quadratic curve. */
function createOutlinePath(outline: Point[]): PDFOperator[] {
  const curves = outline.flatMap((vertex, index) => {
    const previous = outline.at(index - 1) ?? vertex;
    const next = outline[(index + 1) % outline.length] ?? vertex;
    const curve = appendBezierCurve(
      ...interpolatePoint(vertex, previous, 1 / 6),
      ...interpolatePoint(vertex, next, 1 / 6),
      ...interpolatePoint(vertex, next, 1 / 2),
    );
    return index === 0 ? [moveTo(...interpolatePoint(vertex, previous, 1 / 2)), curve] : [curve];
  });
  return [...curves, closePath()];
}

export function createFilledStroke(stroke: Stroke): PDFOperator[] {
  const outlines = createStrokeOutlines(stroke, decodeSamples(stroke.points));
  return [createFillColor(stroke.color), ...outlines.flatMap(createOutlinePath), fill()];
}

export function createPaperLines(paper: Paper, { width, height }: Size): PDFOperator[] {
  const { rowOffsets, columnOffsets } = getPaperLines(paper, { width, height });
  const columnColor = paper === 'ruled' ? MARGIN_LINE_COLOR : PAPER_LINE_COLOR;
  return [
    ...rowOffsets.flatMap((y) =>
      createFilledRect(PAPER_LINE_COLOR, { x: 0, y, width, height: PAPER_LINE_WIDTH }),
    ),
    ...columnOffsets.flatMap((x) =>
      createFilledRect(columnColor, { x, y: 0, width: PAPER_LINE_WIDTH, height }),
    ),
  ];
}
