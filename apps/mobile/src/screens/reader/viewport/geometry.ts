'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { MIN_TOUCH_SIZE } from '@/theme';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
const PAGE_MARGIN = 12;
const MARKER_INSET = 4;
const TURN_DISTANCE_RATIO = 0.3;
const MIN_TURN_DISTANCE = 24;
/** How far ahead, in seconds, a released pan is projected. */
export const PROJECTION_SEC = 0.2;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** A page and its size on screen at 100%. */
export interface PageLayout extends Size {
  pageIndex: number;
  /** The page and the ink beside it, in page units. */
  inkBounds?: Rect;
}

/**
 * The zoom of one page. `centerX` and `centerY` are the fractions of the page that lie at the
 * centre of the viewport, so they stay valid when the device rotates.
 */
export type Zoom = { pageIndex: number; scale: number; centerX: number; centerY: number };

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getPageHeightUnits(page: Size): number {
  return (PAGE_WIDTH_UNITS * page.height) / page.width;
}

/** Returns how far `inkBounds` exceeds `page` on each axis, in the unit of `page`. */
function getInkOverflow(page: Size, inkBounds?: Rect): Point {
  if (!inkBounds) return { x: 0, y: 0 };
  const { x, y, width, height } = inkBounds;
  const scale = page.width / PAGE_WIDTH_UNITS;
  return {
    x: Math.max(-x, x + width - PAGE_WIDTH_UNITS) * scale,
    y: Math.max(-y, y + height - getPageHeightUnits(page)) * scale,
  };
}

/** The page stays centred, so ink that was drawn inside `viewport` never resizes or moves it. */
export function fitPage(pageSize: Size, viewport: Size, inkBounds?: Rect): Size {
  const overflow = getInkOverflow(pageSize, inkBounds);
  const scale = Math.min(
    Math.max(1, viewport.width - 2 * PAGE_MARGIN) / pageSize.width,
    Math.max(1, viewport.height - 2 * PAGE_MARGIN) / pageSize.height,
    viewport.width / (pageSize.width + 2 * overflow.x),
    viewport.height / (pageSize.height + 2 * overflow.y),
  );
  // Whole points, here and in `clampOffset`, keep a page at rest from being resampled.
  const width = Math.max(1, Math.floor(pageSize.width * scale));
  return { width, height: (width * pageSize.height) / pageSize.width };
}

/** Returns `zoom` when it belongs to the page, and otherwise 100%. */
export function getPageZoom(zoom: Zoom | null, pageIndex: number): Zoom {
  return zoom?.pageIndex === pageIndex
    ? zoom
    : { pageIndex, scale: MIN_SCALE, centerX: 0.5, centerY: 0.5 };
}

function clampOffset(offset: number, length: number, viewportLength: number, overflow: number) {
  const margin = Math.max(PAGE_MARGIN, overflow);
  const minOffset = viewportLength - length - margin;
  return minOffset >= margin
    ? Math.round((viewportLength - length) / 2)
    : clamp(offset, minOffset, margin);
}

/** Returns the page's rectangle in the viewport. `position` is a page index, fractional in a swipe. */
export function getPageRect(page: PageLayout, viewport: Size, zoom: Zoom, position: number): Rect {
  const { scale, centerX, centerY } = getPageZoom(zoom, page.pageIndex);
  const width = page.width * scale;
  const height = page.height * scale;
  const overflow = getInkOverflow({ width, height }, page.inkBounds);
  const x = clampOffset(viewport.width / 2 - centerX * width, width, viewport.width, overflow.x);
  const y = clampOffset(
    viewport.height / 2 - centerY * height,
    height,
    viewport.height,
    overflow.y,
  );
  return { x: x + (page.pageIndex - position) * viewport.width, y, width, height };
}

/** Returns the top left corner of the marker column, at the right edge of the page's visible part. */
export function getMarkerOrigin(page: PageLayout, viewport: Size, zoom: Zoom, position: number) {
  const { x, width } = getPageRect(page, viewport, zoom, page.pageIndex);
  const swipeOffset = (page.pageIndex - position) * viewport.width;
  return {
    x: Math.min(x + width, viewport.width) - MARKER_INSET - MIN_TOUCH_SIZE + swipeOffset,
    y: (viewport.height - page.height) / 2,
  };
}

export function convertToPageUnits(point: Point, pageRect: Rect): Point {
  const unitsPerPoint = PAGE_WIDTH_UNITS / pageRect.width;
  return {
    x: Math.round((point.x - pageRect.x) * unitsPerPoint),
    y: Math.round((point.y - pageRect.y) * unitsPerPoint),
  };
}

interface ZoomMove {
  from: Point;
  to: Point;
  scale: number;
}

/**
 * Applies `scale` and moves the part of the page under `from` to `to`. `overflowX` is the
 * horizontal distance that the page's edge did not allow.
 */
export function moveZoom(page: PageLayout, viewport: Size, zoom: Zoom, move: ZoomMove) {
  const rect = getPageRect(page, viewport, zoom, page.pageIndex);
  const scale = clamp(move.scale, MIN_SCALE, MAX_SCALE);
  const width = page.width * scale;
  const height = page.height * scale;
  const ratio = width / rect.width;
  const requestedX = move.to.x - (move.from.x - rect.x) * ratio;
  const requestedY = move.to.y - (move.from.y - rect.y) * ratio;
  const overflow = getInkOverflow({ width, height }, page.inkBounds);
  const x = clampOffset(requestedX, width, viewport.width, overflow.x);
  const y = clampOffset(requestedY, height, viewport.height, overflow.y);
  const centerX = (viewport.width / 2 - x) / width;
  const centerY = (viewport.height / 2 - y) / height;
  return {
    zoom: { pageIndex: page.pageIndex, scale, centerX, centerY },
    overflowX: requestedX - x,
  };
}

/** Returns 1 when a released swipe turns to the next page, -1 for the previous one, or else 0. */
export function getTurnDirection(offsetX: number, velocityX: number, viewport: Size): number {
  const projectedX = offsetX + velocityX * PROJECTION_SEC;
  const isTurn =
    Math.abs(offsetX) >= MIN_TURN_DISTANCE &&
    projectedX * Math.sign(offsetX) >= Math.min(viewport.width, 500) * TURN_DISTANCE_RATIO;
  return isTurn ? -Math.sign(offsetX) : 0;
}
