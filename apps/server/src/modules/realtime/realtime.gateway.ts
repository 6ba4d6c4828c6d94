import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type ServerOptions, WebSocketServer } from 'ws';
import { findApiVersionError } from '../../common/api-version.js';
import { LIMITS } from '../../common/limits.js';
import { SessionsService } from '../auth/sessions.service.js';
import { NotificationListener } from './notification-listener.js';
import { SocketRegistry } from './socket-registry.js';

// A suspended device never responds to a close frame, and its socket would delay a shutdown.
const CLOSE_TIMEOUT_MS = 2000;
// Each buffered fragment keeps the 64 KB read buffer that it arrived in.
const MAX_FRAGMENTS_PER_MESSAGE = 4;

function rejectUpgrade(stream: Duplex, statusCode: number): void {
  const statusLine = `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`;
  stream.end(`${statusLine}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
}

/**
 * Serves /ws. Nest's gateway decorators run only after the handshake; authenticating before it
 * guarantees that a client misses no event between its `open` and its catch-up.
 */
@Injectable()
export class RealtimeGateway implements OnApplicationBootstrap {
  private readonly logger = new Logger(RealtimeGateway.name);
  // @types/ws does not declare closeTimeout.
  private readonly server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    closeTimeout: CLOSE_TIMEOUT_MS,
    maxPayload: LIMITS.socketMaxFrameBytes,
    maxFragments: MAX_FRAGMENTS_PER_MESSAGE,
  } as ServerOptions);

  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly sessions: SessionsService,
    private readonly listener: NotificationListener,
    private readonly sockets: SocketRegistry,
  ) {}

  onApplicationBootstrap(): void {
    const httpServer = this.adapterHost.httpAdapter.getHttpServer() as Server;
    httpServer.on('upgrade', (request, stream, head) => {
      stream.on('error', () => stream.destroy());
      this.upgradeConnection(request, stream, head).catch((error) => {
        this.logger.error(error);
        stream.destroy();
      });
    });
  }

  private async upgradeConnection(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/ws') return rejectUpgrade(stream, 404);

    const parameters = new URLSearchParams(query);
    const versionError = findApiVersionError(parameters.get('apiVersion') ?? undefined);
    if (versionError) return rejectUpgrade(stream, versionError.body.statusCode);

    const token = parameters.get('token') ?? '';
    const user = await this.sessions.findUserByToken(token);
    if (!user) return rejectUpgrade(stream, 401);
    if (!this.listener.isListening) return rejectUpgrade(stream, 503);
    if (this.sockets.countSockets(user.id) >= LIMITS.accountMaxSockets) {
      return rejectUpgrade(stream, 429);
    }

    this.server.handleUpgrade(request, stream, head, (socket) => {
      // ws closes the socket itself after a protocol error, such as an oversized frame.
      socket.on('error', (error) => this.logger.debug(error.message));
      this.sockets.addSocket(socket, user);
    });
    // A revocation during the first lookup was relayed before the socket was registered.
    if (!(await this.sessions.findUserByToken(token))) this.sockets.closeSession(user.sessionId);
  }
}
