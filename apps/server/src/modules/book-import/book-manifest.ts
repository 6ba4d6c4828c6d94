import { readFile } from 'node:fs/promises';
import { isLocale } from 'class-validator';
import { z } from 'zod';
import { parseFields, rejectAsFault } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';
import { checkFileSize, resolveExistingPath } from './book-paths.js';

const TITLE_MAX_LENGTH = 200;
const CAPTION_MAX_LENGTH = 1000;
const MAX_GRADE = 13;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim().normalize())
    .min(1, 'must not be empty')
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters');
}

const titleSchema = createTextSchema(TITLE_MAX_LENGTH);
const pathSchema = z.string().trim().min(1, 'must not be empty');

export const bookDetailsSchema = z.strictObject({
  title: titleSchema,
  subtitle: titleSchema.nullish(),
  subject: titleSchema,
  grade: z.int().min(0).max(MAX_GRADE),
  language: z
    .string()
    .overwrite((tag) => tag.trim().replaceAll('_', '-'))
    .refine(
      (tag) => /^[a-z]{2,3}(-|$)/i.test(tag) && isLocale(tag),
      'must be a language tag such as "en" or "pt-BR"',
    ),
});

const extraFields = {
  page: z.int().min(1),
  title: titleSchema,
  markerPosition: z.number().min(0).max(1).nullish(),
};

const mediaSchema = z.strictObject({
  file: pathSchema,
  caption: createTextSchema(CAPTION_MAX_LENGTH).nullish(),
});

const extraSchema = z.discriminatedUnion('kind', [
  z.strictObject({
    ...extraFields,
    kind: z.literal('listen'),
    media: z.array(mediaSchema).length(1),
  }),
  z.strictObject({ ...extraFields, kind: z.literal('watch'), media: z.array(mediaSchema).min(1) }),
  z.strictObject({ ...extraFields, kind: z.literal('play'), game: pathSchema }),
]);

const normalizedKindSchema = z
  .looseObject({ kind: z.string().trim().toLowerCase() })
  .transform((extra): unknown => extra);

const manifestSchema = bookDetailsSchema.extend({
  version: z.literal(1),
  pdf: pathSchema,
  cover: pathSchema.nullish(),
  extras: z.array(normalizedKindSchema.pipe(extraSchema)).default([]),
});

export type BookDetails = z.infer<typeof bookDetailsSchema>;
export type ManifestExtra = z.infer<typeof extraSchema>;
type BookManifest = z.infer<typeof manifestSchema>;

export async function readManifest(manifestPath: string): Promise<BookManifest> {
  await checkFileSize(await resolveExistingPath(manifestPath), LIMITS.bookManifestMaxBytes);
  const json = await readFile(manifestPath)
    // TextDecoder drops a byte order mark.
    .then((content): unknown =>
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content)),
    )
    .catch(rejectAsFault('is not valid JSON in UTF-8'));
  return parseFields(manifestSchema, json);
}
