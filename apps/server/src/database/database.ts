import { Logger } from '@nestjs/common';
import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The Drizzle instance. The class is also its injection token. */
export { NodePgDatabase as Database };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
export type QueryExecutor = NodePgDatabase | Transaction;

export function createPool(databaseUrl: string): pg.Pool {
  const logger = new Logger('Database');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients, and
  // a checked-out client emits it itself, which would happen on every PostgreSQL restart.
  pool.on('error', (error) => logger.warn(`Idle connection closed: ${error.message}`));
  pool.on('connect', (client) => client.on('error', (error) => logger.debug(error.message)));
  return pool;
}

function createDrizzle(client: pg.Pool | pg.PoolClient): NodePgDatabase {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabase(pool: pg.Pool): NodePgDatabase {
  const database = createDrizzle(pool);
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never releases a client whose BEGIN fails, so PostgreSQL restarts would empty the pool.
  database.transaction = async (callback, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? createDrizzle(client);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(callback, config).finally(() => client.release());
  };
  return database;
}

export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
      { cause },
    );
  }
}
