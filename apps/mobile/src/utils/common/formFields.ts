import { z } from 'zod';

// Keyboards turn dashes into typographic ones, and pasted text can carry zero-width characters.
const CODE_SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u2060\u2212]/g;

export function createNameField(noun: string, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, `Enter a ${noun}.`)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createCodeField(length: number, emptyMessage: string) {
  return z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(CODE_SEPARATORS, '').toUpperCase())
    .min(1, emptyMessage)
    .length(length, {
      error: ({ input }) =>
        `A code has ${length} characters. This one has ${String(input).length}.`,
    });
}
