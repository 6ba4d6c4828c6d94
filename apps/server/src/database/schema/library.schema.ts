import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { files } from './files.schema.js';

/** Handouts and media items. The kind of the file tells them apart. */
export const libraryItems = pgTable(
  'library_items',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id),
    title: text().notNull(),
    fileKey: uuid()
      .notNull()
      .unique('library_items_file_key_unique')
      .references(() => files.key),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId)],
);

export type LibraryItemRow = typeof libraryItems.$inferSelect;
