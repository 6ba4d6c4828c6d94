'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp } from 'react-native-reanimated';

import { MAX_PRESSURE, type Stroke } from '@/database/schema/annotations';
import { getDistance, type Point, type Rect } from '@/screens/reader/viewport/geometry';

/** The pen's width at no pressure and at full pressure, relative to `Stroke.width`. */
const MIN_WIDTH_RATIO = 0.45;
const MAX_WIDTH_RATIO = 1.55;
/** The outline is split, with round caps, where the direction changes by more than 60°. */
const CORNER_COSINE = 0.5;
const CAP_SEGMENT_COUNT = 8;

export interface Sample extends Point {
  pressure: number;
}

export type StrokeStyle = Omit<Stroke, 'points'>;

export type Disc = Point & { radius: number };

export function encodeSamples(samples: Sample[]): number[] {
  return samples.flatMap(({ x, y, pressure }, index) => {
    const previous = samples[index - 1] ?? { x: 0, y: 0, pressure: 0 };
    return [x - previous.x, y - previous.y, pressure - previous.pressure];
  });
}

export function decodeSamples(points: number[]): Sample[] {
  const samples: Sample[] = [];
  let sample = { x: 0, y: 0, pressure: 0 };
  for (let index = 0; index < points.length; index += 3) {
    sample = {
      x: sample.x + (points[index] ?? 0),
      y: sample.y + (points[index + 1] ?? 0),
      pressure: sample.pressure + (points[index + 2] ?? 0),
    };
    samples.push(sample);
  }
  return samples;
}

function getRadius({ kind, width }: StrokeStyle, pressure: number): number {
  if (kind === 'highlighter') return width / 2;
  const fraction = clamp(pressure / MAX_PRESSURE, 0, 1);
  return (width / 2) * (MIN_WIDTH_RATIO + (MAX_WIDTH_RATIO - MIN_WIDTH_RATIO) * fraction);
}

function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  if (distance === 0) return { x: 1, y: 0 };
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/**
 * Moves each inner sample towards its neighbours by at most half a width, which removes sensor
 * jitter and keeps the shape. The ends do not move, so the ink never lags behind the tip.
 */
function smoothSamples(style: StrokeStyle, samples: Sample[]): Disc[] {
  return samples.map((sample, index) => {
    const radius = getRadius(style, sample.pressure);
    const previous = samples[index - 1];
    const next = samples[index + 1];
    if (!previous || !next) return { x: sample.x, y: sample.y, radius };
    const shiftX = (previous.x + next.x - 2 * sample.x) / 4;
    const shiftY = (previous.y + next.y - 2 * sample.y) / 4;
    const weight = Math.min(1, style.width / 2 / Math.hypot(shiftX, shiftY));
    return { x: sample.x + shiftX * weight, y: sample.y + shiftY * weight, radius };
  });
}

function splitAtCorners(discs: Disc[]): Disc[][] {
  const runs: Disc[][] = [];
  let startIndex = 0;
  discs.forEach((disc, index) => {
    const previous = discs[index - 1];
    const next = discs[index + 1];
    if (!previous || !next) return;
    const incoming = getDirection(previous, disc);
    const outgoing = getDirection(disc, next);
    if (incoming.x * outgoing.x + incoming.y * outgoing.y >= CORNER_COSINE) return;
    runs.push(discs.slice(startIndex, index + 1));
    startIndex = index;
  });
  return [...runs, discs.slice(startIndex)];
}

function getRimPoint({ x, y, radius }: Disc, angle: number): Point {
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}

/** Returns the left edge of `run` followed by the cap at its end. */
function createHalfOutline(run: Disc[], dotAngle: number): Point[] {
  const outline: Point[] = [];
  run.forEach((disc, index) => {
    const previous = run[index - 1] ?? disc;
    const next = run[index + 1] ?? disc;
    const angle = run.length > 1 ? Math.atan2(next.y - previous.y, next.x - previous.x) : dotAngle;
    const stepCount = index === run.length - 1 ? CAP_SEGMENT_COUNT : 0;
    for (let step = 0; step <= stepCount; step += 1) {
      outline.push(getRimPoint(disc, angle + Math.PI * (step / CAP_SEGMENT_COUNT - 0.5)));
    }
  });
  return outline;
}

/** Returns the smooth parts of a stroke. Each starts at the corner where the previous one ends. */
export function createStrokeRuns(style: StrokeStyle, samples: Sample[]): Disc[][] {
  return splitAtCorners(smoothSamples(style, samples));
}

/** Returns closed polygons of one orientation, so that a non-zero fill covers their union once. */
export function createStrokeOutlines(style: StrokeStyle, samples: Sample[]): Point[][] {
  return createStrokeRuns(style, samples).map((run) => [
    ...createHalfOutline(run, 0),
    ...createHalfOutline([...run].reverse(), Math.PI),
  ]);
}

export function getSampleBounds(samples: Point[], padding: number): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of samples) {
    left = Math.min(left, x - padding);
    top = Math.min(top, y - padding);
    right = Math.max(right, x + padding);
    bottom = Math.max(bottom, y + padding);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
