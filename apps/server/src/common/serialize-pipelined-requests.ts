import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { LIMITS } from './limits.js';

const waitingCountsBySocket = new WeakMap<Socket, number>();

function addWaitingCount(socket: Socket, change: number): number {
  const waitingCount = (waitingCountsBySocket.get(socket) ?? 0) + change;
  waitingCountsBySocket.set(socket, waitingCount);
  return waitingCount;
}

/**
 * Node handles all pipelined requests of a connection at once, and does not close the waiting
 * responses when the connection ends. Each waiting download would keep a buffer and an open file.
 */
export function serializePipelinedRequests(
  { socket }: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  // A response gets the socket when the previous one has finished.
  if (response.socket) return next();
  if (addWaitingCount(socket, 1) > LIMITS.connectionMaxPipelinedRequests) socket.destroy();
  response.once('socket', () => {
    addWaitingCount(socket, -1);
    // Node is still assigning the socket, and would finish a response twice that ended now.
    process.nextTick(next);
  });
}
