import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ToastArea } from '@/components/common/overlay/ToastArea';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';
import { KeptItemsRow } from '@/screens/messages/kept/KeptItemsRow';
import { spacing } from '@/theme';

import { describeRecipients } from './audienceText';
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
  return (
    <View role="progressbar" aria-label="Loading" style={styles.loading}>
      <Skeleton style={styles.receivedBubble} />
      <Skeleton style={styles.ownBubble} />
      <Skeleton style={styles.receivedBubble} />
      <Skeleton style={styles.ownBubble} />
    </View>
  );
}

function EmptyThread({ thread }: Pick<ThreadContent, 'thread'>) {
  const { role } = useProfile();
  // The homework form would cut the illustration in half.
  if (useDraft(thread.id).draft.isHomework && thread.canSend) return null;
  const hint = thread.canSend
    ? `Write the first one. ${describeRecipients(thread, role === 'teacher')} will see it.`
    : 'Nothing has been sent here.';
  return <EmptyState icon="chatbubbles-outline" title="No messages yet" hint={hint} />;
}

function ThreadBody({ content }: { content: ThreadContent }) {
  const { classroomSync } = useAccount();
  const { error } = useClassroomSyncStatus();
  const { thread, syncCursor, messages, queueEntries } = content;
  if (syncCursor === null && queueEntries.length === 0) {
    if (!error) return <LoadingMessages />;
    const retryLoad = () => classroomSync.catchUp();
    return <ErrorState title="The messages did not load" error={error} onRetry={retryLoad} />;
  }
  if (messages.length + queueEntries.length > 0) return <MessageList content={content} />;
  return <EmptyThread thread={thread} />;
}

export function ThreadPane({ threadId, hasBackButton }: ThreadPaneProps) {
  const { data: content, error, refetch } = useThreadContent(threadId);
  if (!content) {
    return (
      <View style={styles.pane}>
        {hasBackButton && <StackHeader title="Conversation" />}
        {error && <ErrorState title="The messages did not load" error={error} onRetry={refetch} />}
        {content === undefined && !error && <LoadingMessages />}
        {content === null && (
          <EmptyState
            icon="lock-closed-outline"
            title="This conversation is closed"
            hint="You are no longer in this class or group."
          >
            <KeptItemsRow style={styles.keptItems} />
          </EmptyState>
        )}
      </View>
    );
  }
  const { thread } = content;
  const offlineConsequence = thread.canSend
    ? 'Messages will be sent when you reconnect.'
    : 'New messages will appear when you reconnect.';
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
