import type { MessageDescriptor } from '@formatjs/intl';
import { z } from 'zod';

import { getIntl } from '@/i18n/intl';

// Keyboards turn dashes into typographic ones, and pasted text can carry zero-width characters.
const CODE_SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u2060\u2212]/g;

export function createNameField(emptyMessage: MessageDescriptor, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, { error: () => getIntl().formatMessage(emptyMessage) })
    .max(maxLength, {
      error: () =>
        getIntl().formatMessage(
          {
            id: 'common.field.tooLong',
            defaultMessage: 'Use {maxLength, number} characters or fewer.',
          },
          { maxLength },
        ),
    });
}

export function createCodeField(length: number, emptyMessage: MessageDescriptor) {
  return z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(CODE_SEPARATORS, '').toUpperCase())
    .min(1, { error: () => getIntl().formatMessage(emptyMessage) })
    .length(length, {
      error: ({ input }) =>
        getIntl().formatMessage(
          {
            id: 'common.field.codeLength',
            defaultMessage:
              'A code has {length, number} characters. This one has {inputLength, number}.',
          },
          { length, inputLength: String(input).length },
        ),
    });
}
