'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getSpreadZoom,
  getTurnDirection,
  MIN_SCALE,
  moveZoom,
  PROJECTION_SEC,
  type PageLayout,
  type Point,
  type Size,
} from './geometry';
import { getAdjacentPageIndex, getSpreadIndex } from './spreads';
import type { Camera } from './useCamera';

const DOUBLE_TAP_SCALE = 2.5;
/** How far, in viewport widths, the first and last page can be pulled past the end. */
const MAX_OVERSCROLL = 0.08;

export interface PageContext {
  camera: Camera;
  page: PageLayout;
  viewport: Size;
  pageCount: number;
  /** Runs on the JavaScript thread when a swipe would turn past the last page. */
  onTurnPastEnd?: () => void;
}

function getScale({ camera }: PageContext): number {
  return camera.zoom.get().scale;
}

function getSwipeOffset({ camera, page, viewport }: PageContext): number {
  return (page.spread.spreadIndex - camera.position.get()) * viewport.width;
}

function getMovedZoom(context: PageContext, from: Point, to: Point, scale: number) {
  const { camera, page, viewport } = context;
  return moveZoom(page.spread, viewport, camera.zoom.get(), { from, to, scale });
}

/** Pans the page; what its edge does not allow becomes a swipe, unless the pan `isVertical`. */
export function panPage(context: PageContext, from: Point, to: Point, isVertical: boolean): void {
  const { camera, page, viewport, pageCount } = context;
  // A page that is still sliding in finishes its turn under a vertical pan.
  const target = { x: to.x + (isVertical ? 0 : getSwipeOffset(context)), y: to.y };
  const { zoom, overflowX } = getMovedZoom(context, from, target, getScale(context));
  camera.zoom.set(zoom);
  if (isVertical) return;
  const position = page.spread.spreadIndex - overflowX / viewport.width;
  const lastIndex = getSpreadIndex(pageCount - 1, camera.mode);
  camera.position.set(clamp(position, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
}

export function pinchPage(context: PageContext, from: Point, to: Point, ratio: number): void {
  context.camera.position.set(context.page.spread.spreadIndex);
  context.camera.zoom.set(getMovedZoom(context, from, to, getScale(context) * ratio).zoom);
}

export function releasePage(context: PageContext, velocity: Point): void {
  const { camera, page, viewport, pageCount } = context;
  const swipeOffset = getSwipeOffset(context);
  const direction = getTurnDirection(swipeOffset, velocity.x, viewport);
  const targetIndex = getAdjacentPageIndex(page.pageIndex, direction, camera.mode);
  if (direction !== 0 && targetIndex >= 0 && targetIndex < pageCount) {
    return camera.turnPage(targetIndex);
  }
  const isPulledPastEnd = -swipeOffset >= MAX_OVERSCROLL * viewport.width - 1;
  if (
    context.onTurnPastEnd &&
    page.pageIndex === pageCount - 1 &&
    (direction > 0 || isPulledPastEnd)
  ) {
    scheduleOnRN(context.onTurnPastEnd);
  }
  camera.turnPage(page.pageIndex);
  const projection = { x: velocity.x * PROJECTION_SEC, y: velocity.y * PROJECTION_SEC };
  camera.animateZoom(getMovedZoom(context, { x: 0, y: 0 }, projection, getScale(context)).zoom);
}

/** Not animated: a stroke starts in the same frame and must not be drawn on a moving page. */
export function cancelSwipe({ camera, page }: PageContext): void {
  camera.position.set(page.spread.spreadIndex);
  camera.animateZoom(getSpreadZoom(camera.zoom.get(), page.spread.spreadIndex));
}

export function toggleZoom(context: PageContext, point: Point): void {
  const scale = getScale(context) > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
  context.camera.animateZoom(getMovedZoom(context, point, point, scale).zoom);
}
