import type { Schemas } from '@deskleaf/api-client';

import { useStudentMuting } from '@/components/classes/useStudentMuting';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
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
