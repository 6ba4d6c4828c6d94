import { randomBytes, randomUUID } from 'node:crypto';
import { CreateMultipartUploadCommand } from '@aws-sdk/client-s3';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { createStorage } from '../../src/storage/create-storage.js';
import { S3Storage } from '../../src/storage/s3-storage.js';
import { getObjectPath } from '../../src/storage/storage-paths.js';
import { useTestBucket } from '../support/s3.js';
import { startTcpRelay } from '../support/tcp-relay.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';
import { createFailingStream, describeStorageContract } from './storage-contract.js';

const bucket = useTestBucket();
const storage = new S3Storage(bucket.config);

describeStorageContract(() => storage, bucket.listPaths);

describe('multipart uploads', () => {
  it('aborts that of a failed join', async () => {
    await expect(storage.joinParts(randomUUID(), 1)).rejects.toThrow();

    expect(await bucket.countMultipartUploads()).toBe(0);
  });

  it('aborts that of a failed write', async () => {
    const content = createFailingStream(2 * LIMITS.uploadChunkBytes + 1);

    await expect(storage.writeObject(randomUUID(), content)).rejects.toThrow();

    expect(await bucket.countMultipartUploads()).toBe(0);
  });

  it('aborts one that a stopped instance left, in deleteParts', async () => {
    const key = randomUUID();
    const object = { Bucket: bucket.config.bucket, Key: getObjectPath(key) };
    await bucket.client.send(new CreateMultipartUploadCommand(object));
    expect(await bucket.countMultipartUploads()).toBe(1);

    await storage.deleteParts(key);

    expect(await bucket.countMultipartUploads()).toBe(0);
  });
});

describe('connections', () => {
  async function openRelayedStorage() {
    const relay = await startTcpRelay(bucket.config.endpoint);
    return { relay, relayedStorage: new S3Storage({ ...bucket.config, endpoint: relay.url }) };
  }

  it("reads with more streams open than the SDK's default pool holds, and closes each", async () => {
    const key = randomUUID();
    await storage.writeObject(key, randomBytes(1024 ** 2));
    const { relay, relayedStorage } = await openRelayedStorage();
    const streams = await Promise.all(
      Array.from({ length: 60 }, () => relayedStorage.readObject(key)),
    );

    for (const stream of streams) stream.destroy();

    await expect.poll(relay.countConnections, WAIT_OPTIONS).toBe(0);
  });

  it('closes the connection of a failed part', async () => {
    const { relay, relayedStorage } = await openRelayedStorage();

    const write = relayedStorage.writePart(randomUUID(), 0, createFailingStream(10), 20);

    await expect(write).rejects.toThrow();
    await expect.poll(relay.countConnections, WAIT_OPTIONS).toBe(0);
  });
});

describe('the start-up check', () => {
  it('leaves nothing in the bucket', async () => {
    const pathsBefore = await bucket.listPaths();

    await createStorage({ storage: { s3: bucket.config } });

    expect(await bucket.listPaths()).toEqual(pathsBefore);
  });

  it('names the bucket and the cause when the secret is wrong', async () => {
    const credentials = { ...bucket.config.credentials, secretAccessKey: 'wrong' };

    const creation = createStorage({ storage: { s3: { ...bucket.config, credentials } } });

    await expect(creation).rejects.toThrow(RegExp(`bucket ${bucket.config.bucket} .*signature`));
  });
});
