import { type ChildProcess, execFile } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs a Node.js script and returns its output. On failure, the error message is its output. */
export function runScript(
  commandLine: string[],
  directory: string,
  environment: Record<string, string> = {},
): Promise<string> {
  const options = { cwd: directory, env: { ...process.env, ...environment }, maxBuffer: Infinity };
  return new Promise((resolve, reject) => {
    execFile(process.execPath, commandLine, options, (error, stdout, stderr) => {
      if (error) reject(new Error(`${stdout}${stderr}`.trim() || error.message));
      else resolve(stdout.trim());
    });
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Resolves when `url`, which `child` serves, answers with a success status. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (isRunning(child) && !signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not start. See the output above.`);
}
