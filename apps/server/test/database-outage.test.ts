import { sql } from 'drizzle-orm';
import { Pool, type PoolClient } from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { createUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { WAIT_OPTIONS } from './support/wait-options.js';

const server = useTestServer();

async function terminateBlockedConnection() {
  const { rowCount } = await server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

describe('a lost database connection', () => {
  it('responds to the request that used it with 503', async () => {
    const user = await createUser(server);

    const response = await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table classes`);
      const [blockedResponse] = await Promise.all([
        server.createClient(user).get('/classes'),
        vi.waitUntil(terminateBlockedConnection, WAIT_OPTIONS),
      ]);
      return blockedResponse;
    });

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });

  it('frees its pool slot when it fails at the start of a transaction', async () => {
    const pool = server.app.get(Pool);
    pool.once('acquire', (client: PoolClient) => client.connection.stream.destroy());

    await expect(server.database.transaction(async () => undefined)).rejects.toThrow('begin');

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });
});
