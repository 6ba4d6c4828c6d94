import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  count: bigint({ mode: 'number' }).notNull(),
  expiresAt: createTimestampColumn().notNull(),
});
