import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';

export const classes = pgTable(
  'classes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The owner, whom the API names as the class's teacher. Access comes from `classTeachers`. */
    teacherId: uuid()
      .notNull()
      .references(() => profiles.id),
    name: text().notNull(),
    schoolYear: text().notNull(),
    joinCode: text().notNull().unique('classes_join_code_unique'),
    joiningOpen: boolean().notNull().default(true),
    archived: boolean().notNull().default(false),
    /** Identifies the class in later roster imports, even after its teacher renames it. */
    rosterKey: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.teacherId)],
);

/** The only source of a teacher's access to a class. The class's owner always has a row. */
export const classTeachers = pgTable(
  'class_teachers',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    teacherId: uuid()
      .notNull()
      .references(() => profiles.id),
  },
  (table) => [
    primaryKey({ columns: [table.classId, table.teacherId] }),
    index().on(table.teacherId),
  ],
);

/** A student who leaves has no row. A removed student keeps one, which blocks rejoining. */
export const membershipStatusEnum = pgEnum('membership_status', ['active', 'removed']);

export const memberships = pgTable(
  'memberships',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    studentId: uuid()
      .notNull()
      .references(() => profiles.id),
    status: membershipStatusEnum().notNull().default('active'),
    /** A roster import enrolled the student, so the teacher may issue password reset codes. */
    isFromRoster: boolean().notNull().default(false),
    joinedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.classId, table.studentId] }),
    index().on(table.studentId),
  ],
);

/** Separate from memberships, so that leaving and rejoining does not unmute a student. */
export const mutedStudents = pgTable(
  'muted_students',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    studentId: uuid()
      .notNull()
      .references(() => profiles.id),
  },
  (table) => [primaryKey({ columns: [table.studentId, table.classId] })],
);

export type ClassRow = typeof classes.$inferSelect;
export type MembershipStatus = (typeof membershipStatusEnum.enumValues)[number];
