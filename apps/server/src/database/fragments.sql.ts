import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type AnyPgColumn, type PgTable, QueryBuilder } from 'drizzle-orm/pg-core';

/** The named columns of `Table`, from the table itself, an alias of it or a subquery. */
export type ColumnsOf<Table extends PgTable, Name extends keyof Table['_']['columns']> = {
  [Key in Name]: AnyPgColumn<{ data: Table['_']['columns'][Key]['_']['data'] }>;
};

/** Builds subqueries, which need no connection. */
export const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

/** A constant in the statement's text. Unlike a parameter, it lets a generic plan use a partial index. */
export function toLiteral<Value extends string | number>(value: Value): SQL<Value> {
  return sql<Value>`${value}`.inlineParams();
}

/** `value` where `condition` holds, and null elsewhere. */
export function selectIf<Value>(condition: SQLWrapper, value: SQLWrapper): SQL<Value | null> {
  return sql`case when ${condition} then ${value} end`;
}

/** A subquery of one column: a scalar if it has at most one row, or the operand of `in` or `array`. */
export function selectValue<Value>(
  value: SQLWrapper,
  table: PgTable,
  condition: SQL | undefined,
): SQL<Value> {
  // Nested, because Drizzle drops the table name of a top-level column in a query without joins.
  const query = queryBuilder
    .select({ value: sql`${value.getSQL()}` })
    .from(table)
    .where(condition);
  return sql`${query}`;
}

/** Requires a value for each property of `Shape`. */
export function buildJsonObject<Shape>(fields: Record<keyof Shape, SQLWrapper>): SQL<Shape> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([key, value]) => sql`${toLiteral(key)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/**
 * Formats a timestamptz as Date.toISOString does. For a value that goes straight into a response,
 * it costs an eighth of parsing a Date and serializing it again.
 */
export function formatIsoTimestamp(timestamp: SQLWrapper): SQL<string> {
  return sql`to_char((${timestamp}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Selects every column of `table` by its property name from a JSON array, for `insert().select()`.
 * A missing property is null, not the column's default.
 */
export function selectJsonRows(table: PgTable, json: SQLWrapper): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${json}) as json_row${definitions}`;
}
