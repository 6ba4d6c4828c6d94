import { LIMITS } from '@deskleaf/api-client';

import { useStudentMuting } from '@/components/classes/useStudentMuting';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import type { Message } from '@/database/messages/messageRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useClass } from '@/hooks/messages/useClassroom';
import { PeopleList } from '@/screens/messages/thread/PeopleList';
import { removeMessage } from '@/services/messages/moderation';
import { confirmAction } from '@/stores/common/overlayStore';
import { getSender } from '@/utils/classes/personNames';
import { getCalendarDate } from '@/utils/common/calendarDates';
import { formatDay, formatTime } from '@/utils/common/dateFormats';

import { getReadReceipts } from './readReceipts';

interface MessageSheetProps {
  message: Message;
  thread: Thread;
  /** The loaded messages of the same sender. */
  senderMessageIds: string[];
  onSelect: (messageIds: string[]) => void;
  onClose: () => void;
}

/** The teacher's view of one message: who has read it, its removal, and muting its sender. */
export function MessageSheet(props: MessageSheetProps) {
  const { message, thread, senderMessageIds, onSelect, onClose } = props;
  const { formatMessage } = useIntl();
  const account = useAccount();
  const classRoom = useClass(thread.classId);
  const students = classRoom?.students ?? [];
  const sender = getSender(message, classRoom);
  const sendingStudent = students.find(({ id }) => id === message.senderId);
  const muting = useStudentMuting(thread.classId);
  const { recipientIds, readerIds } = getReadReceipts(message, thread);
  const recipients = students.filter(({ id }) => recipientIds.includes(id));
  const removal = useGuardedMutation({
    mutationFn: () => removeMessage(account, message.id),
    onSuccess: onClose,
  });
  const removeLabel = message.homework
    ? formatMessage({
        id: 'messages.moderation.withdrawHomework',
        defaultMessage: 'Withdraw homework',
      })
    : formatMessage({ id: 'messages.moderation.removeMessage', defaultMessage: 'Remove message' });

  function selectMessages(messageIds: string[]): void {
    onClose();
    onSelect(messageIds);
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: message.homework
        ? formatMessage({
            id: 'messages.moderation.withdrawTitle',
            defaultMessage: 'Withdraw homework?',
          })
        : formatMessage({
            id: 'messages.moderation.removeTitle',
            defaultMessage: 'Remove message?',
          }),
      message: sender.isTeacher
        ? formatMessage({
            id: 'messages.moderation.removeOwnMessage',
            defaultMessage: 'Students will no longer see it or its attachments. You still will.',
          })
        : formatMessage(
            {
              id: 'messages.moderation.removeStudentMessage',
              defaultMessage:
                'Students will no longer see it or its attachments. You still will, for {dayCount, plural, one {# day} other {# days}}.',
            },
            { dayCount: LIMITS.removedMessageRetentionDays },
          ),
      confirmLabel: message.homework
        ? formatMessage({ id: 'messages.moderation.withdraw', defaultMessage: 'Withdraw' })
        : formatMessage({ id: 'common.remove', defaultMessage: 'Remove' }),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Sheet
      title={formatMessage(
        { id: 'messages.moderation.sender', defaultMessage: 'From {name}' },
        { name: sender.name },
      )}
      subtitle={formatMessage(
        { id: 'messages.moderation.sentAt', defaultMessage: '{day} at {time}' },
        { day: formatDay(getCalendarDate(message.sentAt)), time: formatTime(message.sentAt) },
      )}
      onClose={onClose}
    >
      <ErrorBanner error={removal.error} />
      {!classRoom?.archived && (
        <SettingsGroup>
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={removeLabel}
            disabled={removal.isPending}
            onPress={() => void confirmRemoval()}
          />
          <SettingsRow
            icon="checkmark-circle-outline"
            label={formatMessage({
              id: 'messages.moderation.selectSeveral',
              defaultMessage: 'Select several to remove',
            })}
            onPress={() => selectMessages([message.id])}
          />
          {!sender.isTeacher && senderMessageIds.length > 1 && (
            <SettingsRow
              icon="checkmark-done"
              label={formatMessage(
                {
                  id: 'messages.moderation.selectFromStudent',
                  defaultMessage: 'Select {count, number} from this student',
                },
                { count: senderMessageIds.length },
              )}
              onPress={() => selectMessages(senderMessageIds)}
            />
          )}
          {sendingStudent && thread.audienceType !== 'student' && (
            <SettingsRow
              {...muting.createMenuItem(sendingStudent)}
              trailing={null}
              disabled={muting.isPending}
            />
          )}
        </SettingsGroup>
      )}
      <PeopleList
        title={formatMessage({ id: 'messages.receipts.unread', defaultMessage: 'Not read yet' })}
        people={recipients.filter(({ id }) => !readerIds.includes(id))}
      />
      <PeopleList
        title={formatMessage({ id: 'messages.receipts.read', defaultMessage: 'Read' })}
        people={recipients.filter(({ id }) => readerIds.includes(id))}
      />
    </Sheet>
  );
}
