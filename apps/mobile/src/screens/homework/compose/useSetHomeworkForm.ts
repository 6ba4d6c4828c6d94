import { useState } from 'react';

import { linkBookPages } from '@/components/messages/attachmentPicker/linkBookPages';
import { showSendingToast } from '@/components/messages/showSendingToast';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { useThreads } from '@/hooks/messages/useClassroom';
import { sendMessage } from '@/services/messages/sendMessage';
import { getLengthError } from '@/services/messages/validateDraft';
import { createId } from '@/utils/common/createId';
import { createEmptyHomework, getHomeworkErrors } from '@/utils/homework/homeworkValues';
import { getAudienceLabel } from '@/utils/messages/threadText';

export interface SetHomeworkOptions {
  /** The page that is open in the Reader. The homework then links a range of that book. */
  openPage?: { bookId: string; label: string };
  /** The class or group that is selected at first. */
  audienceId?: string;
  dueDate?: string;
  onClose: () => void;
}

function createInitialValues({ openPage, dueDate }: SetHomeworkOptions) {
  const homework = createEmptyHomework();
  const pageLabel = openPage?.label ?? '';
  return {
    threadId: '',
    pageRange: { firstLabel: pageLabel, lastLabel: pageLabel },
    homework: { ...homework, dueDate: dueDate ?? homework.dueDate },
    text: '',
    attachments: [] as DraftAttachment[],
  };
}

export function useSetHomeworkForm(options: SetHomeworkOptions) {
  const { formatMessage } = useIntl();
  const { openPage, audienceId, onClose } = options;
  const account = useAccount();
  const threads = useThreads().data?.filter(({ canSend }) => canSend);
  const [id] = useState(createId);
  const [initialValues] = useState(() => createInitialValues(options));
  const [values, setValues] = useState(initialValues);
  const classThreads = threads?.filter(({ audienceType }) => audienceType === 'class') ?? [];
  const onlyClassThread = classThreads.length === 1 ? classThreads[0] : undefined;
  const initialThread = audienceId
    ? threads?.find((candidate) => candidate.audienceId === audienceId)
    : onlyClassThread;
  const thread = values.threadId
    ? threads?.find((candidate) => candidate.id === values.threadId)
    : initialThread;
  const homeworkErrors = getHomeworkErrors(values.homework, { today: useToday() });
  const textError = getLengthError(values.text);

  const send = useGuardedMutation({
    mutationFn: async () => {
      if (!thread || textError || Object.keys(homeworkErrors).length > 0) return;
      const { text, homework, pageRange } = values;
      const links = openPage ? [await linkBookPages(account, openPage.bookId, pageRange)] : [];
      const attachments = [...links, ...values.attachments];
      await sendMessage(account, { id, thread, text, attachments, homework });
      onClose();
      showSendingToast(account, getAudienceLabel(thread));
    },
  });

  return {
    values,
    update: (changes: Partial<typeof values>) => setValues((old) => ({ ...old, ...changes })),
    threads,
    thread,
    send,
    textError,
    homeworkErrors: send.isIdle ? { dueDate: homeworkErrors.dueDate } : homeworkErrors,
    audienceError:
      send.isIdle || thread
        ? undefined
        : formatMessage({
            id: 'homework.compose.audienceRequired',
            defaultMessage: 'Choose a class.',
          }),
    closeWithGuard: useDiscardGuard(values !== initialValues, onClose),
  };
}
