import { expect, it } from 'vitest';
import { requestSignUp } from '../support/accounts.js';
import { useTestClassroom } from '../support/classroom.js';
import { createUser, type TestUser } from '../support/factories.js';
import { areNamesSimilar } from '../../src/modules/auth/name-similarity.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestRename(user: TestUser, displayName: string) {
  return server.createClient(user).patch('/auth/me').send({ displayName });
}

it.each(['teacher', 'classmate'] as const)('rejects the name of a %s', async (owner) => {
  const { body } = await requestRename(room.member, room[owner].displayName.toUpperCase());

  expect(body).toMatchObject({ statusCode: 409, code: 'name_taken' });
});

it("rejects a student's name for their teacher", async () => {
  await requestRename(room.teacher, room.member.displayName).expect(409);
});

it('accepts the name of a student in no shared class', async () => {
  await createUser(server, { displayName: 'Amina' });

  await requestRename(room.member, 'Amina').expect(200);
});

it('accepts the unchanged name of a student who has a namesake', async () => {
  const namesake = await room.addStudent(room.member.displayName);

  await requestRename(namesake, namesake.displayName).expect(200);
});

it('rejects a name of invisible characters', async () => {
  await requestRename(room.member, '\u3164\u200b').expect(422);
});

it('rejects a name of invisible characters at sign-up', async () => {
  const { body } = await requestSignUp(server, { displayName: '\u3164\u200b' });

  expect(body).toMatchObject({ statusCode: 422, reason: 'name_without_letters' });
});

it('removes a direction override', async () => {
  const { body } = await requestRename(room.member, '\u202eidlaniR sM');

  expect(body.displayName).toBe('idlaniR sM');
});

it('rejects any rename of an account from a roster', async () => {
  const { body } = await requestRename(await createUser(server, { isFromRoster: true }), 'Amina');

  expect(body).toMatchObject({ statusCode: 403, code: 'name_locked' });
});

it('tells an account from a roster that its name is locked', async () => {
  const user = await createUser(server, { isFromRoster: true });

  expect((await server.createClient(user).get('/auth/me')).body.isNameLocked).toBe(true);
});

it.each([
  ['letter case', 'MS RINALDI'],
  ['spacing', 'MsRi  naldi'],
  ['punctuation', 'Ms. Rinaldi'],
  ['invisible characters', 'Ms\u200b Rin\u00adaldi\u3164\u2800\ufe0f'],
  ['accents', 'Ms Rinaldì'],
  ['Cyrillic letters', '\u041cs Rin\u0430ld\u0456'],
  ['Greek letters', '\u039cs Rin\u03b1ld\u03b9'],
  ['a capital I for l', 'Ms RinaIdi'],
  ['a digit for a letter', 'Ms Rina1di'],
  ['full-width and mathematical letters', 'Ｍｓ 𝖱inaldi'],
])('treats a name that differs in %s as similar', (_difference, name) => {
  expect(areNamesSimilar(name, 'Ms Rinaldi')).toBe(true);
});

it('ignores letter case in a Cyrillic name', () => {
  expect(areNamesSimilar('ИВАН', 'Иван')).toBe(true);
});

it.each([
  ['Sofia B', 'Sofia R'],
  ['Mr Rinaldi', 'Ms Rinaldi'],
  ['王伟', '王芳'],
  ['राम', 'रमा'],
])('tells %s from %s', (first, second) => {
  expect(areNamesSimilar(first, second)).toBe(false);
});
