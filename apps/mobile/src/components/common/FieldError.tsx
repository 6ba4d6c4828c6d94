import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/common/useVoiceOverAnnouncement';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="detail" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
