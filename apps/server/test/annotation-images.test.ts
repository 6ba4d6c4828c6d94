import { randomUUID } from 'node:crypto';
import { isNotNull } from 'drizzle-orm';
import JSZip from 'jszip';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { files } from '../src/database/schema/files.schema.js';
import { AttachmentImagesRepository } from '../src/modules/classroom/messages/attachment-images.repository.js';
import { FileCleanupService } from '../src/modules/files/file-cleanup.service.js';
import { PASSWORD, setPassword } from './support/accounts.js';
import { buildAttachment, useTestClassroom } from './support/classroom.js';
import { createFile, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { getUsedBytes, reserveUpload, uploadFile } from './support/uploads.js';

const server = useTestServer();
const room = useTestClassroom(server);

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
const IMAGE_BYTES = 100_000;

function uploadImage(owner: TestUser) {
  return uploadFile(server, owner, Buffer.concat([JPEG], IMAGE_BYTES), 'image');
}

async function pushChange(
  owner: TestUser,
  { data, ...change }: { data: object | null } & Record<string, unknown>,
) {
  const changes = [{ fields: [], baseVersion: 0, ...change, data: data && JSON.stringify(data) }];
  const request = { deviceId: 'c0a8012e-7d3b-4c5a-9e1f-2b3c4d5e6f70', knownVersion: 0, changes };
  const { body } = await server.createClient(owner).post('/sync/push').send(request).expect(200);
  return body.outcomes[0] as string;
}

function buildPicture(fileKey: string, itemId: string = randomUUID()) {
  const content = { kind: 'picture', x: 0, y: 0, width: 100, height: 100, fileKey };
  const data = { pageIndex: 0, zIndex: 1, content };
  return { type: 'annotation', id: randomUUID(), itemId, data };
}

function buildNotebook(id: string, deletedAt: number | null) {
  const notebook = { type: 'notebook', title: 'Science', paper: 'ruled', pageCount: 1 };
  const data = { ...notebook, collectionId: null, createdAt: 1, updatedAt: 1, deletedAt };
  return { type: 'item', id, itemId: id, data, fields: ['deletedAt'] };
}

/** Stores a notebook of `room.member` that has one picture. */
async function createPicture() {
  const itemId = randomUUID();
  const fileKey = await uploadImage(room.member);
  const picture = buildPicture(fileKey, itemId);
  await pushChange(room.member, buildNotebook(itemId, null));
  expect(await pushChange(room.member, picture)).toBe('accepted');
  return { itemId, fileKey, picture };
}

function buildAttachments(...imageKeys: string[]) {
  return [buildAttachment({ type: 'notebook', paper: 'ruled', pageCount: 1, imageKeys })];
}

async function runCleanupAfterExpiry() {
  await server.database
    .update(files)
    .set({ expiresAt: new Date(0) })
    .where(isNotNull(files.expiresAt));
  await server.app.get(FileCleanupService).deleteExpiredFiles();
}

async function getDownloadStatus(user: TestUser, key: string) {
  return (await server.createClient(user).get(`/files/${key}`)).status;
}

async function exportAccount(user: TestUser) {
  const request = server.createClient(user).get('/account/export').responseType('blob');
  return JSZip.loadAsync((await request.expect(200)).body);
}

async function countImagesInQuota() {
  return Math.floor((await getUsedBytes(server, room.member)) / IMAGE_BYTES);
}

describe("a picture's record", () => {
  it('is rejected until its image is uploaded', async () => {
    expect(await pushChange(room.member, buildPicture(randomUUID()))).toBe('file_missing');
  });

  it("is rejected when the image is another user's", async () => {
    const fileKey = await uploadImage(room.classmate);

    expect(await pushChange(room.member, buildPicture(fileKey))).toBe('file_missing');
  });

  it('is rejected when the upload is not a JPEG', async () => {
    const fileKey = await uploadFile(server, room.member, Buffer.from('<html>'), 'image');

    expect(await pushChange(room.member, buildPicture(fileKey))).toBe('file_missing');
  });

  it('is invalid when the file is a handout', async () => {
    const { key } = await createFile(server, { ownerId: room.member.id });

    expect(await pushChange(room.member, buildPicture(key))).toBe('invalid');
  });
});

describe("a picture's image", () => {
  it('stays, within the quota, while its annotation exists', async () => {
    const { fileKey } = await createPicture();

    await runCleanupAfterExpiry();

    expect(await getDownloadStatus(room.member, fileKey)).toBe(200);
    expect(await countImagesInQuota()).toBe(1);
  });

  it('is deleted after its annotation is erased', async () => {
    const { fileKey, picture } = await createPicture();

    await pushChange(room.member, { ...picture, data: { isErased: true } });
    await runCleanupAfterExpiry();

    expect(await getDownloadStatus(room.member, fileKey)).toBe(404);
  });

  it('counts once while a duplicate of the erased annotation shows it', async () => {
    const { itemId, fileKey, picture } = await createPicture();
    await pushChange(room.member, buildPicture(fileKey, itemId));

    await pushChange(room.member, { ...picture, data: { isErased: true } });

    expect(await countImagesInQuota()).toBe(1);
  });

  it('stays outside the quota while its notebook is in Recently deleted', async () => {
    const { itemId, fileKey } = await createPicture();

    await pushChange(room.member, buildNotebook(itemId, 1));
    await runCleanupAfterExpiry();

    expect(await getDownloadStatus(room.member, fileKey)).toBe(200);
    expect(await countImagesInQuota()).toBe(0);
  });

  it('counts again when its notebook is restored', async () => {
    const { itemId } = await createPicture();
    await pushChange(room.member, buildNotebook(itemId, 1));

    await pushChange(room.member, buildNotebook(itemId, null));

    expect(await countImagesInQuota()).toBe(1);
  });

  it('is deleted after its notebook is purged', async () => {
    const { itemId, fileKey } = await createPicture();
    await pushChange(room.member, buildNotebook(itemId, 1));

    await pushChange(room.member, { ...buildNotebook(itemId, 1), data: null });
    await runCleanupAfterExpiry();

    expect(await getDownloadStatus(room.member, fileKey)).toBe(404);
  });

  it('cannot be shown again when the quota has filled since its erasure', async () => {
    const { itemId, fileKey, picture } = await createPicture();
    await pushChange(room.member, { ...picture, data: { isErased: true } });
    const sizeBytes = LIMITS.storageQuotaBytes - IMAGE_BYTES / 2;
    await createFile(server, { ownerId: room.member.id, sizeBytes, countsTowardQuota: true });

    expect(await pushChange(room.member, buildPicture(fileKey, itemId))).toBe('quota_exceeded');
  });

  it('is rejected above imageMaxBytes', async () => {
    await reserveUpload(server, room.member, LIMITS.imageMaxBytes + 1, 'image').expect(413);
  });

  it("is in the account's export", async () => {
    const { fileKey } = await createPicture();

    const zip = await exportAccount(room.member);

    expect(Object.keys(zip.files)).toContain(`files/image ${fileKey}.jpg`);
  });
});

describe("an attachment's image", () => {
  async function sendToGroup(fileKey: string) {
    const attachments = buildAttachments(fileKey);
    return room.sendMessage(room.teacher, { ...room.groupAudience, attachments });
  }

  it('is readable by the recipients only', async () => {
    const fileKey = await uploadImage(room.teacher);

    await sendToGroup(fileKey);

    expect(await getDownloadStatus(room.member, fileKey)).toBe(200);
    expect(await getDownloadStatus(room.classmate, fileKey)).toBe(404);
  });

  it('is unreadable after the message is removed', async () => {
    const fileKey = await uploadImage(room.teacher);

    await room.removeMessage(await sendToGroup(fileKey));

    expect(await getDownloadStatus(room.member, fileKey)).toBe(404);
  });

  it("stays after the sender's annotation is erased", async () => {
    const { fileKey, picture } = await createPicture();
    await room.sendMessage(room.member, { attachments: buildAttachments(fileKey) });

    await pushChange(room.member, { ...picture, data: { isErased: true } });
    await runCleanupAfterExpiry();

    expect(await getDownloadStatus(room.teacher, fileKey)).toBe(200);
  });

  it('cannot be forwarded by a recipient', async () => {
    const fileKey = await uploadImage(room.teacher);
    await sendToGroup(fileKey);

    const response = await room.requestSend(room.member, {
      attachments: buildAttachments(fileKey),
    });

    expect(response.body.code).toBe('file_missing');
  });

  it('passes from the homework through a submission and its return to the next submission', async () => {
    const homeworkKey = await uploadImage(room.teacher);
    const studentKey = await uploadImage(room.member);
    const correctionKey = await uploadImage(room.teacher);
    const homework = await room.sendHomework({}, { attachments: buildAttachments(homeworkKey) });
    const submitted = { attachments: buildAttachments(homeworkKey, studentKey) };
    const corrected = { attachments: buildAttachments(homeworkKey, studentKey, correctionKey) };

    const submission = await room.submitHomework(room.member, homework, submitted);
    await room.requestReturn(submission, corrected).expect(201);

    await room.requestSubmission(room.member, homework, corrected).expect(201);
  });

  it('passes from a submission to a return that does not list it', async () => {
    const imageKey = await uploadImage(room.member);
    const attachments = buildAttachments(imageKey);
    const homework = await room.sendHomework();
    const submission = await room.submitHomework(room.member, homework, { attachments });
    const { key } = await createFile(server, {
      ownerId: room.teacher.id,
      kind: 'annotationSnapshot',
    });
    const corrected = [{ ...attachments[0]!, snapshotKey: key, imageKeys: [] }];

    const { body } = await room.requestReturn(submission, { attachments: corrected }).expect(201);

    const repository = server.app.get(AttachmentImagesRepository);
    expect(await repository.findAttachmentKeys([body.attachments[0].id])).toEqual([imageKey]);
  });

  async function withdrawReturnedHomework() {
    const homeworkKey = await uploadImage(room.teacher);
    const correctionKey = await uploadImage(room.teacher);
    const fields = { attachments: buildAttachments(homeworkKey) };
    const homework = await room.sendHomework({}, fields);
    const submission = await room.submitHomework(room.member, homework, fields);
    const corrected = { attachments: buildAttachments(homeworkKey, correctionKey) };
    await room.requestReturn(submission, corrected).expect(201);
    await room.removeMessage(homework);
    return { homeworkKey, correctionKey };
  }

  it('is unreadable through a submission or a return after its homework is withdrawn', async () => {
    const { homeworkKey, correctionKey } = await withdrawReturnedHomework();

    expect(await getDownloadStatus(room.member, homeworkKey)).toBe(404);
    expect(await getDownloadStatus(room.member, correctionKey)).toBe(200);
  });

  it("is not in the student's export after its homework is withdrawn", async () => {
    const { homeworkKey, correctionKey } = await withdrawReturnedHomework();

    const paths = Object.keys((await exportAccount(room.member)).files);

    expect(paths).not.toContain(`files/image ${homeworkKey}.jpg`);
    expect(paths).toContain(`files/image ${correctionKey}.jpg`);
  });

  it("cannot be taken from a classmate's submission", async () => {
    const homework = await room.sendHomework();
    const fields = { attachments: buildAttachments(await uploadImage(room.member)) };
    await room.submitHomework(room.member, homework, fields);

    const response = await room.requestSubmission(room.classmate, homework, fields);

    expect(response.body.code).toBe('file_missing');
  });

  it("is deleted with the student's account, also from a return", async () => {
    const { fileKey } = await createPicture();
    const fields = { attachments: buildAttachments(fileKey) };
    const submission = await room.submitHomework(room.member, await room.sendHomework(), fields);
    await room.requestReturn(submission, fields).expect(201);
    await setPassword(server, room.member);

    const client = server.createClient(room.member);
    await client.post('/account/deletion').send({ currentPassword: PASSWORD }).expect(204);

    await expect(server.storage.readObject(fileKey)).rejects.toThrow();
  });
});

it("exports a notebook's pages, pictures, text boxes and clips", async () => {
  const { itemId, picture } = await createPicture();
  const rect = { x: 0, y: 0, width: 100, height: 100 };
  const source = { itemType: 'book', itemId, pageIndex: 0, region: rect, title: '', pageLabel: '' };
  const contents = [
    { kind: 'text', ...rect, text: 'Rain', fontSize: 250, color: '#000000' },
    { kind: 'clip', ...rect, source },
  ];
  const page = { sortKey: 'd0001', paper: 'ruled', isDeleted: false };
  const pageId = `${itemId}:${randomUUID()}`;
  for (const content of contents) {
    const data = { ...picture.data, content };
    await pushChange(room.member, { ...picture, id: randomUUID(), data });
  }
  await pushChange(room.member, { type: 'notebookPage', id: pageId, itemId, data: page });

  const text = await (await exportAccount(room.member)).file('library.jsonl')!.async('string');

  const records = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(records.find(({ id }) => id === pageId).data).toMatchObject(page);
  expect(records.flatMap(({ data }) => data.content ?? [])).toEqual([
    picture.data.content,
    ...contents,
  ]);
});
