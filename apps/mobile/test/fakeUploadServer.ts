import { createErrorResponse, installFakeServer } from './fakeServer';

function getLastSegment(request: Request): string {
  return new URL(request.url).pathname.split('/').at(-1) ?? '';
}

/** A fake server with the API's resumable uploads, handouts and media. */
export function installFakeUploadServer() {
  const filesByKey = new Map<string, Buffer>();
  const itemsById = new Map<string, { id: string; title: string; fileKey: string }>();

  async function putFile(request: Request) {
    const key = getLastSegment(request);
    const [, start, total] = /(?:(\d+)-\d+|\*)\/(\d+)/.exec(request.headers.get('Content-Range')!)!;
    const stored = filesByKey.get(key) ?? Buffer.alloc(0);
    if (start !== undefined && Number(start) !== stored.length) {
      return createErrorResponse(409, 'offset_mismatch', '', { receivedBytes: stored.length });
    }
    const content = Buffer.concat([stored, Buffer.from(await request.arrayBuffer())]);
    filesByKey.set(key, content);
    return { receivedBytes: content.length, totalBytes: Number(total) };
  }

  async function createItem(request: Request) {
    const item = await request.json();
    if (!filesByKey.has(item.fileKey)) return createErrorResponse(422, 'file_missing');
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    return itemsById.get(item.id);
  }

  async function renameItem(request: Request) {
    return Object.assign(itemsById.get(getLastSegment(request))!, await request.json());
  }

  const deleteItem = (request: Request) => void itemsById.delete(getLastSegment(request));
  const server = installFakeServer({
    'PUT /files/:key': putFile,
    'DELETE /files/:key': (request) => void filesByKey.delete(getLastSegment(request)),
    'GET /library': () => ({ books: [], handouts: [], media: [], usedBytes: 0 }),
    'GET /classes': () => [],
    'GET /threads': () => [],
    'POST /handouts': createItem,
    'POST /media': createItem,
    'PATCH /handouts/:id': renameItem,
    'PATCH /media/:id': renameItem,
    'DELETE /handouts/:id': deleteItem,
    'DELETE /media/:id': deleteItem,
  });
  return Object.assign(server, { filesByKey, itemsById, putFile });
}
