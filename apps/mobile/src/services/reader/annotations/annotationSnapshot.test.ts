import { randomUUID } from 'node:crypto';

import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { createTestContext } from '@test/testAccount';

import { createAnnotationSnapshot, parseAnnotationSnapshot } from './annotationSnapshot';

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

  expect(parseAnnotationSnapshot(snapshot).annotations).toEqual(added);
});

it('reads the pageIndex of a version 1 snapshot as a page ID', () => {
  expect(parseAnnotationSnapshot(createSnapshot({})).annotations).toMatchObject([{ pageId: '2' }]);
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
])('rejects %s', (_, snapshot) => {
  expect(() => parseAnnotationSnapshot(snapshot)).toThrow('The writing on this copy is damaged');
});

it('asks for an update when the version is newer', () => {
  expect(() => parseAnnotationSnapshot('{"version":99}')).toThrow('Update Deskleaf');
});
