'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { Tool, ToolHandlers } from '@/screens/reader/tools/tool';
import type { DragHandler, DragStart } from '@/screens/reader/tools/toolDefinition';

import {
  convertToPageUnits,
  doRectsIntersect,
  getMarkerOrigin,
  getPageHeightUnits,
  getPageRect,
  type PageLayout,
  type Point,
  type Rect,
} from './geometry';
import {
  cancelSwipe,
  panPage,
  pinchPage,
  releasePage,
  toggleZoom,
  type PageContext,
} from './navigationActions';
import type { PointerAction, PointerSample, PointerTracker } from './pointerTracker';
import { findTarget } from './targets/targetHitTest';
import type { TargetRegistry } from './targets/targetRegistry';

export interface GestureContext extends PageContext {
  /** The pages of the current spread, of which `page` is one. */
  visiblePages: PageLayout[];
  /** The page that got the latest drag. It keeps that drag beyond its edges. */
  dragPageIndex: SharedValue<number>;
  handlers: ToolHandlers;
  tool: Tool;
  /** The tool that got the latest drag. It keeps that drag when the selection changes. */
  dragTool: SharedValue<Tool>;
  inks: DragStart['inks'];
  targets: TargetRegistry['shared'];
}

function getCurrentPageRect({ page, viewport, camera }: PageContext): Rect {
  return getPageRect(page, viewport, camera.zoom.get(), camera.position.get());
}

/** Returns `context` for the visible page that is nearest to `point`. */
function getContextAt(context: GestureContext, point: Point): GestureContext {
  const contexts = context.visiblePages.map((page) => ({ ...context, page }));
  const startedContexts = contexts.filter((other) => getCurrentPageRect(other).x <= point.x);
  return startedContexts.at(-1) ?? contexts[0] ?? context;
}

function getDragContext(context: GestureContext): GestureContext {
  const pageIndex = context.dragPageIndex.get();
  const page = context.visiblePages.find((other) => other.pageIndex === pageIndex);
  return !page || page === context.page ? context : { ...context, page };
}

/** Of two facing pages, the one that was touched last is the current page. */
function selectTouchedPage({ camera, page }: GestureContext, touchedPage: PageLayout): void {
  if (touchedPage.pageIndex !== page.pageIndex) camera.touchPage(touchedPage.pageIndex);
}

function isPointOnPage(context: PageContext, { x, y }: Point): boolean {
  const rect = getCurrentPageRect(context);
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function getPagePoint(context: PageContext, point: Point): Point {
  return convertToPageUnits(point, getCurrentPageRect(context));
}

/** Unlike `isPointOnPage`, it includes the paper under ink beside the page. */
export function isPointOnPaper(spreadContext: GestureContext, point: Point): boolean {
  const context = getContextAt(spreadContext, point);
  const { inkBounds } = context.page;
  const pointRect = { ...getPagePoint(context, point), width: 0, height: 0 };
  return isPointOnPage(context, point) || (!!inkBounds && doRectsIntersect(pointRect, inkBounds));
}

export function findTargetAt(context: GestureContext, point: Point) {
  const { visiblePages, viewport, camera, targets } = context;
  const zoom = camera.zoom.get();
  const position = camera.position.get();
  const placements = visiblePages.map((page) => ({
    pageIndex: page.pageIndex,
    pageRect: getPageRect(page, viewport, zoom, position),
    markerOrigin: getMarkerOrigin(page, viewport, zoom, position),
  }));
  return findTarget(targets.areas.get(), placements, point);
}

function getPageOffset(context: GestureContext, from: Point, to: Point): Point {
  const pageRect = getCurrentPageRect(getContextAt(context, from));
  return convertToPageUnits(to, { ...pageRect, x: from.x, y: from.y });
}

/** Shows the target under the pointer as pressed, or at the position to which it is dragged. */
function updateActiveTarget(context: GestureContext, tracker: PointerTracker): void {
  const { target, mode, startPoint, pointers } = tracker;
  const { active } = context.targets;
  if (!target || !pointers[0]) return active.set(null);
  const to = mode === 'draggingTarget' ? pointers[0] : startPoint;
  active.set({ id: target.id, offset: getPageOffset(context, startPoint, to) });
}

export function getDragHandler({ handlers, dragTool }: GestureContext): DragHandler | undefined {
  return handlers[dragTool.get()].drag;
}

function startDrag(context: GestureContext, point: Point, isStylus: boolean): void {
  context.dragTool.set(context.tool);
  context.dragPageIndex.set(context.page.pageIndex);
  getDragHandler(context)?.start({
    pageIndex: context.page.pageIndex,
    pageHeight: getPageHeightUnits(context.page),
    point: getPagePoint(context, point),
    viewportPoint: point,
    isStylus,
    unitsPerPoint: PAGE_WIDTH_UNITS / getCurrentPageRect(context).width,
    inks: context.inks,
  });
}

function getPageSamples(context: PageContext, samples: PointerSample[]): PointerSample[] {
  const pageRect = getCurrentPageRect(context);
  return samples.map((sample) => ({
    ...convertToPageUnits(sample, pageRect),
    pressure: sample.pressure,
  }));
}

function handleTap(context: GestureContext, point: Point, isDoubleTap: boolean): void {
  const { onTap } = context.handlers[context.tool];
  if (onTap) {
    if (isPointOnPage(context, point))
      scheduleOnRN(onTap, context.page, getPagePoint(context, point));
  } else if (isDoubleTap) {
    toggleZoom(context, point);
  }
}

function runAction(context: GestureContext, action: PointerAction, velocity: Point): void {
  switch (action.type) {
    case 'startDrag':
      return startDrag(getContextAt(context, action.point), action.point, action.isStylus);
    case 'moveDrag':
      return getDragHandler(context)?.move(
        getPageSamples(getDragContext(context), action.samples),
        action.isConfirmed,
      );
    case 'endDrag':
      getDragHandler(context)?.end();
      return selectTouchedPage(context, getDragContext(context).page);
    case 'cancelDrag':
      return getDragHandler(context)?.cancel();
    case 'pan':
      return panPage(context, action.from, action.to, action.isVertical);
    case 'pinch':
      return pinchPage(context, action.from, action.to, action.ratio);
    case 'release':
      return releasePage(context, velocity);
    case 'cancelSwipe':
      return cancelSwipe(context);
    case 'pressTarget':
      return scheduleOnRN(context.targets.pressTarget, action.id);
    case 'dropTarget': {
      const offset = getPageOffset(context, action.from, action.to);
      return scheduleOnRN(context.targets.dropTarget, action.id, offset);
    }
    case 'tap':
    case 'doubleTap': {
      const tapContext = getContextAt(context, action.point);
      selectTouchedPage(context, tapContext.page);
      return handleTap(tapContext, action.point, action.type === 'doubleTap');
    }
  }
}

export function runPointerActions(
  context: GestureContext,
  tracker: PointerTracker,
  actions: PointerAction[],
  velocity?: Point,
): void {
  for (const action of actions) runAction(context, action, velocity ?? { x: 0, y: 0 });
  updateActiveTarget(context, tracker);
}
