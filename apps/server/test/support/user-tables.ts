import { sql, type SQL } from 'drizzle-orm';
import type { TestServer } from './test-server.js';

type ForeignKey = Record<'table' | 'column' | 'parentTable' | 'parentColumn', string>;

export async function listTables(server: TestServer): Promise<string[]> {
  const { rows } = await server.database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  return rows.map(({ name }) => name);
}

async function listForeignKeys(server: TestServer): Promise<ForeignKey[]> {
  const { rows } = await server.database.execute<ForeignKey>(sql`
    select conrelid::regclass::text as "table", child.attname as "column",
      confrelid::regclass::text as "parentTable", parent.attname as "parentColumn"
    from pg_constraint
    join pg_attribute child on child.attrelid = conrelid and child.attnum = conkey[1]
    join pg_attribute parent on parent.attrelid = confrelid and parent.attnum = confkey[1]
    where contype = 'f' and conrelid <> confrelid`);
  return rows;
}

/** Lists the tables with a row from which a chain of foreign keys leads to the user's profile. */
export async function listTablesOfUser(server: TestServer, userId: string): Promise<string[]> {
  const foreignKeys = await listForeignKeys(server);
  function refersToUser(table: string): SQL {
    if (table === 'profiles') return sql`id = ${userId}`;
    const conditions = foreignKeys
      .filter((foreignKey) => foreignKey.table === table)
      .map(
        ({ column, parentTable, parentColumn }) => sql`${sql.identifier(column)} in (
          select ${sql.identifier(parentColumn)} from ${sql.identifier(parentTable)}
          where ${refersToUser(parentTable)})`,
      );
    return sql.join([sql`false`, ...conditions], sql` or `);
  }

  const tables = [];
  for (const table of await listTables(server)) {
    const query = sql`select from ${sql.identifier(table)} where ${refersToUser(table)}`;
    if ((await server.database.execute(query)).rowCount) tables.push(table);
  }
  return tables;
}
