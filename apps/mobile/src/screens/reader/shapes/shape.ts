import { range, uniqBy } from 'es-toolkit';

import { getDistance, type Point } from '@/screens/reader/viewport/geometry';

import { interpolatePoint, listSegments, ORIGIN, rotatePoint } from './polyline';

// Every length in this file is in page units.

const ELLIPSE_SEGMENT_COUNT = 96;
const ARROW_HEAD_ANGLE = Math.PI / 6;
const ARROW_HEAD_RATIO = 0.25;
const ARROW_HEAD_MAX_LENGTH = 400;
const SAMPLE_SPACING = 100;
/** Smoothing moves a sample towards its neighbours, so a corner has two that are this close. */
const CORNER_SAMPLE_DISTANCE = 10;

interface Polygon {
  kind: 'line' | 'arrow' | 'triangle' | 'rectangle';
  vertices: Point[];
}

interface Ellipse {
  kind: 'circle' | 'ellipse';
  center: Point;
  radiusX: number;
  radiusY: number;
  angle: number;
}

export type Shape = Polygon | Ellipse;

function createArrowOutline([tail = ORIGIN, tip = ORIGIN]: Point[]): Point[] {
  const fraction = Math.min(ARROW_HEAD_RATIO, ARROW_HEAD_MAX_LENGTH / getDistance(tail, tip));
  const base = interpolatePoint(tip, tail, fraction);
  const getBarb = (angle: number) => rotatePoint(base, angle, tip);
  return [tail, tip, getBarb(ARROW_HEAD_ANGLE), tip, getBarb(-ARROW_HEAD_ANGLE)];
}

export function createOutline(shape: Shape): Point[] {
  if ('vertices' in shape) {
    const { kind, vertices } = shape;
    if (kind === 'arrow') return createArrowOutline(vertices);
    return kind === 'line' ? vertices : [...vertices, ...vertices.slice(0, 1)];
  }
  const { center, radiusX, radiusY, angle } = shape;
  return range(ELLIPSE_SEGMENT_COUNT + 1).map((index) => {
    const phase = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    const x = center.x + radiusX * Math.cos(phase);
    return rotatePoint({ x, y: center.y + radiusY * Math.sin(phase) }, angle, center);
  });
}

/** Returns the samples of an edge, without `from`. */
function sampleEdge([from, to]: [Point, Point]): Point[] {
  const length = getDistance(from, to);
  const lastDistance = length - CORNER_SAMPLE_DISTANCE;
  const innerDistances = range(SAMPLE_SPACING, lastDistance - SAMPLE_SPACING / 2, SAMPLE_SPACING);
  return [CORNER_SAMPLE_DISTANCE, ...innerDistances, lastDistance, length].map((distance) =>
    interpolatePoint(from, to, distance / length),
  );
}

/** Returns the integer positions of an ordinary stroke that draws `shape`. */
export function sampleShape(shape: Shape): Point[] {
  const outline = createOutline(shape);
  const points =
    'vertices' in shape
      ? [...outline.slice(0, 1), ...listSegments(outline).flatMap(sampleEdge)]
      : outline;
  return points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

/** A shape that the grid would distort or collapse is returned unchanged. */
export function snapToGrid(shape: Shape, spacing: number): Shape {
  const roundLength = (length: number, step = spacing) => Math.round(length / step) * step;
  const roundPoint = ({ x, y }: Point) => ({ x: roundLength(x), y: roundLength(y) });
  if (!('vertices' in shape)) {
    if (shape.kind === 'ellipse') return shape;
    const radius = roundLength(shape.radiusX, spacing / 2);
    return { ...shape, center: roundPoint(shape.center), radiusX: radius, radiusY: radius };
  }
  const vertices = shape.vertices.map(roundPoint);
  const isRotatedRectangle =
    shape.kind === 'rectangle' && shape.vertices[0]?.y !== shape.vertices[1]?.y;
  const isCollapsed = uniqBy(vertices, ({ x, y }) => `${x},${y}`).length < vertices.length;
  return isRotatedRectangle || isCollapsed ? shape : { ...shape, vertices };
}
