import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS, type TextBox } from '@/database/schema/annotations';
import {
  getPageHeightUnits,
  type Point,
  type Rect,
  type Size,
} from '@/screens/reader/viewport/geometry';

// Every length in this file is in page units.

export type TextStyle = Pick<TextBox, 'fontSize' | 'color'>;

export const LINE_HEIGHT_RATIO = 1.3;
const MIN_FONT_SIZE = 135;
/** From 8 to 36 points on A4 paper. */
const FONT_SIZES = [MIN_FONT_SIZE, 170, 200, 235, 270, 335, 400, 500, 605];
const DEFAULT_WIDTH = 5000;
const MIN_WIDTH = 600;
const WIDTH_STEP = 800;
const PAGE_MARGIN = 200;
const FIELD_PADDING = 30;

function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** Returns the nearest position at which `box` is on the page. */
export function clampBoxPosition({ x, y, width, height }: Rect, page: Size): Point {
  return {
    x: Math.round(clamp(x, 0, Math.max(0, PAGE_WIDTH_UNITS - width))),
    y: Math.round(clamp(y, 0, Math.max(0, getPageHeightUnits(page) - height))),
  };
}

/** Returns an empty box whose first line starts at `point`. */
export function createBoxAtPoint(point: Point, page: Size, style: TextStyle): TextBox {
  const width = Math.round(
    clamp(PAGE_WIDTH_UNITS - PAGE_MARGIN - point.x, MIN_WIDTH, DEFAULT_WIDTH),
  );
  const height = getLineHeight(style.fontSize);
  const position = clampBoxPosition({ x: point.x, y: point.y - height / 2, width, height }, page);
  return { kind: 'text', text: '', ...style, ...position, width, height };
}

/** Returns an empty box in a form's field, with smaller but legible text if a line would not fit. */
export function createBoxInField(rect: Rect, isMultiline: boolean, style: TextStyle): TextBox {
  const fontSize = clamp(
    Math.floor(rect.height / LINE_HEIGHT_RATIO),
    MIN_FONT_SIZE,
    style.fontSize,
  );
  const height = getLineHeight(fontSize);
  const centeredOffset = (rect.height - height) / 2;
  return {
    kind: 'text',
    text: '',
    color: style.color,
    fontSize,
    x: Math.round(rect.x + FIELD_PADDING),
    y: Math.round(
      rect.y + (isMultiline ? Math.min(FIELD_PADDING, centeredOffset) : centeredOffset),
    ),
    width: Math.max(1, Math.round(rect.width - 2 * FIELD_PADDING)),
    height,
  };
}

/** Returns `undefined` at the end of the range. */
export function getNextFontSize({ fontSize }: TextBox, direction: 1 | -1): number | undefined {
  return direction === 1
    ? FONT_SIZES.find((size) => size > fontSize)
    : FONT_SIZES.findLast((size) => size < fontSize);
}

/** Returns `undefined` at the minimum width and at the page's edge. */
export function getNextWidth({ x, width }: TextBox, direction: 1 | -1): number | undefined {
  const nextWidth = clamp(width + direction * WIDTH_STEP, MIN_WIDTH, PAGE_WIDTH_UNITS - x);
  return Math.sign(nextWidth - width) === direction && nextWidth > 0 ? nextWidth : undefined;
}
