import type { Schemas } from '@deskleaf/api-client';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { useAccount } from '@/hooks/useAccount';
import { removeStudent } from '@/services/classroom/classManagement';
import { showToast } from '@/stores/overlayStore';
import { useConfirmedAction } from '@/screens/classroom/useConfirmedAction';
import { useStudentMuting } from '@/screens/classroom/useStudentMuting';
import { useOpenPrivateThread } from './useOpenPrivateThread';
import { formatDate } from '@/utils/dateFormats';

interface StudentMenuProps {
  classId: string;
  student: Schemas['ClassStudent'];
  onIssueResetCode: () => void;
  onClose: () => void;
}

export function StudentMenu({ classId, student, onIssueResetCode, onClose }: StudentMenuProps) {
  const account = useAccount();
  const openPrivateThread = useOpenPrivateThread(classId);
  const removal = useConfirmedAction();
  const muting = useStudentMuting(classId);
  const { id, displayName, joinedAt } = student;

  function confirmRemoval(): void {
    const confirmation = {
      title: `Remove ${displayName}?`,
      message:
        'They lose the class and group messages, and cannot join again until you allow it. Your private messages stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    removal.run(confirmation, async () => {
      await removeStudent(account, classId, id);
      showToast({ message: `${displayName} was removed` });
    });
  }

  const resetItem: MenuItem = {
    label: 'Reset password',
    icon: 'key-outline',
    onPress: onIssueResetCode,
  };

  return (
    <MenuSheet
      title={displayName}
      subtitle={`Joined on ${formatDate(joinedAt, 'longDate')}`}
      items={[
        {
          label: 'Send a message',
          icon: 'chatbubble-outline',
          onPress: () => openPrivateThread(id),
        },
        muting.createMenuItem(student),
        ...(student.isFromRoster ? [resetItem] : []),
        {
          label: 'Remove from class',
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
      onClose={onClose}
    />
  );
}
