import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { FileCleanupService } from '../src/modules/files/file-cleanup.service.js';
import { SyncRecordsRepository } from '../src/modules/sync/sync-records.repository.js';
import { syncRecords } from '../src/database/schema/sync.schema.js';
import { SyncService } from '../src/modules/sync/sync.service.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const DEVICE = { deviceId: 'tablet', knownVersion: 0 };
const ITEM = { title: 'Notes', collectionId: null, createdAt: 1, deletedAt: null };
const NOTEBOOK = { ...ITEM, type: 'notebook', paper: 'ruled', pageCount: 2, updatedAt: 1 };

const server = useTestServer();
let user: TestUser;
let itemId: string;

beforeEach(async () => {
  user = await createUser(server);
  itemId = randomUUID();
});

function createChange(type: string, data: object | null, overrides = {}) {
  const json = data && JSON.stringify(data);
  return { type, id: itemId, itemId, data: json, fields: [], baseVersion: 0, ...overrides };
}

function createNote(text = 'Revise') {
  const data = { pageIndex: 0, zIndex: 1, content: { kind: 'note', x: 0, y: 0, text } };
  return createChange('annotation', data, { id: randomUUID() });
}

function setDeletedAt(item: object, deletedAt: number | null) {
  return createChange('item', { ...item, deletedAt }, { fields: ['deletedAt'] });
}

async function pushChanges(changes: object[], owner = user) {
  const request = server.createClient(owner).post('/sync/push');
  return (await request.send({ ...DEVICE, changes }).expect(200)).body.outcomes;
}

function requestPull(query = {}, owner = user) {
  const request = server.createClient(owner).post('/sync/pull');
  return request.send({ ...DEVICE, stream: 'annotations', cursor: 0, ...query });
}

async function getLibrary() {
  return (await server.createClient(user).get('/library')).body;
}

async function expireDeletedItem() {
  await server.database
    .update(syncRecords)
    .set({ purgeAt: new Date(0) })
    .where(eq(syncRecords.id, itemId));
  await server.app.get(SyncService).purgeExpiredItems();
}

describe('sync', () => {
  it('lists synced notebooks and collections in the library', async () => {
    const id = randomUUID();
    const collection = { tab: 'notebooks', name: 'Term', createdAt: 1 };

    await pushChanges([
      createChange('collection', collection, { id, itemId: id }),
      createChange('item', { ...NOTEBOOK, collectionId: id }),
    ]);

    expect(await getLibrary()).toMatchObject({
      notebooks: [{ id: itemId, ownerId: user.id, title: 'Notes', pageCount: 2, collectionId: id }],
      collections: [{ id, ownerId: user.id, tab: 'notebooks', name: 'Term' }],
    });
  });

  it.each([
    { type: 'constructor' },
    { id: 'not-a-uuid' },
    { itemId: "'; drop table files" },
    { data: '{' },
    { data: null },
    { data: '{"pageIndex":-1}' },
    { data: '['.repeat(100_000) },
  ])('rejects only the invalid change %#', async (overrides) => {
    const outcomes = await pushChanges([{ ...createNote(), ...overrides }, createNote()]);

    expect(outcomes).toEqual(['invalid', 'accepted']);
  });

  it('rejects a stroke whose canonical form exceeds the record size', async () => {
    const points = Array(45_000).fill('1e6').join();
    const content = `{"kind":"pen","color":"#000000","width":1,"points":[${points}]}`;
    const data = `{"pageIndex":0,"zIndex":1,"content":${content}}`;

    const outcomes = await pushChanges([{ ...createNote(), data }]);

    await requestPull().expect(200);
    expect(outcomes).toEqual(['invalid']);
  });

  it('stores a note with U+0000 and half an emoji unchanged', async () => {
    const note = createNote('a\0b\ud83d');

    await pushChanges([note]);

    expect((await requestPull()).body.records[0].data).toBe(note.data);
  });

  it('leaves a record unchanged when another account uses its ID', async () => {
    await pushChanges([createChange('item', NOTEBOOK), createNote()]);
    const otherUser = await createUser(server);

    await pushChanges([createChange('item', null)], otherUser);

    expect((await getLibrary()).notebooks).toHaveLength(1);
    expect((await requestPull({}, otherUser)).body.records).toEqual([]);
  });

  it('misses no record when a device pulls during concurrent pushes', async () => {
    const notes = Array.from({ length: 30 }, () => createNote());
    const pushes = Promise.all(notes.map((note) => pushChanges([note])));
    const pulledIds: string[] = [];

    for (let cursor = 0; cursor < notes.length;) {
      const { body } = await requestPull({ cursor });
      pulledIds.push(...body.records.map(({ id }: { id: string }) => id));
      cursor = body.cursor;
    }

    await pushes;
    expect(pulledIds.sort()).toEqual(notes.map(({ id }) => id).sort());
  });

  it('ends a page at the byte limit', async () => {
    const createNotes = () => Array.from({ length: 100 }, () => createNote('x'.repeat(2000)));
    await pushChanges(createNotes());
    await pushChanges(createNotes());

    const { body } = await requestPull();

    expect(body).toMatchObject({ hasMore: true, cursor: body.records.length });
    expect(body.records.length * 2000).toBeLessThan(LIMITS.syncPageMaxBytes);
  });

  it.each([{ cursor: 5 }, { knownVersion: 5 }])('returns 409 for the unknown %o', async (query) => {
    const response = await requestPull(query);

    expect([response.status, response.body.code]).toEqual([409, 'sync_cursor_unknown']);
  });

  it('counts a notebook toward the quota only while it is not deleted', async () => {
    await pushChanges([createChange('item', NOTEBOOK), createNote()]);
    const { usedBytes } = await getLibrary();

    await pushChanges([setDeletedAt(NOTEBOOK, 1)]);
    const deletedBytes = (await getLibrary()).usedBytes;
    await pushChanges([setDeletedAt(NOTEBOOK, null)]);

    expect(usedBytes).toBeGreaterThan(0);
    expect([deletedBytes, (await getLibrary()).usedBytes]).toEqual([0, usedBytes]);
  });

  it('keeps an item that a device with a wrong clock deleted today', async () => {
    await pushChanges([createChange('item', NOTEBOOK), createNote()]);
    await pushChanges([setDeletedAt(NOTEBOOK, 1)]);

    await server.app.get(SyncService).purgeExpiredItems();

    expect((await requestPull()).body.records[0].data).not.toBeNull();
  });

  it('purges an expired item with its annotations', async () => {
    await pushChanges([setDeletedAt(NOTEBOOK, 1), createNote()]);

    await expireDeletedItem();

    expect((await requestPull()).body.records).toMatchObject([{ data: null }]);
    expect((await requestPull({ stream: 'library' })).body.records).toMatchObject([{ data: null }]);
  });

  it("streams an account's records with their data", async () => {
    await pushChanges([createChange('item', NOTEBOOK), createNote()]);

    const records = [];
    for await (const page of server.app.get(SyncRecordsRepository).streamPages(user.id)) {
      records.push(...page);
    }

    expect(records).toMatchObject([{ data: NOTEBOOK }, { data: { content: { text: 'Revise' } } }]);
  });
});

describe('a synced handout', () => {
  let handout: typeof ITEM & { fileKey: string };

  async function getFileStatus() {
    await server.app.get(FileCleanupService).deleteExpiredFiles();
    return (await server.createClient(user).get(`/files/${handout.fileKey}`)).status;
  }

  beforeEach(async () => {
    const { key: fileKey } = await createFile(server, {
      ownerId: user.id,
      countsTowardQuota: true,
    });
    await server.createClient(user).post('/handouts').send({ id: itemId, title: 'Notes', fileKey });
    const details = { type: 'handout', sizeBytes: 10, pageCount: 1, pageSizes: [] };
    handout = { ...ITEM, ...details, fileKey };
    await pushChanges([createChange('item', handout)]);
  });

  it('is renamed in the library', async () => {
    await pushChanges([createChange('item', { ...handout, title: 'Maps' }, { fields: ['title'] })]);

    expect((await getLibrary()).handouts).toMatchObject([{ title: 'Maps' }]);
  });

  it('keeps its file outside the quota while it is deleted', async () => {
    await pushChanges([setDeletedAt(handout, 1)]);

    expect(await getFileStatus()).toBe(200);
    expect(await getLibrary()).toMatchObject({ handouts: [], usedBytes: 0 });
  });

  it('stays deleted when another device renames it', async () => {
    await pushChanges([setDeletedAt(handout, 1)]);

    await pushChanges([createChange('item', { ...handout, title: 'Maps' }, { fields: ['title'] })]);

    expect((await getLibrary()).handouts).toEqual([]);
  });

  it('returns to the library when it is restored', async () => {
    await pushChanges([setDeletedAt(handout, 1)]);

    await pushChanges([setDeletedAt(handout, null)]);

    expect((await getLibrary()).handouts).toMatchObject([{ id: itemId }]);
  });

  it('loses its file when it expires', async () => {
    await pushChanges([setDeletedAt(handout, 1)]);
    await getFileStatus();

    await expireDeletedItem();

    expect(await getFileStatus()).toBe(404);
  });

  it("cannot refer to another account's file", async () => {
    const outcomes = await pushChanges([createChange('item', handout)], await createUser(server));

    expect(outcomes).toEqual(['file_missing']);
  });
});
