import {
  boolean,
  customType,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { classes } from './classes.schema.js';

export const AUDIENCE_TYPES = ['class', 'group', 'student'] as const;
export type AudienceType = (typeof AUDIENCE_TYPES)[number];

export interface Audience {
  classId: string;
  audienceType: AudienceType;
  audienceId: string;
}

export const audienceTypeEnum = pgEnum('audience_type', AUDIENCE_TYPES);

const timestampMultirange = customType<{ data: string }>({ dataType: () => 'tstzmultirange' });

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    audienceType: audienceTypeEnum().notNull(),
    /** The class, group or student ID. */
    audienceId: uuid().notNull(),
    repliesEnabled: boolean().notNull().default(true),
    /** The group was deleted, or the student of a private thread left the class. */
    archived: boolean().notNull().default(false),
    /** The last timestamp issued in this thread. Advancing it locks the row, which orders writes. */
    clockAt: createTimestampColumn().notNull().defaultNow(),
    /** When a message was last sent, corrected or removed. */
    updatedAt: createTimestampColumn().notNull().defaultNow(),
    /** When the database was last restored from a backup. Members see it as a new joinedAt. */
    restoredAt: createTimestampColumn(),
  },
  (table) => [unique('threads_audience').on(table.classId, table.audienceId, table.audienceType)],
);

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    /** From each join to the following leave. Unbounded for teachers and in private threads. */
    periods: timestampMultirange().notNull().default('{(,)}'),
    joinedAt: createTimestampColumn().notNull(),
    /** The read cursor: the sentAt of the newest message read. */
    readAt: createTimestampColumn(),
    /** When this student last changed their own homework progress. */
    progressChangedAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);
