import { use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CurrentAccountContext } from '@/hooks/common/useAccount';
import { useFrameReport } from '@/hooks/common/useFrameReport';
import { usePlayback } from '@/hooks/media/usePlayback';
import { removeMiniPlayerSlot, setMiniPlayerSlot } from '@/stores/common/miniPlayerStore';
import { MAX_FONT_SCALE, spacing } from '@/theme';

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
  const frameProps = useFrameReport(setMiniPlayerSlot, removeMiniPlayerSlot);
  const { fontScale } = useWindowDimensions();
  const height = BASE_HEIGHT * Math.max(1, Math.min(fontScale, MAX_FONT_SCALE) * 0.8);
  return (
    <View
      {...frameProps}
      style={{ height, marginHorizontal: horizontalMargin, marginVertical: spacing.sm }}
    />
  );
}
