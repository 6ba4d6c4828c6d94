'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';

import {
  getPageZoom,
  getTurnDirection,
  MIN_SCALE,
  moveZoom,
  PROJECTION_SEC,
  type PageLayout,
  type Point,
  type Size,
} from './geometry';
import type { Camera } from './useCamera';

const DOUBLE_TAP_SCALE = 2.5;
/** How far, in pages, the first and last page can be pulled past the end. */
const MAX_OVERSCROLL = 0.08;

export interface PageContext {
  camera: Camera;
  page: PageLayout;
  viewport: Size;
  pageCount: number;
}

function getScale({ camera, page }: PageContext): number {
  return getPageZoom(camera.zoom.get(), page.pageIndex).scale;
}

function getSwipeOffset({ camera, page, viewport }: PageContext): number {
  return (page.pageIndex - camera.position.get()) * viewport.width;
}

function getMovedZoom(context: PageContext, from: Point, to: Point, scale: number) {
  const { camera, page, viewport } = context;
  return moveZoom(page, viewport, camera.zoom.get(), { from, to, scale });
}

/** Pans a zoomed page; what its edge does not allow becomes a swipe to the adjacent page. */
export function panPage(context: PageContext, from: Point, to: Point): void {
  const { camera, page, viewport, pageCount } = context;
  const target = { x: to.x + getSwipeOffset(context), y: to.y };
  const { zoom, overflowX } = getMovedZoom(context, from, target, getScale(context));
  const position = page.pageIndex - overflowX / viewport.width;
  camera.zoom.set(zoom);
  camera.position.set(clamp(position, -MAX_OVERSCROLL, pageCount - 1 + MAX_OVERSCROLL));
}

export function pinchPage(context: PageContext, from: Point, to: Point, ratio: number): void {
  context.camera.position.set(context.page.pageIndex);
  context.camera.zoom.set(getMovedZoom(context, from, to, getScale(context) * ratio).zoom);
}

export function releasePage(context: PageContext, velocity: Point): void {
  const { camera, page, viewport, pageCount } = context;
  const direction = getTurnDirection(getSwipeOffset(context), velocity.x, viewport);
  const targetIndex = clamp(page.pageIndex + direction, 0, pageCount - 1);
  camera.turnPage(targetIndex);
  if (targetIndex !== page.pageIndex) return;
  const projection = { x: velocity.x * PROJECTION_SEC, y: velocity.y * PROJECTION_SEC };
  camera.animateZoom(getMovedZoom(context, { x: 0, y: 0 }, projection, getScale(context)).zoom);
}

/** Not animated: a stroke starts in the same frame and must not be drawn on a moving page. */
export function cancelSwipe({ camera, page }: PageContext): void {
  camera.position.set(page.pageIndex);
  camera.animateZoom(getPageZoom(camera.zoom.get(), page.pageIndex));
}

export function toggleZoom(context: PageContext, point: Point): void {
  const scale = getScale(context) > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE;
  context.camera.animateZoom(getMovedZoom(context, point, point, scale).zoom);
}
