import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { FileVerificationService } from '../src/modules/files/file-verification.service.js';
import { files, type UploadKind } from '../src/database/schema/files.schema.js';
import { runInspector } from '../src/modules/files/inspection/inspect-file.js';
import { AttachmentsService } from '../src/modules/classroom/messages/attachments.service.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import {
  createBlankPdf,
  createCroppedRotatedPdf,
  createEncryptedPdf,
  createSilentWav,
} from './support/upload-fixtures.js';
import { getUsedBytes, uploadFile } from './support/uploads.js';

const server = useTestServer();
const UNREADABLE = {
  statusCode: 422,
  code: 'file_unreadable',
  reason: 'file_unreadable',
  message: 'This file cannot be opened',
};
const UNPLAYABLE = { statusCode: 422, code: 'media_unplayable' };
// Blank clips made with FFmpeg.
const MEDIA_DIRECTORY = new URL('media-formats/', import.meta.url);
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

async function importFile(content: Buffer, kind: UploadKind = 'handout', fields = {}) {
  const fileKey = await uploadFile(server, user, content, kind);
  const response = await server
    .createClient(user)
    .post(kind === 'handout' ? '/handouts' : '/media')
    .send({ id: randomUUID(), title: 'Title', fileKey, ...fields });
  return response.body;
}

function attachVideo(fileKey: string) {
  const attachment = { type: 'video', itemId: randomUUID(), title: 'Title', fileKey } as const;
  return server.app.get(AttachmentsService).verifyAttachments(user.id, [attachment]);
}

function readMedia(path: string): Buffer {
  return readFileSync(new URL(path, MEDIA_DIRECTORY));
}

function listMedia(directory: string): [path: string, kind: UploadKind][] {
  return readdirSync(new URL(directory, MEDIA_DIRECTORY)).map((name) => [
    `${directory}/${name}`,
    /\.(mp4|mov|mkv|webm)$/.test(name) ? 'video' : 'audio',
  ]);
}

describe('handouts', () => {
  it('reports page sizes after crop and rotation', async () => {
    const portrait = { width: 300, height: 500 };
    const landscape = { width: 500, height: 300 };

    const handout = await importFile(await createCroppedRotatedPdf());

    expect(handout).toMatchObject({
      pageCount: 4,
      pages: [portrait, landscape, portrait, landscape],
    });
  });

  it('opens a PDF that has only an owner password', async () => {
    expect(await importFile(await createEncryptedPdf(''))).toMatchObject({ pageCount: 1 });
  });

  it('names the cause for a PDF with a user password', async () => {
    expect(await importFile(await createEncryptedPdf('secret'))).toMatchObject({
      statusCode: 422,
      code: 'pdf_password_protected',
      message: expect.stringContaining('password'),
    });
  });

  it('rejects a truncated PDF', async () => {
    expect(await importFile((await createBlankPdf()).subarray(0, 100))).toEqual(UNREADABLE);
  });

  it('rejects a PDF with too many pages', async () => {
    const body = await importFile(await createBlankPdf(LIMITS.handoutMaxPages + 1));

    expect(body.message).toBe('This PDF has too many pages. The limit is 2,000.');
  });

  it('releases the quota of a rejected file', async () => {
    await importFile(createSilentWav(1));

    expect(await getUsedBytes(server, user)).toBe(0);
  });
});

describe('media', () => {
  it("takes the type and duration from the content, not from the client's claim", async () => {
    const item = await importFile(createSilentWav(6), 'audio', { durationSec: 99 });

    expect(item).toMatchObject({
      kind: 'audio',
      mimeType: 'audio/wav',
      durationSec: 6,
      shared: true,
    });
  });

  it("uses the client's duration for a recording that states none", async () => {
    const recording = readMedia('playable/fragmented-opus.m4a');
    const header = recording.subarray(0, recording.indexOf('moof') - 4);

    const item = await importFile(header, 'audio', { durationSec: 4.4 });

    expect(item).toMatchObject({ mimeType: 'audio/mp4', extension: 'm4a', durationSec: 4 });
  });

  it.each(listMedia('playable'))('accepts %s', async (path, kind) => {
    expect(await importFile(readMedia(path), kind)).toMatchObject({ kind, shared: true });
  });

  it.each(listMedia('unplayable'))('rejects to share %s', async (path, kind) => {
    expect(await importFile(readMedia(path), kind)).toMatchObject(UNPLAYABLE);
  });

  it('rejects to attach a WebM video', async () => {
    const fileKey = await uploadFile(server, user, readMedia('unplayable/vp9-opus.webm'), 'video');

    await expect(attachVideo(fileKey)).rejects.toMatchObject({ body: UNPLAYABLE });
  });

  it('rejects to attach a WebM video that an earlier release verified', async () => {
    const fileKey = await uploadFile(server, user, readMedia('unplayable/vp9-opus.webm'), 'video');
    const metadata = { mimeType: 'video/webm', extension: 'webm' };
    await server.database.update(files).set(metadata).where(eq(files.key, fileKey));

    await expect(attachVideo(fileKey)).rejects.toMatchObject({ body: UNPLAYABLE });
  });

  it('rejects audio without an audio track', async () => {
    expect(await importFile(readMedia('playable/silent-video.mov'), 'audio')).toEqual(UNREADABLE);
  });

  it('rejects a large file that is not media', async () => {
    const content = Buffer.concat([await createBlankPdf(), randomBytes(1_000_000)]);

    expect(await importFile(content, 'video')).toEqual(UNREADABLE);
  });
});

describe('annotation snapshots', () => {
  async function verifySnapshot(text: string) {
    const key = await uploadFile(server, user, Buffer.from(text), 'annotationSnapshot');
    return server.app
      .get(FileVerificationService)
      .getVerifiedFile(user.id, key, ['annotationSnapshot']);
  }

  it('accepts JSON', async () => {
    expect(await verifySnapshot('{"pages":[]}')).toMatchObject({ mimeType: 'application/json' });
  });

  it('rejects other content', async () => {
    await expect(verifySnapshot('<html>')).rejects.toMatchObject({ body: UNREADABLE });
  });
});

describe('the inspector process', () => {
  const file = { kind: 'handout', sizeBytes: 10 } as const;

  it('is ended by the timeout', async () => {
    const content = new PassThrough().end('0123456789');

    expect(await runInspector(content, file, 1)).toEqual({ rejection: 'unreadable' });
  });

  it('reports a stalled storage as an error instead of a rejection', async () => {
    await expect(runInspector(new PassThrough(), file, 200)).rejects.toThrow('did not deliver');
  });

  it('reports a storage failure as an error instead of a rejection', async () => {
    const content = new PassThrough();

    const result = runInspector(content, file);
    content.destroy(new Error('EIO'));

    await expect(result).rejects.toThrow('EIO');
  });
});
