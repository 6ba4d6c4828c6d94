import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import { ThreadPreview } from '@/components/messages/ThreadPreview';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useOpenHomework } from '@/hooks/homework/useAgenda';
import { useSubmissionsToCorrect } from '@/hooks/homework/useSubmissions';
import { useClasses, useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useRootNavigation } from '@/navigation/routes';
import { DueSoonRow } from '@/screens/homework/agenda/DueSoonRow';
import { getEntryId, useDueSoonEntries } from '@/screens/homework/agenda/useUnsentHomework';
import { ToCorrectRow } from '@/screens/homework/submissions/ToCorrectScreen';
import { spacing } from '@/theme';
import { compareIsoDates } from '@/utils/common/compare';
import { formatRecentTime } from '@/utils/common/dateFormats';
import { getAudienceLabel } from '@/utils/messages/threadText';

import { DeskSection } from './DeskSection';

const MAX_ROW_COUNT = 4;
// Old homework must not push tomorrow's off the Desk.
const MAX_OVERDUE_ROW_COUNT = 2;

export function ClassroomSections() {
  const { isCompact } = useLayout();
  const hasClass = !!useClasses().data?.length;
  const canReview = usePermission('submission.review');
  if (!hasClass) return null;
  const columnStyle = [styles.column, !isCompact && styles.fill];
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View style={columnStyle}>
        {canReview ? <ToCorrect /> : <DueSoon />}
        {canReview && <NewMessages />}
      </View>
      <View style={columnStyle}>{canReview ? <DueSoon /> : <NewMessages />}</View>
    </View>
  );
}

function ToCorrect() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { data: submissions = [], error, isPending } = useSubmissionsToCorrect();
  if (isPending) return null;
  return (
    <DeskSection
      title={
        submissions.length > 0
          ? formatMessage(
              {
                id: 'desk.toCorrect.titleWithCount',
                defaultMessage: 'To correct · {count, number}',
              },
              { count: submissions.length },
            )
          : formatMessage({ id: 'desk.toCorrect.title', defaultMessage: 'To correct' })
      }
      error={error}
      emptyTitle={formatMessage({
        id: 'desk.toCorrect.emptyTitle',
        defaultMessage: 'Nothing waiting',
      })}
      emptyHint={formatMessage({
        id: 'desk.toCorrect.emptyHint',
        defaultMessage: 'Work that students hand in appears here',
      })}
      onSeeAll={() => navigation.navigate('ToCorrect')}
    >
      {submissions.slice(0, MAX_ROW_COUNT).map((submission) => (
        <ToCorrectRow key={submission.id} submission={submission} />
      ))}
    </DeskSection>
  );
}

function DueSoon() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const canCompleteHomework = usePermission('homework.complete');
  const { overdue, error } = useOpenHomework();
  const dueSoon = useDueSoonEntries();
  const entries = [
    ...(canCompleteHomework ? overdue.slice(-MAX_OVERDUE_ROW_COUNT) : []),
    ...dueSoon,
  ];
  return (
    <DeskSection
      title={formatMessage({ id: 'desk.dueSoon.title', defaultMessage: 'Due soon' })}
      onSeeAll={() => navigation.navigate('Tabs', { screen: 'Agenda' })}
      error={error}
      emptyTitle={formatMessage({ id: 'desk.dueSoon.emptyTitle', defaultMessage: 'Nothing due' })}
      emptyHint={formatMessage({
        id: 'desk.dueSoon.emptyHint',
        defaultMessage: 'The next seven days are clear',
      })}
    >
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <DueSoonRow
          key={getEntryId(entry)}
          entry={entry}
          onOpenEntry={({ message }) =>
            navigation.navigate('MessageDetail', { messageId: message.id })
          }
        />
      ))}
    </DeskSection>
  );
}

function NewMessages() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const openThread = useOpenThread();
  const { data: threads = [], error } = useThreads();
  const unreadThreads = threads
    .flatMap((thread) =>
      thread.unreadCount > 0 && thread.lastMessage
        ? { thread, sentAt: thread.lastMessage.sentAt }
        : [],
    )
    .sort((first, second) => compareIsoDates(second.sentAt, first.sentAt));
  return (
    <DeskSection
      title={formatMessage({ id: 'desk.messages.title', defaultMessage: 'New messages' })}
      onSeeAll={() => navigation.navigate('Tabs', { screen: 'Classroom' })}
      error={error}
      emptyTitle={formatMessage({
        id: 'desk.messages.emptyTitle',
        defaultMessage: 'All caught up',
      })}
      emptyHint={formatMessage({
        id: 'desk.messages.emptyHint',
        defaultMessage: 'You have read every message',
      })}
    >
      {unreadThreads.slice(0, MAX_ROW_COUNT).map(({ thread, sentAt }) => (
        <ListRow
          key={thread.id}
          title={getAudienceLabel(thread)}
          footer={<ThreadPreview thread={thread} />}
          leading={<ThreadAvatar thread={thread} />}
          trailing={
            <View style={styles.status}>
              <Text variant="caption" color="mutedText">
                {formatRecentTime(sentAt)}
              </Text>
              <CountBadge count={thread.unreadCount} />
            </View>
          }
          onPress={() => openThread(thread.id)}
        />
      ))}
    </DeskSection>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.lg },
  status: { alignItems: 'flex-end', gap: 2 },
});
