import type { Schemas } from '@deskleaf/api-client';
import { inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '@/database/database';

export type SyncRecord = Schemas['SyncRecord'];

/** Converts between the rows of one record type and the data that the server stores. */
export interface RecordAdapter {
  /** Returns each record's data by ID. A removed record has no entry. */
  read(database: Queryable, ids: string[]): Promise<Map<string, object>>;
  /** Stores pulled records. Returns the IDs of the items that an open Reader has to read again. */
  apply(transaction: Queryable, records: SyncRecord[]): Promise<string[]>;
}

/** A record written with API version 1 has a `pageIndex`, which is the ID of a numbered page. */
export function parseRecordData(data: string): object {
  const { pageIndex, ...fields } = JSON.parse(data) as { pageIndex?: number };
  return pageIndex === undefined ? fields : { ...fields, pageId: String(pageIndex) };
}

/** The adapter of a table whose whole row is the record. `keys` gives the parts of the record's ID. */
export function createRowAdapter(
  table: SQLiteTable,
  keys: Record<string, SQLiteColumn>,
): RecordAdapter {
  const keyNames = Object.keys(keys);
  const keyColumns = Object.values(keys);
  const hasId = (ids: string[]) => inArray(sql`(${sql.join(keyColumns, sql` || ':' || `)})`, ids);
  return {
    async read(database, ids) {
      const rows = await database.select().from(table).where(hasId(ids));
      return new Map(rows.map((row) => [keyNames.map((name) => row[name]).join(':'), row]));
    },

    async apply(transaction, records) {
      for (const { id, data } of records) {
        if (data === null) {
          await transaction.delete(table).where(hasId([id]));
          continue;
        }
        const idParts = id.split(':');
        const key = Object.fromEntries(keyNames.map((name, index) => [name, idParts[index]]));
        const values = { ...parseRecordData(data), ...key };
        await transaction
          .insert(table)
          .values(values)
          .onConflictDoUpdate({ target: keyColumns, set: values });
      }
      return [];
    },
  };
}
