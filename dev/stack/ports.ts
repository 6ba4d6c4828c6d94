import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

/** Starts `server` on the loopback interface and returns its port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function probePort(port: number): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'EADDRINUSE' ? 'is in use' : `is unavailable (${error.code})`;
    throw new Error(
      `Port ${port} ${reason}. Stop the process that uses it, or set ${variableName}.`,
    );
  });
}
