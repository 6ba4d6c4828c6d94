import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  type PDFOperator,
  type PDFPage,
  typedArrayFor,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import type { Rect, Size } from '@/screens/reader/viewport/geometry';

/** The default of 6 takes most of an export's time, for a file that is a tenth smaller. */
const COMPRESSION_LEVEL = 2;

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** A string holds operators that are already in PDF syntax. */
type Operator = PDFOperator | string;

interface PageSpace {
  /** Maps page units to the PDF's user space. */
  matrix: Matrix;
  /** In points, as displayed. */
  size: Size;
}

/** A PDF rectangle may name any two opposite corners. */
function getEdges({ x, y, width, height }: Rect) {
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

/** A viewer shows the part of the crop box that is inside the media box. */
export function getVisibleEdges(page: PDFPage) {
  const [crop, media] = [getEdges(page.getCropBox()), getEdges(page.getMediaBox())];
  return {
    left: Math.max(crop.left, media.left),
    right: Math.min(crop.right, media.right),
    bottom: Math.max(crop.bottom, media.bottom),
    top: Math.min(crop.top, media.top),
  };
}

/** A viewer turns the page clockwise. */
export function getPageSpace(page: PDFPage): PageSpace {
  const { left, right, bottom, top } = getVisibleEdges(page);
  const rotation = ((page.getRotation().angle % 360) + 360) % 360;
  const size =
    rotation === 90 || rotation === 270
      ? { width: top - bottom, height: right - left }
      : { width: right - left, height: top - bottom };
  const scale = size.width / PAGE_WIDTH_UNITS;
  switch (rotation) {
    case 90:
      return { size, matrix: [0, scale, scale, 0, left, bottom] };
    case 180:
      return { size, matrix: [-scale, 0, 0, scale, right, bottom] };
    case 270:
      return { size, matrix: [0, -scale, -scale, 0, right, top] };
    default:
      return { size, matrix: [scale, 0, 0, -scale, left, top] };
  }
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant) as Matrix;
}

/** Returns the bounding box of the transformed rectangle. */
export function transformRect([a, b, c, d, e, f]: Matrix, rect: Rect): Rect {
  const corners = [rect.x, rect.x + rect.width].flatMap((x) =>
    [rect.y, rect.y + rect.height].map((y) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
  return getSampleBounds(corners, 0);
}

/** Appends a compressed stream, so that a long notebook's operators are not all held in memory. */
export function drawTransformed(page: PDFPage, matrix: Matrix, operators: Operator[]): void {
  const { context } = page.doc;
  const transform = concatTransformationMatrix(...matrix);
  const content = [pushGraphicsState(), transform, ...operators, popGraphicsState()].join('\n');
  const bytes = zlibSync(typedArrayFor(content), { level: COMPRESSION_LEVEL });
  page.node.addContentStream(context.register(context.stream(bytes, { Filter: 'FlateDecode' })));
}

export function drawInPageUnits(page: PDFPage, operators: Operator[]): void {
  drawTransformed(page, getPageSpace(page).matrix, operators);
}
