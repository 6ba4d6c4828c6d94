import { and, countDistinct, eq, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations } from '@/database/schema/annotations';
import { libraryItems, PURGE_REQUESTED } from '@/database/schema/library';
import { ALL_FIELDS, syncChanges, type RecordType, type Rejection } from '@/database/schema/sync';

import { getChangeSql, TRACKED_TABLES } from './trackedTables';

export type ChangeRow = typeof syncChanges.$inferSelect;

/** Returns the oldest changes of one type that the server has not rejected. */
export function listPendingChanges(database: Queryable, type: RecordType, limit: number) {
  return database
    .select()
    .from(syncChanges)
    .where(and(isNull(syncChanges.rejection), eq(syncChanges.type, type)))
    .orderBy(syncChanges.sequence)
    .limit(limit);
}

export async function getChangedIds(database: Queryable, type: RecordType): Promise<Set<string>> {
  const rows = await database
    .select({ id: syncChanges.id })
    .from(syncChanges)
    .where(eq(syncChanges.type, type));
  return new Set(rows.map(({ id }) => id));
}

/** Counts the changed records by rejection. A reading position is not counted. */
export function countChanges(database: Queryable) {
  return database
    .select({ rejection: syncChanges.rejection, recordCount: countDistinct(syncChanges.id) })
    .from(syncChanges)
    .where(ne(syncChanges.type, 'readingPosition'))
    .groupBy(syncChanges.rejection);
}

/** A row that has changed again since it was read has a new sequence, and stays. */
export async function deleteChanges(database: Queryable, sequences: number[]): Promise<void> {
  await database.delete(syncChanges).where(inArray(syncChanges.sequence, sequences));
}

/** A `rejection` of `null` offers the changes again. */
export async function rejectChanges(
  database: Queryable,
  sequences: number[],
  rejection: Rejection | null,
): Promise<void> {
  await database
    .update(syncChanges)
    .set({ rejection })
    .where(inArray(syncChanges.sequence, sequences));
}

export async function clearRejections(database: Queryable): Promise<void> {
  await database
    .update(syncChanges)
    .set({ rejection: null })
    .where(isNotNull(syncChanges.rejection));
}

/** Marks every record as changed, or with `itemId` those of one item. */
export async function markRecordsChanged(transaction: Queryable, itemId?: string): Promise<void> {
  for (const table of TRACKED_TABLES.filter(({ events }) => events.includes('insert'))) {
    const field = table.fieldsByColumn ? ALL_FIELDS : '';
    const statement = sql.raw(
      `insert or replace into ${getChangeSql(table, table.name, field)} from ${table.name}`,
    );
    const condition = itemId ? sql`where ${sql.raw(table.itemIdColumn)} = ${itemId}` : sql``;
    await transaction.run(sql`${statement} ${condition}`);
  }
}

/** Restores an item that the server has purged, and sends all of it again. */
export async function resendItem(transaction: Queryable, itemId: string): Promise<void> {
  await transaction
    .update(libraryItems)
    .set({ deletedAt: null })
    .where(eq(libraryItems.id, itemId));
  await markRecordsChanged(transaction, itemId);
}

/** Whether the user wrote in the item or restored it, and the server does not know that yet. */
export async function hasUnsentEdits(database: Queryable, itemId: string): Promise<boolean> {
  const isRestoration = and(
    inArray(syncChanges.field, ['deletedAt', ALL_FIELDS]),
    isNull(libraryItems.deletedAt),
  );
  const rows = await database
    .select({ sequence: syncChanges.sequence })
    .from(syncChanges)
    .innerJoin(libraryItems, eq(libraryItems.id, syncChanges.itemId))
    .leftJoin(annotations, eq(annotations.id, syncChanges.id))
    .where(
      and(
        eq(syncChanges.itemId, itemId),
        sql`${libraryItems.deletedAt} is not ${PURGE_REQUESTED}`,
        or(isNotNull(annotations.id), isRestoration),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Whether the server has rejected the item itself for a reason that sending it again cannot fix. */
export async function isItemRejected(database: Queryable, itemId: string): Promise<boolean> {
  const { id, type, rejection } = syncChanges;
  const condition = and(eq(id, itemId), eq(type, 'item'), ne(rejection, 'item_purged'));
  return (await database.$count(syncChanges, condition)) > 0;
}

export async function deleteItemChanges(database: Queryable, itemId: string): Promise<void> {
  await database.delete(syncChanges).where(eq(syncChanges.itemId, itemId));
}
