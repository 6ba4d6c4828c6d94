import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { FileCleanupService } from '../../src/modules/files/file-cleanup.service.js';
import { messages } from '../../src/database/schema/messages.schema.js';
import { ModerationService } from '../../src/modules/classroom/messages/moderation.service.js';
import { PASSWORD, setPassword } from '../support/accounts.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function createRemovedMessage(sender = room.member) {
  const { key } = await createFile(server, { ownerId: sender.id });
  const attachments = [buildAttachment({ fileKey: key })];
  const message = await room.sendMessage(sender, { text: 'Insult', attachments });
  await room.removeMessage(message);
  return { message, key };
}

async function deleteMemberAccount() {
  await setPassword(server, room.member);
  const body = { currentPassword: PASSWORD };
  await server.createClient(room.member).post('/account/deletion').send(body).expect(204);
}

async function runCleanupAfterDays(dayCount: number) {
  const purgeAt = sql`${messages.purgeAt} - make_interval(days => ${dayCount})`;
  await server.database.update(messages).set({ purgeAt });
  await server.app.get(ModerationService).purgeRemovedMessages();
  await server.app.get(FileCleanupService).deleteExpiredFiles();
}

describe('a removed message whose sender deletes the account', () => {
  it('is readable to the teacher after 29 days, with its sender and its file', async () => {
    const { message, key } = await createRemovedMessage();
    await deleteMemberAccount();

    await runCleanupAfterDays(29);

    const expected = { text: 'Insult', senderName: 'Sofia' };
    expect(await room.getMessage(room.teacher, message)).toMatchObject(expected);
    expect((await server.createClient(room.teacher).get(`/files/${key}`)).status).toBe(200);
  });

  it("is an anonymous tombstone in a classmate's catch-up", async () => {
    await createRemovedMessage();
    const { updatedAt } = await room.getThread(room.classmate);

    await deleteMemberAccount();

    const { items } = await room.getPage(room.classmate, { since: updatedAt });
    expect(items).toMatchObject([{ text: '', attachments: [], senderName: 'Former student' }]);
  });

  it("is erased after 30 days, with its sender's name and its file", async () => {
    const { key } = await createRemovedMessage();
    await deleteMemberAccount();
    const { updatedAt } = await room.getThread(room.teacher);

    await runCleanupAfterDays(30);

    const { items } = await room.getPage(room.teacher, { since: updatedAt });
    expect(items).toMatchObject([{ text: '', attachments: [], senderName: 'Former student' }]);
    await expect(server.storage.readObject(key)).rejects.toThrow('ENOENT');
  });
});

it("erases a student's removed message after 30 days, and not their own file", async () => {
  const { message, key } = await createRemovedMessage();

  await runCleanupAfterDays(30);

  expect(await room.getMessage(room.teacher, message)).toMatchObject({ text: '', attachments: [] });
  expect((await server.createClient(room.member).get(`/files/${key}`)).status).toBe(200);
});

it("keeps the teacher's own removed message", async () => {
  const { message } = await createRemovedMessage(room.teacher);

  await runCleanupAfterDays(30);

  expect(await room.getMessage(room.teacher, message)).toMatchObject({ text: 'Insult' });
});
