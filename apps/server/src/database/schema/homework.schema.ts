import { boolean, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { messages } from './messages.schema.js';
import { threads } from './threads.schema.js';

export interface StudyStep {
  id: string;
  text: string;
}

export const homework = pgTable(
  'homework',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => messages.id),
    /** Copied from the message, so that a thread's homework is found without scanning messages. */
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    title: text().notNull(),
    dueDate: date().notNull(),
    isStudyPlan: boolean().notNull(),
    steps: jsonb().$type<StudyStep[]>().notNull(),
    /** When any student's progress or the audience last changed. Only the teacher may see it. */
    progressChangedAt: createTimestampColumn(),
  },
  (table) => [index().on(table.threadId, table.dueDate)],
);

export const homeworkProgress = pgTable(
  'homework_progress',
  {
    messageId: uuid()
      .notNull()
      .references(() => homework.messageId),
    studentId: uuid()
      .notNull()
      .references(() => profiles.id),
    done: boolean().notNull(),
    completedStepIds: uuid().array().notNull().default([]),
    changedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.studentId] })],
);

export type HomeworkContent = Pick<
  typeof homework.$inferSelect,
  'title' | 'dueDate' | 'isStudyPlan' | 'steps'
>;
