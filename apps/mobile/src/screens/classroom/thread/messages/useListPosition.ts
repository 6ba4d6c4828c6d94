import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ThreadRow } from './threadRows';

const END_THRESHOLD = 120;

/** Opens the list at its first unread message, and follows what the user sends. */
export function useListPosition(rows: ThreadRow[], newestQueueSequence: number) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [position, setPosition] = useState<'loading' | 'end' | 'history'>('loading');
  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });

  const followedSequence = useRef(newestQueueSequence);
  useEffect(() => {
    if (newestQueueSequence <= followedSequence.current) return;
    followedSequence.current = newestQueueSequence;
    scrollToEnd();
  }, [newestQueueSequence]);

  function onLoad() {
    const index = rows.findIndex(({ type }) => type === 'unreadDivider');
    const isDividerHidden = index >= 0 && index < (listRef.current?.getFirstVisibleIndex() ?? 0);
    setPosition(isDividerHidden ? 'history' : 'end');
    if (isDividerHidden) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (position === 'loading') return;
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setPosition(distanceToEnd < END_THRESHOLD ? 'end' : 'history');
  }

  return { listRef, position, scrollToEnd, onLoad, onScroll };
}
