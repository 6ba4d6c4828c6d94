import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, spacing } from '@/theme';
import { formatDay } from '@/utils/common/dateFormats';

export function DaySeparator({ date, today }: { date: string; today: string }) {
  // `formatDay` depends on the language.
  useIntl();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="captionStrong" color="mutedText">
        {formatDay(date, today)}
      </Text>
    </View>
  );
}

export function UnreadDivider() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Text role="heading" variant="captionStrong" color="primary">
        {formatMessage({ id: 'messages.history.unreadDivider', defaultMessage: 'New messages' })}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export function Notice({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="mutedText" />
      <Text variant="detail" color="mutedText" style={styles.noticeText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.gap,
    paddingBottom: spacing.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.4 },
  noticeText: { flexShrink: 1 },
}));
