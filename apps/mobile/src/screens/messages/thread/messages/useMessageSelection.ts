import { useCallback, useState } from 'react';

import type { Message } from '@/database/messages/messageRepository';

/** The messages that the teacher has selected for removal. `selectedIds` is `null` when not selecting. */
export function useMessageSelection(messages: Message[]) {
  const [chosenIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleSelection = useCallback((messageId: string) => {
    setSelectedIds((ids) =>
      ids?.includes(messageId) ? ids.filter((id) => id !== messageId) : [...(ids ?? []), messageId],
    );
  }, []);
  // Another device can remove a selected message.
  const selectedIds =
    chosenIds &&
    messages.filter(({ id, removed }) => !removed && chosenIds.includes(id)).map(({ id }) => id);
  return { selectedIds, setSelectedIds, toggleSelection };
}
