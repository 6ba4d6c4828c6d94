import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ThreadRow } from './threadRows';

const END_THRESHOLD = 120;

function getPosition(distanceToEnd: number) {
  return distanceToEnd < END_THRESHOLD ? 'end' : 'history';
}

/** Returns how much content is below the window when it is scrolled to `offset`. */
function getDistanceToEnd(list: FlashListRef<ThreadRow>, offset: number): number {
  return list.getChildContainerDimensions().height - offset - list.getWindowSize().height;
}

/** Opens the list at its first unread message, and follows what the user sends. */
export function useListPosition(rows: ThreadRow[], newestQueueSequence: number) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [position, setPosition] = useState<'loading' | 'end' | 'history'>('loading');
  const [dividerIndex] = useState(() => rows.findIndex(({ type }) => type === 'unreadDivider'));
  const initialScrollIndex = dividerIndex < 0 ? undefined : dividerIndex;
  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });

  const followedSequence = useRef(newestQueueSequence);
  useEffect(() => {
    if (newestQueueSequence <= followedSequence.current) return;
    followedSequence.current = newestQueueSequence;
    scrollToEnd();
  }, [newestQueueSequence]);

  function onLoad() {
    const list = listRef.current;
    const divider = initialScrollIndex === undefined ? null : list?.getLayout(initialScrollIndex);
    setPosition(list && divider ? getPosition(getDistanceToEnd(list, divider.y)) : 'end');
  }

  // A resize can bring the end into view without a scroll event.
  function onCommitLayoutEffect() {
    const list = listRef.current;
    if (position !== 'history' || !list) return;
    setPosition(getPosition(getDistanceToEnd(list, list.getAbsoluteLastScrollOffset())));
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (position === 'loading') return;
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setPosition(getPosition(contentSize.height - contentOffset.y - layoutMeasurement.height));
  }

  return {
    position,
    scrollToEnd,
    listProps: { ref: listRef, initialScrollIndex, onLoad, onScroll, onCommitLayoutEffect },
  };
}
