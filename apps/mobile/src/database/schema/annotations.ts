import { annotationDataSchema, LIMITS } from '@deskleaf/api-client';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

/**
 * Annotations use page units: every page is this many units wide, and both axes have the same
 * scale. The origin is the top left corner of the page as displayed.
 */
export const PAGE_WIDTH_UNITS = 10_000;
export const MAX_PRESSURE = 100;
export const NOTE_MAX_LENGTH = LIMITS.noteMaxLength;

export const annotationSchema = annotationDataSchema.extend({ id: z.uuid() });

export type AnnotationContent = z.infer<typeof annotationSchema>['content'];
export type Stroke = Extract<AnnotationContent, { kind: 'pen' | 'highlighter' }>;
export type Note = Extract<AnnotationContent, { kind: 'note' }>;
export type TextBox = Extract<AnnotationContent, { kind: 'text' }>;
export type Picture = Extract<AnnotationContent, { kind: 'picture' }>;
export type Clip = Extract<AnnotationContent, { kind: 'clip' }>;
export type Annotation<Content = AnnotationContent> = Omit<
  z.infer<typeof annotationSchema>,
  'content'
> & { content: Content };

export function isStroke(content: AnnotationContent): content is Stroke {
  return content.kind === 'pen' || content.kind === 'highlighter';
}

/** A row's text never changes: such an edit removes the row and inserts one with a new ID. */
export const annotations = sqliteTable(
  'annotations',
  {
    id: text().primaryKey(),
    /** A library item or a received attachment. */
    itemId: text().notNull(),
    pageId: text().notNull(),
    zIndex: integer().notNull(),
    content: text({ mode: 'json' }).$type<AnnotationContent>().notNull(),
    /** Counts the row's updates. In a merge the higher revision wins. */
    revision: integer().notNull().default(0),
    /** From the writing device's clock. `null` when version 1.0 wrote the row. */
    editedAt: integer(),
  },
  (table) => [
    index('annotations_page_index').on(table.itemId, table.pageId, table.zIndex),
    // Finds the pictures and clips without reading every stroke.
    index('annotations_image_index')
      .on(table.itemId)
      .where(sql`content ->> 'fileKey' is not null`),
  ],
);

/** The IDs of removed annotations, so that a merge with another device cannot restore them. */
export const annotationTombstones = sqliteTable('annotation_tombstones', {
  annotationId: text().primaryKey(),
  itemId: text().notNull(),
});
