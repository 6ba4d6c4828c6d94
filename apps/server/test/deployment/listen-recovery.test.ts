import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  LISTENER_APPLICATION_NAME,
  NotificationListener,
} from '../../src/modules/realtime/notification-listener.js';
import { useTestClassroom } from '../support/classroom.js';
import { startTcpRelay } from '../support/tcp-relay.js';
import { TestServer, useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function expectEventsAfterReconnect(instance: TestServer) {
  const { drainFrames } = await vi.waitFor(() => openSocket(instance, room.member), WAIT_OPTIONS);
  await room.sendMessage(room.teacher);
  expect(await drainFrames()).toMatchObject([{ event: 'message.new' }]);
}

describe('a lost LISTEN connection makes clients reconnect, and then delivers events again', () => {
  it('when PostgreSQL terminates it', async () => {
    const { closeCode } = await openSocket(server, room.member);

    await server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`);

    expect(await closeCode).toBe(1006);
    await expectEventsAfterReconnect(server);
  });

  it('when the network drops its packets without a reset', async () => {
    const relay = await startTcpRelay(server.config.databaseUrl);
    const instance = new TestServer();
    await instance.startAdditionalInstance(server, { DATABASE_URL: relay.url });
    onTestFinished(() => instance.app.close());
    const { closeCode } = await openSocket(instance, room.member);

    relay.dropTraffic(LISTENER_APPLICATION_NAME);
    await instance.app.get(NotificationListener).probeConnection();

    expect(await closeCode).toBe(1006);
    await expectEventsAfterReconnect(instance);
  });
});
