import type { FileStore } from '@deskleaf/mobile/src/platform/fileStore';

// public/file-server.js answers requests under ROOT_URL from Cache Storage.
const ROOT_URL = `${location.origin}/device-files/`;
const cachePromise = caches.open('device-files');

/** Resolves when the service worker controls the page, which the URIs of `getUri` depend on. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-server.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

function getUri(path: string): string {
  return ROOT_URL + path.split('/').filter(Boolean).map(encodeURIComponent).join('/');
}

async function findBlob(path: string): Promise<Blob | undefined> {
  const response = await (await cachePromise).match(getUri(path));
  return response?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`No file exists at path "${path}"`);
  return blob;
}

async function writeParts(path: string, parts: (Blob | string | Uint8Array)[]): Promise<void> {
  const blob = new Blob(parts as BlobPart[]);
  await (await cachePromise).put(getUri(path), new Response(blob));
}

/** Returns the paths, relative to `directoryPath`, of all files below it. */
async function listDescendants(directoryPath: string): Promise<string[]> {
  const prefix = getUri(directoryPath).replace(/\/?$/, '/');
  const requests = await (await cachePromise).keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
}

export const browserFileStore: FileStore = {
  getUri,

  getSize: async (path) => (await findBlob(path))?.size ?? null,

  async listFileNames(directoryPath) {
    return (await listDescendants(directoryPath)).filter((path) => !path.includes('/'));
  },

  async readBytes(path, offset, length) {
    const blob = await readBlob(path);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  readText: async (path) => (await readBlob(path)).text(),

  write: (path, content) => writeParts(path, [content]),

  append: async (path, content) => writeParts(path, [(await findBlob(path)) ?? '', content]),

  async copyFromUri(sourceUri, path) {
    const response = await fetch(sourceUri);
    if (!response.ok) throw new Error(`No file exists at sourceUri "${sourceUri}"`);
    await writeParts(path, [await response.blob()]);
  },

  async download(url, path, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Status ${response.status} from url "${url}"`);
    const blob = await response.blob();
    onProgress(blob.size);
    await writeParts(path, [blob]);
  },

  async getDirectorySize(directoryPath) {
    const paths = await listDescendants(directoryPath);
    const blobs = await Promise.all(paths.map((path) => findBlob(`${directoryPath}/${path}`)));
    return blobs.reduce((sum, blob) => sum + (blob?.size ?? 0), 0);
  },

  async move(sourcePath, destinationPath) {
    await writeParts(destinationPath, [await readBlob(sourcePath)]);
    await (await cachePromise).delete(getUri(sourcePath));
  },

  async remove(path) {
    const cache = await cachePromise;
    if (await cache.delete(getUri(path))) return;
    const descendants = await listDescendants(path);
    await Promise.all(descendants.map((child) => cache.delete(getUri(`${path}/${child}`))));
  },

  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
