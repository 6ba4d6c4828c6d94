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
  const removeLabel = message.homework ? 'Withdraw homework' : 'Remove message';
  const retentionText = sender.isTeacher ? '' : `, for ${LIMITS.removedMessageRetentionDays} days`;

  function selectMessages(messageIds: string[]): void {
    onClose();
    onSelect(messageIds);
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `${removeLabel}?`,
      message: `Students will no longer see it or its attachments. You still will${retentionText}.`,
      confirmLabel: message.homework ? 'Withdraw' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Sheet
      title={`From ${sender.name}`}
      subtitle={`${formatDay(getCalendarDate(message.sentAt))} at ${formatTime(message.sentAt)}`}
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
            label="Select several to remove"
            onPress={() => selectMessages([message.id])}
          />
          {!sender.isTeacher && senderMessageIds.length > 1 && (
            <SettingsRow
              icon="checkmark-done"
              label={`Select ${senderMessageIds.length} from this student`}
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
        title="Not read yet"
        people={recipients.filter(({ id }) => !readerIds.includes(id))}
      />
      <PeopleList title="Read" people={recipients.filter(({ id }) => readerIds.includes(id))} />
    </Sheet>
  );
}
