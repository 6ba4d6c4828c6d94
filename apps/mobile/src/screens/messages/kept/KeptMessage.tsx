import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import type { AttachmentContent } from '@/database/schema/messaging';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { MessageBubble } from '@/screens/messages/thread/messages/MessageBubble';
import { getContentType, MessageLayout } from '@/screens/messages/thread/messages/MessageLayout';
import { spacing } from '@/theme';

const DISCARD_CONFIRMATION = {
  title: 'Discard this message?',
  message: 'This device has the only copy. Its attachments stay in your library.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export function RecipientLabel({ threadTitle }: { threadTitle: string | null }) {
  return (
    <Text variant="captionStrong" color="mutedText" style={styles.recipient}>
      To {threadTitle ?? 'a conversation that has closed'}
    </Text>
  );
}

interface KeptMessageProps {
  threadTitle: string | null;
  homeworkTitle?: string;
  text: string;
  attachments: AttachmentContent[];
  /** The chip before Discard. */
  action?: ReactNode;
  onDiscard: () => Promise<unknown>;
}

/** A draft or a message that exists only on this device. */
export function KeptMessage(props: KeptMessageProps) {
  const { threadTitle, homeworkTitle, text, attachments, action, onDiscard } = props;
  const { run } = useConfirmedAction();
  const footer = (
    <View style={styles.actions}>
      {action}
      <Chip
        icon="trash-outline"
        label="Discard"
        onPress={() => run(DISCARD_CONFIRMATION, onDiscard)}
      />
    </View>
  );
  const heading = homeworkTitle === undefined ? undefined : `Homework: ${homeworkTitle}`;
  return (
    <View>
      <RecipientLabel threadTitle={threadTitle} />
      <MessageLayout contentType={getContentType({ homework: null, attachments })} footer={footer}>
        <MessageBubble variant="muted" heading={heading} text={text}>
          {attachments.map((attachment, index) => (
            <AttachmentTile key={index} attachment={attachment} />
          ))}
        </MessageBubble>
      </MessageLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  recipient: { alignSelf: 'flex-end' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
