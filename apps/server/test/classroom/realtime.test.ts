import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { LISTENER_APPLICATION_NAME } from '../../src/modules/realtime/notification-listener.js';
import { RealtimePublisher } from '../../src/modules/realtime/realtime.publisher.js';
import { SocketRegistry } from '../../src/modules/realtime/socket-registry.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { useTestClassroom } from '../support/classroom.js';
import { TestServer, useTestServer } from '../support/test-server.js';
import { openSocket, WAIT_OPTIONS } from '../support/test-socket.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('events', () => {
  it('announces a message by its IDs', async () => {
    const { drainFrames } = await openSocket(server, room.member);

    const { id: messageId, threadId } = await room.sendMessage(room.teacher);

    const data = { classId: room.id, threadId, messageId };
    expect(await drainFrames()).toEqual([{ event: 'message.new', data }]);
  });

  it('announces a retry as an update, in case the first event was lost', async () => {
    const { id } = await room.sendMessage(room.teacher);
    const { drainFrames } = await openSocket(server, room.member);
    await drainFrames();

    await room.sendMessage(room.teacher, { id });

    expect(await drainFrames()).toMatchObject([{ event: 'message.updated' }]);
  });

  it('announces a repeated removal, in case the first event was lost', async () => {
    const message = await room.sendMessage(room.teacher);
    await room.removeMessage(message);
    const { drainFrames } = await openSocket(server, room.member);
    await drainFrames();

    await room.removeMessage(message);

    expect(await drainFrames()).toMatchObject([{ event: 'message.updated' }]);
  });

  it('reaches an audience too large for one notification', async () => {
    const { drainFrames } = await openSocket(server, room.member);
    const otherIds = Array.from({ length: LIMITS.classMaxStudents }, () => randomUUID());
    const data = { classId: room.id, groupId: room.group.id };

    const publisher = server.app.get(RealtimePublisher);
    await publisher.publish([...otherIds, room.member.id], 'group.updated', data);

    expect(await drainFrames()).toContainEqual({ event: 'group.updated', data });
  });
});

describe('two instances', () => {
  const secondServer = new TestServer();
  beforeAll(() => secondServer.startBeside(server));
  afterAll(() => secondServer.app.close());

  it('delivers an event to a socket on the other instance', async () => {
    const { drainFrames } = await openSocket(secondServer, room.member);

    await room.sendMessage(room.teacher);

    expect(await drainFrames()).toContainEqual(expect.objectContaining({ event: 'message.new' }));
  });

  it('closes a socket on the other instance at sign-out', async () => {
    const { closeCode } = await openSocket(secondServer, room.member);

    await server.request(room.member).post('/auth/signout').expect(204);

    expect(await closeCode).toBe(4401);
  });
});

describe('connections', () => {
  it('refuses an unknown token with 401', async () => {
    await expect(openSocket(server, { id: '', token: 'unknown' })).rejects.toThrow('401');
  });

  it("refuses a socket beyond the account's limit with 429", async () => {
    for (let count = 0; count < LIMITS.accountMaxSockets; count++)
      await openSocket(server, room.member);

    await expect(openSocket(server, room.member)).rejects.toThrow('429');
  });

  it("keeps the user's other session connected at sign-out", async () => {
    const token = await server.app.get(SessionsService).issueToken(room.member.id);
    const { socket, drainFrames } = await openSocket(server, { ...room.member, token });

    await server.request(room.member).post('/auth/signout').expect(204);
    await drainFrames();

    expect(socket.readyState).toBe(socket.OPEN);
  });

  it('closes a socket that sends an oversized frame', async () => {
    const { socket, closeCode } = await openSocket(server, room.member);

    socket.send('x'.repeat(LIMITS.socketMaxFrameBytes + 1));

    expect(await closeCode).toBe(1009);
  });

  it('sends a heartbeat frame', async () => {
    const { drainFrames } = await openSocket(server, room.member);

    server.app.get(SocketRegistry).sendHeartbeats();

    expect(await drainFrames()).toContainEqual({ event: 'heartbeat', data: {} });
  });

  it('terminates a socket that does not answer a ping', async () => {
    const { socket, closeCode } = await openSocket(server, room.member, { autoPong: false });
    server.app.get(SocketRegistry).sendHeartbeats();
    await once(socket, 'ping');

    server.app.get(SocketRegistry).sendHeartbeats();

    expect(await closeCode).toBe(1006);
  });

  it('terminates a socket that stops reading', async () => {
    const { socket, closeCode } = await openSocket(server, room.member);
    const frame = JSON.stringify({ event: 'heartbeat', data: { padding: 'x'.repeat(2 ** 20) } });
    socket.pause();

    for (let count = 0; count < 64; count++) {
      server.app.get(SocketRegistry).sendToUsers([room.member.id], frame);
    }
    socket.resume();

    expect(await closeCode).toBe(1006);
  });

  it('makes clients reconnect after losing LISTEN, then delivers events again', async () => {
    const { closeCode } = await openSocket(server, room.member);

    await server.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}`);

    expect(await closeCode).toBe(1006);
    const { drainFrames } = await vi.waitFor(() => openSocket(server, room.member), WAIT_OPTIONS);
    await room.sendMessage(room.teacher);
    expect(await drainFrames()).toMatchObject([{ event: 'message.new' }]);
  });
});
