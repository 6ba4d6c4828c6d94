// Copies a preview device's databases, files and settings to a directory, and back.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import type { Device } from '../support/device';
import { getStack } from '../support/stack';

/** Base64 content by relative path. */
type FileContents = Record<string, string>;

const SQLITE_DIRECTORY = join(
  ROOT_DIRECTORY,
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
);
const SERVER_URL_PLACEHOLDER = '{serverUrl}';

// Only a worker can open SQLite's file pool. It imports the posted databases and returns all.
const WORKER_SOURCE = `
import initializeSqlite from './sqlite3.mjs';
onmessage = async ({ data: databases }) => {
  const pool = await (await initializeSqlite()).installOpfsSAHPoolVfs({});
  for (const [name, content] of Object.entries(databases)) {
    await pool.importDb('/' + name, Uint8Array.from(atob(content), (char) => char.charCodeAt(0)));
  }
  const encode = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  const names = pool.getFileNames().filter((name) => name.endsWith('.db'));
  const entries = names.map((name) => [name.slice(1), encode(pool.exportFile(name))]);
  pool.pauseVfs();
  postMessage(Object.fromEntries(entries));
};`;

async function readFiles(directory: string): Promise<FileContents> {
  const contents: FileContents = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) contents[relative(directory, path)] = await readFile(path, 'base64');
  }
  return contents;
}

async function writeFiles(directory: string, contents: FileContents): Promise<void> {
  for (const [path, content] of Object.entries(contents)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content, 'base64');
  }
}

/** Replaces the app with an empty page of the same origin, which can reach the app's storage. */
async function openStoragePage(page: Page): Promise<void> {
  await page.context().route('**/storage-page/*', (route) => {
    const name = new URL(route.request().url()).pathname.split('/').at(-1) ?? '';
    if (name === 'index.html') return route.fulfill({ contentType: 'text/html', body: '' });
    if (name !== 'worker.js') return route.fulfill({ path: join(SQLITE_DIRECTORY, name) });
    return route.fulfill({ contentType: 'text/javascript', body: WORKER_SOURCE });
  });
  await page.goto(`${getStack().previewUrl}/storage-page/index.html`);
}

function exchangeDatabases(page: Page, databases: FileContents): Promise<FileContents> {
  return page.evaluate((contents) => {
    const worker = new Worker('worker.js?opfs-disable', { type: 'module' });
    worker.postMessage(contents);
    return new Promise<FileContents>((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = reject;
    });
  }, databases);
}

export async function saveDeviceData({ page, proxy }: Device, directory: string): Promise<void> {
  await openStoragePage(page);
  await writeFiles(join(directory, 'databases'), await exchangeDatabases(page, {}));
  const files = await page.evaluate(async () => {
    const cache = await caches.open('device-files');
    const contents: FileContents = {};
    for (const { url } of await cache.keys()) {
      const bytes = new Uint8Array(await (await cache.match(url))!.arrayBuffer());
      const path = decodeURIComponent(url.split('/device-files/')[1]!);
      contents[path] = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
    return contents;
  });
  await writeFiles(join(directory, 'files'), files);
  const settings = await page.evaluate(() => JSON.stringify(localStorage, null, 2));
  await writeFile(
    join(directory, 'settings.json'),
    `${settings.replaceAll(proxy.url, SERVER_URL_PLACEHOLDER)}\n`,
  );
}

/** Starts the app, offline, on the data that `saveDeviceData` wrote. */
export async function restoreDeviceData(device: Device, directory: string): Promise<void> {
  const { page, proxy } = device;
  const settings = await readFile(join(directory, 'settings.json'), 'utf8');
  await openStoragePage(page);
  await exchangeDatabases(page, await readFiles(join(directory, 'databases')));
  await page.evaluate(
    async ({ files, items }) => {
      const cache = await caches.open('device-files');
      for (const [path, content] of Object.entries(files)) {
        const bytes = Uint8Array.from(atob(content), (char) => char.charCodeAt(0));
        await cache.put(`/device-files/${path}`, new Response(bytes));
      }
      Object.assign(localStorage, JSON.parse(items));
    },
    {
      files: await readFiles(join(directory, 'files')),
      items: settings.replaceAll(SERVER_URL_PLACEHOLDER, proxy.url),
    },
  );
  await device.goOffline();
  await device.restart();
}
