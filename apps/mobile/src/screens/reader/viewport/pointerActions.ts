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

function isPointOnPage(context: PageContext, { x, y }: Point): boolean {
  const rect = getCurrentPageRect(context);
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function getPagePoint(context: PageContext, point: Point): Point {
  return convertToPageUnits(point, getCurrentPageRect(context));
}

/** Unlike `isPointOnPage`, it includes the paper under ink beside the page. */
export function isPointOnPaper(context: PageContext, point: Point): boolean {
  const { inkBounds } = context.page;
  const pointRect = { ...getPagePoint(context, point), width: 0, height: 0 };
  return isPointOnPage(context, point) || (!!inkBounds && doRectsIntersect(pointRect, inkBounds));
}

export function findTargetAt(context: GestureContext, point: Point) {
  const { page, viewport, camera, targets } = context;
  const placement = {
    pageIndex: page.pageIndex,
    pageRect: getCurrentPageRect(context),
    markerOrigin: getMarkerOrigin(page, viewport, camera.zoom.get(), camera.position.get()),
  };
  return findTarget(targets.areas.get(), [placement], point);
}

function getPageOffset(context: PageContext, from: Point, to: Point): Point {
  return convertToPageUnits(to, { ...getCurrentPageRect(context), x: from.x, y: from.y });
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
      return startDrag(context, action.point, action.isStylus);
    case 'moveDrag':
      return getDragHandler(context)?.move(
        getPageSamples(context, action.samples),
        action.isConfirmed,
      );
    case 'endDrag':
      return getDragHandler(context)?.end();
    case 'cancelDrag':
      return getDragHandler(context)?.cancel();
    case 'pan':
      return panPage(context, action.from, action.to);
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
    case 'doubleTap':
      return handleTap(context, action.point, action.type === 'doubleTap');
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
