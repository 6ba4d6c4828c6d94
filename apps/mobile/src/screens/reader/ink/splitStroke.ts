import type { Stroke } from '@/database/schema/annotations';
import { getDistance, type Point } from '@/screens/reader/viewport/geometry';

import { decodeSamples, encodeSamples, type Sample } from './strokeGeometry';
import { getDistanceToSegment, createSegmentFilter, listSegments } from './strokeHitTest';

/** A cut is accurate to the eraser's reach divided by this. */
const STEPS_PER_REACH = 8;

function interpolateSample(from: Sample, to: Sample, fraction: number): Sample {
  return {
    x: Math.round(from.x + (to.x - from.x) * fraction),
    y: Math.round(from.y + (to.y - from.y) * fraction),
    pressure: Math.round(from.pressure + (to.pressure - from.pressure) * fraction),
  };
}

/** Returns the runs of `samples` outside the erased area, with a new sample at each cut. */
function listRemainingRuns(samples: Sample[], step: number, isErased: (point: Point) => boolean) {
  const runs: Sample[][] = [];
  let run: Sample[] = [];
  let lastInterpolated: Sample | null = null;
  let isCut = false;
  for (const [from, to] of listSegments(samples)) {
    const stepCount = Math.max(1, Math.ceil(getDistance(from, to) / step));
    for (let index = 1; index <= stepCount; index += 1) {
      const sample = interpolateSample(from, to, index / stepCount);
      if (isErased(sample)) {
        isCut = true;
        runs.push(lastInterpolated ? [...run, lastInterpolated] : run);
        run = [];
        lastInterpolated = null;
      } else if (run.length === 0 || index === stepCount) {
        run.push(sample);
        lastInterpolated = null;
      } else {
        lastInterpolated = sample;
      }
    }
  }
  return isCut ? [...runs, run].filter(({ length }) => length > 1) : null;
}

/**
 * Returns a function that gives the fragments of a stroke that remain after a disc of `radius` has
 * moved along `path`, or `null` for a stroke that the disc does not touch.
 */
export function createStrokeSplitter(path: Point[], radius: number) {
  const listNearbySegments = createSegmentFilter(path, radius);
  return (stroke: Stroke): Stroke[] | null => {
    const segments = listNearbySegments(stroke);
    if (segments.length === 0) return null;
    // The round cap of a fragment extends half a width beyond its last sample.
    const reach = radius + stroke.width / 2;
    const runs = listRemainingRuns(decodeSamples(stroke.points), reach / STEPS_PER_REACH, (point) =>
      segments.some((segment) => getDistanceToSegment(point, segment) <= reach),
    );
    return runs?.map((run) => ({ ...stroke, points: encodeSamples(run) })) ?? null;
  };
}
