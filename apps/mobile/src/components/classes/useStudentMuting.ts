import type { Schemas } from '@deskleaf/api-client';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { setStudentMuted } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';

type Student = Schemas['ClassStudent'];

export function useStudentMuting(classId: string) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { mutate, isPending } = useAction(async ({ id, displayName, isMuted }: Student) => {
    await setStudentMuted(account, classId, id, !isMuted);
    showToast({
      message: isMuted
        ? formatMessage(
            { id: 'classes.muting.unmuted', defaultMessage: '{name} can write again' },
            { name: displayName },
          )
        : formatMessage(
            { id: 'classes.muting.muted', defaultMessage: '{name} is muted' },
            { name: displayName },
          ),
    });
  });

  function createMenuItem(student: Student): MenuItem {
    return {
      label: student.isMuted
        ? formatMessage({ id: 'classes.muting.unmute', defaultMessage: 'Unmute student' })
        : formatMessage({ id: 'classes.muting.mute', defaultMessage: 'Mute student' }),
      description: formatMessage({
        id: 'classes.muting.description',
        defaultMessage: 'A muted student can only write to you and hand in work.',
      }),
      icon: student.isMuted ? 'volume-high-outline' : 'volume-mute-outline',
      onPress: () => mutate(student),
    };
  }

  return { isPending, createMenuItem };
}
