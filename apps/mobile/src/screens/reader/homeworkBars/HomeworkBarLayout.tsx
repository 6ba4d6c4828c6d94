import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLayout } from '@/hooks/common/useLayout';
import { createStyles, spacing } from '@/theme';

interface HomeworkBarLayoutProps {
  title: string;
  status: string;
  leading: ReactNode;
  /** The controls at the trailing end. */
  children: ReactNode;
  onOpenDetails: () => void;
}

/** The strip under the Reader's toolbar while homework is open. */
export function HomeworkBarLayout({
  title,
  status,
  leading,
  children,
  onOpenDetails,
}: HomeworkBarLayoutProps) {
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayout();
  const isStacked = isCompact && hasLargeText;
  return (
    <View style={[styles.bar, isStacked && styles.stackedBar]}>
      {leading}
      <Touchable style={[styles.texts, isStacked && styles.stackedTexts]} onPress={onOpenDetails}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {status}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

/** Holds the bar's height while its content loads, so that the page does not move. */
export function HomeworkBarPlaceholder() {
  return <View style={useStyles().bar} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stackedBar: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  stackedTexts: { minWidth: '80%' },
  texts: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
}));
