import type { Schemas } from '@deskleaf/api-client';

import { useStudentMuting } from '@/components/classes/useStudentMuting';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useIntl } from '@/hooks/common/useIntl';
import { removeStudent } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';
import { formatDate } from '@/utils/common/dateFormats';

import { useOpenPrivateThread } from './useOpenPrivateThread';

interface StudentMenuProps {
  classId: string;
  student: Schemas['ClassStudent'];
  onIssueResetCode: () => void;
  onClose: () => void;
}

export function StudentMenu({ classId, student, onIssueResetCode, onClose }: StudentMenuProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const openPrivateThread = useOpenPrivateThread(classId);
  const removal = useConfirmedAction();
  const muting = useStudentMuting(classId);
  const { id, displayName, joinedAt } = student;

  function confirmRemoval(): void {
    const confirmation = {
      title: formatMessage(
        { id: 'classes.student.removeTitle', defaultMessage: 'Remove {name}?' },
        { name: displayName },
      ),
      message: formatMessage({
        id: 'classes.student.removeMessage',
        defaultMessage:
          'They lose the class and group messages, and cannot join again until you allow it. Your private messages stay.',
      }),
      confirmLabel: formatMessage({ id: 'common.remove', defaultMessage: 'Remove' }),
      isDestructive: true,
    };
    removal.run(confirmation, async () => {
      await removeStudent(account, classId, id);
      showToast({
        message: formatMessage(
          { id: 'classes.student.removed', defaultMessage: '{name} was removed' },
          { name: displayName },
        ),
      });
    });
  }

  const resetItem: MenuItem = {
    label: formatMessage({ id: 'classes.resetCode.title', defaultMessage: 'Reset password' }),
    icon: 'key-outline',
    onPress: onIssueResetCode,
  };

  return (
    <MenuSheet
      title={displayName}
      subtitle={formatMessage(
        { id: 'classes.student.joinedOn', defaultMessage: 'Joined on {date}' },
        { date: formatDate(joinedAt, 'longDate') },
      )}
      items={[
        {
          label: formatMessage({
            id: 'classes.student.sendMessage',
            defaultMessage: 'Send a message',
          }),
          icon: 'chatbubble-outline',
          onPress: () => openPrivateThread(id),
        },
        muting.createMenuItem(student),
        ...(student.isFromRoster ? [resetItem] : []),
        {
          label: formatMessage({
            id: 'classes.student.remove',
            defaultMessage: 'Remove from class',
          }),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
      onClose={onClose}
    />
  );
}
