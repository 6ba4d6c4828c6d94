import { randomUUID } from 'node:crypto';
import { cloneDeep, flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createFixture, type Fixture } from './fixture.js';
import { checkValues, expectReadsToSucceed } from './properties.js';

// A record's data is JSON inside a string, so the OpenAPI document does not describe its fields.

const ITEM = { title: 'Notes', collectionId: null, createdAt: 1, deletedAt: null };
const FILE_ITEM = { ...ITEM, sizeBytes: 10 };
const STROKE = { kind: 'pen', color: '#1D4ED8', width: 20, points: [1, 2, 3] };
const NOTE = { kind: 'note', x: 0, y: 0, text: 'Revise' };
const PAGES = { pageCount: 1, pageSizes: [{ width: 595, height: 842 }] };

const RECORDS = [
  {
    name: 'notebook',
    type: 'item',
    data: { ...ITEM, type: 'notebook', paper: 'ruled', pageCount: 2, updatedAt: 1 },
  },
  { name: 'handout', type: 'item', data: { ...FILE_ITEM, type: 'handout', ...PAGES } },
  { name: 'book', type: 'item', data: { ...ITEM, type: 'book' } },
  {
    name: 'collection',
    type: 'collection',
    data: { tab: 'notebooks', name: 'Term', createdAt: 1 },
  },
  { name: 'stroke', type: 'annotation', data: { pageIndex: 0, zIndex: 1, content: STROKE } },
  { name: 'note', type: 'annotation', data: { pageIndex: 0, zIndex: 1, content: NOTE } },
  { name: 'reading position', type: 'readingPosition', data: { pageIndex: 0, openedAt: 1 } },
];

const EXTREME_VALUES = {
  // 8.64e15 is the largest time that a Date holds.
  examples: ['a\0b', '\uD83D', 8.64e15, -8.64e15, 3e14, -1e14, Number.MAX_SAFE_INTEGER],
  arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
};

const server = useTestServer();

describe.each(RECORDS)('a synced $name', ({ name, type, data }) => {
  let fixture: Fixture;

  beforeAll(async () => void (fixture = await createFixture(server)));

  /** Pushes the valid record and then its change, so that the change is merged. */
  async function pushChange(fieldPath: string, value: unknown) {
    const { teacher, handout, book } = fixture;
    const id = { handout: handout.id, book: book.id }[name] ?? randomUUID();
    const validData = { ...data, fileKey: handout.fileKey };
    const changes = [validData, set(cloneDeep(validData), fieldPath, value)].map((record) => ({
      type,
      id: type === 'annotation' ? randomUUID() : id,
      itemId: id,
      data: JSON.stringify(record),
      fields: Object.keys(data),
      baseVersion: 0,
    }));
    const body = { deviceId: 'tablet', knownVersion: 0, changes };
    return (await server.createClient(teacher).post('/sync/push').send(body).expect(200)).body
      .outcomes;
  }

  it.each(Object.keys(flattenObject(data)))('gets an outcome for an extreme %s', (fieldPath) =>
    checkValues(name + fieldPath, EXTREME_VALUES, async (value) => {
      const outcomes = await pushChange(fieldPath, value);
      expect(outcomes).toEqual(['accepted', expect.toBeOneOf(['accepted', 'invalid'])]);
    }),
  );

  it('leaves the stored data readable', () => expectReadsToSucceed(fixture));
});
