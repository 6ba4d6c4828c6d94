import { useState } from 'react';

import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import type { Thread } from '@/database/messages/threadRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useEditRejectedMessage } from '@/screens/messages/thread/messages/useEditRejectedMessage';
import type { OutgoingMessage } from '@/services/messages/messageHandler';
import { UserError } from '@/utils/common/userError';
import { getThreadTitle } from '@/utils/messages/threadText';

type EditedContent = { message: OutgoingMessage } | { draftThreadId: string };

function useMoveDraft() {
  const { formatMessage } = useIntl();
  const { drafts } = useAccount();
  return useAction(async (input: { draftThreadId: string; threadId: string }) => {
    const threadIds = [input.draftThreadId, input.threadId];
    if (threadIds.every((threadId) => drafts.getDraft(threadId).isHomework)) {
      throw new UserError(
        formatMessage({
          id: 'messages.draft.homeworkInProgress',
          defaultMessage: 'Send the homework that you are writing first.',
        }),
      );
    }
    await drafts.moveDraft(input.draftThreadId, input.threadId);
  });
}

/** Moves a rejected message or a draft into the composer of a thread chosen in `sheet`. */
export function useEditElsewhere() {
  const { formatMessage } = useIntl();
  const writableThreads = useThreads().data?.filter(({ canSend }) => canSend) ?? [];
  const [editedContent, setEditedContent] = useState<EditedContent>();
  const editRejected = useEditRejectedMessage();
  const moveDraft = useMoveDraft();
  const openThread = useOpenThread();

  function moveContent(content: EditedContent, threadId: string): void {
    const options = { onSuccess: () => openThread(threadId) };
    if ('message' in content) editRejected.mutate({ ...content, threadId }, options);
    else moveDraft.mutate({ ...content, threadId }, options);
  }

  function createThreadOption(thread: Thread, content: EditedContent): MenuItem {
    return {
      label: getThreadTitle(thread),
      description: thread.className,
      icon: thread.audienceType === 'student' ? 'lock-closed-outline' : 'people-outline',
      onPress: () => moveContent(content, thread.id),
    };
  }

  const canEdit = writableThreads.length > 0;
  return {
    editMessage: canEdit ? (message: OutgoingMessage) => setEditedContent({ message }) : undefined,
    editDraft: canEdit ? (draftThreadId: string) => setEditedContent({ draftThreadId }) : undefined,
    sheet: editedContent && (
      <MenuSheet
        title={formatMessage({
          id: 'messages.draft.recipientTitle',
          defaultMessage: 'Who is it for?',
        })}
        subtitle={formatMessage({
          id: 'messages.draft.recipientHint',
          defaultMessage: 'You can edit your message before you send it.',
        })}
        items={writableThreads.map((thread) => createThreadOption(thread, editedContent))}
        onClose={() => setEditedContent(undefined)}
      />
    ),
  };
}
