import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Swaps the colours, for a badge that sits on the primary colour. */
  isInverted?: boolean;
}

export function CountBadge({ count, isInverted = false }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isInverted && styles.invertedBadge]}>
      <Text
        variant="captionStrong"
        color={isInverted ? 'primary' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  invertedBadge: { backgroundColor: colors.onPrimary },
}));
