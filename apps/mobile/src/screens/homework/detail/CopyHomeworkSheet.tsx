import { memoize } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { DueDateField } from '@/components/homework/DueDateField';
import { showQueuedToast } from '@/components/messages/showSendingToast';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { useThreads } from '@/hooks/messages/useClassroom';
import { copyHomework } from '@/services/homework/homeworkChanges';
import { spacing } from '@/theme';
import { addDays } from '@/utils/common/calendarDates';
import { createId } from '@/utils/common/createId';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';
import { createDueDateSchema } from '@/utils/homework/homeworkValues';

export function CopyHomeworkSheet({
  message,
  onClose,
}: {
  message: HomeworkMessage;
  onClose: () => void;
}) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const today = useToday();
  // A class is selected while it has a due date here.
  const [dueDatesByThreadId, setDueDatesByThreadId] = useState<Record<string, string | undefined>>(
    {},
  );
  const [getCopyId] = useState(() => memoize((_threadId: string) => createId()));
  const classThreads = (useThreads().data ?? []).filter(
    (thread) =>
      thread.audienceType === 'class' && !thread.archived && thread.classId !== message.classId,
  );
  const copies = classThreads.flatMap((thread) => {
    const dueDate = dueDatesByThreadId[thread.id];
    return dueDate ? { id: getCopyId(thread.id), thread, dueDate } : [];
  });
  const defaultDueDate =
    message.homework.dueDate >= today ? message.homework.dueDate : addDays(today, 1);
  const getDateError = (date: string) =>
    createDueDateSchema({ today }).safeParse(date).error?.issues[0]?.message;
  const setDueDate = (threadId: string, date?: string) =>
    setDueDatesByThreadId({ ...dueDatesByThreadId, [threadId]: date });
  const send = useGuardedMutation({
    mutationFn: () => copyHomework(account, message, copies),
    onSuccess: () => {
      onClose();
      showQueuedToast(
        account,
        formatMessage(
          {
            id: 'homework.copy.toast',
            defaultMessage:
              '{count, plural, one {Sending to # class} other {Sending to # classes}}',
          },
          { count: copies.length },
        ),
      );
    },
  });

  const footer = (
    <>
      <ErrorBanner error={send.error} />
      <Button
        label={formatMessage({ id: 'homework.copy.send', defaultMessage: 'Send copies' })}
        disabled={copies.length === 0 || copies.some(({ dueDate }) => getDateError(dueDate))}
        isLoading={send.isPending}
        onPress={() => send.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage({ id: 'homework.copy.title', defaultMessage: 'Copy to other classes' })}
      subtitle={message.homework.title}
      footer={classThreads.length > 0 && footer}
      onClose={onClose}
    >
      {classThreads.length === 0 && (
        <Text color="mutedText">
          {formatMessage({
            id: 'homework.copy.empty',
            defaultMessage:
              'You have no other class. Create one in Classroom, then copy this to it.',
          })}
        </Text>
      )}
      {classThreads.map((thread) => {
        const dueDate = dueDatesByThreadId[thread.id];
        return (
          <View key={thread.id} style={styles.classFields}>
            <ListRow
              role="checkbox"
              aria-checked={!!dueDate}
              title={thread.className}
              subtitle={formatMessage({
                id: 'homework.copy.wholeClass',
                defaultMessage: 'Whole class',
              })}
              leading={<ThreadAvatar thread={thread} />}
              trailing={<CheckMark isChecked={!!dueDate} />}
              onPress={() => setDueDate(thread.id, dueDate ? undefined : defaultDueDate)}
            />
            {dueDate && (
              <DueDateField
                label={formatMessage(
                  { id: 'homework.copy.dueDate', defaultMessage: 'Due date for {className}' },
                  { className: thread.className },
                )}
                value={dueDate}
                error={getDateError(dueDate)}
                onChange={(date) => setDueDate(thread.id, date)}
              />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  classFields: { gap: spacing.sm },
});
