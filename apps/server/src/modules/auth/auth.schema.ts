import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '../../common/authenticated-user.js';
import { timestampColumn } from '../../database/columns.js';

export const roleEnum = pgEnum('role', ROLES);

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  authUserId: uuid().notNull().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  role: roleEnum().notNull(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.profileId)],
);

export type ProfileRow = typeof profiles.$inferSelect;
