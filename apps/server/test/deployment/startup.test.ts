import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { applyMigrations } from '../../src/database/apply-migrations.js';
import { createPool } from '../../src/database/database.js';
import { SERVER_PATH } from '../support/spawn-server.js';
import { startTcpRelay } from '../support/tcp-relay.js';
import { createTestDatabase } from '../support/test-database.js';

async function openEmptyDatabase() {
  const database = await createTestDatabase();
  const pool = createPool(database.url);
  onTestFinished(() => pool.end().then(database.dropDatabase));
  return { url: database.url, pool };
}

describe('applyMigrations', () => {
  it('succeeds when several instances run it at once', async () => {
    const { pool } = await openEmptyDatabase();

    const results = await Promise.allSettled([1, 2, 3].map(() => applyMigrations(pool)));

    expect(results.map(({ status }) => status)).toEqual(Array(3).fill('fulfilled'));
  });

  it('creates no account', async () => {
    const { pool } = await openEmptyDatabase();

    await applyMigrations(pool);

    expect((await pool.query('select from profiles')).rowCount).toBe(0);
  });
});

describe('the built server exits with status 1 and the cause', () => {
  async function expectRejection(environment: NodeJS.ProcessEnv, cause: string) {
    const { url } = await openEmptyDatabase();
    const env = { DATABASE_URL: url, STORAGE_DIRECTORY: tmpdir(), PORT: '0', ...environment };

    const run = promisify(execFile)(process.execPath, [SERVER_PATH], { env });
    onTestFinished(() => void run.child.kill());

    await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
  }

  async function getClosedLoopbackUrl(url: string) {
    const relay = await startTcpRelay(url);
    relay.closeRelay();
    return relay.url;
  }

  it('for an invalid variable', () =>
    expectRejection({ PORT: 'http' }, 'Invalid configuration. PORT'));

  it('for a database without migrations', () => expectRejection({}, 'npm run db:migrate'));

  it('for a storage directory that is a file', () =>
    expectRejection({ STORAGE_DIRECTORY: SERVER_PATH }, 'is not a writable directory'));

  it('for an unreachable database', async () => {
    const DATABASE_URL = await getClosedLoopbackUrl('postgres://127.0.0.1/school');

    await expectRejection({ DATABASE_URL }, 'Cannot connect to PostgreSQL');
  });

  it('for an unreachable bucket', async () => {
    const environment = {
      STORAGE_DIRECTORY: '',
      S3_ENDPOINT: await getClosedLoopbackUrl('http://127.0.0.1'),
      S3_BUCKET: 'files',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'secret',
    };

    await expectRejection(environment, 'Cannot use the bucket files');
  });
});
