import { type ChildProcess, spawn } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { loadSampleCatalog } from './seed/catalogCache';
import { describeSchool } from './seed/describeSchool';
import { importSampleBooks } from './seed/sampleBooks';
import { seedSchool } from './seed/seedSchool';
import { createDatabaseIfMissing, dropDatabase } from './stack/database';
import { parseDevFlags } from './stack/flags';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './stack/paths';
import { assertPortFree } from './stack/ports';
import { EXPO_CLI_PATH, stopProcess, waitUntilServing } from './stack/processes';
import { assertServerInstalled, buildServer, migrateDatabase, spawnServer } from './stack/server';
import { type DevSettings, loadDevSettings } from './stack/settings';

const children: ChildProcess[] = [];
let isStopping = false;

function printLine(prefix: string, line: string): void {
  console.log(`[${prefix}] ${line}`);
}

async function stopAll(exitCode: number, message?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (message) printLine('dev', message);
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

/** Prefixes the piped output of `child`, and stops every other process when it exits. */
function superviseProcess(name: string, child: ChildProcess): ChildProcess {
  children.push(child);
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', (line) => printLine(name, line));
  }
  child.on('close', (code) => void stopAll(code ?? 1, `The ${name} process has stopped.`));
  return child;
}

async function prepareDatabase(settings: DevSettings, shouldReset: boolean): Promise<void> {
  if (shouldReset) {
    await dropDatabase(settings.databaseUrl);
    await rm(settings.storageDirectory, { recursive: true, force: true });
  }
  const isNewDatabase = await createDatabaseIfMissing(settings.databaseUrl);
  printLine('dev', 'Building the server and migrating the database...');
  await buildServer();
  await migrateDatabase(settings);
  printLine('dev', 'Importing missing sample books...');
  await (isNewDatabase ? loadSampleCatalog(settings) : importSampleBooks(settings));
}

async function startApi(settings: DevSettings, host: string): Promise<void> {
  const server = spawnServer(settings, {
    HOST: host,
    PORT: String(settings.apiPort),
    CORS_ORIGINS: `${settings.previewUrl},http://127.0.0.1:${settings.previewPort}`,
  });
  await waitUntilServing(superviseProcess('api', server), `${settings.apiUrl}/health`);
}

async function startPreview({ apiUrl, previewPort, previewUrl }: DevSettings): Promise<void> {
  const commandLine = [EXPO_CLI_PATH, 'start', '--localhost', `--port=${previewPort}`];
  const preview = spawn(process.execPath, commandLine, {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await waitUntilServing(superviseProcess('preview', preview), previewUrl);
}

// Expo shows its QR code and reads its shortcut keys only when it owns the terminal.
function startPhoneBundler({ apiPort, metroPort }: DevSettings, hostFlag: string): void {
  const commandLine = [EXPO_CLI_PATH, 'start', '--dev-client', `--port=${metroPort}`];
  const bundler = spawn(process.execPath, [...commandLine, hostFlag], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
  superviseProcess('phone', bundler);
}

async function startDevelopment(): Promise<void> {
  const { hasPhone, shouldReset, isExposed, apiHost, expoHostFlag } = parseDevFlags(
    process.argv.slice(2),
  );
  const settings = loadDevSettings();
  process.env.EXPO_NO_TELEMETRY = '1';
  // Expo would otherwise wait for its online version check.
  process.env.EXPO_NO_DEPENDENCY_VALIDATION = '1';

  assertServerInstalled();
  await assertPortFree(settings.apiPort, 'API_PORT');
  await assertPortFree(settings.previewPort, 'PREVIEW_PORT');
  if (hasPhone) await assertPortFree(settings.metroPort, 'METRO_PORT');

  await prepareDatabase(settings, shouldReset);
  await Promise.all([startApi(settings, apiHost), startPreview(settings)]);
  const school = await seedSchool(settings.apiUrl, settings);
  console.log(`
Deskleaf is running. Press Ctrl-C to stop it.

  Browser preview  ${settings.previewUrl}
  API              ${settings.apiUrl} (documentation at /docs)
  Phones           ${isExposed ? 'Anyone on your network can use the logins below' : 'Run npm run dev -- --lan to connect one'}

${await describeSchool(school)}
`);
  if (hasPhone) startPhoneBundler(settings, expoHostFlag);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

startDevelopment().catch((error: Error) => stopAll(1, error.message));
