import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/common/useLayout';
import { LARGE_FONT_SCALE, spacing } from '@/theme';

import { Text } from './Text';
import { UpdateBanner } from './UpdateBanner';

interface TabHeaderProps {
  title: string;
  overline?: string;
  horizontalPadding?: number;
  /** Controls shown after the title. */
  children?: ReactNode;
}

/** The large title of one of the five tabs. */
export function TabHeader({ title, overline, horizontalPadding, children }: TabHeaderProps) {
  const { isCompact, screenPadding } = useLayout();
  const padding = {
    paddingHorizontal: horizontalPadding ?? screenPadding,
    paddingTop: isCompact ? spacing.md : spacing.lg,
  };
  return (
    <>
      <View style={[styles.header, padding]}>
        <View style={styles.titles}>
          {overline && (
            <Text variant="detail" color="mutedText">
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
      <UpdateBanner horizontalMargin={padding.paddingHorizontal} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, minHeight: 48, justifyContent: 'center' },
});
