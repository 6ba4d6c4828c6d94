import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { type WebSocket, WebSocketServer } from 'ws';

/** After `delayMs`, a step sends a frame or closes the socket. */
export type ScriptStep = { delayMs: number } & (
  { event: string; data: Record<string, string> } | { closeCode: number }
);

async function replayScript(socket: WebSocket, script: ScriptStep[]): Promise<void> {
  for (const step of script) {
    await sleep(step.delayMs);
    if (socket.readyState !== socket.OPEN) return;
    if ('closeCode' in step) socket.close(step.closeCode);
    else socket.send(JSON.stringify({ event: step.event, data: step.data }));
  }
}

/** A stand-in for /ws that accepts any token and replays the script on each connection. */
export async function startScriptedServer(script: ScriptStep[], port = 0) {
  const server = new WebSocketServer({ host: '127.0.0.1', port, path: '/ws' });
  server.on('connection', (socket) => {
    socket.on('error', console.error);
    void replayScript(socket, script);
  });
  await once(server, 'listening');
  return { server, url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}/ws` };
}
