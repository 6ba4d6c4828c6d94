import { and, eq, isNull, not, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations } from '@/database/schema/annotations';
import { libraryItems } from '@/database/schema/library';
import {
  annotatedAttachments,
  storedAttachments,
  type AttachmentAccess,
} from '@/database/schema/messaging';

import { hasNotebook, isAnnotated, isInMessage, isKept, isRemoved } from './attachmentConditions';
import type { StoredAttachment } from './attachmentRepository';

const table = annotatedAttachments;

function selectRows(database: Queryable, condition: SQL | undefined) {
  return database.select().from(table).where(condition);
}

export async function insertAnnotatedAttachment(database: Queryable, row: StoredAttachment) {
  await database.insert(table).values(row).onConflictDoNothing();
}

/** Returns the attachments that have annotations and no synced record yet. */
export function listUnrecordedAttachments(database: Queryable): Promise<StoredAttachment[]> {
  const isUnrecorded = and(
    notInArray(storedAttachments.id, database.select({ id: table.id }).from(table)),
    isAnnotated(storedAttachments),
    not(hasNotebook(storedAttachments)),
  );
  return database.select().from(storedAttachments).where(isUnrecorded);
}

/** Writes only when a row changes, because every write reruns the table's queries. */
async function updateAccess(database: Queryable, condition: SQL, access: AttachmentAccess | null) {
  const isChanged = and(condition, sql`${table.access} is not ${access}`);
  if ((await database.$count(table, isChanged)) === 0) return;
  await database.update(table).set({ access }).where(isChanged);
}

export function setAttachmentAccess(database: Queryable, id: string, access: AttachmentAccess) {
  return updateAccess(database, sql`${table.id} = ${id} and not ${isRemoved(table)}`, access);
}

/** Stores what the device's messages say about access, which then outlasts their purge. */
export async function updateAccessFromMessages(transaction: Queryable): Promise<void> {
  await updateAccess(transaction, isInMessage(table), null);
  await updateAccess(transaction, isRemoved(table), 'removed');
}

/** Returns the annotated attachments whose messages are not on the device, removed ones aside. */
export function listDetachedAttachments(database: Queryable) {
  return selectRows(database, isKept(table));
}

/** Leaves out those whose messages are merely older than the history on the device. */
export function listKeptAttachments(database: Queryable) {
  return selectRows(database, and(isKept(table), sql`${table.access} is not 'current'`));
}

/** Returns the removed attachments whose annotations have no notebook yet. */
export function listUnconvertedAttachments(database: Queryable) {
  return selectRows(
    database,
    and(eq(table.access, 'removed'), isAnnotated(table), not(hasNotebook(table))),
  );
}

/** Returns the notebooks that replace removed attachments, until their notices are dismissed. */
export function listConvertedNotebooks(database: Queryable) {
  const { id, title, deletedAt } = libraryItems;
  return database
    .select({ id, title })
    .from(table)
    .innerJoin(libraryItems, eq(id, table.id))
    .where(and(eq(table.access, 'removed'), isNull(deletedAt)));
}

export async function dismissConversionNotice(database: Queryable, id: string): Promise<void> {
  await database.delete(table).where(and(eq(table.id, id), hasNotebook(table)));
}

/** Returns the `itemId`s of annotations that belong to nothing that the device knows. */
export async function listOrphanedItemIds(database: Queryable): Promise<string[]> {
  // Each step seeks the next value in the index, so no annotation is read.
  const rows = await database.values<[string]>(sql`
    with recursive annotated(id) as (
      select min(${annotations.itemId}) from ${annotations}
      union all
      select (select min(${annotations.itemId}) from ${annotations}
        where ${annotations.itemId} > annotated.id)
      from annotated where annotated.id is not null
    )
    select id from annotated where id is not null
    except select ${libraryItems.id} from ${libraryItems}
    except select ${table.id} from ${table}`);
  return rows.map(([id]) => id);
}
