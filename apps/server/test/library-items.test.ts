import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { getUsedBytes } from './support/uploads.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

describe.each([
  ['handouts', 'handout'],
  ['media', 'audio'],
] as const)('/%s', (route, kind) => {
  async function createRequest(owner = user) {
    const file = await createFile(server, { ownerId: owner.id, kind, countsTowardQuota: true });
    return { id: randomUUID(), title: 'Città: 100% <b>', fileKey: file.key };
  }

  function postItem(request: object, owner = user) {
    return server.createClient(owner).post(`/${route}`).send(request);
  }

  async function createItem(owner = user) {
    return (await postItem(await createRequest(owner), owner).expect(201)).body;
  }

  async function getItems() {
    return (await server.createClient(user).get('/library')).body[route];
  }

  it('adds the item to the library', async () => {
    const request = await createRequest();

    const { body } = await postItem(request);

    expect(body).toMatchObject({ ...request, ownerId: user.id, uploadState: 'synced' });
    expect(await getItems()).toEqual([body]);
  });

  it('creates one item when a request is repeated concurrently', async () => {
    const request = await createRequest();

    const responses = await Promise.all([postItem(request), postItem(request), postItem(request)]);

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await getItems()).toHaveLength(1);
  });

  it("returns 409 for another user's ID", async () => {
    const { id } = await createItem(await createUser(server));

    const response = await postItem({ ...(await createRequest()), id });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'id_conflict' });
  });

  it("returns file_missing for another user's file", async () => {
    const request = await createRequest(await createUser(server));

    const response = await postItem(request);

    expect(response.body).toMatchObject({
      statusCode: 422,
      code: 'file_missing',
      details: { fileKeys: [request.fileKey] },
    });
  });

  it('returns file_missing for an incomplete upload', async () => {
    const file = await createFile(server, { ownerId: user.id, kind, receivedBytes: 0 });

    const response = await postItem({ id: randomUUID(), title: 'Title', fileKey: file.key });

    expect(response.body.code).toBe('file_missing');
  });

  it('renames the item', async () => {
    const { id } = await createItem();

    await server
      .createClient(user)
      .patch(`/${route}/${id}`)
      .send({ title: ' Renamed ' })
      .expect(200);

    expect(await getItems()).toMatchObject([{ id, title: 'Renamed' }]);
  });

  it('releases the quota when the item is deleted', async () => {
    const { id } = await createItem();

    await server.createClient(user).delete(`/${route}/${id}`).expect(204);

    expect(await getItems()).toEqual([]);
    expect(await getUsedBytes(server, user)).toBe(0);
  });

  it('returns 204 when a delete is repeated', async () => {
    const { id } = await createItem();
    await server.createClient(user).delete(`/${route}/${id}`);

    expect((await server.createClient(user).delete(`/${route}/${id}`)).status).toBe(204);
  });

  it('checks the quota again when a released file gets a new item', async () => {
    const { id, title, fileKey } = await createItem();
    await server.createClient(user).delete(`/${route}/${id}`);
    const sizeBytes = LIMITS.storageQuotaBytes;
    await createFile(server, { ownerId: user.id, sizeBytes, countsTowardQuota: true });

    expect((await postItem({ id, title, fileKey })).body.code).toBe('quota_exceeded');
  });

  it.each(['patch', 'delete'] as const)(
    "returns 404 to %s on another user's item",
    async (method) => {
      const { id } = await createItem(await createUser(server));

      const response = await server
        .createClient(user)
        [method](`/${route}/${id}`)
        .send({ title: 'New' });

      expect(response.status).toBe(404);
    },
  );
});
