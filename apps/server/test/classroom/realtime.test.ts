import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { RealtimePublisher } from '../../src/modules/events/realtime.publisher.js';
import { SocketRegistry } from '../../src/modules/realtime/socket-registry.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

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
    await publisher.publishEvent([...otherIds, room.member.id], 'group.updated', data);

    expect(await drainFrames()).toContainEqual({ event: 'group.updated', data });
  });
});

describe('connections', () => {
  it('rejects an unknown token with 401', async () => {
    await expect(openSocket(server, { id: '', token: 'unknown' })).rejects.toThrow('401');
  });

  it("rejects a socket beyond the account's limit with 429", async () => {
    for (let count = 0; count < LIMITS.accountMaxSockets; count++)
      await openSocket(server, room.member);

    await expect(openSocket(server, room.member)).rejects.toThrow('429');
  });

  it("keeps the user's other session connected at sign-out", async () => {
    const token = await server.app.get(SessionsService).issueToken(room.member.id);
    const { socket, drainFrames } = await openSocket(server, { ...room.member, token });

    await server.createClient(room.member).post('/auth/signout').expect(204);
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

  it('terminates a socket that does not respond to a ping', async () => {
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
});
