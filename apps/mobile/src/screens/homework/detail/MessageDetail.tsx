import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { Text } from '@/components/common/Text';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { SenderLine } from '@/components/messages/SenderLine';
import { useIntl } from '@/hooks/common/useIntl';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useSender } from '@/hooks/messages/useSender';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { spacing } from '@/theme';

/** A message that is not homework. */
export function MessageDetail({ entry: { message, thread } }: { entry: AgendaEntry }) {
  const { formatMessage } = useIntl();
  const openThread = useOpenThread();
  const sender = useSender(message);
  return (
    <>
      <OutlinedCard>
        <View style={styles.sender}>
          <Avatar name={sender.name} size={40} />
          <SenderLine isTeacher={sender.isTeacher} variant="bodyStrong">
            {sender.name}
          </SenderLine>
        </View>
        {message.text !== '' && <Text selectable>{message.text}</Text>}
        <AttachmentList attachments={message.attachments} />
      </OutlinedCard>
      <Button
        label={
          thread.canSend
            ? formatMessage({ id: 'homework.detail.reply', defaultMessage: 'Reply' })
            : formatMessage({
                id: 'homework.detail.showThread',
                defaultMessage: 'See the conversation',
              })
        }
        icon={thread.canSend ? 'arrow-undo' : 'chatbubbles'}
        variant="tinted"
        onPress={() => openThread(thread.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
