import type { Pool, QueryResultRow } from 'pg';

/** SQL text that each connection parses once. `name` must be unique in the application. */
export function definePreparedQuery<Row extends QueryResultRow, Values extends unknown[]>(
  name: string,
  text: string,
) {
  return async (pool: Pool, ...values: Values): Promise<Row[]> =>
    (await pool.query<Row>({ name, text, values })).rows;
}
