import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** At most one row. Without it, reminders are on. */
export const reminderSettings = sqliteTable('reminder_settings', {
  id: integer().primaryKey(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
});
