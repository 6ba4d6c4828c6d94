import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, LARGE_FONT_SCALE, radii, spacing } from '@/theme';

/** A filled shape, which no name can imitate. It precedes the name, so that no name hides it. */
export function TeacherBadge() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View testID="teacherBadge" style={styles.badge}>
      <Icon name="school" size={12} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {formatMessage({ id: 'messages.sender.teacherBadge', defaultMessage: 'Teacher' })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
