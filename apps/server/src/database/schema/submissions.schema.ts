import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { homework } from './homework.schema.js';
import { messages } from './messages.schema.js';

/** One row for each submission and each return. Both are messages in the private thread. */
export const submissionMessages = pgTable(
  'submission_messages',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => messages.id),
    /** Equal to messageId for a submission; for a return, the submission that it answers. */
    submissionId: uuid()
      .notNull()
      .references(() => messages.id),
    homeworkId: uuid()
      .notNull()
      .references(() => homework.messageId),
    /** A copy, because the private thread stays readable after the student loses the homework. */
    homeworkTitle: text().notNull(),
    submittedAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.homeworkId)],
);
