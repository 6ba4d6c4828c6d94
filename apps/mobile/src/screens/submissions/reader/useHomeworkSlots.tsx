import { useState } from 'react';

import { useProfile } from '../../../hooks/useAccount';
import type { ReaderSlotContext, ReaderSlots } from '../../reader/useReaderSlots';
import { HandInItemSheet } from './HandInItemSheet';
import { SetHomeworkSheet } from './SetHomeworkSheet';

/** Returns "Set as homework" for a teacher's book, and "Hand in" for a student's own item. */
export function useHomeworkSlots({
  itemType,
  itemId,
  document,
  pageLabel,
}: ReaderSlotContext): ReaderSlots {
  const isTeacher = useProfile().role === 'teacher';
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);
  if (isTeacher && itemType === 'book') {
    return {
      menuItems: [{ label: 'Set as homework', icon: 'clipboard-outline', onPress: openSheet }],
      overlay: isOpen && (
        <SetHomeworkSheet
          bookId={itemId}
          document={document}
          pageLabel={pageLabel}
          onClose={closeSheet}
        />
      ),
    };
  }
  if (!isTeacher && (itemType === 'notebook' || itemType === 'handout')) {
    return {
      menuItems: [{ label: 'Hand in', icon: 'paper-plane-outline', onPress: openSheet }],
      overlay: isOpen && (
        <HandInItemSheet itemType={itemType} itemId={itemId} onClose={closeSheet} />
      ),
    };
  }
  return {};
}
