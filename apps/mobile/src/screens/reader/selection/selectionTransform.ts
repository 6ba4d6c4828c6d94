'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { Point, Rect } from '@/screens/reader/viewport/geometry';

// Every length in this file is in page units.

/** The longer side of a selection cannot be resized below this. */
const MIN_LENGTH = 300;

/** Maps a point to `point * scale + offset`. */
export interface Transform {
  scale: number;
  offset: Point;
}

export const IDENTITY_TRANSFORM: Transform = { scale: 1, offset: { x: 0, y: 0 } };

export function transformPoint({ x, y }: Point, { scale, offset }: Transform): Point {
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

export function transformRect(rect: Rect, transform: Transform): Rect {
  const { scale } = transform;
  return {
    ...transformPoint(rect, transform),
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

export function padRect({ x, y, width, height }: Rect, padding: number): Rect {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

export function isPointInRect({ x, y }: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function clampShift(shift: number, start: number, length: number, pageLength: number): number {
  return Math.round(clamp(shift, Math.min(0, -start), Math.max(0, pageLength - start - length)));
}

/** Moves `bounds` by `shift`, but no further off the page than they already are. */
export function createMove(bounds: Rect, shift: Point, pageHeight: number): Transform {
  const x = clampShift(shift.x, bounds.x, bounds.width, PAGE_WIDTH_UNITS);
  const y = clampShift(shift.y, bounds.y, bounds.height, pageHeight);
  return { scale: 1, offset: { x, y } };
}

/** Scales `bounds` about their top left corner, as far as the page allows. */
export function createResize(bounds: Rect, requestedScale: number, pageHeight: number): Transform {
  const { x, y, width, height } = bounds;
  const minScale = Math.min(1, MIN_LENGTH / Math.max(width, height));
  const maxScale = Math.max(1, Math.min((PAGE_WIDTH_UNITS - x) / width, (pageHeight - y) / height));
  const scale = clamp(requestedScale, minScale, maxScale);
  return { scale, offset: { x: x * (1 - scale), y: y * (1 - scale) } };
}

/** Returns the scale that takes the bottom right corner of `bounds` nearest to its position plus `shift`. */
export function getCornerScale({ width, height }: Rect, shift: Point): number {
  return 1 + (shift.x * width + shift.y * height) / (width ** 2 + height ** 2);
}

/** Puts `bounds` on the page as near to `center` as they fit, smaller if they exceed the page. */
export function createPlacement(bounds: Rect, center: Point, pageHeight: number): Transform {
  const scale = Math.min(1, PAGE_WIDTH_UNITS / bounds.width, pageHeight / bounds.height);
  const width = bounds.width * scale;
  const height = bounds.height * scale;
  const x = clamp(center.x - width / 2, 0, PAGE_WIDTH_UNITS - width);
  const y = clamp(center.y - height / 2, 0, pageHeight - height);
  return { scale, offset: { x: x - bounds.x * scale, y: y - bounds.y * scale } };
}
