import type { ServerData } from '../../dev/stack/server';

/** The servers that the tests use. */
export interface Stack extends ServerData {
  apiUrl: string;
  previewUrl: string;
}

// Playwright passes the environment of its global set-up on to the worker processes.
export function exportStack({ apiUrl, previewUrl, databaseUrl, storageDirectory }: Stack): void {
  process.env.E2E_STACK = JSON.stringify({ apiUrl, previewUrl, databaseUrl, storageDirectory });
}

export function getStack(): Stack {
  if (!process.env.E2E_STACK) throw new Error('E2E_STACK is not set: global set-up did not run');
  return JSON.parse(process.env.E2E_STACK) as Stack;
}
