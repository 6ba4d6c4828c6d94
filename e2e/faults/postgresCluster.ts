import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { queryRows } from '../../dev/stack/database';

// An immediate shutdown writes no checkpoint, so the next start runs crash recovery.
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;
const STARTUP_TIMEOUT_MS = 60_000;

export type ShutdownMode = keyof typeof SHUTDOWN_SIGNALS;

function readOutput(command: string, ...commandLine: string[]): string {
  return execFileSync(command, commandLine, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getUnprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readOutput('id', flag, 'nobody')));
  return { uid, gid };
}

/** A temporary cluster with the default durability settings, reachable only by its Unix socket. */
export class PostgresCluster {
  private readonly binaryDirectory = readOutput('pg_config', '--bindir');
  private readonly owner = getUnprivilegedOwner();
  private readonly directory = mkdtempSync(join(tmpdir(), 'deskleaf-cluster-'));
  private process?: ChildProcess;
  readonly url = `postgres://postgres@localhost:5432/postgres?host=${this.directory}`;

  async create(): Promise<void> {
    const { binaryDirectory, directory, owner } = this;
    if (owner) chownSync(directory, owner.uid, owner.gid);
    execFileSync(
      join(binaryDirectory, 'initdb'),
      [directory, '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '-N'],
      { cwd: directory, ...owner },
    );
    await this.start();
  }

  async start(): Promise<void> {
    const { binaryDirectory, directory, owner, url } = this;
    this.process = spawn(
      join(binaryDirectory, 'postgres'),
      ['-D', directory, '-k', directory, '--port=5432', '--listen_addresses=', '--fsync=on'],
      { cwd: directory, stdio: 'ignore', ...owner },
    );
    await expect(() => queryRows(url, 'select')).toPass({
      intervals: [100],
      timeout: STARTUP_TIMEOUT_MS,
    });
  }

  async stop(mode: ShutdownMode): Promise<void> {
    if (this.process?.kill(SHUTDOWN_SIGNALS[mode])) await once(this.process, 'exit');
  }

  async remove(): Promise<void> {
    await this.stop('immediate');
    rmSync(this.directory, { recursive: true });
  }
}
