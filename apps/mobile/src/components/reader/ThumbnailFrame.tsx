import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PageSize } from '@/database/schema/library';
import { coverColors, createStyles, radii } from '@/theme';

const RING_WIDTH = 2;
const BORDER_WIDTH = 1;
/** What the frame adds to the width and the height of its page. */
export const THUMBNAIL_FRAME_SIZE = 2 * (RING_WIDTH + BORDER_WIDTH);

/** Returns the largest size within `bounds` that has the page's shape. */
export function fitThumbnail(page: PageSize, bounds: PageSize): PageSize {
  const scale = Math.min(bounds.width / page.width, bounds.height / page.height);
  return { width: page.width * scale, height: page.height * scale };
}

interface ThumbnailFrameProps {
  size: PageSize;
  isHighlighted: boolean;
  children: ReactNode;
}

export function ThumbnailFrame({ size, isHighlighted, children }: ThumbnailFrameProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, isHighlighted && styles.highlightedRing]}>
      <View style={styles.border}>
        <View style={[styles.page, size]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    borderRadius: radii.sm + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  highlightedRing: { borderColor: colors.primary },
  border: {
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: coverColors.paper },
}));
