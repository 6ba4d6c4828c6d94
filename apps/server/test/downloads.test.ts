import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createLicensedBook } from './support/catalog-factories.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const paths = { page: '', game: '', handout: '' };
let owner: TestUser;

beforeAll(async () => {
  owner = await createUser(server);
  const catalogBookId = (await createLicensedBook(server, owner.id)).id;
  const page = await createFile(server, {
    catalogBookId,
    kind: 'bookAsset',
    mimeType: 'image/webp',
  });
  const game = await createFile(server, { catalogBookId, kind: 'gamePackage' });
  const handout = await createFile(server, { ownerId: owner.id });
  paths.page = `/files/${page.key}`;
  paths.game = `/games/${game.key}.zip`;
  paths.handout = `/files/${handout.key}`;
});

function requestDownload(user: TestUser, path: string) {
  return server.createClient(user).get(path).responseType('blob');
}

describe.each(['page', 'game', 'handout'] as const)('downloading a %s', (name) => {
  it('returns the bytes to the owner', async () => {
    const response = await requestDownload(owner, paths[name]);

    expect(response.status).toBe(200);
    expect(response.body.toString()).toBe('0123456789');
  });

  it('returns 404 to a user who holds a licence for a different book', async () => {
    const otherUser = await createUser(server);
    await createLicensedBook(server, otherUser.id);

    expect((await requestDownload(otherUser, paths[name])).status).toBe(404);
  });
});

describe('GET /files/:key', () => {
  it('keeps the file out of the HTTP cache of a shared device', async () => {
    const { headers } = await requestDownload(owner, paths.page);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('responds to HEAD with the type and length', async () => {
    const { headers } = await server.createClient(owner).head(paths.page);

    expect(headers).toMatchObject({ 'content-type': 'image/webp', 'content-length': '10' });
  });

  it.each([
    ['bytes=2-4', 'bytes 2-4/10', '234'],
    ['bytes=7-', 'bytes 7-9/10', '789'],
    ['bytes=-2', 'bytes 8-9/10', '89'],
    ['bytes=8-99', 'bytes 8-9/10', '89'],
  ])('returns 206 for %s', async (range, contentRange, content) => {
    const response = await requestDownload(owner, paths.page).set('Range', range);

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(contentRange);
    expect(response.body.toString()).toBe(content);
  });

  it.each(['bytes=10-', 'bytes=5-2', 'invalid'])('returns 416 for %s', async (range) => {
    const response = await requestDownload(owner, paths.page).set('Range', range);

    expect(response.status).toBe(416);
    expect(response.headers['content-range']).toBe('bytes */10');
  });

  it('returns every byte of a file that takes several reads', async () => {
    const content = randomBytes(8 * 1024 ** 2 + 1);
    const file = await createFile(server, { ownerId: owner.id }, content);

    const response = await requestDownload(owner, `/files/${file.key}`);

    expect(content.equals(response.body)).toBe(true);
  });

  it('returns 500 with an error body when the stored bytes are missing', async () => {
    const file = await createFile(server, { ownerId: owner.id });
    await server.storage.deleteObject(file.key);

    const response = await server.createClient(owner).get(`/files/${file.key}`);

    expect(response.body).toMatchObject({ statusCode: 500, code: 'internal_error' });
  });

  it('destroys the connection when the stored bytes end early', async () => {
    const file = await createFile(server, { ownerId: owner.id, sizeBytes: 20 });

    await expect(requestDownload(owner, `/files/${file.key}`)).rejects.toThrow();
  });

  it('stops reading when the client disconnects', async () => {
    const file = await createFile(server, { ownerId: owner.id }, Buffer.alloc(32 * 1024 ** 2));
    const readChunks = server.storage.readChunks.bind(server.storage);
    const onReadEnd = vi.fn();
    vi.spyOn(server.storage, 'readChunks').mockImplementationOnce(async function* (key, range) {
      try {
        yield* readChunks(key, range);
      } finally {
        onReadEnd();
      }
    });
    const headers = { Authorization: `Bearer ${owner.token}` };
    const response = await fetch(`${server.url}/files/${file.key}`, { headers });

    await response.body!.cancel();

    await vi.waitFor(() => expect(onReadEnd).toHaveBeenCalled(), { timeout: 10_000 });
  });

  it('returns 404 for an incomplete upload', async () => {
    const file = await createFile(server, { ownerId: owner.id, receivedBytes: 0 });

    expect((await requestDownload(owner, `/files/${file.key}`)).status).toBe(404);
  });

  it('returns 404 for a key that is a path', async () => {
    expect((await requestDownload(owner, '/files/..%2Fobjects')).status).toBe(404);
  });
});
