import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErrorRecord } from '@/utils/common/userError';

export interface QueuedFile {
  key: string;
  kind: 'handout' | 'audio' | 'video' | 'annotationSnapshot' | 'image';
  /** Relative to the document directory. A file that is not there must be on the server already. */
  path: string;
}

export const sendQueueEntries = sqliteTable('send_queue_entries', {
  /** Orders entries without the device clock, and is never reused. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  kind: text().notNull(),
  /** The entries of one partition are sent one at a time, in order. */
  partitionKey: text().notNull(),
  payload: text({ mode: 'json' }).notNull(),
  files: text({ mode: 'json' }).$type<QueuedFile[]>().notNull(),
  /** `null` while the entry is pending. */
  failure: text({ mode: 'json' }).$type<ErrorRecord>(),
  createdAt: integer().notNull(),
});
