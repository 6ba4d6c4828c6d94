import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/common/useLayout';
import { createStyles, radii, spacing, type ColorName } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A further line below the subtitle. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Information inside the pressable area, such as a time or a chevron. */
  trailing?: ReactNode;
  /** Controls of their own. They stay outside the pressable area so screen readers reach them. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  variant?: 'card' | 'plain';
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  footer,
  leading,
  trailing,
  leadingAction,
  trailingAction,
  variant = 'card',
  style,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const bodyStyle = [
    styles.body,
    !!leadingAction && styles.bodyAfterAction,
    hasLargeText && styles.wrappingBody,
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="mutedText" numberOfLines={hasLargeText ? 3 : 1}>
            {subtitle}
          </Text>
        )}
        {footer}
      </View>
      {trailing}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        variant === 'card' && styles.card,
        hasLargeText && styles.wrappingRow,
        style,
      ]}
    >
      {leadingAction && <View style={styles.action}>{leadingAction}</View>}
      {touchableProps.onPress ? (
        <Touchable style={bodyStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingAction && <View style={styles.action}>{trailingAction}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.lg },
  card: { backgroundColor: colors.surface },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
  bodyAfterAction: { paddingStart: 0 },
  texts: { flex: 1 },
  // Large text keeps most of the width, and whatever does not fit beside it moves below it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wrappingBody: { flexWrap: 'wrap', justifyContent: 'flex-end', minWidth: '68%' },
  wideTexts: { minWidth: '55%' },
  action: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
