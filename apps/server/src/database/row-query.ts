import { fillPlaceholders, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import type { Pool } from 'pg';

const dialect = new PgDialect({ casing: 'snake_case' });

export type SelectQuery<Row> = TypedQueryBuilder<Record<string, unknown>, Row[]>;

/** `query` with each column named after its key in the selection. */
export function nameColumns<Row>(query: SelectQuery<Row>): SQL<Row> {
  const names = Object.keys(query._.selectedFields).map((key) => sql.identifier(key));
  return sql`select * from ${query} as named${names}`;
}

/**
 * A prepared statement whose rows come straight from pg, so no column decoder applies. Use it only
 * for long lists: Drizzle's row mapper adds about a quarter to the CPU time of a page of 50
 * messages in the classroom-requests benchmark.
 */
export function prepareRowQuery<Row extends object>(pool: Pool, name: string, statement: SQL<Row>) {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async (values: Record<string, unknown>): Promise<Row[]> =>
    (await pool.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
}
