import { EventEmitter, on } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

import { listenOnLoopback } from '../../dev/stack/ports';
import type { ServerInstance } from './serverInstance';

const DROPPED_RESPONSE_INTERVAL = 101;

export type RequestKind = 'message' | 'chunk' | 'other';

/** A status code is one that an instance returned and the proxy passed on. */
export type Outcome = number | 'connectionLost' | 'responseDropped' | 'clientAborted';

export interface Exchange {
  kind: RequestKind;
  instance: ServerInstance;
  /** Applies to a successful response, which the instance sends only after its commit. */
  responseAction: 'relay' | 'drop' | 'withhold';
  /** Undefined while the request is in flight. */
  outcome?: Outcome;
}

function getRequestKind({ method, url, headers }: IncomingMessage): RequestKind {
  if (method === 'POST' && url === '/messages') return 'message';
  return /^bytes \d/.test(headers['content-range'] ?? '') ? 'chunk' : 'other';
}

function relayResponse(exchange: Exchange, source: IncomingMessage, response: ServerResponse) {
  const { statusCode = 0, headers } = source;
  if (exchange.responseAction === 'relay' || statusCode >= 300) {
    exchange.outcome ??= statusCode;
    pipeline(source, response.writeHead(statusCode, headers), () => undefined);
  } else if (exchange.responseAction === 'drop') {
    exchange.outcome ??= 'responseDropped';
    response.destroy();
  }
}

function forwardRequest(exchange: Exchange, incoming: IncomingMessage, response: ServerResponse) {
  const { method, url: path, headers } = incoming;
  const { port } = exchange.instance;
  const upstream = request({ host: '127.0.0.1', port, method, path, headers });
  upstream.on('response', (source) => relayResponse(exchange, source, response));
  upstream.on('error', () => {
    exchange.outcome ??= 'connectionLost';
    response.destroy();
  });
  response.on('close', () => {
    exchange.outcome ??= 'clientAborted';
    if (!response.writableFinished || !upstream.writableEnded) upstream.destroy();
  });
  incoming.pipe(upstream);
}

function forwardUpgrade({ port }: ServerInstance, incoming: IncomingMessage, socket: Duplex) {
  const headerLines = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
  const upstream = connect({ host: '127.0.0.1', port });
  upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, socket, () => undefined);
}

/** A round-robin reverse proxy that records the outcome of each request. */
export class FaultProxy {
  url = '';
  /** Drops a response at a fixed interval, so that one also coincides with each other fault. */
  isLossy = false;
  readonly exchanges: Exchange[] = [];
  private readonly events = new EventEmitter();
  private readonly server = createServer();

  constructor(private readonly instances: ServerInstance[]) {
    this.server.on('request', (incoming, response) => this.handleRequest(incoming, response));
    this.server.on('upgrade', (incoming, socket) => {
      const instance = this.selectInstance();
      if (instance) forwardUpgrade(instance, incoming, socket);
      else socket.destroy();
    });
  }

  async start(): Promise<void> {
    this.url = `http://127.0.0.1:${await listenOnLoopback(this.server)}`;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  /** Resolves as a request of `kind` arrives, after `skippedCount` others of that kind. */
  async waitForRequest(kind: RequestKind, skippedCount: number): Promise<Exchange> {
    let remainingCount = skippedCount;
    for await (const [exchange] of on(this.events, kind)) {
      if (remainingCount-- === 0) return exchange;
    }
  }

  listInFlight(): Exchange[] {
    return this.exchanges.filter(({ outcome }) => outcome === undefined);
  }

  private selectInstance(): ServerInstance | undefined {
    const servingInstances = this.instances.filter(({ port }) => port !== undefined);
    return servingInstances[this.exchanges.length % servingInstances.length];
  }

  private handleRequest(incoming: IncomingMessage, response: ServerResponse): void {
    const instance = this.selectInstance();
    if (!instance) return void response.writeHead(502).end();
    const isDropped = this.isLossy && this.exchanges.length % DROPPED_RESPONSE_INTERVAL === 0;
    const responseAction = isDropped ? 'drop' : 'relay';
    const exchange: Exchange = { kind: getRequestKind(incoming), instance, responseAction };
    this.exchanges.push(exchange);
    forwardRequest(exchange, incoming, response);
    this.events.emit(exchange.kind, exchange);
  }
}
