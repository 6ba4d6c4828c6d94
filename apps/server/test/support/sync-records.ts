import { randomUUID } from 'node:crypto';
import type { TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

async function pushRecord(
  server: TestServer,
  owner: TestUser,
  type: string,
  record: object,
  itemId?: string,
) {
  const id = randomUUID();
  const data = JSON.stringify(record);
  const changes = [{ type, id, itemId: itemId ?? id, data, fields: [], baseVersion: 0 }];
  await server
    .createClient(owner)
    .post('/sync/push')
    .send({ deviceId: randomUUID(), knownVersion: 0, changes })
    .expect(200);
}

/** Stores a note on the item or attachment `itemId`. */
export async function pushNote(server: TestServer, owner: TestUser, itemId: string) {
  const content = { kind: 'note', x: 0, y: 0, text: 'My answer' };
  await pushRecord(server, owner, 'annotation', { pageIndex: 0, zIndex: 0, content }, itemId);
}

export function pushCollection(server: TestServer, owner: TestUser, name: string) {
  return pushRecord(server, owner, 'collection', { tab: 'notebooks', name, createdAt: 1 });
}

export function pushDeletedNotebook(server: TestServer, owner: TestUser) {
  const notebook = {
    type: 'notebook',
    title: 'Notes',
    paper: 'ruled',
    pageCount: 1,
    collectionId: null,
  };
  return pushRecord(server, owner, 'item', {
    ...notebook,
    createdAt: 1,
    updatedAt: 1,
    deletedAt: 1,
  });
}
