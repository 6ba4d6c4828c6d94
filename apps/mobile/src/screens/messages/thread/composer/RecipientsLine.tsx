import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { Thread } from '@/database/messages/threadRepository';
import { useProfile } from '@/hooks/common/useAccount';
import { useLayout } from '@/hooks/common/useLayout';
import { describeRecipients } from '@/screens/messages/thread/audienceText';
import { LARGE_FONT_SCALE, spacing } from '@/theme';

export function RecipientsLine({ thread }: { thread: Thread }) {
  const isTeacher = useProfile().role === 'teacher';
  const { isCompact } = useLayout();
  const isPrivate = thread.audienceType === 'student';
  const color = isPrivate ? 'success' : 'primary';
  return (
    <View style={styles.line}>
      <Icon name={isPrivate ? 'lock-closed' : 'people'} size={16} color={color} />
      <Text
        variant="detail"
        color="mutedText"
        style={styles.recipients}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {isCompact && 'To: '}
        <Text variant="label" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {describeRecipients(thread, isTeacher)}
        </Text>
        {!isCompact && ' will see this'}
        {thread.repliesEnabled ? '' : '. Replies are off.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.gap,
  },
  recipients: { flex: 1 },
});
