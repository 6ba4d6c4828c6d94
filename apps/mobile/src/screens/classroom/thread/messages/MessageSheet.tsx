import { useMutation } from '@tanstack/react-query';

import { ErrorBanner } from '../../../../components/ErrorBanner';
import { SettingsGroup } from '../../../../components/SettingsGroup';
import { SettingsRow } from '../../../../components/SettingsRow';
import { Sheet } from '../../../../components/Sheet';
import type { Message } from '../../../../database/messageRepository';
import type { Thread } from '../../../../database/threadRepository';
import { useAccount } from '../../../../hooks/useAccount';
import { useClass } from '../../../../hooks/useClassroom';
import { removeMessage } from '../../../../services/messages/moderation';
import { confirmAction } from '../../../../stores/overlayStore';
import { formatDay, formatTime, getCalendarDate } from '../../../../utils/calendarDates';
import { PeopleList } from '../PeopleList';
import { getReadReceipts } from './readReceipts';

interface MessageSheetProps {
  message: Message;
  thread: Thread;
  onClose: () => void;
}

/** The teacher's view of one message: who has read it, and its removal. */
export function MessageSheet({ message, thread, onClose }: MessageSheetProps) {
  const account = useAccount();
  const classRoom = useClass(thread.classId);
  const students = classRoom?.students ?? [];
  const { recipientIds, readerIds } = getReadReceipts(message, thread);
  const recipients = students.filter(({ id }) => recipientIds.includes(id));
  const removal = useMutation({
    mutationFn: () => removeMessage(account, message.id),
    onSuccess: onClose,
  });
  const removeLabel = message.homework ? 'Withdraw homework' : 'Remove message';

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `${removeLabel}?`,
      message: 'Students will no longer see it or its attachments. You still will.',
      confirmLabel: message.homework ? 'Withdraw' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Sheet
      title={`From ${message.senderName}`}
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
