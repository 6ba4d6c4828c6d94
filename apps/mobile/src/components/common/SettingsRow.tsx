import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron; `null` shows nothing. */
  trailing?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  trailing,
  ...touchableProps
}: SettingsRowProps) {
  const { hasLargeText } = useLayout();
  const hasChevron = trailing === undefined && !!touchableProps.onPress && !isDestructive;
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      <View style={styles.texts}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {value && hasLargeText && <Text color="mutedText">{value}</Text>}
        {description && (
          <Text variant="detail" color="mutedText">
            {description}
          </Text>
        )}
      </View>
      {value && !hasLargeText && (
        <Text color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="mutedText" /> : trailing}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
