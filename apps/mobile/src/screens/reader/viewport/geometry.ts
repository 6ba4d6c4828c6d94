'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { FitMode } from '@/services/reader/toolSettings/pageViews';
import { MIN_TOUCH_SIZE } from '@/theme';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
const PAGE_MARGIN = 12;
/** How far the end of a page can be scrolled above the viewport's edge, past the floating controls. */
const CONTROLS_CLEARANCE = 68;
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

/** One page or two facing pages, which move and zoom together, and their size on screen at 100%. */
export interface SpreadLayout extends Size {
  spreadIndex: number;
  /** The pages and the ink beside them, in units of which the spread is `PAGE_WIDTH_UNITS` wide. */
  inkBounds?: Rect;
}

/** A page and its size on screen at 100%. */
export interface PageLayout extends Size {
  pageIndex: number;
  /** The page and the ink beside it, in page units. */
  inkBounds?: Rect;
  spread: SpreadLayout;
  /** The distance from the spread's left edge at 100%. */
  offsetX: number;
}

/**
 * `scale` applies to every spread. `centerX` and `centerY` are the fractions of the spread at
 * `spreadIndex` that lie at the centre of the viewport, so they stay valid when the device rotates.
 */
export type Zoom = { spreadIndex: number; scale: number; centerX: number; centerY: number };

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
export function fitPage(pageSize: Size, viewport: Size, inkBounds?: Rect, mode?: FitMode): Size {
  const overflow = getInkOverflow(pageSize, inkBounds);
  const widthScale = Math.min(
    Math.max(1, viewport.width - 2 * PAGE_MARGIN) / pageSize.width,
    viewport.width / (pageSize.width + 2 * overflow.x),
  );
  const heightScale = Math.min(
    Math.max(1, viewport.height - 2 * PAGE_MARGIN) / pageSize.height,
    viewport.height / (pageSize.height + 2 * overflow.y),
  );
  const scale = mode === 'fitWidth' ? widthScale : Math.min(widthScale, heightScale);
  // Whole points, here and in `getOffsetRange`, keep a page at rest from being resampled.
  const width = Math.max(1, Math.floor(pageSize.width * scale));
  return { width, height: (width * pageSize.height) / pageSize.width };
}

/** Returns the zoom that shows the top of a spread. */
export function createZoom(spreadIndex: number, scale?: number): Zoom {
  return { spreadIndex, scale: scale ?? MIN_SCALE, centerX: 0.5, centerY: 0 };
}

/** Another spread than that of `zoom` shows its top, and the side that faces the zoomed spread. */
export function getSpreadZoom(zoom: Zoom, spreadIndex: number): Zoom {
  if (zoom.spreadIndex === spreadIndex) return zoom;
  const topZoom = createZoom(spreadIndex, zoom.scale);
  if (zoom.scale === MIN_SCALE) return topZoom;
  return { ...topZoom, centerX: spreadIndex < zoom.spreadIndex ? 1 : 0 };
}

/** Returns the offsets between which `length` moves. They are equal when it fits. */
function getOffsetRange(length: number, viewportLength: number, overflow: number) {
  const margin = Math.max(PAGE_MARGIN, overflow);
  const min = viewportLength - length - margin;
  const centered = Math.round((viewportLength - length) / 2);
  return min >= margin ? { min: centered, max: centered } : { min, max: margin };
}

/** Returns the rectangle nearest to `rect` at which `spread` may rest. */
function clampSpreadRect(spread: SpreadLayout, viewport: Size, rect: Rect): Rect {
  const overflow = getInkOverflow(rect, spread.inkBounds);
  const rangeX = getOffsetRange(rect.width, viewport.width, overflow.x);
  const rangeY = getOffsetRange(rect.height, viewport.height, overflow.y);
  const clearY = viewport.height - rect.height - Math.max(CONTROLS_CLEARANCE, overflow.y);
  return {
    ...rect,
    x: clamp(rect.x, rangeX.min, rangeX.max),
    y: clamp(rect.y, Math.min(rangeY.min, clearY), rangeY.max),
  };
}

function getSpreadRect(spread: SpreadLayout, viewport: Size, zoom: Zoom): Rect {
  const { scale, centerX, centerY } = getSpreadZoom(zoom, spread.spreadIndex);
  const width = spread.width * scale;
  const height = spread.height * scale;
  const x = viewport.width / 2 - centerX * width;
  const y = viewport.height / 2 - centerY * height;
  return clampSpreadRect(spread, viewport, { x, y, width, height });
}

/** Returns the page's rectangle in the viewport while its spread is the one shown. */
export function getRestingRect(page: PageLayout, viewport: Size, zoom: Zoom): Rect {
  const { scale } = zoom;
  const { x, y, height } = getSpreadRect(page.spread, viewport, zoom);
  return { x: x + page.offsetX * scale, y, width: page.width * scale, height };
}

function getSwipeOffset({ spread }: PageLayout, viewport: Size, position: number): number {
  return (spread.spreadIndex - position) * viewport.width;
}

/** Returns the page's rectangle in the viewport. `position` is a spread index, fractional in a swipe. */
export function getPageRect(page: PageLayout, viewport: Size, zoom: Zoom, position: number): Rect {
  const rect = getRestingRect(page, viewport, zoom);
  return { ...rect, x: rect.x + getSwipeOffset(page, viewport, position) };
}

/**
 * Returns the top left corner of the marker column. It is at the right edge of the page's visible
 * part, and scrolls as the page would at 100%.
 */
export function getMarkerOrigin(page: PageLayout, viewport: Size, zoom: Zoom, position: number) {
  const { x, width } = getRestingRect(page, viewport, zoom);
  const right = Math.min(x + width, Math.max(viewport.width, x + MIN_TOUCH_SIZE + MARKER_INSET));
  return {
    x: right - MARKER_INSET - MIN_TOUCH_SIZE + getSwipeOffset(page, viewport, position),
    y: getRestingRect(page, viewport, { ...zoom, scale: MIN_SCALE }).y,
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
 * Applies `scale` and moves the part of the spread under `from` to `to`. `overflowX` is the
 * horizontal distance that the spread's edge did not allow.
 */
export function moveZoom(spread: SpreadLayout, viewport: Size, zoom: Zoom, move: ZoomMove) {
  const rect = getSpreadRect(spread, viewport, zoom);
  const scale = clamp(move.scale, MIN_SCALE, MAX_SCALE);
  const width = spread.width * scale;
  const height = spread.height * scale;
  const ratio = width / rect.width;
  const requestedX = move.to.x - (move.from.x - rect.x) * ratio;
  const requestedY = move.to.y - (move.from.y - rect.y) * ratio;
  const { x, y } = clampSpreadRect(spread, viewport, {
    x: requestedX,
    y: requestedY,
    width,
    height,
  });
  const centerX = (viewport.width / 2 - x) / width;
  const centerY = (viewport.height / 2 - y) / height;
  return {
    zoom: { spreadIndex: spread.spreadIndex, scale, centerX, centerY },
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
