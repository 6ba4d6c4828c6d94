import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import type { WebSocket } from 'ws';
import { LIMITS } from '../../src/common/limits.js';
import { SocketRegistry } from '../../src/modules/realtime/socket-registry.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();

async function openUserSocket() {
  return openSocket(server, await createUser(server));
}

async function exchangePings(socket: WebSocket, pingCount: number) {
  for (let count = 0; count < pingCount; count++) {
    socket.ping();
    await once(socket, 'pong');
  }
}

describe('a socket', () => {
  it.each(['send', 'ping', 'pong'] as const)(
    'is terminated for a flood of %s calls',
    async (method) => {
      const { socket, closeCode } = await openUserSocket();

      for (let count = 0; count <= LIMITS.socketMaxFramesPerHeartbeat; count++) socket[method]('x');

      expect(await closeCode).toBe(1006);
    },
  );

  it('can send frames again after each heartbeat', async () => {
    const { socket } = await openUserSocket();
    await exchangePings(socket, LIMITS.socketMaxFramesPerHeartbeat);

    server.app.get(SocketRegistry).sendHeartbeats();
    await exchangePings(socket, LIMITS.socketMaxFramesPerHeartbeat - 1);

    expect(socket.readyState).toBe(socket.OPEN);
  });

  it('is closed when the fragments of one message exceed the frame limit', async () => {
    const { socket, closeCode } = await openUserSocket();

    socket.send('x'.repeat(LIMITS.socketMaxFrameBytes), { fin: false });
    socket.send('x', { fin: false });

    expect(await closeCode).toBe(1009);
  });

  it('is closed for a flood of empty fragments', async () => {
    const { socket, closeCode } = await openUserSocket();

    for (let count = 0; count <= LIMITS.socketMaxFrameBytes; count++)
      socket.send('', { fin: false });

    expect(await closeCode).toBe(1008);
  });

  it('is not offered compression, which would hold a zlib context for it', async () => {
    const { socket } = await openUserSocket();

    expect(socket.extensions).toBe('');
  });
});
