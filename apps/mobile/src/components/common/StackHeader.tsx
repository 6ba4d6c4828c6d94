import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { createStyles, LARGE_FONT_SCALE, spacing } from '@/theme';

import { CloseDetailContext } from './closeDetailContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  subtitleLeading?: ReactNode;
  leading?: ReactNode;
  /** False in a detail pane, which sits beside its list and has nowhere to go back to. */
  hasBackButton?: boolean;
  /** Controls shown after the title. */
  children?: ReactNode;
}

/** The bar of a screen that is pushed over the tabs. */
export function StackHeader({
  title,
  subtitle,
  subtitleLeading,
  leading,
  hasBackButton = true,
  children,
}: StackHeaderProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const navigation = useNavigation();
  const goBack = use(CloseDetailContext) ?? (() => navigation.goBack());
  return (
    <View style={[styles.header, !hasBackButton && styles.paneHeader]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={formatMessage({ id: 'common.back', defaultMessage: 'Back' })}
          onPress={goBack}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={hasLargeText ? 2 : 1}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle && (
          <View style={styles.subtitleLine}>
            {subtitleLeading}
            <Text
              style={styles.titles}
              variant="detail"
              color="mutedText"
              numberOfLines={subtitleLeading ? 2 : 1}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  paneHeader: { gap: spacing.gap, paddingStart: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
