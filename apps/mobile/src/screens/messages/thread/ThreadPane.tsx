import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ToastArea } from '@/components/common/overlay/ToastArea';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';
import { KeptItemsRow } from '@/screens/messages/kept/KeptItemsRow';
import { spacing } from '@/theme';

import { getRecipientValues } from './audienceText';
import { Composer } from './composer/Composer';
import { ReadOnlyNotice } from './composer/ReadOnlyNotice';
import { useDraft } from './composer/useDraft';
import { MessageList } from './messages/MessageList';
import { ThreadHeader } from './ThreadHeader';
import { useThreadContent, type ThreadContent } from './useThreadContent';

interface ThreadPaneProps {
  threadId: string;
  hasBackButton: boolean;
}

function LoadingMessages() {
  const { formatMessage } = useIntl();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage({ id: 'common.loading', defaultMessage: 'Loading' })}
      style={styles.loading}
    >
      <Skeleton style={styles.receivedBubble} />
      <Skeleton style={styles.ownBubble} />
      <Skeleton style={styles.receivedBubble} />
      <Skeleton style={styles.ownBubble} />
    </View>
  );
}

function EmptyThread({ thread }: Pick<ThreadContent, 'thread'>) {
  const { formatMessage } = useIntl();
  const { role } = useProfile();
  // The homework form would cut the illustration in half.
  if (useDraft(thread.id).draft.isHomework && thread.canSend) return null;
  const hint = thread.canSend
    ? formatMessage(
        {
          id: 'messages.thread.emptyHint',
          defaultMessage:
            '{recipients, select, person {Write the first one. Only {name} will see it.} members {Write the first one. Everyone in {name} will see it.} membersAndTeacher {Write the first one. Everyone in {name} and your teacher will see it.} other {Write the first one. No students will see it.}}',
        },
        getRecipientValues(thread, role),
      )
    : formatMessage({
        id: 'messages.thread.emptyReadOnlyHint',
        defaultMessage: 'Nothing has been sent here.',
      });
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={formatMessage({ id: 'messages.thread.empty', defaultMessage: 'No messages yet' })}
      hint={hint}
    />
  );
}

function ThreadBody({ content }: { content: ThreadContent }) {
  const { formatMessage } = useIntl();
  const { classroomSync } = useAccount();
  const { error } = useClassroomSyncStatus();
  const { thread, syncCursor, messages, queueEntries } = content;
  if (syncCursor === null && queueEntries.length === 0) {
    if (!error) return <LoadingMessages />;
    const retryLoad = () => classroomSync.catchUp();
    return (
      <ErrorState
        title={formatMessage({
          id: 'messages.thread.loadError',
          defaultMessage: 'The messages did not load',
        })}
        error={error}
        onRetry={retryLoad}
      />
    );
  }
  if (messages.length + queueEntries.length > 0) return <MessageList content={content} />;
  return <EmptyThread thread={thread} />;
}

export function ThreadPane({ threadId, hasBackButton }: ThreadPaneProps) {
  const { formatMessage } = useIntl();
  const { data: content, error, refetch } = useThreadContent(threadId);
  if (!content) {
    return (
      <View style={styles.pane}>
        {hasBackButton && (
          <StackHeader
            title={formatMessage({ id: 'messages.thread.title', defaultMessage: 'Conversation' })}
          />
        )}
        {error && (
          <ErrorState
            title={formatMessage({
              id: 'messages.thread.loadError',
              defaultMessage: 'The messages did not load',
            })}
            error={error}
            onRetry={refetch}
          />
        )}
        {content === undefined && !error && <LoadingMessages />}
        {content === null && (
          <EmptyState
            icon="lock-closed-outline"
            title={formatMessage({
              id: 'messages.thread.closed',
              defaultMessage: 'This conversation is closed',
            })}
            hint={formatMessage({
              id: 'messages.thread.closedHint',
              defaultMessage: 'You are no longer in this class or group.',
            })}
          >
            <KeptItemsRow style={styles.keptItems} />
          </EmptyState>
        )}
      </View>
    );
  }
  const { thread } = content;
  const offlineConsequence = thread.canSend
    ? formatMessage({
        id: 'messages.thread.offline',
        defaultMessage: 'Messages will be sent when you reconnect.',
      })
    : formatMessage({
        id: 'messages.thread.offlineReadOnly',
        defaultMessage: 'New messages will appear when you reconnect.',
      });
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.pane}>
      <ThreadHeader thread={thread} hasBackButton={hasBackButton} />
      <OfflineBanner isFullWidth consequence={offlineConsequence} />
      <View style={styles.body}>
        <ToastArea />
        <ThreadBody content={content} />
      </View>
      {thread.canSend ? <Composer thread={thread} /> : <ReadOnlyNotice thread={thread} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  body: { flex: 1, overflow: 'hidden' },
  loading: { flex: 1, justifyContent: 'flex-end', gap: spacing.gap, padding: spacing.md },
  receivedBubble: { width: '70%', maxWidth: 380, height: 68 },
  ownBubble: { alignSelf: 'flex-end', width: '55%', maxWidth: 280, height: 44 },
  keptItems: { width: 300 },
});
