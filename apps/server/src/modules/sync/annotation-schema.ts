// The annotation schema of both the server and the app. `npm run generate:api` copies this file
// into packages/api-client, so it can import only zod and `LIMITS`.

import { z } from 'zod';
import { LIMITS } from '../../common/limits.js';

export const pageIndexSchema = z.int().min(0).max(LIMITS.bookMaxPages);
const coordinateSchema = z.int().min(-1_000_000).max(1_000_000);
const lengthSchema = z.int().min(1).max(1_000_000);
export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);
const idSchema = z.uuid().lowercase();

/** A numbered page's ID is its original index. A page inserted into a notebook has a UUID. */
export const pageIdSchema = z.union([z.string().regex(/^(0|[1-9]\d{0,3})$/), idSchema]);

const rectSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: lengthSchema,
  height: lengthSchema,
});

const strokeSchema = z.object({
  kind: z.enum(['pen', 'highlighter']),
  color: colorSchema,
  width: z.int().min(1).max(1000),
  /** Triples of x, y and pressure. Each triple after the first is relative to the one before. */
  points: z
    .array(coordinateSchema)
    .min(3)
    .refine((points) => points.length % 3 === 0, 'points.length must be a multiple of 3'),
});

const noteSchema = z.object({
  kind: z.literal('note'),
  x: coordinateSchema,
  y: coordinateSchema,
  text: z.string().max(LIMITS.noteMaxLength),
  /** The page shows an icon in place of the text. */
  isCollapsed: z.boolean().optional(),
});

/** `height` is that of the laid-out text. */
const textBoxSchema = rectSchema.extend({
  kind: z.literal('text'),
  text: z.string().max(LIMITS.noteMaxLength),
  fontSize: z.int().min(1).max(5000),
  color: colorSchema,
});

const pictureSchema = rectSchema.extend({ kind: z.literal('picture'), fileKey: idSchema });

/** A region of another item's page. */
const clipSchema = rectSchema.extend({
  kind: z.literal('clip'),
  source: z.object({
    itemType: z.enum(['book', 'handout', 'attachment']),
    itemId: idSchema,
    pageIndex: pageIndexSchema,
    region: rectSchema,
    title: z.string().max(1000),
    pageLabel: z.string().max(100),
  }),
  /** The region's image. A book's clip has none: each reader's own copy supplies the pixels. */
  fileKey: idSchema.optional(),
});

/** An annotation without its ID. Lengths are in page units, of which a page's width has 10,000. */
export const annotationDataSchema = z.object({
  pageId: pageIdSchema,
  /** One above the page's highest value at creation. Merged devices break ties by `id`. */
  zIndex: z.int().min(0),
  content: z.discriminatedUnion('kind', [
    strokeSchema,
    noteSchema,
    textBoxSchema,
    pictureSchema,
    clipSchema,
  ]),
});
