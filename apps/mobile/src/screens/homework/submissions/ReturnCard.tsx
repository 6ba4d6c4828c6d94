import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { SenderLine } from '@/components/messages/SenderLine';
import type { Message } from '@/database/messages/messageRepository';
import { createStyles, radii, spacing } from '@/theme';

import { formatInstant } from './submissionText';

/** The teacher's comment and the corrected pages. */
export function ReturnCard({
  message: { senderName, sentAt, text, attachments },
}: {
  message: Message;
}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="checkmark-done" size={20} color="success" />
        <SenderLine isTeacher variant="label" color="success">
          Returned by {senderName} · {formatInstant(sentAt)}
        </SenderLine>
      </View>
      {text !== '' && <Text selectable>{text}</Text>}
      <AttachmentList
        attachments={attachments}
        caption="With corrections"
        itemStyle={styles.attachment}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.successTint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  attachment: { backgroundColor: colors.background },
}));
