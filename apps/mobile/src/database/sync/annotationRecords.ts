import { inArray, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations, annotationTombstones, type Annotation } from '@/database/schema/annotations';
import { syncChanges } from '@/database/schema/sync';

import { hasUnsentEdits, resendItem } from './changeRepository';
import { parseRecordData, type RecordAdapter, type SyncRecord } from './recordAdapter';

const ERASED = { isErased: true };
const ERASED_DATA = JSON.stringify(ERASED);

function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

async function listErasedIds(database: Queryable, ids: string[]): Promise<string[]> {
  const { annotationId } = annotationTombstones;
  return getIds(
    await database
      .select({ id: annotationId })
      .from(annotationTombstones)
      .where(inArray(annotationId, ids)),
  );
}

/** Returns the `itemId` of each deleted row. */
export async function deleteAnnotations(database: Queryable, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await database
    .delete(annotations)
    .where(inArray(annotations.id, ids))
    .returning({ itemId: annotations.itemId });
  return rows.map(({ itemId }) => itemId);
}

/** Whether a pulled record replaces the row. An unsent update yields only to a higher revision. */
const IS_ROW_OUTDATED = sql`excluded.revision > ${annotations.revision} or (
  ${annotations.revision} > 0
  and (excluded.revision, excluded.z_index, excluded.content, excluded.edited_at)
    is not (${annotations.revision}, ${annotations.zIndex}, ${annotations.content}, ${annotations.editedAt})
  and not exists (
    select 1 from ${syncChanges}
    where ${syncChanges.id} = excluded.id and ${syncChanges.type} = 'annotation'
  )
)`;

async function applyContents(transaction: Queryable, records: SyncRecord[]): Promise<string[]> {
  const erasedIds = new Set(await listErasedIds(transaction, getIds(records)));
  const newRows = records.flatMap(({ id, itemId, data }) =>
    data && !erasedIds.has(id) ? [{ ...(parseRecordData(data) as Annotation), id, itemId }] : [],
  );
  if (newRows.length === 0) return [];
  const changedRows = await transaction
    .insert(annotations)
    .values(newRows)
    .onConflictDoUpdate({
      target: annotations.id,
      set: {
        zIndex: sql`excluded.z_index`,
        content: sql`excluded.content`,
        revision: sql`excluded.revision`,
        editedAt: sql`excluded.edited_at`,
      },
      setWhere: IS_ROW_OUTDATED,
    })
    .returning({ itemId: annotations.itemId });
  return changedRows.map(({ itemId }) => itemId);
}

async function applyErasures(transaction: Queryable, records: SyncRecord[]): Promise<string[]> {
  if (records.length === 0) return [];
  await transaction
    .insert(annotationTombstones)
    .values(records.map(({ id, itemId }) => ({ annotationId: id, itemId })))
    .onConflictDoNothing();
  return deleteAnnotations(transaction, getIds(records));
}

/** Removes the annotations of purged items, except where this device has unsent edits. */
async function applyPurges(transaction: Queryable, records: SyncRecord[]): Promise<string[]> {
  const keptItemIds = new Set<string>();
  for (const itemId of new Set(records.map((record) => record.itemId))) {
    if (!(await hasUnsentEdits(transaction, itemId))) continue;
    await resendItem(transaction, itemId);
    keptItemIds.add(itemId);
  }
  return deleteAnnotations(
    transaction,
    getIds(records.filter(({ itemId }) => !keptItemIds.has(itemId))),
  );
}

export const annotationAdapter: RecordAdapter = {
  async read(database, ids) {
    const rows = await database.select().from(annotations).where(inArray(annotations.id, ids));
    const dataById = new Map<string, object>(
      rows.map(({ id, pageId, zIndex, content, revision, editedAt }) => [
        id,
        {
          pageId,
          zIndex,
          content,
          editedAt: editedAt ?? undefined,
          ...(revision > 0 && { revision }),
        },
      ]),
    );
    for (const id of await listErasedIds(database, ids)) dataById.set(id, ERASED);
    return dataById;
  },

  async apply(transaction, records) {
    const contents = records.filter(({ data }) => data !== null && data !== ERASED_DATA);
    const erasures = records.filter(({ data }) => data === ERASED_DATA);
    const purges = records.filter(({ data }) => data === null);
    return [
      ...(await applyContents(transaction, contents)),
      ...(await applyErasures(transaction, erasures)),
      ...(await applyPurges(transaction, purges)),
    ];
  },
};
