import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { HomeworkContent } from '@/components/homework/HomeworkContent';
import { ReadAloudButton } from '@/components/media/ReadAloudButton';
import { TeacherBadge } from '@/components/messages/TeacherBadge';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useAgendaEntry } from '@/hooks/homework/useAgenda';
import { useClass } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { StudentSubmission } from '@/screens/homework/submissions/StudentSubmission';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { spacing } from '@/theme';
import { getSender } from '@/utils/classes/personNames';
import { getCalendarDate } from '@/utils/common/calendarDates';
import { formatDay, formatTime } from '@/utils/common/dateFormats';
import { isHomeworkDone, isHomeworkMessage } from '@/utils/homework/homeworkStatus';
import { getAudienceLabel } from '@/utils/messages/threadText';

import { AskTeacherRow } from './AskTeacherRow';
import { MessageDetail } from './MessageDetail';
import { ReminderOffer } from './ReminderOffer';
import { StudentProgressList } from './StudentProgressList';
import { TeacherActions } from './TeacherActions';

interface MessageDetailPaneProps {
  messageId: string;
  hasBackButton: boolean;
  onWithdrawn: () => void;
}

export function MessageDetailPane({
  messageId,
  hasBackButton,
  onWithdrawn,
}: MessageDetailPaneProps) {
  const { formatMessage } = useIntl();
  const openThread = useOpenThread();
  const { data: entry, error, refetch } = useAgendaEntry(messageId);
  const classRoom = useClass(entry?.thread.classId);

  if (!entry) {
    return (
      <>
        {hasBackButton && (
          <StackHeader
            title={formatMessage({ id: 'homework.detail.title', defaultMessage: 'Details' })}
          />
        )}
        {error && (
          <ErrorState
            title={formatMessage({
              id: 'homework.detail.openFailed',
              defaultMessage: 'This did not open',
            })}
            error={error}
            onRetry={refetch}
          />
        )}
        {entry === null && (
          <ClassroomSyncGate>
            <EmptyState
              icon="document-outline"
              title={formatMessage({
                id: 'homework.detail.missingTitle',
                defaultMessage: 'No longer here',
              })}
              hint={formatMessage({
                id: 'homework.detail.missingHint',
                defaultMessage: 'It was withdrawn, or you are no longer in its class or group.',
              })}
            />
          </ClassroomSyncGate>
        )}
        {entry === undefined && !error && (
          <FormScrollView>
            <SkeletonRows rowCount={3} />
          </FormScrollView>
        )}
      </>
    );
  }

  const { message, thread } = entry;
  const sender = getSender(message, classRoom);
  return (
    <>
      <StackHeader
        title={getAudienceLabel(thread)}
        subtitle={`${sender.name} · ${formatDay(getCalendarDate(message.sentAt))}, ${formatTime(message.sentAt)}`}
        subtitleLeading={sender.isTeacher && <TeacherBadge />}
        leading={!hasBackButton && <ThreadAvatar thread={thread} />}
        hasBackButton={hasBackButton}
      >
        <ReadAloudButton message={message} />
        <IconButton
          icon="chatbubbles-outline"
          label={formatMessage({
            id: 'homework.detail.openThread',
            defaultMessage: 'Open conversation',
          })}
          onPress={() => openThread(thread.id)}
        />
      </StackHeader>
      <FormScrollView>
        <EntryBody entry={entry} onWithdrawn={onWithdrawn} />
      </FormScrollView>
    </>
  );
}

function EntryBody({ entry, onWithdrawn }: { entry: AgendaEntry; onWithdrawn: () => void }) {
  const { message, thread } = entry;
  const canCreate = usePermission('homework.create');
  const canReview = usePermission('submission.review');
  const canComplete = usePermission('homework.complete');
  if (!isHomeworkMessage(message)) return <MessageDetail entry={entry} />;
  return (
    <>
      <HomeworkContent message={message} isArchived={thread.archived} variant="page" />
      {canCreate && (
        <TeacherActions message={message} isArchived={thread.archived} onWithdrawn={onWithdrawn} />
      )}
      {canReview && <StudentProgressList message={message} />}
      {canComplete && <StudentSubmission message={message} isArchived={thread.archived} />}
      {canComplete && (
        <View style={styles.help}>
          <AskTeacherRow classId={message.classId} />
          {!isHomeworkDone(message.homework) && <ReminderOffer />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  help: { gap: spacing.sm, marginTop: spacing.sm },
});
