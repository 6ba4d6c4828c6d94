import { LIMITS } from '@deskleaf/api-client';

import type { Draft } from '../../../../database/schema/messaging';
import { hasDraftContent } from '../../../../services/messages/draftService';
import { formatCount } from '../../../../utils/format';
import { getHomeworkErrors } from '../../../../utils/homeworkValues';

/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function getLimitError({ text, attachments }: Draft): string | undefined {
  const excessCount = countCharacters(text) - LIMITS.messageMaxLength;
  if (excessCount > 0) return `This message is ${formatCount(excessCount, 'character')} too long.`;
  if (attachments.length > LIMITS.messageMaxAttachments) {
    return `A message can have up to ${LIMITS.messageMaxAttachments} attachments.`;
  }
}

export function validateDraft(draft: Draft, today: string) {
  const limitError = getLimitError(draft);
  const homeworkErrors =
    draft.isHomework && draft.homework ? getHomeworkErrors(draft.homework, { today }) : {};
  return {
    limitError,
    homeworkErrors,
    /** An empty title or step leaves Send enabled, so that pressing it points them out. */
    isSendEnabled: hasDraftContent(draft) && !limitError && !homeworkErrors.dueDate,
  };
}
