import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { FitMode } from '@/services/reader/toolSettings/pageViews';
import { MOTION_DURATION_MS } from '@/theme';

import { createZoom, getSpreadZoom, MIN_SCALE, type Zoom } from './geometry';
import { getSpreadIndex } from './spreads';
import type { StoredPageView } from './usePageView';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export type Camera = ReturnType<typeof useAnimatedCamera>;

/** `position` is a spread index, fractional in a swipe. Every function is a worklet. */
function useAnimatedCamera(
  initialZoom: Zoom,
  mode: FitMode,
  selectPage: (pageIndex: number) => void,
  settleZoom: (zoom: Zoom) => void,
) {
  const position = useSharedValue(initialZoom.spreadIndex);
  const zoom = useSharedValue(initialZoom);
  return useMemo(() => {
    const animateZoom = (target: Zoom) => {
      'worklet';
      zoom.set(getSpreadZoom(zoom.get(), target.spreadIndex));
      zoom.set(
        withTiming(target, TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(settleZoom, target);
        }),
      );
    };
    const jumpTo = (target: Zoom) => {
      'worklet';
      position.set(target.spreadIndex);
      zoom.set(target);
      scheduleOnRN(settleZoom, target);
    };
    const showPage = (pageIndex: number) => {
      'worklet';
      const spreadIndex = getSpreadIndex(pageIndex, mode);
      const distance = Math.abs(spreadIndex - position.get());
      if (distance === 0) return;
      // Only adjacent spreads are mounted, and a zoomed one would overlap its neighbour.
      if (distance < 2 && zoom.get().scale === MIN_SCALE) {
        position.set(withTiming(spreadIndex, TIMING));
      } else {
        const shownZoom = getSpreadZoom(zoom.get(), Math.round(position.get()));
        jumpTo({ ...shownZoom, spreadIndex, centerY: 0 });
      }
    };
    const touchPage = (pageIndex: number) => {
      'worklet';
      scheduleOnRN(selectPage, pageIndex);
    };
    /** Completes a swipe. */
    const turnPage = (pageIndex: number) => {
      'worklet';
      const spreadIndex = getSpreadIndex(pageIndex, mode);
      position.set(withTiming(spreadIndex, TIMING));
      if (spreadIndex !== zoom.get().spreadIndex) scheduleOnRN(settleZoom, zoom.get());
      scheduleOnRN(selectPage, pageIndex);
    };
    return { mode, position, zoom, animateZoom, jumpTo, showPage, touchPage, turnPage };
  }, [mode, position, zoom, selectPage, settleZoom]);
}

/**
 * The page and zoom that the viewport shows. `camera` changes on the UI thread in every frame of a
 * gesture; `pageIndex` and `settledZoom` change once at its end. `onSelectPage` runs before the
 * page renders, so its database write is queued ahead of the new page's reads.
 */
export function useCamera(
  initialPageIndex: number,
  onSelectPage: (pageIndex: number) => unknown,
  view: StoredPageView,
) {
  const { mode } = view;
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const spreadIndex = getSpreadIndex(pageIndex, mode);
  const [lastZoom, setLastZoom] = useState(() => createZoom(spreadIndex, view.initialScale));
  const settledZoom = useMemo(() => getSpreadZoom(lastZoom, spreadIndex), [lastZoom, spreadIndex]);
  const { scale } = settledZoom;

  const selectPage = useCallback(
    (targetIndex: number) => {
      onSelectPage(targetIndex);
      setPageIndex(targetIndex);
    },
    [onSelectPage],
  );
  const settleZoom = useCallback(
    (zoom: Zoom) => setLastZoom((current) => (isEqual(current, zoom) ? current : zoom)),
    [],
  );
  const camera = useAnimatedCamera(lastZoom, mode, selectPage, settleZoom);

  const goToPage = useCallback(
    (targetIndex: number) => {
      selectPage(targetIndex);
      scheduleOnUI(camera.showPage, targetIndex);
    },
    [camera, selectPage],
  );

  // A page has another spread index once pages are paired or no longer paired.
  const isPaired = mode === 'twoPages';
  const resetCamera = useEffectEvent(() =>
    scheduleOnUI(camera.jumpTo, createZoom(spreadIndex, scale)),
  );
  useLayoutEffect(() => resetCamera(), [isPaired]);

  const saveScale = useEffectEvent(view.saveScale);
  useEffect(() => saveScale(scale), [scale]);

  function setScale(targetScale: number): void {
    const isWholePageShown = scale === MIN_SCALE && mode !== 'fitWidth';
    const center = isWholePageShown && { centerX: 0.5, centerY: 0.5 };
    scheduleOnUI(camera.animateZoom, { ...settledZoom, ...center, scale: targetScale });
  }

  function setMode(targetMode: FitMode): void {
    const zoom = createZoom(getSpreadIndex(pageIndex, targetMode));
    view.setMode(targetMode);
    setLastZoom(zoom);
    scheduleOnUI(camera.jumpTo, zoom);
  }

  /** Shows the current page under its new index, without a slide and at the same position. */
  function reindexPage(targetIndex: number): void {
    const zoom = { ...settledZoom, spreadIndex: getSpreadIndex(targetIndex, mode) };
    selectPage(targetIndex);
    setLastZoom(zoom);
    scheduleOnUI(camera.jumpTo, zoom);
  }

  return { camera, pageIndex, settledZoom, goToPage, reindexPage, setScale, setMode };
}
