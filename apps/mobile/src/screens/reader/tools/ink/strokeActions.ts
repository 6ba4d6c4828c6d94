'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_PRESSURE } from '@/database/schema/annotations';
import type { LiveStroke } from '@/screens/reader/ink/strokeDrawing';
import type { Sample } from '@/screens/reader/ink/strokeGeometry';
import { projectOnGuide, type Guide } from '@/screens/reader/ruler/rulerGeometry';
import { getDistance, type Point } from '@/screens/reader/viewport/geometry';
import type { PointerSample } from '@/screens/reader/viewport/pointerTracker';

const FINGER_PRESSURE = MAX_PRESSURE / 2;
/** The weight of a new pressure reading against the previous sample's. */
const PRESSURE_RESPONSE = 0.4;
/** In page units: under half a point on a tablet at 100%. */
const MIN_SAMPLE_DISTANCE = 6;
/** A longer stroke continues as a new one, so that each stays below `LIMITS.syncRecordMaxBytes`. */
const MAX_SAMPLE_COUNT = 5000;
const HOLD_DURATION_MS = 600;
/** How far a resting pointer may drift, in points. It slips further when it lifts from a shape. */
const HOLD_MAX_DISTANCE = 5;
const SHAPE_MAX_DISTANCE = 16;

export interface ActiveStroke extends LiveStroke {
  isStylus: boolean;
  /** The pressure that the next sample moves towards. */
  targetPressure: number;
  unitsPerPoint: number;
  /** The ruler's edge, when the stroke started at it. */
  guide: Guide | null;
  /** Where the pointer may be resting. */
  holdPoint: Point;
  holdTimer?: ReturnType<typeof setTimeout>;
  /** Replaces `samples`, unless the pointer moves on. */
  shapeSamples?: Sample[];
}

export type HeldStroke = LiveStroke & Pick<ActiveStroke, 'unitsPerPoint' | 'holdPoint'>;

/** The shared values are written on the UI thread; the callbacks run on the JavaScript thread. */
export interface StrokeContext {
  activeStroke: SharedValue<ActiveStroke | null>;
  finishedStrokes: SharedValue<LiveStroke[]>;
  onFinishStroke: (stroke: LiveStroke) => void;
  onHoldStroke: (stroke: HeldStroke) => void;
}

export function getVisibleStroke(stroke: ActiveStroke): LiveStroke {
  const { pageIndex, style, samples, shapeSamples } = stroke;
  return { pageIndex, style, samples: shapeSamples ?? samples };
}

/** The shape arrives from the JavaScript thread, so the pointer may have left `holdPoint` since. */
export function showShape(
  activeStroke: StrokeContext['activeStroke'],
  holdPoint: Point,
  shapeSamples: Sample[],
): void {
  const stroke = activeStroke.get();
  if (!stroke || getDistance(stroke.holdPoint, holdPoint) > 0) return;
  stroke.shapeSamples = shapeSamples;
  activeStroke.modify();
}

/** A pointer that moves on gets its own samples back, so a pause within a stroke changes nothing. */
function trackHold(context: StrokeContext, stroke: ActiveStroke): void {
  const { pageIndex, style, samples, unitsPerPoint } = stroke;
  const holdPoint = samples.at(-1) ?? stroke.holdPoint;
  const maxDistance = stroke.shapeSamples ? SHAPE_MAX_DISTANCE : HOLD_MAX_DISTANCE;
  if (getDistance(stroke.holdPoint, holdPoint) <= maxDistance * unitsPerPoint) return;
  stroke.holdPoint = holdPoint;
  stroke.shapeSamples = undefined;
  clearTimeout(stroke.holdTimer);
  stroke.holdTimer = setTimeout(() => {
    if (context.activeStroke.get() !== stroke) return;
    scheduleOnRN(context.onHoldStroke, { pageIndex, style, samples, unitsPerPoint, holdPoint });
  }, HOLD_DURATION_MS);
}

export function startStroke(
  context: StrokeContext,
  stroke: Pick<ActiveStroke, 'pageIndex' | 'style' | 'isStylus' | 'unitsPerPoint' | 'guide'>,
  point: Point,
): void {
  const { x, y } = projectOnGuide(point, stroke.guide);
  context.activeStroke.set({
    ...stroke,
    samples: [{ x, y, pressure: FINGER_PRESSURE }],
    targetPressure: FINGER_PRESSURE,
    holdPoint: { x, y },
  });
}

/** `pressure` is between 0 and 1. It arrives with a sample, or in an event of its own. */
export function setStylusPressure({ activeStroke }: StrokeContext, pressure: number | undefined) {
  const stroke = activeStroke.get();
  // A stylus without a pressure sensor reports 0, or NaN on iOS.
  if (!stroke?.isStylus || !pressure) return;
  stroke.targetPressure = Math.round(clamp(pressure, 0, 1) * MAX_PRESSURE);
  if (stroke.samples.length > 2) return;
  for (const sample of stroke.samples) sample.pressure = stroke.targetPressure;
}

/** The stroke stays in `finishedStrokes` until its page's picture includes it, so it never blinks. */
export function finishStroke(context: StrokeContext): void {
  const stroke = context.activeStroke.get();
  if (!stroke) return;
  context.activeStroke.set(null);
  clearTimeout(stroke.holdTimer);
  const finishedStroke = getVisibleStroke(stroke);
  context.finishedStrokes.set([...context.finishedStrokes.get(), finishedStroke]);
  scheduleOnRN(context.onFinishStroke, finishedStroke);
}

function appendSample(stroke: ActiveStroke, point: Point): void {
  const lastSample = stroke.samples.at(-1);
  if (!lastSample || getDistance(lastSample, point) < MIN_SAMPLE_DISTANCE) return;
  const pressureChange = (stroke.targetPressure - lastSample.pressure) * PRESSURE_RESPONSE;
  const pressure = Math.round(lastSample.pressure + pressureChange);
  stroke.samples.push({ x: point.x, y: point.y, pressure });
}

export function extendStroke(context: StrokeContext, samples: PointerSample[]): void {
  const stroke = context.activeStroke.get();
  if (!stroke) return;
  const previousSampleCount = stroke.samples.length;
  for (const sample of samples) {
    setStylusPressure(context, sample.pressure);
    appendSample(stroke, projectOnGuide(sample, stroke.guide));
  }
  if (stroke.samples.length === previousSampleCount) return;
  if (!stroke.guide) trackHold(context, stroke);
  context.activeStroke.modify();
  if (stroke.samples.length >= MAX_SAMPLE_COUNT) {
    finishStroke(context);
    context.activeStroke.set({
      ...stroke,
      samples: stroke.samples.slice(-1),
      shapeSamples: undefined,
    });
  }
}
