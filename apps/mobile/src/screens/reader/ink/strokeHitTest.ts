import { clamp } from 'react-native-reanimated';

import type { Stroke } from '@/database/schema/annotations';
import {
  doRectsIntersect,
  getDistance,
  type Point,
  type Rect,
} from '@/screens/reader/viewport/geometry';

import { decodeSamples, getSampleBounds } from './strokeGeometry';

type Segment = [Point, Point];

const boundsByStroke = new WeakMap<Stroke, Rect>();

/** The distance between a stroke's samples and its bounds, which exceeds its widest radius. */
export function getStrokePadding({ width }: Stroke): number {
  return 2 * width;
}

export function getStrokeBounds(stroke: Stroke): Rect {
  const bounds =
    boundsByStroke.get(stroke) ??
    getSampleBounds(decodeSamples(stroke.points), getStrokePadding(stroke));
  boundsByStroke.set(stroke, bounds);
  return bounds;
}

/** The first segment has no length, so a single point has one too. */
export function listSegments<Vertex extends Point>(points: Vertex[]): [Vertex, Vertex][] {
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

export function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return getDistance(point, { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction });
}

function areOnOppositeSides(points: Segment, [start, end]: Segment): boolean {
  const getSide = ({ x, y }: Point) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(points[0]) * getSide(points[1]) < 0;
}

function getSegmentDistance(first: Segment, second: Segment): number {
  if (areOnOppositeSides(first, second) && areOnOppositeSides(second, first)) return 0;
  return Math.min(
    ...first.map((point) => getDistanceToSegment(point, second)),
    ...second.map((point) => getDistanceToSegment(point, first)),
  );
}

/** Returns a function that lists the segments of `path` within `radius` of a stroke's bounds. */
export function createSegmentFilter(path: Point[], radius: number): (stroke: Stroke) => Segment[] {
  const pathBounds = getSampleBounds(path, radius);
  const entries = listSegments(path).map((segment) => ({
    segment,
    bounds: getSampleBounds(segment, radius),
  }));
  return (stroke) => {
    const strokeBounds = getStrokeBounds(stroke);
    if (!doRectsIntersect(strokeBounds, pathBounds)) return [];
    return entries
      .filter(({ bounds }) => doRectsIntersect(strokeBounds, bounds))
      .map(({ segment }) => segment);
  };
}

/** Returns a test for the strokes that a disc of `radius` touches as it moves along `path`. */
export function createStrokeHitTest(path: Point[], radius: number): (stroke: Stroke) => boolean {
  const listNearbySegments = createSegmentFilter(path, radius);
  return (stroke) => {
    const pathSegments = listNearbySegments(stroke);
    return (
      pathSegments.length > 0 &&
      listSegments(decodeSamples(stroke.points)).some((strokeSegment) =>
        pathSegments.some(
          (pathSegment) =>
            getSegmentDistance(strokeSegment, pathSegment) <= radius + stroke.width / 2,
        ),
      )
    );
  };
}
