import { LIMITS } from '@deskleaf/api-client';
import { z } from 'zod';

function createNameField(noun: string, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, `Enter a ${noun}.`)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const titleField = createNameField('title', LIMITS.titleMaxLength);

export const collectionNameField = createNameField('name', LIMITS.collectionNameMaxLength);

const PAGE_COUNT_MESSAGE = `Enter a number from 1 to ${LIMITS.notebookMaxPages}.`;

export const pageCountField = z
  .string()
  .trim()
  .regex(/^\d+$/, PAGE_COUNT_MESSAGE)
  .transform(Number)
  .refine((count) => count >= 1 && count <= LIMITS.notebookMaxPages, PAGE_COUNT_MESSAGE);

// Keyboards turn dashes into typographic ones, and pasted text can carry zero-width characters.
const CODE_SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u2060\u2212]/g;

export const bookCodeField = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(CODE_SEPARATORS, '').toUpperCase())
  .min(1, 'Enter the code from your book.')
  .length(LIMITS.bookCodeLength, {
    error: ({ input }) =>
      `A code has ${LIMITS.bookCodeLength} characters. This one has ${String(input).length}.`,
  });
