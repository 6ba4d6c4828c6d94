import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { SERVER_DIRECTORY } from './paths';
import { runScript } from './processes';

/** Where a server keeps its data. */
export interface ServerData {
  databaseUrl: string;
  storageDirectory: string;
}

const COMPILER_PATH = join(SERVER_DIRECTORY, 'node_modules/typescript/bin/tsc');

function getEnvironment({ databaseUrl, storageDirectory }: ServerData) {
  return { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory };
}

export function assertServerInstalled(): void {
  if (existsSync(COMPILER_PATH)) return;
  throw new Error("The server's packages are not installed. Run: npm ci --prefix apps/server");
}

export async function buildServer(): Promise<void> {
  await runScript([COMPILER_PATH, '--build', 'tsconfig.build.json'], SERVER_DIRECTORY);
}

export async function migrateDatabase(data: ServerData): Promise<void> {
  await runScript(['dist/database/migrate.js'], SERVER_DIRECTORY, getEnvironment(data));
}

export async function runCli(data: ServerData, commandLine: string[]): Promise<string[]> {
  const environment = getEnvironment(data);
  const output = await runScript(
    ['dist/cli/main.js', ...commandLine],
    SERVER_DIRECTORY,
    environment,
  );
  return output.split('\n');
}

/** Imports a PDF, or a directory with a book.json, and returns the book ID. */
export async function importBook(data: ServerData, absolutePath: string): Promise<string> {
  const lines = await runCli(data, ['import-book', absolutePath]);
  return lines.at(-1) ?? '';
}

export function createCodes(data: ServerData, bookId: string, count: number): Promise<string[]> {
  return runCli(data, ['create-codes', bookId, String(count)]);
}

export function spawnServer(data: ServerData, environment: Record<string, string>) {
  return spawn(process.execPath, ['--enable-source-maps', 'dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      LOG_LEVEL: 'warn',
      TEACHER_SIGNUP: 'open',
      ...process.env,
      ...getEnvironment(data),
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}
