'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import type { DragStart } from '@/screens/reader/tools/toolDefinition';
import type { Point } from '@/screens/reader/viewport/geometry';

/** In points, like the next one. */
export const RULER_THICKNESS = 84;
const GUIDE_MAX_DISTANCE = 24;

/** The ruler's centre and length in the viewport, in points. */
export interface RulerPose extends Point {
  length: number;
  /** Whole degrees, anticlockwise from the horizontal. */
  angle: number;
}

/** The line that a stroke follows, in page units. */
export interface Guide {
  origin: Point;
  direction: Point;
}

function getDirection({ angle }: RulerPose): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: Math.cos(radians), y: -Math.sin(radians) };
}

/** A ruler is symmetric, so the result is from 0 to 179. */
export function normalizeAngle(angle: number): number {
  return ((angle % 180) + 180) % 180;
}

/** Returns the angle after a drag by `offset` of the handle that is `radius` from the centre. */
export function getDraggedAngle(pose: RulerPose, radius: number, offset: Point): number {
  const direction = getDirection(pose);
  const side = Math.sign(radius);
  const x = side * (direction.x * radius + offset.x);
  const y = side * (direction.y * radius + offset.y);
  return Math.round((Math.atan2(-y, x) * 180) / Math.PI);
}

/** Returns the guide along the nearer edge, or `null` when the stroke starts away from the ruler. */
export function findGuide(
  pose: RulerPose | null,
  start: Pick<DragStart, 'point' | 'viewportPoint' | 'unitsPerPoint'>,
  strokeWidth: number,
): Guide | null {
  if (!pose) return null;
  const { point, viewportPoint, unitsPerPoint } = start;
  const direction = getDirection(pose);
  const [x, y] = [viewportPoint.x - pose.x, viewportPoint.y - pose.y];
  const along = x * direction.x + y * direction.y;
  const across = y * direction.x - x * direction.y;
  const edgeDistance = Math.abs(across) - RULER_THICKNESS / 2;
  if (Math.abs(along) > pose.length / 2 || edgeDistance > GUIDE_MAX_DISTANCE) return null;
  // The ink lies beside the edge, so that the ruler does not cover it.
  const shift = (across < 0 ? -1 : 1) * (strokeWidth / 2 - edgeDistance * unitsPerPoint);
  const origin = { x: point.x - direction.y * shift, y: point.y + direction.x * shift };
  return { origin, direction };
}

export function projectOnGuide(point: Point, guide: Guide | null): Point {
  if (!guide) return point;
  const { origin, direction } = guide;
  const along = (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
  return {
    x: Math.round(origin.x + direction.x * along),
    y: Math.round(origin.y + direction.y * along),
  };
}
