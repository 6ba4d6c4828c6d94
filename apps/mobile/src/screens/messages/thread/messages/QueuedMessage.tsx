import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/common/Chip';
import { ProgressBar } from '@/components/common/ProgressBar';
import { AttachmentTile } from '@/components/messages/attachments/AttachmentTile';
import { retryQueueEntry, type QueueEntry } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useUploadProgress } from '@/hooks/sync/useUploadProgress';
import {
  discardMessage,
  getOutgoingKind,
  type OutgoingMessage,
} from '@/services/messages/messageHandler';
import { spacing, useTheme } from '@/theme';
import { getBubbleText } from '@/utils/messages/threadText';

import { HomeworkSummary } from './HomeworkSummary';
import { MessageBubble } from './MessageBubble';
import { getContentType, MessageLayout, MessageStatus } from './MessageLayout';

const DISCARD_CONFIRMATION = {
  title: 'Discard this message?',
  message: 'It has not been sent. Its attachments stay in your library.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

interface QueuedMessageProps {
  entry: QueueEntry<OutgoingMessage>;
  /** Absent when the user has nowhere to send the message. */
  onEdit?: (message: OutgoingMessage) => void;
}

function useDiscardEntry(message: OutgoingMessage): () => void {
  const { database } = useAccount();
  const { run } = useConfirmedAction();
  return () =>
    run(DISCARD_CONFIRMATION, () =>
      database.runTransaction((transaction) => discardMessage(transaction, message)),
    );
}

function PendingStatus({ entry }: QueuedMessageProps) {
  const isOnline = useIsOnline();
  const isRateLimited = useStore(
    useAccount().sendQueue.rateLimitedPartitions,
    (partitions) => partitions[entry.partitionKey],
  );
  const fraction = useUploadProgress(entry.id);
  const discardEntry = useDiscardEntry(entry.payload);
  if (!isOnline) return <MessageStatus icon="time-outline" text="Waiting for connection" />;
  if (isRateLimited) {
    return (
      <MessageStatus
        icon="time-outline"
        text="Too many messages at once. This one will be sent soon."
      />
    );
  }
  if (fraction === undefined || fraction === 1) {
    return <MessageStatus icon="time-outline" text="Sending…" />;
  }
  return (
    <View style={styles.row}>
      <ProgressBar label="Upload" fraction={fraction} style={styles.progress} />
      <MessageStatus text={`Uploading ${Math.round(fraction * 100)}%`} />
      <Chip label="Cancel" onPress={discardEntry} />
    </View>
  );
}

function FailureActions({ entry, onEdit }: QueuedMessageProps) {
  const { database } = useAccount();
  const retry = useAction(() => retryQueueEntry(database, entry.id));
  const discardEntry = useDiscardEntry(entry.payload);
  return (
    <View style={styles.row}>
      {onEdit && !entry.payload.submission && (
        <Chip icon="create-outline" label="Edit" onPress={() => onEdit(entry.payload)} />
      )}
      <Chip icon="refresh" label="Retry" onPress={() => retry.mutate()} />
      <Chip icon="trash-outline" label="Discard" onPress={discardEntry} />
    </View>
  );
}

/** A message that the server has not accepted: on its way, or refused. */
export function QueuedMessage({ entry, onEdit }: QueuedMessageProps) {
  const { colors } = useTheme();
  const { failure, payload } = entry;
  const { text, homework } = payload;
  const tileStyle = !homework && !failure && { backgroundColor: colors.background };
  const tiles = payload.attachments.map((attachment, index) => (
    <AttachmentTile key={index} attachment={attachment} style={tileStyle} />
  ));
  const reason =
    failure?.code === 'not_found' && !payload.submission
      ? 'You are no longer in that conversation.'
      : failure?.message;
  const footer = failure ? (
    <>
      <MessageStatus icon="alert-circle" color="error" text={`Not sent. ${reason}`} />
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
