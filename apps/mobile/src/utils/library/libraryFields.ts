import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { z } from 'zod';

import { getIntl } from '@/i18n/intl';
import { createCodeField, createNameField } from '@/utils/common/formFields';

export const titleField = createNameField(
  defineMessage({ id: 'common.field.titleRequired', defaultMessage: 'Enter a title.' }),
  LIMITS.titleMaxLength,
);

export const collectionNameField = createNameField(
  defineMessage({ id: 'common.field.nameRequired', defaultMessage: 'Enter a name.' }),
  LIMITS.collectionNameMaxLength,
);

function formatPageCountError(): string {
  return getIntl().formatMessage(
    {
      id: 'library.notebook.invalidPageCount',
      defaultMessage: 'Enter a number from 1 to {max, number}.',
    },
    { max: LIMITS.notebookMaxPages },
  );
}

export const pageCountField = z
  .string()
  .trim()
  .regex(/^\d+$/, { error: formatPageCountError })
  .transform(Number)
  .refine((count) => count >= 1 && count <= LIMITS.notebookMaxPages, {
    error: formatPageCountError,
  });

export const bookCodeField = createCodeField(
  LIMITS.bookCodeLength,
  defineMessage({
    id: 'library.redeem.codeRequired',
    defaultMessage: 'Enter the code from your book.',
  }),
);
