import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_PORTS: Record<string, number> = {
  'http:': 80,
  'postgres:': 5432,
  'postgresql:': 5432,
};

/** Forwards a loopback port to the host and port of `targetUrl`, during the current test. */
export async function startTcpRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  const { hostname } = url;
  const port = Number(url.port) || DEFAULT_PORTS[url.protocol]!;
  const connections = new Set<{ client: Socket; upstream: Socket; firstPacket: string }>();

  const relay = createServer((client) => {
    const upstream = connect(port, hostname);
    const connection = { client, upstream, firstPacket: '' };
    connections.add(connection);
    client.once('data', (packet) => (connection.firstPacket = String(packet)));
    const closeConnection = () => {
      connections.delete(connection);
      client.destroy();
      upstream.destroy();
    };
    client.on('error', closeConnection).on('close', closeConnection);
    upstream.on('error', closeConnection);
    client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  function closeRelay() {
    relay.close();
    for (const { client } of connections) client.destroy();
  }
  onTestFinished(closeRelay);

  return {
    url: url.href,
    closeRelay,
    countConnections: () => connections.size,
    /** Discards all further bytes of each open connection whose first packet had `text`. */
    dropTraffic(text: string) {
      for (const { client, upstream, firstPacket } of connections) {
        if (!firstPacket.includes(text)) continue;
        client.unpipe().resume();
        upstream.unpipe().resume();
      }
    },
  };
}
