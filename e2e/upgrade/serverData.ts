import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import {
  createDatabaseIfMissing,
  dropDatabase,
  queryRows,
  replaceDatabaseName,
} from '../../dev/stack/database';
import { findFreePort } from '../../dev/stack/ports';
import { stopProcess, waitUntilServing } from '../../dev/stack/processes';
import { migrateDatabase, type ServerData, spawnServer } from '../../dev/stack/server';
import { exportStack, getStack } from '../support/stack';

export async function saveServerData(directory: string): Promise<void> {
  const { databaseUrl, storageDirectory } = getStack();
  const options = ['--inserts', '--no-owner', '--no-privileges', databaseUrl];
  const { stdout } = await promisify(execFile)('pg_dump', options, { maxBuffer: Infinity });
  await mkdir(directory, { recursive: true });
  // Lines such as \restrict are psql commands, not SQL.
  await writeFile(join(directory, 'database.sql'), stdout.replace(/^(\\|--).*\n/gm, ''));
  await cp(storageDirectory, join(directory, 'storage'), { recursive: true });
}

async function restoreServerData(data: ServerData, directory: string): Promise<void> {
  await queryRows(data.databaseUrl, await readFile(join(directory, 'database.sql'), 'utf8'));
  // Idle sessions expire, and the fixture gets older.
  await queryRows(data.databaseUrl, 'update sessions set last_used_at = now()');
  await cp(join(directory, 'storage'), data.storageDirectory, { recursive: true });
}

/**
 * Runs `work` while `getStack` returns a migrated server of its own. That server starts from the
 * data that `saveServerData` wrote to `sourceDirectory`, or else empty.
 */
export async function runWithOwnServer(
  { storageDirectory, sourceDirectory }: { storageDirectory: string; sourceDirectory?: string },
  work: () => Promise<void>,
): Promise<void> {
  const sharedStack = getStack();
  const port = String(await findFreePort());
  const databaseName = `deskleaf_upgrade_${randomBytes(6).toString('hex')}`;
  const stack = {
    previewUrl: sharedStack.previewUrl,
    apiUrl: `http://127.0.0.1:${port}`,
    databaseUrl: replaceDatabaseName(sharedStack.databaseUrl, databaseName),
    storageDirectory,
  };
  let server: ReturnType<typeof spawnServer> | undefined;
  await createDatabaseIfMissing(stack.databaseUrl);
  try {
    if (sourceDirectory) await restoreServerData(stack, sourceDirectory);
    await migrateDatabase(stack);
    server = spawnServer(stack, { HOST: '127.0.0.1', PORT: port, CORS_ORIGINS: stack.previewUrl });
    server.stdout.pipe(process.stdout);
    server.stderr.pipe(process.stderr);
    await waitUntilServing(server, `${stack.apiUrl}/health`);
    exportStack(stack);
    await work();
  } finally {
    exportStack(sharedStack);
    if (server) await stopProcess(server);
    await dropDatabase(stack.databaseUrl);
  }
}
