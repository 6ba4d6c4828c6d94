import { useState } from 'react';

import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import type { Thread } from '../../../database/threadRepository';
import { useThreads } from '../../../hooks/useClassroom';
import { useOpenThread } from '../../../hooks/useOpenThread';
import type { OutgoingMessage } from '../../../services/messages/messageHandler';
import { getThreadTitle } from '../../../utils/threadText';
import { useEditRefusedMessage } from '../thread/messages/useEditRefusedMessage';

/** Moves a refused message into the composer of a thread that the user chooses in `sheet`. */
export function useEditElsewhere() {
  const writableThreads = useThreads().data?.filter(({ canSend }) => canSend) ?? [];
  const [editedMessage, setEditedMessage] = useState<OutgoingMessage>();
  const editRefused = useEditRefusedMessage();
  const openThread = useOpenThread();

  function createThreadOption(thread: Thread, message: OutgoingMessage): MenuItem {
    const input = { message, threadId: thread.id };
    return {
      label: getThreadTitle(thread),
      description: thread.className,
      icon: thread.audienceType === 'student' ? 'lock-closed-outline' : 'people-outline',
      onPress: () => editRefused.mutate(input, { onSuccess: () => openThread(thread.id) }),
    };
  }

  return {
    editMessage: writableThreads.length > 0 ? setEditedMessage : undefined,
    sheet: editedMessage && (
      <MenuSheet
        title="Who is it for?"
        subtitle="You can edit your message before you send it."
        items={writableThreads.map((thread) => createThreadOption(thread, editedMessage))}
        onClose={() => setEditedMessage(undefined)}
      />
    ),
  };
}
