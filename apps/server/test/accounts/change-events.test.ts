import { expect, it } from 'vitest';
import { createBook, createBookCode } from '../support/catalog-factories.js';
import { useTestClassroom } from '../support/classroom.js';
import { createCliRunner } from '../support/cli.js';
import { createUser, type TestUser } from '../support/factories.js';
import { ROSTER_HEADER, writeRosterFile } from '../support/roster.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();
const room = useTestClassroom(server);
const runCli = createCliRunner(server);

async function renameUser(user: TestUser): Promise<void> {
  await server.createClient(user).patch('/auth/me').send({ displayName: 'Renamed' }).expect(200);
}

it("sends profile.updated to a renamed user's devices", async () => {
  const { drainFrames } = await openSocket(server, room.member);

  await renameUser(room.member);

  expect(await drainFrames()).toContainEqual({ event: 'profile.updated', data: {} });
});

it.each([
  ['member', 'teacher'],
  ['member', 'classmate'],
  ['teacher', 'member'],
] as const)('sends class.updated after a rename of the %s to the %s', async (renamed, viewer) => {
  const { drainFrames } = await openSocket(server, room[viewer]);

  await renameUser(room[renamed]);

  expect(await drainFrames()).toEqual([{ event: 'class.updated', data: { classId: room.id } }]);
});

it('sends no event about a rename to a user outside the class', async () => {
  const { drainFrames } = await openSocket(server, await createUser(server));

  await renameUser(room.member);

  expect(await drainFrames()).toEqual([]);
});

it('sends profile.updated when a roster import changes a name', async () => {
  const row = `Zoe,${room.member.email},6B,2026/27,Neri,${room.teacher.email},`;
  const path = await writeRosterFile([ROSTER_HEADER, row].join('\n'));
  const { drainFrames } = await openSocket(server, room.member);

  await runCli(['import-roster', path, '--include-existing']);

  expect(await drainFrames()).toContainEqual({ event: 'profile.updated', data: {} });
});

it('sends library.updated when a roster import grants a book', async () => {
  const book = await createBook(server);
  const row = `Zoe,${room.member.email},6B,2026/27,Neri,${room.teacher.email},${book.id}`;
  const path = await writeRosterFile([ROSTER_HEADER, row].join('\n'));
  const { drainFrames } = await openSocket(server, room.member);

  await runCli(['import-roster', path, '--include-existing']);

  expect(await drainFrames()).toContainEqual({ event: 'library.updated', data: {} });
});

it('sends library.updated when another device redeems a code', async () => {
  const code = await createBookCode(server, (await createBook(server)).id);
  const { drainFrames } = await openSocket(server, room.member);

  await server.createClient(room.member).post('/codes/redeem').send({ code });

  expect(await drainFrames()).toEqual([{ event: 'library.updated', data: {} }]);
});
