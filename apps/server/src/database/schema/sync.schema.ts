import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { files } from './files.schema.js';

export const SYNC_STREAMS = ['library', 'annotations'] as const;
export type SyncStream = (typeof SYNC_STREAMS)[number];

export type RecordType =
  | 'item'
  | 'notebookPage'
  | 'collection'
  | 'annotation'
  | 'readingPosition'
  | 'bookmark'
  | 'annotatedAttachment';

/** Every write to an account's records locks this row, so versions commit in ascending order. */
export const syncAccounts = pgTable('sync_accounts', {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** The size of the records whose item is not deleted. */
  usedBytes: bigint({ mode: 'number' }).notNull().default(0),
  /** The oldest API version that can read the account's records. */
  minApiVersion: integer().notNull().default(1),
});

function createOwnerIdColumn() {
  return uuid()
    .notNull()
    .references(() => syncAccounts.ownerId, { onDelete: 'cascade' });
}

/** A device that knows a version above `seenVersion` proves that the database was restored. */
export const syncDevices = pgTable(
  'sync_devices',
  {
    ownerId: createOwnerIdColumn(),
    deviceId: text().notNull(),
    seenVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.deviceId] })],
);

/** The owner is part of the key, so one account's ID can never address another's record. */
export const syncRecords = pgTable(
  'sync_records',
  {
    ownerId: createOwnerIdColumn(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    /** The item or attachment that the record belongs to. An item or a collection has its own ID. */
    itemId: uuid().notNull(),
    stream: text().$type<SyncStream>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** Validated JSON, or null for a removed record. jsonb would reject U+0000 in a note. */
    data: text(),
    sizeBytes: integer().notNull(),
    /** The last writer. For a deleted item or page, the device that deleted it. */
    deviceId: text().notNull(),
    /** Set while an item is in Recently deleted. */
    purgeAt: createTimestampColumn(),
    /** Keeps the file of a deleted handout or media item until `purgeAt`, or an annotation's image. */
    fileKey: uuid().references(() => files.key),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.type] }),
    index().on(table.ownerId, table.stream, table.version),
    index().on(table.ownerId, table.itemId, table.version),
    index().on(table.purgeAt).where(isNotNull(table.purgeAt)),
    index().on(table.fileKey).where(isNotNull(table.fileKey)),
  ],
);

export type SyncRecordRow = typeof syncRecords.$inferSelect;
