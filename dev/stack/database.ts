import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Returns the URL of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/deskleaf_dev to a role that can create databases.',
    );
  });
  return client;
}

export async function queryRows<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query<Row>(statement, parameters).finally(() => client.end());
  return rows;
}

function queryServer(databaseUrl: string, statement: string, parameters?: unknown[]) {
  return queryRows(replaceDatabaseName(databaseUrl, 'postgres'), statement, parameters);
}

/** Returns whether the database was created. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryServer(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rows.length > 0) return false;
  await queryServer(databaseUrl, `create database ${escapeIdentifier(name)}`);
  return true;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}
