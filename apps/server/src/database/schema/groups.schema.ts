import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { classes } from './classes.schema.js';

/** A group's students are the current members of its thread. */
export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    name: text().notNull(),
    focusNote: text(),
    /** A deleted group keeps its row, which names its archived thread. */
    deleted: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.classId)],
);
