import { randomUUID } from 'node:crypto';
import type { TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

export async function pushCollection(server: TestServer, owner: TestUser, name: string) {
  const id = randomUUID();
  const data = JSON.stringify({ tab: 'notebooks', name, createdAt: 1 });
  const changes = [{ type: 'collection', id, itemId: id, data, fields: [], baseVersion: 0 }];
  await server
    .request(owner)
    .post('/sync/push')
    .send({ deviceId: randomUUID(), knownVersion: 0, changes })
    .expect(200);
}
