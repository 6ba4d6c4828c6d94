import type { Schemas } from '@deskleaf/api-client';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export type RecordType =
  | 'collection'
  | 'item'
  | 'notebookPage'
  | 'readingPosition'
  | 'bookmark'
  | 'annotatedAttachment'
  | 'annotation';
export type Rejection = Exclude<Schemas['SyncOutcome'], 'accepted'>;

/** The `field` that sends a whole item again, and brings it back if the server has purged it. */
export const ALL_FIELDS = '*';

/** Written by triggers. A repeated change replaces its row, so it gets a new `sequence`. */
export const syncChanges = sqliteTable(
  'sync_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    itemId: text().notNull(),
    /** The changed field of an item or page. Empty for a new one and for every other type. */
    field: text().notNull(),
    /** `libraryCursor` at the time of the change. */
    baseVersion: integer().notNull(),
    rejection: text().$type<Rejection>(),
  },
  (table) => [
    uniqueIndex('sync_changes_record_index').on(table.id, table.type, table.field),
    index('sync_changes_queue_index').on(table.rejection, table.type, table.sequence),
  ],
);

/** Has one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  deviceId: text()
    .notNull()
    .default(sql`(lower(hex(randomblob(16))))`),
  knownVersion: integer().notNull().default(0),
  libraryCursor: integer().notNull().default(0),
  annotationCursor: integer().notNull().default(0),
  /** True only inside a transaction whose writes must not be sent to the server. */
  isTrackingPaused: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The items that have annotations on the server, up to `version`, above `annotationCursor`. */
export const incompleteItems = sqliteTable('incomplete_items', {
  itemId: text().primaryKey(),
  version: integer().notNull(),
  /** How far the item's own download has come. */
  cursor: integer().notNull().default(0),
});

/** The files that are still to be removed for items that were deleted for good. */
export const purgedFiles = sqliteTable('purged_files', {
  itemId: text().primaryKey(),
  fileKey: text().notNull(),
  extension: text().notNull(),
});

export const SYNC_SCOPES = ['library', 'licences', 'classroom'] as const;
export type SyncScope = (typeof SYNC_SCOPES)[number];

/** Has a row for each scope that this device has fetched completely at least once. */
export const completedSyncs = sqliteTable('completed_syncs', {
  scope: text().$type<SyncScope>().primaryKey(),
});
