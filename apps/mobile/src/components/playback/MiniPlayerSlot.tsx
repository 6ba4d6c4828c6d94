import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CurrentAccountContext } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { removeMiniPlayerSlot, setMiniPlayerSlot } from '../../stores/miniPlayerStore';
import { MAX_FONT_SCALE, spacing } from '../../theme';

const BASE_HEIGHT = 60;

interface MiniPlayerSlotProps {
  horizontalMargin?: number;
}

/** Reserves room while a track is open. `MiniPlayer` covers the slot of the focused screen. */
export function MiniPlayerSlot(props: MiniPlayerSlotProps) {
  return use(CurrentAccountContext) && <AccountSlot {...props} />;
}

function AccountSlot(props: MiniPlayerSlotProps) {
  return usePlayback((state) => state.track !== null) && <ReservedSpace {...props} />;
}

function ReservedSpace({ horizontalMargin = spacing.md }: MiniPlayerSlotProps) {
  const slotId = useId();
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  // A change of the window or of its insets moves the slot, so both have to render it again.
  const { fontScale } = useWindowDimensions();
  useSafeAreaInsets();

  function reportFrame(): void {
    if (!isFocused) return;
    viewRef.current?.measure((_left, _top, width, height, x, y) => {
      if (viewRef.current && width > 0) setMiniPlayerSlot(slotId, { x, y, width, height });
    });
  }

  // `onLayout` misses the movement of an ancestor, so every render measures too.
  useEffect(reportFrame);
  useEffect(() => () => removeMiniPlayerSlot(slotId), [slotId, isFocused]);

  const height = BASE_HEIGHT * Math.max(1, Math.min(fontScale, MAX_FONT_SCALE) * 0.8);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={{ height, marginHorizontal: horizontalMargin, marginVertical: spacing.sm }}
      onLayout={reportFrame}
    />
  );
}
