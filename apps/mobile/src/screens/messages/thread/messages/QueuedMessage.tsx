import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/common/Chip';
import { ProgressBar } from '@/components/common/ProgressBar';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import { retryQueueEntry, type QueueEntry } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useUploadProgress } from '@/hooks/sync/useUploadProgress';
import {
  discardMessage,
  getOutgoingKind,
  type OutgoingMessage,
} from '@/services/messages/messageHandler';
import { spacing, useTheme } from '@/theme';
import { formatErrorRecord } from '@/utils/common/userError';
import { getBubbleText } from '@/utils/messages/threadText';

import { HomeworkSummary } from './HomeworkSummary';
import { MessageBubble } from './MessageBubble';
import { getContentType, MessageLayout, MessageStatus } from './MessageLayout';

interface QueuedMessageProps {
  entry: QueueEntry<OutgoingMessage>;
  /** Absent when the user has nowhere to send the message. */
  onEdit?: (message: OutgoingMessage) => void;
}

function useDiscardEntry(message: OutgoingMessage): () => void {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const { run } = useConfirmedAction();
  const confirmation = {
    title: formatMessage({ id: 'messages.discard.title', defaultMessage: 'Discard this message?' }),
    message: formatMessage({
      id: 'messages.sending.discardMessage',
      defaultMessage: 'It has not been sent. Its attachments stay in your library.',
    }),
    confirmLabel: formatMessage({ id: 'common.discard', defaultMessage: 'Discard' }),
    cancelLabel: formatMessage({ id: 'messages.discard.cancel', defaultMessage: 'Keep it' }),
    isDestructive: true,
  };
  return () =>
    run(confirmation, () =>
      database.runTransaction((transaction) => discardMessage(transaction, message)),
    );
}

function PendingStatus({ entry }: QueuedMessageProps) {
  const { formatMessage } = useIntl();
  const isOnline = useIsOnline();
  const isRateLimited = useStore(
    useAccount().sendQueue.rateLimitedPartitions,
    (partitions) => partitions[entry.partitionKey],
  );
  const fraction = useUploadProgress(entry.id);
  const discardEntry = useDiscardEntry(entry.payload);
  if (!isOnline)
    return (
      <MessageStatus
        icon="time-outline"
        text={formatMessage({
          id: 'messages.sending.offline',
          defaultMessage: 'Waiting for connection',
        })}
      />
    );
  if (isRateLimited) {
    return (
      <MessageStatus
        icon="time-outline"
        text={formatMessage({
          id: 'messages.sending.rateLimited',
          defaultMessage: 'Too many messages at once. This one will be sent soon.',
        })}
      />
    );
  }
  if (fraction === undefined || fraction === 1) {
    return (
      <MessageStatus
        icon="time-outline"
        text={formatMessage({ id: 'messages.sending.pending', defaultMessage: 'Sending…' })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <ProgressBar
        label={formatMessage({ id: 'messages.sending.upload', defaultMessage: 'Upload' })}
        fraction={fraction}
        style={styles.progress}
      />
      <MessageStatus
        text={formatMessage(
          {
            id: 'messages.sending.uploadProgress',
            defaultMessage: 'Uploading {fraction, number, percent}',
          },
          { fraction },
        )}
      />
      <Chip
        label={formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })}
        onPress={discardEntry}
      />
    </View>
  );
}

function FailureActions({ entry, onEdit }: QueuedMessageProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const retry = useAction(() => retryQueueEntry(database, entry.id));
  const discardEntry = useDiscardEntry(entry.payload);
  return (
    <View style={styles.row}>
      {onEdit && !entry.payload.submission && (
        <Chip
          icon="create-outline"
          label={formatMessage({ id: 'common.edit', defaultMessage: 'Edit' })}
          onPress={() => onEdit(entry.payload)}
        />
      )}
      <Chip
        icon="refresh"
        label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
        onPress={() => retry.mutate()}
      />
      <Chip
        icon="trash-outline"
        label={formatMessage({ id: 'common.discard', defaultMessage: 'Discard' })}
        onPress={discardEntry}
      />
    </View>
  );
}

/** A message that the server has not accepted: pending, or rejected. */
export function QueuedMessage({ entry, onEdit }: QueuedMessageProps) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { failure, payload } = entry;
  const { text, homework } = payload;
  const tileStyle = !homework && !failure && { backgroundColor: colors.background };
  const tiles = payload.attachments.map((attachment, index) => (
    <AttachmentTile key={index} attachment={attachment} style={tileStyle} />
  ));
  const reason =
    failure?.code === 'not_found' && !payload.submission
      ? formatMessage({
          id: 'messages.sending.notMember',
          defaultMessage: 'You are no longer in that conversation.',
        })
      : failure && formatErrorRecord(failure);
  const footer = failure ? (
    <>
      <MessageStatus
        icon="alert-circle"
        color="error"
        text={formatMessage(
          { id: 'messages.sending.failed', defaultMessage: 'Not sent. {reason}' },
          { reason },
        )}
      />
      <FailureActions entry={entry} onEdit={onEdit} />
    </>
  ) : (
    <PendingStatus entry={entry} />
  );
  return (
    <MessageLayout contentType={getContentType(payload)} footer={footer}>
      {homework ? (
        <HomeworkSummary messageId={entry.id} homework={homework} text={text}>
          {tiles}
        </HomeworkSummary>
      ) : (
        <MessageBubble
          variant={failure ? 'muted' : 'own'}
          text={getBubbleText({ ...payload, kind: getOutgoingKind(payload) })}
        >
          {tiles}
        </MessageBubble>
      )}
    </MessageLayout>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  progress: { width: 120 },
});
