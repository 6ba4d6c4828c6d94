import { useCallback, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme';

import { getPageZoom, type Zoom } from './geometry';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export type Camera = ReturnType<typeof useCamera>['camera'];

/**
 * The page and zoom that the viewport shows. `camera` changes on the UI thread in every frame of a
 * gesture; `pageIndex` and `settledZoom` change once at its end. `onSelectPage` runs before the
 * page renders, so its database write is queued ahead of the new page's reads.
 */
export function useCamera(initialPageIndex: number, onSelectPage: (pageIndex: number) => unknown) {
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [lastZoom, setLastZoom] = useState<Zoom | null>(null);
  const position = useSharedValue(initialPageIndex);
  const zoom = useSharedValue(getPageZoom(null, initialPageIndex));

  const selectPage = useCallback(
    (targetIndex: number) => {
      onSelectPage(targetIndex);
      setPageIndex(targetIndex);
      setLastZoom((current) => (current?.pageIndex === targetIndex ? current : null));
    },
    [onSelectPage],
  );

  const camera = useMemo(() => {
    const animateZoom = (target: Zoom) => {
      'worklet';
      zoom.set(getPageZoom(zoom.get(), target.pageIndex));
      zoom.set(
        withTiming(target, TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setLastZoom, target);
        }),
      );
    };
    const showPage = (targetIndex: number) => {
      'worklet';
      // Only adjacent pages are mounted, so a longer jump has nothing to slide past.
      const isAdjacent = Math.abs(targetIndex - position.get()) < 2;
      position.set(isAdjacent ? withTiming(targetIndex, TIMING) : targetIndex);
      const zoomedIndex = zoom.get().pageIndex;
      if (zoomedIndex === targetIndex || zoom.get().scale === 1) return;
      animateZoom(getPageZoom(null, zoomedIndex));
    };
    const turnPage = (targetIndex: number) => {
      'worklet';
      showPage(targetIndex);
      scheduleOnRN(selectPage, targetIndex);
    };
    return { position, zoom, animateZoom, showPage, turnPage };
  }, [position, zoom, selectPage]);

  const goToPage = useCallback(
    (targetIndex: number) => {
      selectPage(targetIndex);
      scheduleOnUI(camera.showPage, targetIndex);
    },
    [camera, selectPage],
  );

  const settledZoom = useMemo(() => getPageZoom(lastZoom, pageIndex), [lastZoom, pageIndex]);
  const setScale = (scale: number) => scheduleOnUI(camera.animateZoom, { ...settledZoom, scale });
  return { camera, pageIndex, settledZoom, goToPage, setScale };
}
