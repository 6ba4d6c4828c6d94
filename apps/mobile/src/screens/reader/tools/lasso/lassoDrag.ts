'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import type { SelectionBox } from '@/screens/reader/selection/selection';
import {
  createMove,
  createResize,
  getCornerScale,
  IDENTITY_TRANSFORM,
  isPointInRect,
  type Transform,
} from '@/screens/reader/selection/selectionTransform';
import type { DragStart } from '@/screens/reader/tools/toolDefinition';
import { getDistance, type Point, type Rect } from '@/screens/reader/viewport/geometry';

import { getSelectionFrame } from './lassoDrawing';

// In points on screen.
const HANDLE_TOUCH_RADIUS = 22;
const TAP_MAX_DISTANCE = 6;

export interface LassoDrag extends Pick<DragStart, 'pageIndex' | 'pageHeight' | 'unitsPerPoint'> {
  /** What the drag does to the selection's `bounds`, or `null` when it draws a loop. */
  target: { mode: 'move' | 'resize'; bounds: Rect } | null;
  start: Point;
  /** Every position of a loop, and otherwise the latest one. */
  path: Point[];
  /** False for a tap. */
  hasMoved: boolean;
}

function findTarget({ pageIndex, point, unitsPerPoint }: DragStart, box: SelectionBox | null) {
  if (box?.pageIndex !== pageIndex) return null;
  const { bounds } = box;
  const frame = getSelectionFrame(bounds, unitsPerPoint);
  const handle = { x: frame.x + frame.width, y: frame.y + frame.height };
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  // The handle's touch area would otherwise cover all of a small selection.
  const maxDistance = Math.min(HANDLE_TOUCH_RADIUS * unitsPerPoint, getDistance(point, center));
  if (getDistance(point, handle) <= maxDistance) return { mode: 'resize', bounds } as const;
  return isPointInRect(point, frame) ? ({ mode: 'move', bounds } as const) : null;
}

export function startLassoDrag(start: DragStart, box: SelectionBox | null): LassoDrag {
  const { pageIndex, pageHeight, unitsPerPoint, point } = start;
  const target = findTarget(start, box);
  return {
    pageIndex,
    pageHeight,
    unitsPerPoint,
    target,
    start: point,
    path: [point],
    hasMoved: false,
  };
}

export function extendLassoDrag(drag: LassoDrag, points: Point[]): LassoDrag {
  const maxDistance = TAP_MAX_DISTANCE * drag.unitsPerPoint;
  return {
    ...drag,
    path: drag.target ? points.slice(-1) : [...drag.path, ...points],
    hasMoved: drag.hasMoved || points.some((point) => getDistance(point, drag.start) > maxDistance),
  };
}

export function getDragTransform({
  target,
  start,
  path,
  hasMoved,
  pageHeight,
}: LassoDrag): Transform {
  const end = path[path.length - 1];
  if (!target || !end || !hasMoved) return IDENTITY_TRANSFORM;
  const shift = { x: end.x - start.x, y: end.y - start.y };
  return target.mode === 'move'
    ? createMove(target.bounds, shift, pageHeight)
    : createResize(target.bounds, getCornerScale(target.bounds, shift), pageHeight);
}
