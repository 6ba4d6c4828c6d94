import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Builds an insert with one array parameter for each column. Drizzle's `values` has one parameter
 * for each value, which is slow to build and limited to 65,535. `rows` must not be empty, and all
 * of them must have the same keys. Array and JSON columns are not supported.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = getTableColumns(table);
  const keys = Object.keys(rows[0]!);
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  const arrays = keys.map((key) => {
    const values = rows.map((row: Record<string, unknown>) => row[key]);
    return sql`${sql.param(values)}::${sql.raw(columns[key]!.getSQLType())}[]`;
  });
  return sql`insert into ${table} ${names} select * from unnest${arrays}`;
}
