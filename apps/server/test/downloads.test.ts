import { beforeAll, describe, expect, it } from 'vitest';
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

function download(user: TestUser, path: string) {
  return server.request(user).get(path).responseType('blob');
}

describe.each(['page', 'game', 'handout'] as const)('downloading a %s', (name) => {
  it('returns the bytes to the owner', async () => {
    const response = await download(owner, paths[name]);

    expect(response.status).toBe(200);
    expect(response.body.toString()).toBe('0123456789');
  });

  it('returns 404 to a user who holds a licence for a different book', async () => {
    const stranger = await createUser(server);
    await createLicensedBook(server, stranger.id);

    expect((await download(stranger, paths[name])).status).toBe(404);
  });
});

describe('GET /files/:key', () => {
  it('keeps the file out of the HTTP cache of a shared device', async () => {
    const { headers } = await download(owner, paths.page);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('answers HEAD with the type and length', async () => {
    const { headers } = await server.request(owner).head(paths.page);

    expect(headers).toMatchObject({ 'content-type': 'image/webp', 'content-length': '10' });
  });

  it.each([
    ['bytes=2-4', 'bytes 2-4/10', '234'],
    ['bytes=7-', 'bytes 7-9/10', '789'],
    ['bytes=-2', 'bytes 8-9/10', '89'],
    ['bytes=8-99', 'bytes 8-9/10', '89'],
  ])('returns 206 for %s', async (range, contentRange, content) => {
    const response = await download(owner, paths.page).set('Range', range);

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(contentRange);
    expect(response.body.toString()).toBe(content);
  });

  it.each(['bytes=10-', 'bytes=5-2', 'invalid'])('returns 416 for %s', async (range) => {
    const response = await download(owner, paths.page).set('Range', range);

    expect(response.status).toBe(416);
    expect(response.headers['content-range']).toBe('bytes */10');
  });

  it('returns 404 for an incomplete upload', async () => {
    const file = await createFile(server, { ownerId: owner.id, receivedBytes: 0 });

    expect((await download(owner, `/files/${file.key}`)).status).toBe(404);
  });

  it('returns 404 for a key that is a path', async () => {
    expect((await download(owner, '/files/..%2Fobjects')).status).toBe(404);
  });
});
