import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { SenderLine } from '@/components/messages/SenderLine';
import type { Message } from '@/database/messages/messageRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';
import { formatPersonName } from '@/utils/classes/personNames';

import { formatInstant } from './submissionText';

/** The teacher's comment and the corrected pages. */
export function ReturnCard({
  message: { senderName, sentAt, text, attachments },
}: {
  message: Message;
}) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="checkmark-done" size={20} color="success" />
        <SenderLine isTeacher variant="label" color="success">
          {formatMessage(
            { id: 'homework.return.heading', defaultMessage: 'Returned by {senderName} · {time}' },
            { senderName: formatPersonName(senderName), time: formatInstant(sentAt) },
          )}
        </SenderLine>
      </View>
      {text !== '' && <Text selectable>{text}</Text>}
      <AttachmentList
        attachments={attachments}
        caption={formatMessage({
          id: 'homework.return.attachmentCaption',
          defaultMessage: 'With corrections',
        })}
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
