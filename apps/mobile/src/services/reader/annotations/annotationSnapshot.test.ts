import { LIMITS } from '@deskleaf/api-client';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { createTestContext } from '@test/testAccount';

import {
  createAnnotationSnapshot,
  parseAnnotationSnapshot,
  PART_MAX_BYTES,
} from './annotationSnapshot';

const STROKE = { kind: 'pen', color: '#1D4ED8', width: 38, points: [10, 20, 50] };

function createAnnotation(content = STROKE) {
  return { id: randomUUID(), pageId: '2', zIndex: 1, content };
}

function createSnapshot(changes) {
  const annotation = {
    id: randomUUID(),
    pageIndex: 2,
    zIndex: 1,
    content: { ...STROKE, ...changes },
  };
  return JSON.stringify({ version: 1, annotations: [annotation] });
}

it("round-trips the annotations of one item, without another item's", async () => {
  const { database } = await createTestContext();
  const added = [createAnnotation()];
  await saveAnnotationChange(database, 'sent', { added, removed: [] });
  await saveAnnotationChange(database, 'private', { added: [createAnnotation()], removed: [] });

  const snapshot = await createAnnotationSnapshot(database, 'sent');

  expect((await parseAnnotationSnapshot(snapshot)).annotations).toEqual(added);
});

describe('a snapshot above the plain size', () => {
  const longStroke = { ...STROKE, points: Array(60_000).fill(12) };

  async function createLargeSnapshot() {
    const { database } = await createTestContext();
    const added = ['0', '1'].map((pageId) => ({ ...createAnnotation(longStroke), pageId }));
    await saveAnnotationChange(database, 'sent', { added, removed: [] });
    return { added, snapshot: await createAnnotationSnapshot(database, 'sent') };
  }

  it('is compressed', async () => {
    const { added, snapshot } = await createLargeSnapshot();

    expect(snapshot.length).toBeLessThan(JSON.stringify(added).length / 10);
  });

  it('round-trips every page', async () => {
    const { added, snapshot } = await createLargeSnapshot();

    expect((await parseAnnotationSnapshot(snapshot)).annotations).toEqual(added);
  });

  function compressJson(json: string) {
    return gzipSync(json, { level: 1 }).toString('base64');
  }

  it.each([
    ['size', `[${' '.repeat(PART_MAX_BYTES)}]`, 'exceeds maxBytes'],
    ['annotation count', JSON.stringify(Array(100_001).fill(0)), 'too_big'],
  ])('is rejected when one part exceeds the %s limit', async (_limit, json, expectedMessage) => {
    const parts = [compressJson(json)];

    await expect(
      parseAnnotationSnapshot(JSON.stringify({ version: 3, parts })),
    ).rejects.toMatchObject({
      cause: { message: expect.stringContaining(expectedMessage) },
    });
  });

  it('keeps only pictures, and skips the other parts, with isImagesOnly', async () => {
    const content = { kind: 'picture', x: 0, y: 0, width: 1, height: 1, fileKey: randomUUID() };
    const entries = [createAnnotation(), createAnnotation(content)].map((entry) => ({
      ...entry,
      pageIndex: 2,
    }));
    const parts = ['invalid JSON', JSON.stringify(entries)].map(compressJson);

    const snapshot = await parseAnnotationSnapshot(JSON.stringify({ version: 3, parts }), {
      isImagesOnly: true,
    });

    expect(snapshot.annotations).toMatchObject([{ content }]);
  });

  it('is rejected when its parts together exceed the decompressed size limit', async () => {
    const json = `[${' '.repeat(PART_MAX_BYTES - 2)}]`;
    const partCount =
      Math.floor(LIMITS.annotationSnapshotMaxDecompressedBytes / PART_MAX_BYTES) + 1;
    const parts = Array(partCount).fill(compressJson(json));

    const parsing = parseAnnotationSnapshot(JSON.stringify({ version: 3, parts }));

    await expect(parsing).rejects.toMatchObject({
      cause: { message: expect.stringContaining('exceeds maxBytes') },
    });
  });

  it('is rejected when a part is truncated', async () => {
    const parts = [JSON.parse((await createLargeSnapshot()).snapshot).parts[0].slice(0, 200)];

    await expect(parseAnnotationSnapshot(JSON.stringify({ version: 3, parts }))).rejects.toThrow(
      'damaged',
    );
  });
});

it('opens a snapshot of version 1', async () => {
  const annotation = { id: randomUUID(), pageIndex: 4, zIndex: 1, content: STROKE };

  const snapshot = await parseAnnotationSnapshot(
    JSON.stringify({ version: 1, annotations: [annotation] }),
  );

  expect(snapshot.annotations).toMatchObject([{ pageId: '4', content: STROKE }]);
});

it('reads the pageIndex of a version 1 snapshot as a page ID', async () => {
  expect((await parseAnnotationSnapshot(createSnapshot({}))).annotations).toMatchObject([
    { pageId: '2' },
  ]);
});

it('returns null for an item without annotations', async () => {
  const { database } = await createTestContext();

  expect(await createAnnotationSnapshot(database, 'blank')).toBeNull();
});

it.each([
  ['truncated JSON', createSnapshot({}).slice(0, -5)],
  ['an incomplete point', createSnapshot({ points: [1, 2, 3, 4] })],
  ['an invalid colour', createSnapshot({ color: 'blue' })],
  ['an oversized width', createSnapshot({ width: 1e9 })],
])('rejects %s', async (_, snapshot) => {
  await expect(parseAnnotationSnapshot(snapshot)).rejects.toThrow(
    'The writing on this copy is damaged',
  );
});

it('asks for an update when the version is newer', async () => {
  await expect(parseAnnotationSnapshot('{"version":99}')).rejects.toThrow('Update Deskleaf');
});
