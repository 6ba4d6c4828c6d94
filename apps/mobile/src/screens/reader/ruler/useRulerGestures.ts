import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, makeMutable } from 'react-native-reanimated';

import type { Point, Size } from '@/screens/reader/viewport/geometry';

import { getDraggedAngle, RULER_THICKNESS, type RulerPose } from './rulerGeometry';
import type { RulerState } from './rulerState';

/** @worklet */
type GetDraggedPose = (startPose: RulerPose, offset: Point) => RulerPose;

/** The centre stays inside the viewport, so the ruler can always be reached. */
export function movePose(pose: RulerPose, offset: Point, viewport: Size): RulerPose {
  'worklet';
  const margin = RULER_THICKNESS / 2;
  return {
    ...pose,
    x: clamp(pose.x + offset.x, margin, viewport.width - margin),
    y: clamp(pose.y + offset.y, margin, viewport.height - margin),
  };
}

/** It uses window coordinates, because the view under the pointer moves and rotates. */
function createDragGesture(pose: RulerState['pose'], getDraggedPose: GetDraggedPose) {
  const dragStart = makeMutable<(Point & { pose: RulerPose | null }) | null>(null);
  return Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      dragStart.set({ x: absoluteX, y: absoluteY, pose: pose.get() });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const start = dragStart.get();
      if (!start?.pose || !pose.get()) return;
      pose.set(getDraggedPose(start.pose, { x: absoluteX - start.x, y: absoluteY - start.y }));
    });
}

/** `handleRadius` is the distance from the ruler's centre to each rotation handle. */
export function useRulerGestures(pose: RulerState['pose'], viewport: Size, handleRadius: number) {
  return useMemo(() => {
    const createRotation = (radius: number) =>
      createDragGesture(pose, (startPose, offset) => {
        'worklet';
        return { ...startPose, angle: getDraggedAngle(startPose, radius, offset) };
      });
    return {
      move: createDragGesture(pose, (startPose, offset) => {
        'worklet';
        return movePose(startPose, offset, viewport);
      }),
      rotateLeftEnd: createRotation(-handleRadius),
      rotateRightEnd: createRotation(handleRadius),
    };
  }, [pose, viewport, handleRadius]);
}
