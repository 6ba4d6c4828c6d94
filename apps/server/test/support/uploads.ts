import { randomUUID } from 'node:crypto';
import { request as createHttpRequest } from 'node:http';
import { LIMITS } from '../../src/common/limits.js';
import type { UploadKind } from '../../src/database/schema/files.schema.js';
import type { TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

/** The client's side of one resumable upload. */
export class TestUpload {
  constructor(
    private readonly server: TestServer,
    private readonly user: TestUser,
    readonly content: Buffer,
    readonly kind: UploadKind = 'handout',
    readonly key: string = randomUUID(),
  ) {}

  get path() {
    return `/files/${this.key}?kind=${this.kind}`;
  }

  getChunk(start: number, length: number = LIMITS.uploadChunkBytes) {
    const bytes = this.content.subarray(start, start + length);
    const contentRange = `bytes ${start}-${start + bytes.length - 1}/${this.content.length}`;
    return { bytes, contentRange };
  }

  queryProgress(totalBytes = this.content.length) {
    return this.server
      .createClient(this.user)
      .put(this.path)
      .set('Content-Range', `bytes */${totalBytes}`);
  }

  sendChunk(start: number, length?: number) {
    const { bytes, contentRange } = this.getChunk(start, length);
    return this.server
      .createClient(this.user)
      .put(this.path)
      .set('Content-Range', contentRange)
      .type('application/octet-stream')
      .send(bytes);
  }

  /** Sends the first `sentBytes` of a chunk and leaves the request open. */
  async sendPartialChunk(start: number, sentBytes: number) {
    const { bytes, contentRange } = this.getChunk(start);
    const request = createHttpRequest(this.server.url + this.path, {
      method: 'PUT',
      agent: false,
      headers: {
        Authorization: `Bearer ${this.user.token}`,
        'Content-Range': contentRange,
        'Content-Length': bytes.length,
      },
    });
    const closed = new Promise((resolve) => request.on('error', resolve).on('close', resolve));
    await new Promise((resolve) => request.write(bytes.subarray(0, sentBytes), resolve));
    return {
      abortRequest: () => (request.destroy(), closed),
      finishRequest: (rest: Buffer) =>
        new Promise((resolve) =>
          request.end(rest).on('response', (response) => resolve(response.resume().statusCode)),
        ),
    };
  }

  async downloadContent(): Promise<Buffer> {
    const response = await this.server
      .createClient(this.user)
      .get(`/files/${this.key}`)
      .responseType('blob')
      .expect(200);
    return response.body;
  }
}

/** Uploads all of `content` and returns its key. */
export async function uploadFile(
  server: TestServer,
  user: TestUser,
  content: Buffer,
  kind?: UploadKind,
) {
  const upload = new TestUpload(server, user, content, kind);
  for (let start = 0; start < content.length; start += LIMITS.uploadChunkBytes) {
    await upload.sendChunk(start).expect(200);
  }
  return upload.key;
}

/** Starts an upload of `totalBytes` without sending any of them. */
export function reserveUpload(
  server: TestServer,
  user: TestUser,
  totalBytes: number,
  kind: UploadKind = 'video',
) {
  return new TestUpload(server, user, Buffer.alloc(0), kind).queryProgress(totalBytes);
}

export async function getUsedBytes(server: TestServer, user: TestUser): Promise<number> {
  return (await server.createClient(user).get('/library').expect(200)).body.usedBytes;
}
