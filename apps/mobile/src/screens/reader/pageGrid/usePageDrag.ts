import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { getCellIndex, type PageGridLayout } from '@/components/reader/pageGridLayout';

export const DRAG_DELAY_MS = 350;
/** The list scrolls while the pointer is within this distance of its top or bottom edge. */
const SCROLL_EDGE_SIZE = 48;
const SCROLL_STEP = 14;
const SCROLL_INTERVAL_MS = 16;

interface PageDragOptions {
  isEnabled: boolean;
  pageIds: string[];
  layout: PageGridLayout;
  listHeight: number;
  scrollToOffset: (offset: number) => void;
  onDrop: (move: { pageId: string; pageIndex: number }) => void;
}

/** Holding a page lifts it. The gesture belongs to the whole list, because its cells are recycled. */
export function usePageDrag(options: PageDragOptions) {
  const { isEnabled, pageIds, layout, listHeight, scrollToOffset, onDrop } = options;
  const [draggedPageId, setDraggedPageId] = useState<string | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const scrollOffset = useSharedValue(0);
  const { width, height } = layout.pageBounds;

  function getTargetIndex({ x, y }: { x: number; y: number }): number {
    return Math.min(getCellIndex(layout, x, y + scrollOffset.get()), pageIds.length - 1);
  }

  function trackPointer({ x, y }: { x: number; y: number }): void {
    pointer.set({ x, y });
    setTargetIndex(getTargetIndex({ x, y }));
  }

  const scrollAtEdge = useEffectEvent(() => {
    const { y } = pointer.get();
    const direction = Number(y > listHeight - SCROLL_EDGE_SIZE) - Number(y < SCROLL_EDGE_SIZE);
    if (direction === 0) return;
    const contentHeight = Math.ceil(pageIds.length / layout.columnCount) * layout.cellSize.height;
    const offset = scrollOffset.get() + direction * SCROLL_STEP;
    scrollToOffset(Math.max(0, Math.min(offset, contentHeight - listHeight)));
    setTargetIndex(getTargetIndex(pointer.get()));
  });

  useEffect(() => {
    if (draggedPageId === null) return;
    const timer = setInterval(() => scrollAtEdge(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [draggedPageId]);

  const gesture = Gesture.Pan()
    .withTestId('page-drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .runOnJS(true)
    .onStart((event) => {
      trackPointer(event);
      const pageIndex = getCellIndex(layout, event.x, event.y + scrollOffset.get());
      setDraggedPageId(pageIds[pageIndex] ?? null);
    })
    .onUpdate(trackPointer)
    .onEnd((event, isSuccess) => {
      const pageIndex = getTargetIndex(event);
      if (!isSuccess || draggedPageId === null || pageIds[pageIndex] === draggedPageId) return;
      onDrop({ pageId: draggedPageId, pageIndex });
    })
    .onFinalize(() => setDraggedPageId(null));

  const liftedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - width / 2 },
      { translateY: pointer.get().y - height / 2 },
      { scale: 0.8 },
    ],
  }));

  return { gesture, draggedPageId, targetIndex, liftedStyle, scrollOffset };
}
