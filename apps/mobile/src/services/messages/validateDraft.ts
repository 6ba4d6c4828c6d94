import { LIMITS } from '@deskleaf/api-client';

import type { Draft } from '@/database/schema/messaging';
import { getIntl } from '@/i18n/intl';
import { getHomeworkErrors } from '@/utils/homework/homeworkValues';

import { hasDraftContent } from './draftService';

const HINT_MAX_REMAINING_COUNT = 200;

/** Counts code points after trimming, as the server does. */
function countRemainingCharacters(text: string): number {
  return LIMITS.messageMaxLength - [...text.trim()].length;
}

function getLengthHint(text: string): string | undefined {
  const remainingCount = countRemainingCharacters(text);
  if (remainingCount < 0 || remainingCount > HINT_MAX_REMAINING_COUNT) return undefined;
  return getIntl().formatMessage(
    {
      id: 'messages.draft.remainingCharacters',
      defaultMessage: '{remainingCount, plural, one {# character left} other {# characters left}}',
    },
    { remainingCount },
  );
}

export function getLengthError(text: string): string | undefined {
  const excessCount = -countRemainingCharacters(text);
  if (excessCount > 0)
    return getIntl().formatMessage(
      {
        id: 'messages.draft.tooLong',
        defaultMessage:
          'This message is {excessCount, plural, one {# character} other {# characters}} too long.',
      },
      { excessCount },
    );
}

function getLimitError({ text, attachments }: Draft): string | undefined {
  if (attachments.length > LIMITS.messageMaxAttachments) {
    return getIntl().formatMessage(
      {
        id: 'messages.draft.tooManyAttachments',
        defaultMessage: 'A message can have up to {maxCount, number} attachments.',
      },
      { maxCount: LIMITS.messageMaxAttachments },
    );
  }
  return getLengthError(text);
}

export function validateDraft(draft: Draft, today: string) {
  const limitError = getLimitError(draft);
  const homeworkErrors =
    draft.isHomework && draft.homework ? getHomeworkErrors(draft.homework, { today }) : {};
  return {
    limitError,
    lengthHint: getLengthHint(draft.text),
    homeworkErrors,
    /** An empty title or step leaves Send enabled, so that pressing it points them out. */
    isSendEnabled: hasDraftContent(draft) && !limitError && !homeworkErrors.dueDate,
  };
}
