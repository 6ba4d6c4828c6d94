import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../../dev/stack/ports';

/** A TCP proxy between one device and the API. It carries HTTP and WebSocket traffic alike. */
export interface ApiProxy {
  url: string;
  /** Drops the open connections and each new one until `reconnect`. */
  disconnect(): void;
  reconnect(): void;
  close(): void;
}

export async function startApiProxy(apiUrl: string): Promise<ApiProxy> {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  function disconnectClients(): void {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    disconnect: disconnectClients,
    reconnect() {
      isConnected = true;
    },
    close() {
      disconnectClients();
      server.close();
    },
  };
}
