import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';

export const SERVER_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

async function waitForUrl(logStream: Readable): Promise<string> {
  for await (const line of createInterface(logStream)) {
    const { url } = JSON.parse(line) as { url?: string };
    if (url) return url;
  }
  throw new Error('The server exited before it was listening');
}

/** Starts the production build on a free loopback port. The caller must end `child`. */
export async function spawnServer(environment: NodeJS.ProcessEnv, serverPath = SERVER_PATH) {
  const child = spawn(process.execPath, [serverPath], {
    env: { PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const url = await waitForUrl(child.stdout);
  child.stdout.resume();
  return { child, url, exitCode };
}
