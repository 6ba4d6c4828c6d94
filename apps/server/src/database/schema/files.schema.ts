import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { catalogBooks } from './catalog.schema.js';

export const UPLOAD_KINDS = ['handout', 'audio', 'video', 'annotationSnapshot', 'image'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const fileKindEnum = pgEnum('file_kind', [...UPLOAD_KINDS, 'bookAsset', 'gamePackage']);

/**
 * A user's upload (ownerId) or a publisher's file (catalogBookId). A foreign key to `key` keeps
 * the bytes: garbage collection deletes only expired rows that nothing refers to.
 */
export const files = pgTable(
  'files',
  {
    key: uuid().primaryKey(),
    kind: fileKindEnum().notNull(),
    ownerId: uuid().references(() => profiles.id),
    catalogBookId: uuid().references(() => catalogBooks.id, { onDelete: 'cascade' }),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** Set while an upload is in progress; null once the file is complete and immutable. */
    receivedBytes: bigint({ mode: 'number' }),
    /** Derived from the content; null until the content has been verified. */
    mimeType: text(),
    extension: text(),
    pages: jsonb().$type<{ width: number; height: number }[]>(),
    durationSec: integer(),
    countsTowardQuota: boolean().notNull().default(false),
    /** When garbage collection next tries to delete the file; null while the library uses it. */
    expiresAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    check('files_one_owner', sql`num_nonnulls(${table.ownerId}, ${table.catalogBookId}) = 1`),
    index().on(table.ownerId),
    index().on(table.catalogBookId),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

/** A handout's extracted text. Kept apart from `files` so that other queries never read it. */
export const fileTexts = pgTable('file_texts', {
  fileKey: uuid()
    .primaryKey()
    .references(() => files.key, { onDelete: 'cascade' }),
  language: text(),
  pages: jsonb().$type<{ index: number; text: string }[]>().notNull(),
});

export type FileRow = typeof files.$inferSelect;
