import type { PDFPage } from '@cantoo/pdf-lib';

import { PAGE_WIDTH_UNITS } from '../../database/schema/annotations';
import type { Point, Rect, Size } from '../reader/viewport/geometry';

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface PageSpace {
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

/** A viewer shows the part of the crop box that is inside the media box, turned clockwise. */
export function getPageSpace(page: PDFPage): PageSpace {
  const [crop, media] = [getEdges(page.getCropBox()), getEdges(page.getMediaBox())];
  const left = Math.max(crop.left, media.left);
  const right = Math.min(crop.right, media.right);
  const bottom = Math.max(crop.bottom, media.bottom);
  const top = Math.min(crop.top, media.top);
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

export function convertToUserSpace({ matrix }: PageSpace, { x, y }: Point): Point {
  const [a, b, c, d, e, f] = matrix;
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}
