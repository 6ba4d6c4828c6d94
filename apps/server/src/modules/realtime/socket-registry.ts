import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { WebSocket } from 'ws';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { LIMITS } from '../../common/limits.js';

const HEARTBEAT_INTERVAL_MS = 25_000;
// JavaScript clients cannot observe protocol pings, so they watch for this frame instead.
const HEARTBEAT_FRAME = JSON.stringify({ event: 'heartbeat', data: {} });
const SESSION_ENDED_CLOSE_CODE = 4401;
const GOING_AWAY_CLOSE_CODE = 1001;

interface Connection {
  socket: WebSocket;
  sessionId: string;
  isAwaitingPong: boolean;
  /** Since the last heartbeat. */
  receivedFrameCount: number;
}

function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.readyState !== socket.OPEN) return;
  socket.send(frame);
  // A terminated client reconnects and catches up, so dropping a slow reader loses nothing.
  if (socket.bufferedAmount > LIMITS.socketMaxBufferedBytes) socket.terminate();
}

/** The app sends only pongs. The limit also bounds the pongs that ws queues in response to pings. */
function limitReceivedFrames(connection: Connection): void {
  const countFrame = () => {
    connection.receivedFrameCount += 1;
    if (connection.receivedFrameCount > LIMITS.socketMaxFramesPerHeartbeat) {
      connection.socket.terminate();
    }
  };
  connection.socket.on('message', countFrame).on('ping', countFrame).on('pong', countFrame);
}

/** The open sockets of this instance. */
@Injectable()
export class SocketRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  addSocket(socket: WebSocket, user: Pick<AuthenticatedUser, 'id' | 'sessionId'>): void {
    const connection = {
      socket,
      sessionId: user.sessionId,
      isAwaitingPong: false,
      receivedFrameCount: 0,
    };
    const connections = this.connectionsByUserId.get(user.id) ?? new Set();
    this.connectionsByUserId.set(user.id, connections.add(connection));

    socket.on('pong', () => (connection.isAwaitingPong = false));
    limitReceivedFrames(connection);
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByUserId.delete(user.id);
    });
  }

  countSockets(userId: string): number {
    return this.connectionsByUserId.get(userId)?.size ?? 0;
  }

  sendToUsers(userIds: string[], frame: string): void {
    for (const userId of userIds) {
      this.connectionsByUserId.get(userId)?.forEach(({ socket }) => sendFrame(socket, frame));
    }
  }

  closeSession(sessionId: string): void {
    for (const connection of this.listConnections()) {
      if (connection.sessionId === sessionId) connection.socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  }

  closeAll(): void {
    for (const { socket } of this.listConnections()) socket.close(GOING_AWAY_CLOSE_CODE);
  }

  terminateAll(): void {
    for (const { socket } of this.listConnections()) socket.terminate();
  }

  @Interval('heartbeat', HEARTBEAT_INTERVAL_MS)
  sendHeartbeats(): void {
    for (const connection of this.listConnections()) {
      if (connection.isAwaitingPong) {
        connection.socket.terminate();
      } else {
        connection.isAwaitingPong = true;
        connection.receivedFrameCount = 0;
        connection.socket.ping();
        sendFrame(connection.socket, HEARTBEAT_FRAME);
      }
    }
  }

  private *listConnections(): Iterable<Connection> {
    for (const connections of this.connectionsByUserId.values()) yield* connections;
  }
}
