import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const ENV_FILE_PATH = join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw new Error(`${name} must be an integer from 1 to 65535, but is "${process.env[name]}".`);
}

const DEFAULT_API_PORT = 3000;

/** Returns the settings of `npm run dev`, from the environment or a root `.env` file. */
export function loadDevSettings() {
  const databaseUrl =
    process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/deskleaf_dev';
  if (!/^postgres(ql)?:\/\/.*\/[\w-]+(\?|$)/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:5432/database.');
  }
  const apiPort = readPort('API_PORT', DEFAULT_API_PORT);
  const previewPort = readPort('PREVIEW_PORT', 8082);
  return {
    databaseUrl,
    storageDirectory: join(ROOT_DIRECTORY, '.data', new URL(databaseUrl).pathname),
    apiPort,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewPort,
    previewUrl: `http://localhost:${previewPort}`,
    metroPort: readPort('METRO_PORT', 8081),
  };
}

export type DevSettings = ReturnType<typeof loadDevSettings>;
