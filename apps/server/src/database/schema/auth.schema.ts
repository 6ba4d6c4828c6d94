import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ROLES } from '../../common/authenticated-user.js';
import { createTimestampColumn } from '../columns.js';

export const roleEnum = pgEnum('role', ROLES);

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  authUserId: uuid().notNull().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  /** Null before an imported account's first sign-in, and after deletion. */
  passwordHash: text(),
  /** Recognizes a retry of the request that set the current password. See `hashRequest`. */
  passwordRequestHash: text(),
  displayName: text().notNull(),
  role: roleEnum().notNull(),
  /** A roster import created the account or confirmed its owner. Sign-up does not verify emails. */
  isFromRoster: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    deviceName: text().notNull().default(''),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.profileId)],
);

/** Devices that have signed in to the account. Each has its own limit of wrong passwords. */
export const knownDevices = pgTable(
  'known_devices',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    keyHash: text().notNull(),
    signedInAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.keyHash] })],
);

/** The generated code for teacher sign-up. The constant ID limits the table to one row. */
export const teacherCode = pgTable('teacher_code', {
  id: integer().primaryKey().default(1),
  codeHash: text().notNull(),
});

/** Anyone can request an email, so an emailed code must not replace one that the school issued. */
export const codeChannelEnum = pgEnum('code_channel', ['email', 'school']);

/** Single-use codes that set a password, at the first sign-in or as a reset. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    channel: codeChannelEnum().notNull(),
    codeHash: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.channel] }),
    index().on(table.codeHash),
  ],
);

export type CodeChannel = (typeof codeChannelEnum.enumValues)[number];
export type ProfileRow = typeof profiles.$inferSelect;
