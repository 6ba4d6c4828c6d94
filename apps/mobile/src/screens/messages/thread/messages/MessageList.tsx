import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useToday } from '@/hooks/common/useToday';
import { useClass } from '@/hooks/messages/useClassroom';
import { useEditElsewhere } from '@/screens/messages/kept/useEditElsewhere';
import type { ThreadContent } from '@/screens/messages/thread/useThreadContent';
import type { OutgoingMessage } from '@/services/messages/messageHandler';
import { radii, spacing } from '@/theme';

import { MessageSheet } from './MessageSheet';
import { QueuedMessage } from './QueuedMessage';
import { SelectionBar } from './SelectionBar';
import { SentMessage } from './SentMessage';
import { DaySeparator, UnreadDivider } from './Separators';
import { createThreadRows, type ThreadRow } from './threadRows';
import { useEditRejectedMessage } from './useEditRejectedMessage';
import { useListPosition } from './useListPosition';
import { useMarkRead } from './useMarkRead';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useMessageSelection } from './useMessageSelection';

const CHAT_POSITIONING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function MessageList({ content }: { content: ThreadContent }) {
  const { formatMessage } = useIntl();
  const { thread, messages, queueEntries, historyCursor } = content;
  const { classroomSync } = useAccount();
  const userId = useProfile().id;
  const today = useToday();
  const { isCompact } = useLayout();
  const [openedThread] = useState(thread);
  const [menuMessageId, setMenuMessageId] = useState<string>();
  const hasOlderMessages = historyCursor !== null;
  const rows = useMemo(
    () => createThreadRows({ messages, queueEntries, userId, openedThread, hasOlderMessages }),
    [messages, queueEntries, userId, openedThread, hasOlderMessages],
  );
  const { position, scrollToEnd, listProps } = useListPosition(
    rows,
    queueEntries.at(-1)?.sequence ?? 0,
  );
  useMarkRead(content, position === 'end');
  useMessageAnnouncements(messages.at(-1), userId, useClass(thread.classId));
  const { selectedIds, setSelectedIds, toggleSelection } = useMessageSelection(messages);
  const editRejected = useEditRejectedMessage();
  const elsewhere = useEditElsewhere();
  const history = useGuardedMutation({
    mutationFn: () => classroomSync.loadOlderMessages(thread.id),
  });

  function loadOlderMessages() {
    if (hasOlderMessages && !history.isPending) history.mutate();
  }

  function editMessage(message: OutgoingMessage) {
    editRejected.mutate({ message, threadId: thread.id });
  }

  function renderRow({ item: row }: { item: ThreadRow }) {
    switch (row.type) {
      case 'day':
        return <DaySeparator date={row.date} today={today} />;
      case 'unreadDivider':
        return <UnreadDivider />;
      case 'message':
        return (
          <SentMessage
            message={row.message}
            thread={thread}
            isSelected={selectedIds?.includes(row.message.id)}
            onToggleSelection={toggleSelection}
            onOpenMenu={setMenuMessageId}
          />
        );
      case 'outgoing':
        return (
          <QueuedMessage
            entry={row.entry}
            onEdit={thread.canSend ? editMessage : elsewhere.editMessage}
          />
        );
    }
  }

  const historyButton = hasOlderMessages && (
    <Button
      variant="link"
      label={
        history.isError
          ? formatMessage({
              id: 'messages.history.loadError',
              defaultMessage: 'Earlier messages did not load. Retry',
            })
          : formatMessage({ id: 'messages.history.load', defaultMessage: 'Earlier messages' })
      }
      isLoading={history.isPending}
      onPress={loadOlderMessages}
    />
  );
  const menuMessage = messages.find(({ id }) => id === menuMessageId);
  return (
    <View style={styles.container}>
      {selectedIds && (
        <SelectionBar
          threadId={thread.id}
          selectedIds={selectedIds}
          onClose={() => setSelectedIds(null)}
        />
      )}
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={CHAT_POSITIONING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isCompact ? styles.compactContent : styles.content}
        ListHeaderComponent={historyButton || null}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
      />
      {position === 'history' && (
        <Button
          icon="arrow-down"
          variant={thread.unreadCount > 0 ? 'primary' : 'tinted'}
          label={
            thread.unreadCount > 0
              ? formatMessage(
                  {
                    id: 'messages.history.newCount',
                    defaultMessage: '{count, plural, one {# new message} other {# new messages}}',
                  },
                  { count: thread.unreadCount },
                )
              : formatMessage({ id: 'messages.history.latest', defaultMessage: 'Latest' })
          }
          style={styles.latestButton}
          onPress={scrollToEnd}
        />
      )}
      {elsewhere.sheet}
      {menuMessage && (
        <MessageSheet
          message={menuMessage}
          thread={thread}
          senderMessageIds={messages
            .filter(
              ({ senderId, kind, removed }) =>
                senderId === menuMessage.senderId && kind === 'message' && !removed,
            )
            .map(({ id }) => id)}
          onSelect={setSelectedIds}
          onClose={() => setMenuMessageId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  compactContent: { paddingHorizontal: spacing.gap, paddingBottom: spacing.sm },
  latestButton: {
    position: 'absolute',
    bottom: spacing.gap,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
});
