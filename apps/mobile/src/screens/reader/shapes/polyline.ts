import { minBy, range, sum } from 'es-toolkit';
import { clamp } from 'react-native-reanimated';

import { getDistance, type Point } from '@/screens/reader/viewport/geometry';

export const ORIGIN: Point = { x: 0, y: 0 };

export function listSegments(points: Point[]): [from: Point, to: Point][] {
  return points.slice(1).map((to, index) => [points[index] ?? to, to]);
}

export function getLength(points: Point[]): number {
  return sum(listSegments(points).map(([from, to]) => getDistance(from, to)));
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Rotates about `center` by `angle` radians. */
export function rotatePoint(point: Point, angle: number, center = ORIGIN): Point {
  const [x, y] = [point.x - center.x, point.y - center.y];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}

export function getDistanceToPolyline(point: Point, polyline: Point[]): number {
  const distances = listSegments(polyline).map(([from, to]) => {
    const product = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
    const fraction = clamp(product / getDistance(from, to) ** 2 || 0, 0, 1);
    return getDistance(point, interpolatePoint(from, to, fraction));
  });
  return Math.min(...distances);
}

/** Returns points at equal distances along `points`, so that the drawing speed has no weight. */
export function resamplePolyline(points: Point[], segmentCount: number): Point[] {
  const spacing = getLength(points) / segmentCount;
  const resampled = points.slice(0, 1);
  let startLength = 0;
  for (const [from, to] of listSegments(points)) {
    const length = getDistance(from, to);
    while (resampled.length < segmentCount && resampled.length * spacing < startLength + length) {
      resampled.push(
        interpolatePoint(from, to, (resampled.length * spacing - startLength) / length),
      );
    }
    startLength += length;
  }
  return [...resampled, ...points.slice(-1)];
}

/** Drops the part of the last quarter that runs past the first point. */
export function trimOvershoot(points: Point[]): Point[] {
  const [first = ORIGIN] = points;
  const indexes = range(Math.floor(points.length * 0.75), points.length);
  const endIndex = minBy(indexes, (index) => getDistance(first, points[index] ?? first));
  return points.slice(0, (endIndex ?? points.length) + 1);
}
