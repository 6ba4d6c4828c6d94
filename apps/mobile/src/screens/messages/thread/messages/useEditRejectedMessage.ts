import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import type { OutgoingMessage } from '@/services/messages/messageHandler';
import { UserError } from '@/utils/common/userError';

/** Moves a rejected message into a thread's composer, beside what is already typed there. */
export function useEditRejectedMessage() {
  const { formatMessage } = useIntl();
  const { drafts } = useAccount();
  return useAction(async (input: { message: OutgoingMessage; threadId: string }) => {
    if (input.message.homework && drafts.getDraft(input.threadId).isHomework) {
      throw new UserError(
        formatMessage({
          id: 'messages.draft.homeworkInProgress',
          defaultMessage: 'Send the homework that you are writing first.',
        }),
      );
    }
    await drafts.restoreMessage(input.message, input.threadId);
  });
}
