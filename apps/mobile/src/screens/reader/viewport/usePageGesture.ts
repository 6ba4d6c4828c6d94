import { useMemo } from 'react';
import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAccount } from '@/hooks/common/useAccount';
import { useToolSettings } from '@/hooks/reader/useToolSettings';
import { getIntl } from '@/i18n/intl';
import {
  isFingerDrawingOn,
  type ToolSettingsStore,
} from '@/services/reader/toolSettings/toolSettings';
import { showToast } from '@/stores/common/overlayStore';

import {
  findTargetAt,
  getDragHandler,
  isPointOnPaper,
  runPointerActions,
  type GestureContext,
} from './pointerActions';
import {
  createPointerTracker,
  endGesture,
  trackPointerCancel,
  trackPointerDown,
  trackPointerMove,
  trackPointerUp,
  type PointerTracker,
} from './pointerTracker';

const STYLUS = PointerType.STYLUS;

function recordStylus(toolSettings: ToolSettingsStore): void {
  if (toolSettings.getState().hasSeenStylus) return;
  toolSettings.setState({ hasSeenStylus: true });
  showToast({
    message: getIntl().formatMessage({
      id: 'reader.tools.stylusFound',
      defaultMessage: 'Stylus found. Fingers now turn pages and zoom.',
    }),
  });
}

function toPointerInput({ changedTouches }: GestureTouchEvent) {
  'worklet';
  return { pointers: changedTouches, timeMs: Date.now() };
}

/**
 * One recogniser reports every pointer, so drawing, swiping and pinching never compete. It is a
 * Pan because only that carries a stylus's pressure; positions come from its touch events,
 * because its own position is the average of the stylus and a resting palm.
 */
function createPageGesture(
  context: GestureContext,
  tracker: SharedValue<PointerTracker>,
  canFingerDraw: boolean,
  onStylusDown: () => void,
  onPointerChange: (isDown: boolean) => void,
) {
  return Gesture.Pan()
    .minDistance(0)
    .onTouchesDown((event) => {
      'worklet';
      scheduleOnRN(onPointerChange, true);
      const isStylus = event.pointerType === STYLUS;
      if (isStylus) scheduleOnRN(onStylusDown);
      // A finger beside the page navigates; a stylus may start its stroke there.
      const isDrawingFinger =
        canFingerDraw && event.changedTouches.every((touch) => isPointOnPaper(context, touch));
      const canDraw = !!context.handlers[context.tool].drag && (isStylus || isDrawingFinger);
      const [touch] = event.changedTouches;
      const target = touch && findTargetAt(context, touch);
      const input = { ...toPointerInput(event), isStylus, canDraw, target };
      runPointerActions(context, tracker.get(), trackPointerDown(tracker.get(), input));
    })
    .onTouchesMove((event) => {
      'worklet';
      runPointerActions(
        context,
        tracker.get(),
        trackPointerMove(tracker.get(), toPointerInput(event)),
      );
    })
    .onTouchesUp((event) => {
      'worklet';
      runPointerActions(
        context,
        tracker.get(),
        trackPointerUp(tracker.get(), toPointerInput(event)),
      );
    })
    .onTouchesCancelled((event) => {
      'worklet';
      runPointerActions(
        context,
        tracker.get(),
        trackPointerCancel(tracker.get(), toPointerInput(event)),
      );
    })
    .onBegin((event) => {
      'worklet';
      getDragHandler(context)?.setPressure?.(event.stylusData?.pressure);
    })
    .onUpdate((event) => {
      'worklet';
      getDragHandler(context)?.setPressure?.(event.stylusData?.pressure);
    })
    .onFinalize(({ velocityX, velocityY }) => {
      'worklet';
      const velocity = tracker.get().isPinching ? undefined : { x: velocityX, y: velocityY };
      runPointerActions(context, tracker.get(), endGesture(tracker.get(), Date.now()), velocity);
      scheduleOnRN(onPointerChange, false);
    });
}

/** `context` is `null` while the current page's size is unknown. */
export function usePageGesture(
  context: GestureContext | null,
  onPointerChange: (isDown: boolean) => void,
) {
  const tracker = useSharedValue(createPointerTracker());
  const { toolSettings } = useAccount();
  const canFingerDraw = useToolSettings(isFingerDrawingOn);
  return useMemo(() => {
    if (!context) return Gesture.Pan();
    return createPageGesture(
      context,
      tracker,
      canFingerDraw,
      () => recordStylus(toolSettings),
      onPointerChange,
    );
  }, [context, tracker, canFingerDraw, toolSettings, onPointerChange]);
}
