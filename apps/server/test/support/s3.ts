import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  ListMultipartUploadsCommand,
  ListObjectsV2Command,
} from '@aws-sdk/client-s3';
import { afterAll, beforeAll } from 'vitest';
import { loadS3Config } from '../../src/config/storage-config.js';
import { createS3Client } from '../../src/storage/s3-client.js';

/** Creates a bucket at TEST_S3_ENDPOINT for the tests of the enclosing file. */
export function useTestBucket() {
  const Bucket = `deskleaf-test-${randomUUID()}`;
  const environment = {
    STORAGE_DIRECTORY: '',
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };
  const config = loadS3Config(environment);
  const client = createS3Client(config);

  async function listPaths(key = '') {
    const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket }));
    return Contents.map(({ Key }) => Key!).filter((path) => path.includes(key));
  }

  async function countMultipartUploads() {
    const { Uploads = [] } = await client.send(new ListMultipartUploadsCommand({ Bucket }));
    return Uploads.length;
  }

  beforeAll(async () => {
    await client.send(new CreateBucketCommand({ Bucket }));
  });
  afterAll(async () => {
    for (const Key of await listPaths())
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    await client.send(new DeleteBucketCommand({ Bucket }));
  });
  return { environment, config, client, listPaths, countMultipartUploads };
}
