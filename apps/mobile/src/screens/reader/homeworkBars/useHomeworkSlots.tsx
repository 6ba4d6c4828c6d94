import { useState } from 'react';

import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { SetHomeworkSheet } from '@/screens/homework/compose/SetHomeworkSheet';
import type { ReaderSlotContext, ReaderSlots } from '@/screens/reader/readerSlots';

import { ItemSubmissionSheet } from './ItemSubmissionSheet';

/** Returns "Set as homework" for a teacher's book, and "Hand in" for a student's own item. */
export function useHomeworkSlots({ itemType, itemId, pageLabel }: ReaderSlotContext): ReaderSlots {
  const { formatMessage } = useIntl();
  const canCreate = usePermission('homework.create');
  const canComplete = usePermission('homework.complete');
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);
  if (canCreate && itemType === 'book') {
    return {
      menuItems: [
        {
          label: formatMessage({
            id: 'homework.compose.fromBook',
            defaultMessage: 'Set as homework',
          }),
          icon: 'clipboard-outline',
          onPress: openSheet,
        },
      ],
      overlay: isOpen && (
        <SetHomeworkSheet openPage={{ bookId: itemId, label: pageLabel }} onClose={closeSheet} />
      ),
    };
  }
  if (canComplete && (itemType === 'notebook' || itemType === 'handout')) {
    return {
      menuItems: [
        {
          label: formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' }),
          icon: 'paper-plane-outline',
          onPress: openSheet,
        },
      ],
      overlay: isOpen && (
        <ItemSubmissionSheet itemType={itemType} itemId={itemId} onClose={closeSheet} />
      ),
    };
  }
  return {};
}
