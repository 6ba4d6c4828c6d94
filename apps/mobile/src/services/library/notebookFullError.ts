import { LIMITS } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import { UserError } from '@/utils/common/userError';

export function createNotebookFullError(): UserError {
  return new UserError(
    getIntl().formatMessage(
      {
        id: 'reader.addPage.limit',
        defaultMessage:
          'A notebook holds up to {maxPageCount, number} pages. Start a new one in My Library.',
      },
      { maxPageCount: LIMITS.notebookMaxPages },
    ),
  );
}
