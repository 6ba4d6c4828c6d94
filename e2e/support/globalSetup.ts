import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import serveStatic from 'serve-static';

import { loadSampleCatalog } from '../../dev/seed/catalogCache';
import { seedSchool } from '../../dev/seed/seedSchool';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/stack/database';
import { PREVIEW_DIRECTORY } from '../../dev/stack/paths';
import { findFreePort, listenOnLoopback } from '../../dev/stack/ports';
import { EXPO_CLI_PATH, runScript, stopProcess, waitUntilServing } from '../../dev/stack/processes';
import {
  assertServerInstalled,
  buildServer,
  migrateDatabase,
  spawnServer,
} from '../../dev/stack/server';
import { loadDevSettings } from '../../dev/stack/settings';
import { exportStack, type Stack } from './stack';

const cleanups: (() => unknown)[] = [];

async function stopStack(): Promise<void> {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
}

async function exportPreview(outputDirectory: string): Promise<void> {
  const commandLine = [
    EXPO_CLI_PATH,
    'export',
    '--platform=web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ];
  await runScript(commandLine, PREVIEW_DIRECTORY, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
}

async function servePreview(directory: string): Promise<string> {
  const serveFile = serveStatic(directory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  cleanups.push(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

async function startApi(stack: Stack): Promise<void> {
  await createDatabaseIfMissing(stack.databaseUrl);
  cleanups.push(() => dropDatabase(stack.databaseUrl));
  await buildServer();
  await migrateDatabase(stack);
  await loadSampleCatalog(stack);

  const { hostname, port } = new URL(stack.apiUrl);
  const server = spawnServer(stack, { HOST: hostname, PORT: port, CORS_ORIGINS: stack.previewUrl });
  cleanups.push(() => stopProcess(server));
  server.stdout.pipe(process.stdout);
  server.stderr.pipe(process.stderr);
  await waitUntilServing(server, `${stack.apiUrl}/health`);
  await seedSchool(stack.apiUrl, stack);
}

async function startStack(): Promise<Stack> {
  assertServerInstalled();
  const runDirectory = await mkdtemp(join(tmpdir(), 'deskleaf-e2e-'));
  cleanups.push(() => rm(runDirectory, { recursive: true }));
  const previewDirectory = join(runDirectory, 'preview');
  const databaseName = `deskleaf_e2e_${randomBytes(6).toString('hex')}`;
  const stack = {
    previewUrl: await servePreview(previewDirectory),
    apiUrl: `http://127.0.0.1:${await findFreePort()}`,
    databaseUrl: replaceDatabaseName(loadDevSettings().databaseUrl, databaseName),
    storageDirectory: join(runDirectory, 'storage'),
  };

  // Both tasks finish before a failure is reported, so that the clean-up misses nothing.
  const tasks = [startApi(stack), exportPreview(previewDirectory)];
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
  return stack;
}

export default async function setUpStack() {
  try {
    exportStack(process.env.E2E_REUSE_DEV ? loadDevSettings() : await startStack());
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
