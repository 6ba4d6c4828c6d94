import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { RealtimePublisher } from '../../src/modules/events/realtime.publisher.js';
import type { TestUser } from './factories.js';
import type { TestServer } from './test-server.js';
import { WAIT_OPTIONS } from './wait-options.js';

/** Opens /ws for the current test. Rejects when the server rejects the upgrade. */
export async function openSocket(
  server: TestServer,
  user: Pick<TestUser, 'id' | 'token'>,
  options?: ClientOptions,
) {
  const socket = new WebSocket(`${server.url}/ws?token=${user.token}`, options);
  const frames: { event: string; data: Record<string, string> }[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  /** Notifications arrive in order, so a marker event proves that no earlier one is in transit. */
  async function drainFrames() {
    const classId = randomUUID();
    await server.app.get(RealtimePublisher).publishEvent([user.id], 'class.updated', { classId });
    await vi.waitUntil(() => frames.at(-1)?.data.classId === classId, WAIT_OPTIONS);
    return frames.splice(0).slice(0, -1);
  }

  return { socket, closeCode, drainFrames };
}
