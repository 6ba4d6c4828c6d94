import type { Schemas } from '@deskleaf/api-client';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// `data` holds the API resource. Instants are ISO strings in UTC, so they compare as text.

export const classes = sqliteTable('classes', {
  id: text().primaryKey(),
  data: text({ mode: 'json' }).$type<Schemas['ClassRoom']>().notNull(),
});

export const threads = sqliteTable('threads', {
  id: text().primaryKey(),
  data: text({ mode: 'json' }).$type<Schemas['Thread']>().notNull(),
  /** Every change up to this `changedAt` is stored. `null` until the newest page is. */
  syncCursor: text(),
  /** The `before` value of the next history page. `null` when there is no older page. */
  historyCursor: text(),
  /** Set until the open homework is fetched, which can be older than the newest page. */
  isHomeworkStale: integer({ mode: 'boolean' }).notNull(),
});

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    threadId: text()
      .notNull()
      .references(() => threads.id),
    sentAt: text().notNull(),
    changedAt: text().notNull(),
    /** `null` unless the message is homework that has not been withdrawn. */
    dueDate: text(),
    /** `null` unless the message is a submission or a return that has not been removed. */
    submissionHomeworkId: text(),
    data: text({ mode: 'json' }).$type<Schemas['Message']>().notNull(),
  },
  (table) => [
    index('messages_thread_sent_at').on(table.threadId, table.sentAt),
    index('messages_sent_at').on(table.sentAt),
    index('messages_due_date').on(table.dueDate),
    index('messages_submission').on(table.submissionHomeworkId, table.threadId),
  ],
);
