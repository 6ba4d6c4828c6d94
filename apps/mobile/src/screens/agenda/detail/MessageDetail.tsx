import { View } from 'react-native';

import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOpenThread } from '../../../hooks/useOpenThread';
import type { AgendaEntry } from '../../../services/homework/agendaEntries';
import { createStyles, radii, spacing } from '../../../theme';

/** A message that is not homework. */
export function MessageDetail({ entry: { message, thread } }: { entry: AgendaEntry }) {
  const styles = useStyles();
  const openThread = useOpenThread();
  return (
    <>
      <View style={styles.card}>
        <View style={styles.sender}>
          <Avatar name={message.senderName} size={40} />
          <Text variant="bodyStrong" style={styles.senderName}>
            {message.senderName}
          </Text>
        </View>
        {message.text !== '' && <Text selectable>{message.text}</Text>}
        <AttachmentList attachments={message.attachments} />
      </View>
      <Button
        label={thread.canSend ? 'Reply' : 'See the conversation'}
        icon={thread.canSend ? 'arrow-undo' : 'chatbubbles'}
        variant="tinted"
        onPress={() => openThread(thread.id)}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  senderName: { flex: 1 },
}));
