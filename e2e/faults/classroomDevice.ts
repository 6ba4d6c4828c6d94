// The app's own send queue, handlers and catch-up on SQLite, without a screen.
import { createApiClient } from '@deskleaf/api-client';
import { WebSocket } from 'ws';

import type { Database } from '../../apps/mobile/src/database/database';
import { listMessages } from '../../apps/mobile/src/database/messages/messageRepository';
import { sendQueueEntries } from '../../apps/mobile/src/database/schema/sendQueue';
import { ClassroomSync } from '../../apps/mobile/src/services/messages/catchUp/classroomSync';
import { SEND_HANDLERS } from '../../apps/mobile/src/services/sync/sendQueue/sendHandlers';
import {
  type SendQueue,
  startSendQueue,
} from '../../apps/mobile/src/services/sync/sendQueue/sendQueue';
import { createMemoryFileStore } from '../../apps/mobile/test/adapters/memoryFileStore';
import type { Account } from '../../dev/stack/api';
import { createMemoryDatabase } from '../support/memoryDatabase';

const RECONNECT_DELAY_MS = 250;

export class ClassroomDevice {
  readonly directoryPath = 'account';
  readonly files = createMemoryFileStore();
  database: Database;
  sendQueue: SendQueue;
  classroomSync: ClassroomSync;
  private readonly databaseOpener = createMemoryDatabase();
  private abortController = new AbortController();

  constructor(
    readonly account: Account,
    private readonly serverUrl: string,
    private readonly options = { followsEvents: false },
  ) {}

  async start(): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const { account, serverUrl, directoryPath, files } = this;
    this.database = await (await this.databaseOpener)();
    const api = createApiClient({ baseUrl: serverUrl, token: account.token, signal });
    const context = {
      session: account,
      adapters: { files },
      database: this.database,
      directoryPath,
      api,
      transferApi: api,
      signal,
    };
    this.sendQueue = startSendQueue(context, SEND_HANDLERS);
    this.classroomSync = new ClassroomSync(context);
    if (this.options.followsEvents) this.followEvents(signal);
  }

  /** Aborts the requests in flight. Only the database and the files remain. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await this.database?.close();
  }

  listQueueEntries() {
    const { id, failure } = sendQueueEntries;
    return this.database.select({ id, failure }).from(sendQueueEntries);
  }

  /** A sender stores a message only when the server acknowledges it. */
  listMessages() {
    return listMessages(this.database, undefined);
  }

  /** Catches up at each connection and event, as `startRealtime` does, which needs React Native. */
  private followEvents(signal: AbortSignal): void {
    if (signal.aborted) return;
    const { classroomSync, serverUrl, account } = this;
    const socket = new WebSocket(`${serverUrl}/ws?token=${account.token}`);
    const terminateSocket = () => socket.terminate();
    signal.addEventListener('abort', terminateSocket);
    socket.on('open', () => classroomSync.catchUp());
    socket.on('message', (frame) => {
      if (JSON.parse(String(frame)).event !== 'heartbeat') classroomSync.catchUp();
    });
    // 'close' follows each error.
    socket.on('error', () => undefined);
    socket.on('close', () => {
      signal.removeEventListener('abort', terminateSocket);
      setTimeout(() => this.followEvents(signal), RECONNECT_DELAY_MS);
    });
  }
}
