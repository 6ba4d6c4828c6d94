import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import type { AttachmentContent } from '@/database/schema/messaging';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useIntl } from '@/hooks/common/useIntl';
import { MessageBubble } from '@/screens/messages/thread/messages/MessageBubble';
import { getContentType, MessageLayout } from '@/screens/messages/thread/messages/MessageLayout';
import { spacing } from '@/theme';
import { formatPersonName } from '@/utils/classes/personNames';

export function RecipientLabel({ threadTitle }: { threadTitle: string | null }) {
  const { formatMessage } = useIntl();
  return (
    <Text variant="captionStrong" color="mutedText" style={styles.recipient}>
      {threadTitle === null
        ? formatMessage({
            id: 'messages.kept.unknownRecipient',
            defaultMessage: 'To a conversation that has closed',
          })
        : formatMessage(
            { id: 'messages.kept.recipient', defaultMessage: 'To {threadTitle}' },
            { threadTitle: formatPersonName(threadTitle) },
          )}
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
  const { formatMessage } = useIntl();
  const { run } = useConfirmedAction();
  const confirmation = {
    title: formatMessage({ id: 'messages.discard.title', defaultMessage: 'Discard this message?' }),
    message: formatMessage({
      id: 'messages.kept.discardMessage',
      defaultMessage: 'This device has the only copy. Its attachments stay in your library.',
    }),
    confirmLabel: formatMessage({ id: 'common.discard', defaultMessage: 'Discard' }),
    cancelLabel: formatMessage({ id: 'messages.discard.cancel', defaultMessage: 'Keep it' }),
    isDestructive: true,
  };
  const footer = (
    <View style={styles.actions}>
      {action}
      <Chip
        icon="trash-outline"
        label={formatMessage({ id: 'common.discard', defaultMessage: 'Discard' })}
        onPress={() => run(confirmation, onDiscard)}
      />
    </View>
  );
  const heading =
    homeworkTitle === undefined
      ? undefined
      : formatMessage(
          { id: 'messages.kept.homework', defaultMessage: 'Homework: {homeworkTitle}' },
          { homeworkTitle },
        );
  return (
    <View>
      <RecipientLabel threadTitle={threadTitle} />
      <MessageLayout contentType={getContentType({ homework: null, attachments })} footer={footer}>
        <MessageBubble
          variant="muted"
          heading={
            heading !== undefined && (
              <Text variant="bodyStrong" color="mutedText">
                {heading}
              </Text>
            )
          }
          text={text}
        >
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
