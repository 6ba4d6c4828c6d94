import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { TestServer } from './test-server.js';

const CLI_PATH = fileURLToPath(new URL('../../dist/cli/main.js', import.meta.url));

/** Returns a function that runs the built CLI on the server's database and storage. */
export function createCliRunner(server: TestServer) {
  return function runCli(cliArguments: string[], signal?: AbortSignal) {
    return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>((resolve) => {
      const child = execFile(
        process.execPath,
        [CLI_PATH, ...cliArguments],
        { env: server.environment },
        (_, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
      );
      signal?.addEventListener('abort', () => child.kill('SIGINT'));
    });
  };
}
