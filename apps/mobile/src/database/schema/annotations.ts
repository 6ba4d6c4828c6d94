import { LIMITS } from '@deskleaf/api-client';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

/**
 * Annotations use page units: every page is this many units wide, and both axes have the same
 * scale. The origin is the top left corner of the page as displayed.
 */
export const PAGE_WIDTH_UNITS = 10_000;
export const MAX_PRESSURE = 100;
export const NOTE_MAX_LENGTH = LIMITS.noteMaxLength;

const coordinateSchema = z.int().min(-1_000_000).max(1_000_000);

const strokeSchema = z.object({
  kind: z.enum(['pen', 'highlighter']),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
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
  text: z.string().max(NOTE_MAX_LENGTH),
});

export const annotationSchema = z.object({
  id: z.uuid(),
  pageIndex: z.int().min(0),
  /** One above the page's highest value at creation. Merged devices break ties by `id`. */
  zIndex: z.int().min(0),
  content: z.discriminatedUnion('kind', [strokeSchema, noteSchema]),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Annotation<Content = Stroke | Note> = Omit<
  z.infer<typeof annotationSchema>,
  'content'
> & { content: Content };

/** Rows are never updated: an edit removes one row and inserts another with a new ID. */
export const annotations = sqliteTable(
  'annotations',
  {
    id: text().primaryKey(),
    /** A library item or a received attachment. */
    itemId: text().notNull(),
    pageIndex: integer().notNull(),
    zIndex: integer().notNull(),
    content: text({ mode: 'json' }).$type<Stroke | Note>().notNull(),
  },
  (table) => [index('annotations_page_index').on(table.itemId, table.pageIndex, table.zIndex)],
);

/** The IDs of removed annotations, so that a merge with another device cannot restore them. */
export const annotationTombstones = sqliteTable('annotation_tombstones', {
  annotationId: text().primaryKey(),
  itemId: text().notNull(),
});
