import type { Schemas } from '@deskleaf/api-client';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { setStudentMuted } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';

type Student = Schemas['ClassStudent'];

export function useStudentMuting(classId: string) {
  const account = useAccount();
  const { mutate, isPending } = useAction(async ({ id, displayName, isMuted }: Student) => {
    await setStudentMuted(account, classId, id, !isMuted);
    showToast({ message: `${displayName} ${isMuted ? 'can write again' : 'is muted'}` });
  });

  function createMenuItem(student: Student): MenuItem {
    return {
      label: student.isMuted ? 'Unmute student' : 'Mute student',
      description: 'A muted student can only write to you and hand in work.',
      icon: student.isMuted ? 'volume-high-outline' : 'volume-mute-outline',
      onPress: () => mutate(student),
    };
  }

  return { isPending, createMenuItem };
}
