'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import {
  extendStroke,
  finishStroke,
  startStroke,
  type StrokeContext,
} from '@/screens/reader/ink/strokeActions';
import type { StrokeStyle } from '@/screens/reader/ink/strokeGeometry';

import {
  convertToPageUnits,
  doRectsIntersect,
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
import type { PointerAction, PointerSample } from './pointerTracker';

/** In points on screen, so zooming in makes the eraser finer. */
const ERASER_DIAMETER = 20;

export interface GestureContext extends PageContext {
  strokes: StrokeContext;
  /** What a drawing pointer does; `null` when the selected tool does not draw. */
  drawingTool: StrokeStyle | 'eraser' | null;
  /** Receives taps in page units. While it is set, a double tap does not zoom. */
  onTap: ((point: Point) => void) | null;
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

function startToolStroke(context: GestureContext, point: Point, isStylus: boolean): void {
  const { drawingTool, page, strokes } = context;
  if (!drawingTool) return;
  const eraserWidth = (ERASER_DIAMETER * PAGE_WIDTH_UNITS) / getCurrentPageRect(context).width;
  const style = drawingTool === 'eraser' ? { kind: drawingTool, width: eraserWidth } : drawingTool;
  startStroke(
    strokes,
    { pageIndex: page.pageIndex, style, isStylus },
    getPagePoint(context, point),
  );
}

function getPageSamples(context: PageContext, samples: PointerSample[]): PointerSample[] {
  const pageRect = getCurrentPageRect(context);
  return samples.map((sample) => ({
    ...convertToPageUnits(sample, pageRect),
    pressure: sample.pressure,
  }));
}

function handleTap(context: GestureContext, point: Point, isDoubleTap: boolean): void {
  if (context.onTap) {
    if (isPointOnPage(context, point)) scheduleOnRN(context.onTap, getPagePoint(context, point));
  } else if (isDoubleTap) {
    toggleZoom(context, point);
  }
}

function runAction(context: GestureContext, action: PointerAction, velocity: Point): void {
  switch (action.type) {
    case 'startStroke':
      return startToolStroke(context, action.point, action.isStylus);
    case 'extendStroke':
      return extendStroke(
        context.strokes,
        getPageSamples(context, action.samples),
        action.isConfirmed,
      );
    case 'finishStroke':
      return finishStroke(context.strokes);
    case 'discardStroke':
      return context.strokes.activeStroke.set(null);
    case 'pan':
      return panPage(context, action.from, action.to);
    case 'pinch':
      return pinchPage(context, action.from, action.to, action.ratio);
    case 'release':
      return releasePage(context, velocity);
    case 'cancelSwipe':
      return cancelSwipe(context);
    case 'tap':
    case 'doubleTap':
      return handleTap(context, action.point, action.type === 'doubleTap');
  }
}

export function runPointerActions(
  context: GestureContext,
  actions: PointerAction[],
  velocity?: Point,
): void {
  for (const action of actions) runAction(context, action, velocity ?? { x: 0, y: 0 });
}
