import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { catalogExtras, catalogPages } from '../src/database/schema/catalog.schema.js';
import { createLicensedBook } from './support/catalog-factories.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const pages = [0, 1].map((index) => ({
  index,
  label: String(index + 1),
  width: 595.28,
  height: 841.89,
  imageKey: randomUUID(),
  zoomImageKey: randomUUID(),
  thumbnailKey: randomUUID(),
  sizeBytes: 300,
}));
const track = {
  key: randomUUID(),
  kind: 'audio' as const,
  mimeType: 'audio/mpeg',
  extension: 'mp3',
  sizeBytes: 10,
  durationSec: 6,
  caption: null,
};
const extra = {
  id: randomUUID(),
  pageIndex: 1,
  kind: 'listen' as const,
  title: 'Reading',
  markerPosition: 0.5,
  gamePackageKey: null,
  sizeBytes: 10,
  media: [track],
};
let owner: TestUser;
let catalogBookId: string;

beforeAll(async () => {
  owner = await createUser(server);
  catalogBookId = (await createLicensedBook(server, owner.id)).id;
  const pageRows = pages.map((page) => ({ ...page, catalogBookId, text: `Text ${page.label}` }));
  await server.database.insert(catalogPages).values(pageRows.toReversed());
  await server.database.insert(catalogExtras).values({ ...extra, catalogBookId, sortIndex: 0 });
});

describe('GET /books/:id', () => {
  it('returns the pages in order', async () => {
    const { body } = await server.createClient(owner).get(`/books/${catalogBookId}`);

    expect(body.pages).toEqual(pages);
  });

  it('returns the outline', async () => {
    const { body } = await server.createClient(owner).get(`/books/${catalogBookId}`);

    expect(body.outline).toEqual([{ title: 'Chapter 1', pageIndex: 1, depth: 0 }]);
  });

  it('returns the extras with their media keys', async () => {
    const { body } = await server.createClient(owner).get(`/books/${catalogBookId}`);

    expect(body.extras).toEqual([{ ...extra, mediaKeys: [track.key] }]);
  });

  it('returns the text of each page under /text', async () => {
    const { body } = await server.createClient(owner).get(`/books/${catalogBookId}/text`);

    expect(body.pages).toEqual([
      { index: 0, text: 'Text 1' },
      { index: 1, text: 'Text 2' },
    ]);
  });

  it.each(['', '/text'])('returns 404 for /books/:id%s without a licence', async (suffix) => {
    const otherUser = await createUser(server);

    const response = await server.createClient(otherUser).get(`/books/${catalogBookId}${suffix}`);

    expect(response.status).toBe(404);
  });
});
