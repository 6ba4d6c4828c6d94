'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { getDistance, type Point } from './geometry';

const TAP_MAX_DISTANCE = 10;
const TAP_MAX_DURATION_MS = 400;
const DOUBLE_TAP_MAX_DISTANCE = 40;
const DOUBLE_TAP_MAX_DELAY_MS = 350;
/** A pointer that rests on a target for this long drags the target instead of the page. */
const HOLD_MIN_DURATION_MS = 400;
/** The second finger of a pinch lands within this time of the first. */
const PINCH_MAX_DELAY_MS = 200;
const PINCH_MIN_SPREAD_CHANGE = 20;
/** A pan that starts steeper than this is vertical. */
const AXIS_LOCK_SLOPE = 1;

export interface PointerSample extends Point {
  /** Between 0 and 1. */
  pressure?: number;
}

export interface Pointer extends Point {
  id: number;
  /** Every position since the previous move event, oldest first. Added by our library patch. */
  samples?: PointerSample[];
}

interface PointerInput {
  pointers: Pointer[];
  timeMs: number;
}

/** A note, marker or other pressable object under a pointer. */
export interface PointerTarget {
  id: string;
  isControl: boolean;
  isDraggable: boolean;
}

interface PointerDownInput extends PointerInput {
  isStylus: boolean;
  /** Whether this kind of pointer draws with the selected tool. */
  canDraw: boolean;
  target?: PointerTarget;
}

export type PointerAction =
  | { type: 'startDrag'; point: Point; isStylus: boolean }
  /** Until `isConfirmed`, the pointer may still turn out to be the first finger of a pinch. */
  | { type: 'moveDrag'; samples: PointerSample[]; isConfirmed: boolean }
  | { type: 'endDrag' }
  | { type: 'cancelDrag' }
  | { type: 'pan'; from: Point; to: Point; isVertical: boolean }
  | { type: 'pinch'; from: Point; to: Point; ratio: number }
  | { type: 'release' }
  /** The navigating pointers were a palm, so the page does not turn. */
  | { type: 'cancelSwipe' }
  | { type: 'pressTarget'; id: string }
  | { type: 'dropTarget'; id: string; from: Point; to: Point }
  | { type: 'tap' | 'doubleTap'; point: Point };

/** Follows pointers by ID, so one pointer's position never enters another's stroke. */
export interface PointerTracker {
  mode: 'idle' | 'drawing' | 'navigating' | 'draggingTarget';
  /** The drawing pointer, or the navigating ones. */
  pointers: Pointer[];
  isStylus: boolean;
  /** The target on which the gesture started, until the gesture turns out to be something else. */
  target?: PointerTarget;
  startPoint: Point;
  startTimeMs: number;
  hasMoved: boolean;
  /** Decided once, so that scrolling a page does not also swipe it. */
  panAxis: 'x' | 'y' | null;
  startSpread: number;
  isPinching: boolean;
  lastTap: (Point & { timeMs: number }) | null;
}

export function createPointerTracker(): PointerTracker {
  return {
    mode: 'idle',
    pointers: [],
    isStylus: false,
    startPoint: { x: 0, y: 0 },
    startTimeMs: 0,
    hasMoved: false,
    panAxis: null,
    startSpread: 0,
    isPinching: false,
    lastTap: null,
  };
}

/** Returns the midpoint of the first two pointers and the distance between them. */
function measurePointers([first, second]: Pointer[]): Point & { spread: number } {
  if (!first || !second) return { x: first?.x ?? 0, y: first?.y ?? 0, spread: 0 };
  const spread = getDistance(first, second);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, spread };
}

function isDragConfirmed(tracker: PointerTracker, timeMs: number): boolean {
  return (
    tracker.isStylus || (tracker.hasMoved && timeMs - tracker.startTimeMs > PINCH_MAX_DELAY_MS)
  );
}

/** Ends the gesture. A stylus stroke that the system interrupts is kept; a finger may be a palm. */
export function endGesture(tracker: PointerTracker, timeMs: number): PointerAction[] {
  const { mode } = tracker;
  tracker.mode = 'idle';
  tracker.pointers = [];
  if (mode === 'navigating') return [{ type: 'release' }];
  if (mode !== 'drawing') return [];
  return [{ type: isDragConfirmed(tracker, timeMs) ? 'endDrag' : 'cancelDrag' }];
}

function startGesture(
  tracker: PointerTracker,
  pointer: Pointer,
  { isStylus, canDraw, target, timeMs }: PointerDownInput,
): PointerAction[] {
  tracker.mode = canDraw ? 'drawing' : 'navigating';
  tracker.pointers = [pointer];
  tracker.isStylus = isStylus;
  tracker.target = canDraw && !target?.isControl ? undefined : target;
  tracker.startPoint = pointer;
  tracker.startTimeMs = timeMs;
  tracker.hasMoved = false;
  tracker.panAxis = null;
  tracker.isPinching = false;
  return canDraw ? [{ type: 'startDrag', point: pointer, isStylus }] : [];
}

function addPointer(
  tracker: PointerTracker,
  pointer: Pointer,
  input: PointerDownInput,
): PointerAction[] {
  if (tracker.mode === 'idle') return startGesture(tracker, pointer, input);
  const isDrawing = tracker.mode === 'drawing';
  if (input.isStylus && input.canDraw && !tracker.isStylus) {
    return [
      { type: isDrawing ? 'cancelDrag' : 'cancelSwipe' },
      ...startGesture(tracker, pointer, input),
    ];
  }
  if (isDrawing && isDragConfirmed(tracker, input.timeMs)) return [];
  tracker.mode = 'navigating';
  tracker.target = undefined;
  tracker.hasMoved = true;
  tracker.pointers.push(pointer);
  const { spread, ...midpoint } = measurePointers(tracker.pointers);
  tracker.startSpread = spread;
  tracker.startPoint = midpoint;
  return isDrawing ? [{ type: 'cancelDrag' }] : [];
}

export function trackPointerDown(tracker: PointerTracker, input: PointerDownInput) {
  return input.pointers.flatMap((pointer) => addPointer(tracker, pointer, input));
}

function getPanAxis(start: Point, point: Point): PointerTracker['panAxis'] {
  if (getDistance(start, point) <= TAP_MAX_DISTANCE) return null;
  return Math.abs(point.y - start.y) > AXIS_LOCK_SLOPE * Math.abs(point.x - start.x) ? 'y' : 'x';
}

/** Decides, when the pointer first leaves the tap distance, whether it drags its target. */
function startMoving(tracker: PointerTracker, timeMs: number): void {
  tracker.hasMoved = true;
  const isHeld = timeMs - tracker.startTimeMs >= HOLD_MIN_DURATION_MS;
  if (tracker.mode === 'navigating' && tracker.target?.isDraggable && isHeld) {
    tracker.mode = 'draggingTarget';
  } else {
    tracker.target = undefined;
  }
}

export function trackPointerMove(tracker: PointerTracker, input: PointerInput): PointerAction[] {
  const from = measurePointers(tracker.pointers);
  tracker.pointers = tracker.pointers.map(
    (pointer) => input.pointers.find(({ id }) => id === pointer.id) ?? pointer,
  );
  const to = measurePointers(tracker.pointers);
  if (getDistance(from, to) === 0 && from.spread === to.spread) return [];
  if (!tracker.hasMoved && getDistance(tracker.startPoint, to) > TAP_MAX_DISTANCE) {
    startMoving(tracker, input.timeMs);
  }

  if (tracker.mode === 'draggingTarget') return [];
  if (tracker.mode === 'drawing') {
    const isConfirmed = isDragConfirmed(tracker, input.timeMs);
    const samples = tracker.pointers[0]?.samples ?? [to];
    return [{ type: 'moveDrag', samples, isConfirmed }];
  }
  if (from.spread > 0 && Math.abs(to.spread - tracker.startSpread) > PINCH_MIN_SPREAD_CHANGE) {
    tracker.isPinching = true;
  }
  if (tracker.isPinching) {
    return [{ type: 'pinch', from, to, ratio: from.spread > 0 ? to.spread / from.spread : 1 }];
  }
  if (!tracker.hasMoved) return [];
  tracker.panAxis ??= getPanAxis(tracker.startPoint, to);
  return [{ type: 'pan', from, to, isVertical: tracker.panAxis !== 'x' }];
}

function trackTap(tracker: PointerTracker, timeMs: number): PointerAction {
  const { lastTap, startPoint: point } = tracker;
  const isDoubleTap =
    lastTap !== null &&
    tracker.startTimeMs - lastTap.timeMs < DOUBLE_TAP_MAX_DELAY_MS &&
    getDistance(lastTap, point) < DOUBLE_TAP_MAX_DISTANCE;
  tracker.lastTap = isDoubleTap ? null : { x: point.x, y: point.y, timeMs };
  return { type: isDoubleTap ? 'doubleTap' : 'tap', point };
}

function removePointers(tracker: PointerTracker, input: PointerInput): void {
  tracker.pointers = tracker.pointers.filter(
    (pointer) => !input.pointers.some(({ id }) => id === pointer.id),
  );
}

/** iOS cancels a rejected palm on its own, while the other pointers stay down. */
export function trackPointerCancel(tracker: PointerTracker, input: PointerInput): PointerAction[] {
  removePointers(tracker, input);
  return tracker.pointers.length > 0 ? [] : endGesture(tracker, input.timeMs);
}

function releaseTarget(tracker: PointerTracker, id: string, to: Point): PointerAction[] {
  const { mode, startPoint } = tracker;
  tracker.mode = 'idle';
  if (mode === 'draggingTarget') return [{ type: 'dropTarget', id, from: startPoint, to }];
  const press = { type: 'pressTarget', id } as const;
  return mode === 'drawing' ? [{ type: 'cancelDrag' }, press] : [press];
}

/** A pan stays in `navigating` mode until `endGesture`, whose event carries the velocity. */
export function trackPointerUp(tracker: PointerTracker, input: PointerInput): PointerAction[] {
  const [lastPointer] = tracker.pointers;
  removePointers(tracker, input);
  if (tracker.pointers.length > 0 || !lastPointer) return [];
  if (tracker.target) return releaseTarget(tracker, tracker.target.id, lastPointer);
  const isDrawing = tracker.mode === 'drawing';
  const isTap = !tracker.hasMoved && input.timeMs - tracker.startTimeMs < TAP_MAX_DURATION_MS;
  if (!isDrawing && !isTap) return [];
  tracker.mode = 'idle';
  return [isDrawing ? { type: 'endDrag' } : trackTap(tracker, input.timeMs)];
}
