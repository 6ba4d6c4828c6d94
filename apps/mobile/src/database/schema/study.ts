import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

// In both tables, `itemId` is a library item or a received attachment.

export const bookmarks = sqliteTable(
  'bookmarks',
  {
    itemId: text().notNull(),
    pageId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.pageId] })],
);

/** A page without text has an empty `text`; one that the server could not extract has no row. */
export const pageTexts = sqliteTable(
  'page_texts',
  {
    /** The key of the search index. An item's pages have consecutive values, in page order. */
    id: integer().primaryKey(),
    itemId: text().notNull(),
    pageIndex: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [uniqueIndex('page_texts_page_index').on(table.itemId, table.pageIndex)],
);
