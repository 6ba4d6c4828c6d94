import { maxBy, mean, minBy, range } from 'es-toolkit';

import { getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import { getDistance, type Point } from '@/screens/reader/viewport/geometry';

import {
  getAngle,
  getDistanceToPolyline,
  getLength,
  ORIGIN,
  resamplePolyline,
  rotatePoint,
  trimOvershoot,
} from './polyline';
import { createOutline, type Shape } from './shape';

// Only its size tells "l" from a line or "o" from a circle, so a shape exceeds both of these.
/** 19 mm on A4 paper, which is almost two ruled lines. */
const MIN_SIZE_UNITS = 900;
/** A finger on a phone writes larger than the ruled lines. */
const MIN_SIZE_POINTS = 64;

const SEGMENT_COUNT = 96;
const DEGREE = Math.PI / 180;
const LEVEL_LINE_MAX_ANGLE = 3 * DEGREE;
const LEVEL_BOX_MAX_ANGLE = 8 * DEGREE;
const CIRCLE_MIN_ASPECT_RATIO = 0.82;

// These are relative to the size of the shape.
const LINE_MAX_DEVIATION = 0.06;
const LINE_MAX_LENGTH = 1.08;
const BARB_MIN_WIDTH = 0.02;
const ARROW_HEAD_MAX_SIZE = 0.45;
const MAX_GAP = 0.2;
const MAX_MEAN_ERROR = 0.035;
const MAX_ERROR = 0.11;
const MAX_PERIMETER_ERROR = 0.12;

function findFarthestPoint(points: Point[], from: Point): Point {
  return maxBy(points, (point) => getDistance(from, point)) ?? from;
}

/** Returns the nearest multiple of 90° when it is within `tolerance` of `angle`. */
function levelAngle(angle: number, tolerance: number): number {
  const axisAngle = Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
  return Math.abs(angle - axisAngle) <= tolerance ? axisAngle : angle;
}

function fitLine(points: Point[]): Shape | null {
  const [start = ORIGIN] = points;
  const end = points.at(-1) ?? start;
  const length = getDistance(start, end);
  const isStraight =
    getLength(points) < length * LINE_MAX_LENGTH &&
    points.every(
      (point) => getDistanceToPolyline(point, [start, end]) < length * LINE_MAX_DEVIATION,
    );
  if (!isStraight) return null;
  const angle = getAngle(start, end);
  const correction = levelAngle(angle, LEVEL_LINE_MAX_ANGLE) - angle;
  return { kind: 'line', vertices: [start, rotatePoint(end, correction, start)] };
}

/** An arrow is a straight shaft and then a small head with a barb on each side. */
function fitArrow(points: Point[]): Shape | null {
  const [tail = ORIGIN] = points;
  const distances = points.map((point) => getDistance(tail, point));
  const tipIndex = distances.findIndex((distance, index) => distance > (distances[index + 1] ?? 0));
  const tip = points[tipIndex] ?? tail;
  const shaft = fitLine(points.slice(0, tipIndex + 1));
  if (!shaft || !('vertices' in shaft)) return null;
  const length = getDistance(tail, tip);
  // With the shaft level, x runs along it and y across it.
  const head = points.slice(tipIndex).map((point) => rotatePoint(point, -getAngle(tail, tip), tip));
  const headSize = getDistance(tip, findFarthestPoint(head, tip));
  const hasBarb = (side: number) =>
    head.some(
      ({ x, y }) => tip.x - x > headSize / 3 && (y - tip.y) * side > length * BARB_MIN_WIDTH,
    );
  const isArrow =
    headSize < length * ARROW_HEAD_MAX_SIZE &&
    getLength(head) < 5 * headSize &&
    head.every(({ x }) => x - tip.x < headSize / 2) &&
    hasBarb(1) &&
    hasBarb(-1);
  return isArrow ? { ...shaft, kind: 'arrow' } : null;
}

/** Returns the bounding box in the coordinate system that is rotated by `angle`. */
function getRotatedBox(points: Point[], angle: number) {
  const rotatedPoints = points.map((point) => rotatePoint(point, -angle));
  return { ...getSampleBounds(rotatedPoints, 0), angle };
}

function findSmallestBox(points: Point[]) {
  const boxes = range(-45, 45).map((degrees) => getRotatedBox(points, degrees * DEGREE));
  const angle = minBy(boxes, ({ width, height }) => width * height)?.angle ?? 0;
  return getRotatedBox(points, levelAngle(angle, LEVEL_BOX_MAX_ANGLE));
}

type RotatedBox = ReturnType<typeof getRotatedBox>;

function fitEllipse({ x, y, width, height, angle }: RotatedBox): Shape {
  const center = rotatePoint({ x: x + width / 2, y: y + height / 2 }, angle);
  if (Math.min(width, height) / Math.max(width, height) < CIRCLE_MIN_ASPECT_RATIO) {
    return { kind: 'ellipse', center, radiusX: width / 2, radiusY: height / 2, angle };
  }
  const radius = (width + height) / 4;
  return { kind: 'circle', center, radiusX: radius, radiusY: radius, angle: 0 };
}

/** The box touches the outermost samples, so each side moves to the mean of those nearest to it. */
function fitRectangle(points: Point[], box: RotatedBox): Shape {
  const rotatedPoints = points.map((point) => rotatePoint(point, -box.angle));
  const margin = Math.min(box.width, box.height) * MAX_ERROR;
  const fitSide = (axis: 'x' | 'y', edge: number) =>
    mean(
      rotatedPoints.map((point) => point[axis]).filter((value) => Math.abs(value - edge) <= margin),
    );
  const [left, right] = [fitSide('x', box.x), fitSide('x', box.x + box.width)];
  const [top, bottom] = [fitSide('y', box.y), fitSide('y', box.y + box.height)];
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { kind: 'rectangle', vertices: corners.map((corner) => rotatePoint(corner, box.angle)) };
}

function fitTriangle(points: Point[]): Shape {
  const first = findFarthestPoint(points, points[0] ?? ORIGIN);
  const second = findFarthestPoint(points, first);
  const third = maxBy(points, (point) => getDistanceToPolyline(point, [first, second])) ?? first;
  return { kind: 'triangle', vertices: [first, second, third] };
}

function fitClosedShape(strokePoints: Point[]): Shape | null {
  const points = trimOvershoot(strokePoints);
  const box = findSmallestBox(points);
  const size = Math.sqrt(box.width * box.height);
  const gap = getDistance(points[0] ?? ORIGIN, points.at(-1) ?? ORIGIN);
  if (gap >= size * MAX_GAP) return null;
  const fits = [fitEllipse(box), fitRectangle(points, box), fitTriangle(points)].flatMap(
    (shape) => {
      const outline = createOutline(shape);
      const errors = strokePoints.map((point) => getDistanceToPolyline(point, outline) / size);
      const isMatch =
        mean(errors) < MAX_MEAN_ERROR &&
        Math.max(...errors) < MAX_ERROR &&
        Math.abs((getLength(points) + gap) / getLength(outline) - 1) < MAX_PERIMETER_ERROR;
      return isMatch ? [{ shape, meanError: mean(errors) }] : [];
    },
  );
  return minBy(fits, ({ meanError }) => meanError)?.shape ?? null;
}

/** Returns `null` for handwriting and for any other drawing. `samples` are in page units. */
export function recognizeShape(samples: Point[], unitsPerPoint: number): Shape | null {
  const points = resamplePolyline(samples, SEGMENT_COUNT);
  const extremePoint = findFarthestPoint(points, points[0] ?? ORIGIN);
  const size = getDistance(extremePoint, findFarthestPoint(points, extremePoint));
  if (size < Math.max(MIN_SIZE_UNITS, MIN_SIZE_POINTS * unitsPerPoint)) return null;
  return fitArrow(points) ?? fitLine(points) ?? fitClosedShape(points);
}
