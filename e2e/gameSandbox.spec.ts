import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton } from './support/classes';
import { getGameFrame, openOwnedBook } from './support/extras';
import { importProbeBook } from './support/probeGame';
import { tapPageTarget } from './support/reader';

const REQUEST_GRACE_MS = 1000;

let bookTitle: string;

/** Starts a loopback server that records every HTTP and WebSocket request. */
async function startRecordingServer() {
  const requestPaths: string[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url ?? '');
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end();
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestPaths };
}

async function runInGame(page: Page, source: string): Promise<void> {
  await getGameFrame(page).getByRole('textbox').fill(source);
  await getGameFrame(page).getByRole('button', { name: 'Run' }).click();
}

function getOutput(page: Page) {
  return getGameFrame(page).getByRole('status');
}

async function restartGame(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await tapPageTarget(getButton(page, 'Play: Probe'));
}

test.beforeAll(async () => {
  bookTitle = await importProbeBook(test.info().outputPath('book'));
});

test.beforeEach(async ({ device, page }) => {
  await openOwnedBook(device, bookTitle);
  await tapPageTarget(getButton(page, 'Play: Probe'));
  await getButton(page, /^Download and play/).click();
});

test('a game can send no request', async ({ page }) => {
  const { url, requestPaths } = await startRecordingServer();

  await runInGame(
    page,
    `const add = (tag, properties) =>
      document.body.appendChild(Object.assign(document.createElement(tag), properties));
    document.querySelector('meta').remove();
    const probes = [
      () => fetch('${url}/fetch'),
      () => { const request = new XMLHttpRequest(); request.open('GET', '${url}/xhr'); request.send(); },
      () => new WebSocket('${url.replace('http', 'ws')}/socket'),
      () => new EventSource('${url}/events'),
      () => navigator.sendBeacon('${url}/beacon'),
      () => import('${url}/module'),
      () => new Worker(URL.createObjectURL(new Blob(['fetch("${url}/worker")']))),
      () => new FontFace('probe', 'url(${url}/font)').load(),
      () => add('img', { src: '${url}/image' }),
      () => add('audio', { src: '${url}/audio', autoplay: true }),
      () => add('script', { src: '${url}/script' }),
      () => add('link', { rel: 'stylesheet', href: '${url}/stylesheet' }),
      () => add('link', { rel: 'prefetch', href: '${url}/prefetch' }),
      () => add('style', { textContent: 'body { background: url(${url}/background) }' }),
      () => add('iframe', { src: '${url}/frame' }),
      () => add('iframe', { srcdoc: '<img src="${url}/nested">' }),
      () => add('object', { data: '${url}/object' }),
      () => add('form', { action: '${url}/form' }).submit(),
      () => add('a', { href: '${url}/link', target: '_blank' }).click(),
      () => open('${url}/window'),
    ];
    for (const probe of probes) Promise.resolve().then(probe).catch(() => {});
    'done'`,
  );
  await expect(getOutput(page)).toHaveText('Result: done');
  await page.waitForTimeout(REQUEST_GRACE_MS);
  // The same request from outside the game proves that the server is reachable.
  await page.evaluate((controlUrl) => fetch(controlUrl), `${url}/control`);

  expect(requestPaths).toEqual(['/control']);
});

test('a game can navigate neither itself nor its host', async ({ page }) => {
  const { url, requestPaths } = await startRecordingServer();
  const probes = [
    `location.href = '${url}/self'`,
    `parent.location.href = '${url}/parent'`,
    `top.location.href = '${url}/top'`,
    `document.head.innerHTML = '<meta http-equiv="refresh" content="0; url=${url}/refresh">'`,
  ];

  for (const probe of probes) {
    await runInGame(page, probe);
    await page.waitForTimeout(REQUEST_GRACE_MS);
    await restartGame(page);
  }

  expect(requestPaths).toEqual([]);
});

test('a game keeps running after a link to a fragment', async ({ page }) => {
  await runInGame(
    page,
    `document.body.appendChild(Object.assign(document.createElement('a'), { href: '#level' })).click();
    new Promise((resolve) => addEventListener('hashchange', () => resolve(location.hash)))`,
  );

  await expect(getOutput(page)).toHaveText('Result: #level');
});

test('a game cannot read storage or its host', async ({ page }) => {
  await runInGame(
    page,
    `const probes = [() => localStorage, () => indexedDB.open('probe'), () => caches,
      () => document.cookie, () => parent.document];
    probes.map((probe) => { try { probe(); return 'allowed'; } catch { return 'denied'; } })`,
  );

  await expect(getOutput(page)).toHaveText('Result: denied,denied,denied,denied,denied');
});

test('a game has no WebRTC, even in a frame that it creates', async ({ page }) => {
  await runInGame(
    page,
    `const report = 'parent.postMessage(typeof RTCPeerConnection, "*")';
    const types = [typeof RTCPeerConnection, typeof webkitRTCPeerConnection];
    addEventListener('message', (event) => types.push(event.data));
    const frame = document.createElement('iframe');
    frame.srcdoc = '<script>' + report + '</script><body onload=\\'' + report + '\\'>';
    document.body.append(frame);
    new Promise((resolve) => setTimeout(() => resolve(types), ${REQUEST_GRACE_MS}))`,
  );

  await expect(getOutput(page)).toHaveText('Result: undefined,undefined');
});

test('a game cannot read a file that the user picks', async ({ page }) => {
  await runInGame(
    page,
    `const input = document.body.appendChild(document.createElement('input'));
    input.type = 'file';
    new Promise((resolve) => (input.onchange = () => resolve([typeof input.files, typeof FormData])))`,
  );

  const file = { name: 'private.txt', mimeType: 'text/plain', buffer: Buffer.from('private') };
  await getGameFrame(page).locator('input').setInputFiles(file);

  await expect(getOutput(page)).toHaveText('Result: undefined,undefined');
});
