import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { z } from 'zod';

import { createCodeField, createNameField } from '@/utils/common/formFields';

export const titleField = createNameField(
  defineMessage({ id: 'common.field.titleRequired', defaultMessage: 'Enter a title.' }),
  LIMITS.titleMaxLength,
);

export const collectionNameField = createNameField(
  defineMessage({ id: 'common.field.nameRequired', defaultMessage: 'Enter a name.' }),
  LIMITS.collectionNameMaxLength,
);

const PAGE_COUNT_MESSAGE = `Enter a number from 1 to ${LIMITS.notebookMaxPages}.`;

export const pageCountField = z
  .string()
  .trim()
  .regex(/^\d+$/, PAGE_COUNT_MESSAGE)
  .transform(Number)
  .refine((count) => count >= 1 && count <= LIMITS.notebookMaxPages, PAGE_COUNT_MESSAGE);

export const bookCodeField = createCodeField(
  LIMITS.bookCodeLength,
  defineMessage({
    id: 'library.redeem.codeRequired',
    defaultMessage: 'Enter the code from your book.',
  }),
);
