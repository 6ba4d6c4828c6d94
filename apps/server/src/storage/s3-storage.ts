import { finished, PassThrough, type Readable } from 'node:stream';
import {
  AbortMultipartUploadCommand,
  CompleteMultipartUploadCommand,
  CreateMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  type S3Client,
  UploadPartCopyCommand,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { noop, range as createRange } from 'es-toolkit';
import pLimit from 'p-limit';
import { LIMITS } from '../common/limits.js';
import type { S3Config } from '../config/storage-config.js';
import { type ByteRange, FileStorage } from './file-storage.js';
import { createS3Client } from './s3-client.js';
import { getObjectPath, getPartPath, getPartsPrefix } from './storage-paths.js';

const MAX_PARALLEL_REQUESTS = 8;

interface MultipartUpload {
  Bucket: string;
  Key: string;
  UploadId: string | undefined;
}

/** Waits for every request, so that none is still running when a failure is cleaned up. */
async function mapInParallel<Item, Result>(
  items: Item[],
  sendRequest: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limitConcurrency = pLimit(MAX_PARALLEL_REQUESTS);
  const results = items.map((item) => limitConcurrency(sendRequest, item));
  await Promise.allSettled(results);
  return Promise.all(results);
}

/**
 * Each part is an object of its own, so any instance can continue an upload without knowing an
 * upload ID. A multipart upload exists only while the store joins the parts.
 */
export class S3Storage extends FileStorage {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor(config: S3Config, readTimeoutMs?: number) {
    super();
    this.client = createS3Client(config, readTimeoutMs);
    this.bucket = config.bucket;
  }

  async writeObject(key: string, content: Readable | Uint8Array): Promise<void> {
    const params = { Bucket: this.bucket, Key: getObjectPath(key), Body: content };
    await new Upload({ client: this.client, params }).done();
  }

  async writePart(
    key: string,
    partIndex: number,
    content: Readable,
    sizeBytes: number,
  ): Promise<void> {
    const part = { Bucket: this.bucket, Key: getPartPath(key, partIndex) };
    // Destroying `body` ends the request to the store and leaves the client's connection open.
    const body = content.pipe(new PassThrough()).on('error', noop);
    finished(content, (error) => error && body.destroy(error));
    try {
      const command = new PutObjectCommand({ ...part, Body: body, ContentLength: sizeBytes });
      await this.client.send(command, { requestTimeout: LIMITS.requestTimeoutMin * 60_000 });
    } catch (error) {
      // A client reads the error response only after it has sent its whole chunk.
      content.unpipe().resume();
      body.destroy();
      throw error;
    }
  }

  async joinParts(key: string, partCount: number): Promise<void> {
    const object = { Bucket: this.bucket, Key: getObjectPath(key) };
    const { UploadId } = await this.client.send(new CreateMultipartUploadCommand(object));
    const upload = { ...object, UploadId };
    try {
      const Parts = await mapInParallel(createRange(partCount), (partIndex) =>
        this.copyPart(upload, getPartPath(key, partIndex), partIndex + 1),
      );
      await this.client.send(
        new CompleteMultipartUploadCommand({ ...upload, MultipartUpload: { Parts } }),
      );
    } catch (error) {
      // If this fails as well, deleteParts aborts the upload later.
      await this.abortUpload(upload).catch(noop);
      throw error;
    }
  }

  async deleteParts(key: string): Promise<void> {
    const Bucket = this.bucket;
    // A listing holds 1,000 entries, and the largest file has 100 parts.
    const [{ Contents = [] }, { Uploads = [] }] = await Promise.all([
      this.client.send(new ListObjectsV2Command({ Bucket, Prefix: getPartsPrefix(key) })),
      this.client.send(new ListMultipartUploadsCommand({ Bucket, Prefix: getObjectPath(key) })),
    ]);
    await mapInParallel(Contents, ({ Key }) => this.deletePath(Key));
    // These were left by an instance that stopped during joinParts or writeObject.
    await mapInParallel(Uploads, ({ UploadId }) =>
      this.abortUpload({ Bucket, Key: getObjectPath(key), UploadId }),
    );
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const command = new GetObjectCommand({ Bucket: this.bucket, Key: getObjectPath(key), Range });
    return (await this.client.send(command)).Body as Readable;
  }

  async deleteObject(key: string): Promise<void> {
    await this.deletePath(getObjectPath(key));
    await this.deleteParts(key);
  }

  private async copyPart(upload: MultipartUpload, partPath: string, PartNumber: number) {
    const CopySource = `${this.bucket}/${partPath}`;
    const command = new UploadPartCopyCommand({ ...upload, PartNumber, CopySource });
    const { CopyPartResult } = await this.client.send(command);
    return { PartNumber, ETag: CopyPartResult?.ETag };
  }

  private async deletePath(path: string | undefined): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: path }));
  }

  private async abortUpload(upload: MultipartUpload): Promise<void> {
    await this.client.send(new AbortMultipartUploadCommand(upload)).catch((error: Error) => {
      if (error.name !== 'NoSuchUpload') throw error;
    });
  }
}
