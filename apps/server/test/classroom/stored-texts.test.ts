import { readdir, readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { API_VERSION, API_VERSION_HEADER } from '../../src/common/api-version.js';
import { profiles } from '../../src/database/schema/auth.schema.js';
import { messages } from '../../src/database/schema/messages.schema.js';
import { PASSWORD, setPassword } from '../support/accounts.js';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);

const server = useTestServer();
const room = useTestClassroom(server);

async function getCurrentThread(audienceId: string) {
  const { body } = await server
    .createClient(room.teacher)
    .get('/threads')
    .set(API_VERSION_HEADER, String(API_VERSION));
  return (body as { audienceId: string }[]).find((thread) => thread.audienceId === audienceId);
}

async function repeatMigration() {
  const fileNames = await readdir(MIGRATIONS_URL);
  const fileName = fileNames.find((name) => name.endsWith('_remove_english_texts.sql'))!;
  await server.database.execute(sql.raw(await readFile(new URL(fileName, MIGRATIONS_URL), 'utf8')));
}

describe('the name of a deleted account', () => {
  beforeEach(async () => {
    await room.sendMessage(room.teacher, room.getPrivateAudience(room.member));
    await setPassword(server, room.member);
    const client = server.createClient(room.member);
    await client.post('/account/deletion').send({ currentPassword: PASSWORD }).expect(204);
  });

  it('is a marker', async () => {
    expect(await getCurrentThread(room.member.id)).toMatchObject({ title: 'deleted:student' });
  });

  it('is English for an app of release 1.0.0', async () => {
    expect((await room.getThread(room.teacher, room.member.id)).title).toBe('Former student');
  });

  it('is migrated from English', async () => {
    const isMember = eq(profiles.id, room.member.id);
    await server.database.update(profiles).set({ displayName: 'Former student' }).where(isMember);

    await repeatMigration();

    expect(await getCurrentThread(room.member.id)).toMatchObject({ title: 'deleted:student' });
  });
});

describe('the notice that a student left', () => {
  const expectedThread = { lastMessage: { kind: 'studentLeft', text: '' } };

  beforeEach(() => room.endMembership(room.member, room.member));

  it('has no text', async () => {
    expect(await getCurrentThread(room.member.id)).toMatchObject(expectedThread);
  });

  it('has English text for an app of release 1.0.0', async () => {
    const { lastMessage } = await room.getThread(room.teacher, room.member.id);

    expect(lastMessage?.text).toBe('Left the class');
  });

  it('is migrated from English', async () => {
    const isNotice = eq(messages.kind, 'studentLeft');
    await server.database.update(messages).set({ text: 'Left the class' }).where(isNotice);

    await repeatMigration();

    expect(await getCurrentThread(room.member.id)).toMatchObject(expectedThread);
  });
});
