import { once } from 'node:events';

import { expect, test } from '@playwright/test';
import { WebSocket } from 'ws';

import { startScriptedServer } from '../dev/scripted-websocket-server/startScriptedServer';

test('the WebSocket stand-in replays its script in order', async () => {
  const { server, url } = await startScriptedServer([
    { delayMs: 0, event: 'message.new', data: { messageId: 'first' } },
    { delayMs: 0, event: 'homework.done', data: { messageId: 'second' } },
    { delayMs: 0, closeCode: 1012 },
  ]);
  const frames = [];
  const socket = new WebSocket(`${url}?token=any`);
  socket.on('message', (frame) => frames.push(JSON.parse(String(frame))));

  const [closeCode] = await once(socket, 'close');
  server.close();

  expect([...frames, closeCode]).toEqual([
    { event: 'message.new', data: { messageId: 'first' } },
    { event: 'homework.done', data: { messageId: 'second' } },
    1012,
  ]);
});
