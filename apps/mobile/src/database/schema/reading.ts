import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row. It is in the account's database because these settings can reveal special needs. */
export const readingPreferences = sqliteTable('reading_preferences', {
  id: integer().primaryKey(),
  fontSize: integer().notNull(),
  lineSpacing: real().notNull(),
  font: text().$type<'legible' | 'standard'>().notNull(),
  /** `null` follows the app's appearance. */
  background: text().$type<'light' | 'sepia' | 'dark'>(),
  speechRate: real().notNull(),
});

/** The handouts and received worksheets whose text is in `page_texts`. */
export const handoutTexts = sqliteTable('handout_texts', {
  itemId: text().primaryKey(),
  language: text(),
});
