import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';

import { LIMITS } from '@deskleaf/api-client';

import { findFreePort } from '../../dev/stack/ports';
import { waitUntilServing } from '../../dev/stack/processes';
import { type ServerData, spawnServer } from '../../dev/stack/server';

/** One process of the built server. */
export class ServerInstance {
  /** Undefined while the process is not serving. */
  port?: number;
  /** Counts the exits that `kill` did not cause. */
  crashCount = 0;
  private process?: ChildProcess;

  constructor(
    private readonly data: ServerData,
    private readonly logPath: string,
  ) {}

  async start(): Promise<void> {
    const port = await findFreePort();
    const child = spawnServer(this.data, {
      HOST: '127.0.0.1',
      PORT: String(port),
      // At the default, the workload would spend its time waiting, with no request for a fault to hit.
      STUDENT_SHARED_MESSAGES_PER_MINUTE: String(LIMITS.studentMaxMessagesPerMinute),
    });
    this.process = child;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => appendFileSync(this.logPath, text));
    }
    child.on('exit', () => {
      this.port = undefined;
      if (!child.killed) this.crashCount += 1;
    });
    await waitUntilServing(child, `http://127.0.0.1:${port}/health`);
    this.port = port;
  }

  async kill(): Promise<void> {
    this.port = undefined;
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
  }
}
