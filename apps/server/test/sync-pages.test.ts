import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { API_VERSION, API_VERSION_HEADER } from '../src/common/api-version.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const NOTEBOOK = {
  type: 'notebook',
  title: 'Notes',
  paper: 'ruled',
  pageCount: 2,
  collectionId: null,
  createdAt: 1,
  updatedAt: 1,
  deletedAt: null,
};
const PAGE = { sortKey: 'd0001', paper: 'ruled', isDeleted: false };
const CONTENT = { kind: 'note', x: 0, y: 0, text: 'Revise' };
const RELEASED_APP = { deviceId: 'released', headers: {} };
const CURRENT_APP = { deviceId: 'current', headers: { [API_VERSION_HEADER]: String(API_VERSION) } };

const server = useTestServer();
let user: TestUser;
let itemId: string;

function createChange(type: string, id: string, data: object, fields: string[] = []) {
  return { type, id, itemId, data: JSON.stringify(data), fields, baseVersion: 0 };
}

function createPageChange(pageId: string, values: object = {}) {
  return createChange(
    'notebookPage',
    `${itemId}:${pageId}`,
    { ...PAGE, ...values },
    Object.keys(values),
  );
}

function createNoteChange(page: object) {
  return createChange('annotation', randomUUID(), { ...page, zIndex: 1, content: CONTENT });
}

function sendRequest({ deviceId, headers }: typeof RELEASED_APP, path: string, body: object) {
  return server
    .createClient(user)
    .post(path)
    .set(headers)
    .send({ deviceId, knownVersion: 0, ...body });
}

async function pushChanges(app: typeof RELEASED_APP, ...changes: object[]) {
  return (await sendRequest(app, '/sync/push', { changes }).expect(200)).body.outcomes;
}

function pullRecords(app: typeof RELEASED_APP, stream = 'library') {
  return sendRequest(app, '/sync/pull', { stream, cursor: 0 });
}

async function getPageCount(): Promise<number> {
  return (await server.createClient(user).get('/library')).body.notebooks[0].pageCount;
}

beforeEach(async () => {
  user = await createUser(server);
  itemId = randomUUID();
  await pushChanges(RELEASED_APP, createChange('item', itemId, NOTEBOOK));
});

describe('page records', () => {
  it('counts inserted pages and leaves out deleted ones in GET /library', async () => {
    const insertions = [createPageChange(randomUUID()), createPageChange(randomUUID())];

    await pushChanges(CURRENT_APP, ...insertions, createPageChange('0', { isDeleted: true }));

    expect(await getPageCount()).toBe(3);
  });

  it.each([
    ['an empty sortKey', '0', { sortKey: '' }],
    ['a sortKey with a trailing zero', '0', { sortKey: 'd00010' }],
    ['an unknown paper', '0', { paper: 'papyrus' }],
    ['a page ID with a leading zero', '01', {}],
  ])('rejects %s', async (_description, pageId, values) => {
    expect(await pushChanges(CURRENT_APP, createPageChange(pageId, values))).toEqual(['invalid']);
  });

  it("keeps a page with another device's annotation when its deletion is resent", async () => {
    await pushChanges(RELEASED_APP, createNoteChange({ pageIndex: 1 }));
    const deletion = createPageChange('1', { isDeleted: true });

    await pushChanges(CURRENT_APP, { ...deletion, fields: ['*'], baseVersion: 2 });

    expect(await getPageCount()).toBe(2);
  });

  it('creates the missing page of an annotation', async () => {
    await pushChanges(CURRENT_APP, createNoteChange({ pageId: randomUUID() }));

    expect(await getPageCount()).toBe(3);
  });
});

describe('an app with API version 1', () => {
  it('pulls while the current app has only read', async () => {
    await pushChanges(CURRENT_APP);
    await pullRecords(CURRENT_APP).expect(200);

    expect((await pullRecords(RELEASED_APP)).body.records).toHaveLength(1);
  });

  it.each(['library', 'annotations'])(
    'cannot pull the %s stream once the current app has written',
    async (stream) => {
      await pushChanges(CURRENT_APP, createNoteChange({ pageId: '0' }));

      const response = await pullRecords(RELEASED_APP, stream);

      expect(response.body).toMatchObject({ statusCode: 503, code: 'app_update_required' });
    },
  );

  it('gets 426 when it states its version', async () => {
    await pushChanges(CURRENT_APP, createPageChange(randomUUID()));

    const response = await pullRecords({ ...RELEASED_APP, headers: { [API_VERSION_HEADER]: '1' } });

    expect(response.status).toBe(426);
  });

  it('still cannot pull after a push of its own', async () => {
    await pushChanges(CURRENT_APP, createPageChange(randomUUID()));

    await pushChanges(RELEASED_APP, createNoteChange({ pageIndex: 0 }));

    expect((await pullRecords(RELEASED_APP)).status).toBe(503);
  });

  it('restores a deleted page by annotating it', async () => {
    await pushChanges(CURRENT_APP, createPageChange('1', { isDeleted: true }));

    await pushChanges(RELEASED_APP, createNoteChange({ pageIndex: 1 }));

    expect(await getPageCount()).toBe(2);
  });

  it('keeps a page that it annotated before the deletion arrived', async () => {
    await pushChanges(RELEASED_APP, createNoteChange({ pageIndex: 1 }));

    await pushChanges(CURRENT_APP, createPageChange('1', { isDeleted: true }));

    expect(await getPageCount()).toBe(2);
  });
});

describe('annotation updates', () => {
  function createNoteVersion(id: string, x: number, values: object) {
    return createChange('annotation', id, { ...values, zIndex: 1, content: { ...CONTENT, x } });
  }

  it('tells a released app to update instead of letting it miss a move', async () => {
    const id = randomUUID();
    await pushChanges(RELEASED_APP, createNoteVersion(id, 0, { pageIndex: 0 }));

    await pushChanges(CURRENT_APP, createNoteVersion(id, 500, { pageId: '0', revision: 1 }));

    expect((await pullRecords(RELEASED_APP, 'annotations')).body.code).toBe('app_update_required');
  });

  it('keeps a move when a released app sends the annotation again', async () => {
    const id = randomUUID();
    await pushChanges(CURRENT_APP, createNoteVersion(id, 500, { pageId: '0', revision: 1 }));

    await pushChanges(RELEASED_APP, createNoteVersion(id, 0, { pageIndex: 0 }));

    const [record] = (await pullRecords(CURRENT_APP, 'annotations')).body.records;
    expect(JSON.parse(record.data).content.x).toBe(500);
  });
});
