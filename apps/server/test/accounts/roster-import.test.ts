import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { profiles } from '../../src/database/schema/auth.schema.js';
import { classes } from '../../src/database/schema/classes.schema.js';
import { requestCodeSignIn, requestSignIn } from '../support/accounts.js';
import { createBook } from '../support/catalog-factories.js';
import { createCliRunner } from '../support/cli.js';
import { createUser } from '../support/factories.js';
import { ROSTER_HEADER, writeRosterFile } from '../support/roster.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();
const runCli = createCliRunner(server);

let domain: string;
beforeEach(() => void (domain = `${randomUUID()}.example`));

function buildRow(
  student: string,
  { teacher = 'neri', books = '', name = student, className = '6B' } = {},
) {
  return `${name},${student}@${domain},${className},2026/27,${teacher},${teacher}@${domain},${books}`;
}

async function importRoster(rows: string[], ...options: string[]) {
  const path = await writeRosterFile([ROSTER_HEADER, ...rows].join('\n'));
  const result = await runCli(['import-roster', path, ...options]);
  const codeRows = parse<Record<string, string>>(result.stdout, { bom: true, columns: true });

  function requestFirstSignIn(user: string) {
    const email = `${user}@${domain}`;
    return requestCodeSignIn(server, email, codeRows.find((row) => row.email === email)!.code!);
  }

  async function signIn(user: string) {
    const { token, profile } = (await requestFirstSignIn(user).expect(200)).body;
    const client = server.createClient({ token });
    return { id: profile.id, client, classRoom: (await client.get('/classes')).body[0] };
  }

  return { ...result, codeRows, requestFirstSignIn, signIn };
}

it('sends class.updated to an enrolled student when a classmate is added', async () => {
  const { requestFirstSignIn } = await importRoster([buildRow('zoe')]);
  const { token, profile } = (await requestFirstSignIn('zoe').expect(200)).body;
  const { drainFrames } = await openSocket(server, { id: profile.id, token });
  await drainFrames();

  await importRoster([buildRow('zoe'), buildRow('max')]);

  expect(await drainFrames()).toMatchObject([{ event: 'class.updated' }]);
});

it('gives a student an account in their class', async () => {
  const { signIn } = await importRoster([buildRow('zoe')]);

  const { classRoom } = await signIn('zoe');
  expect(classRoom).toMatchObject({ name: '6B', teacherName: 'neri' });
});

it("gives a student their class's threads", async () => {
  const { signIn } = await importRoster([buildRow('zoe')]);

  const { client } = await signIn('zoe');
  expect((await client.get('/threads')).body).toMatchObject([
    { audienceType: 'class', canSend: true },
    { audienceType: 'student', canSend: true },
  ]);
});

it('gives a student their books', async () => {
  const book = await createBook(server);

  const { signIn } = await importRoster([buildRow('zoe', { books: book.id })]);

  const { client } = await signIn('zoe');
  await client.get(`/books/${book.id}`).expect(200);
});

it('creates a class that nobody can join by code', async () => {
  const { classRoom } = await (await importRoster([buildRow('zoe')])).signIn('neri');

  const { body } = await server
    .createClient(await createUser(server))
    .post('/classes/join')
    .send({ joinCode: classRoom.joinCode });

  expect(body.code).toBe('joining_closed');
});

it('names each column that it ignores', async () => {
  const path = await writeRosterFile(`${ROSTER_HEADER},Notes\n${buildRow('zoe')},New`);

  const { stderr } = await runCli(['import-roster', path]);

  expect(stderr).toContain('Ignored the column "Notes".');
});

it('accepts no password before the first sign-in', async () => {
  await importRoster([buildRow('zoe')]);

  await requestSignIn(server, `zoe@${domain}`).expect(401);
});

it('prints a name that looks like a formula as text', async () => {
  const { codeRows } = await importRoster([buildRow('zoe', { name: '=1+1' })]);

  expect(codeRows.map((row) => row.name)).toEqual(['neri', "'=1+1"]);
});

it('reports the changes of a dry run and stores none', async () => {
  const profileCount = await server.database.$count(profiles);

  const { stdout, stderr } = await importRoster([buildRow('zoe'), buildRow('ada')], '--dry-run');

  expect(stderr).toBe(
    'Dry run. Would add accounts: 3, classes: 1, memberships: 2, licences: 0, codes: 3.\n',
  );
  expect(stdout).toBe('');
  expect(await server.database.$count(profiles)).toBe(profileCount);
});

it('stores nothing when the last class is over the limit', async () => {
  const profileCount = await server.database.$count(profiles);
  const rows = Array.from({ length: LIMITS.classMaxStudents + 1 }, (_, index) =>
    buildRow(`student${index}`, { teacher: 'bruni' }),
  );

  const { exitCode, stderr } = await importRoster([buildRow('zoe'), ...rows]);

  expect(exitCode).toBe(1);
  expect(stderr).toContain('row 3, column "Class": "6B" would have 301 students');
  expect(await server.database.$count(profiles)).toBe(profileCount);
});

describe('a repeated import', () => {
  it('adds only the new rows and keeps printed codes', async () => {
    const first = await importRoster([buildRow('zoe')]);

    const { stderr } = await importRoster([buildRow('zoe'), buildRow('ada')]);

    expect(stderr).toContain(
      'Added accounts: 1, classes: 0, memberships: 1, licences: 0, codes: 1.\n',
    );
    await first.requestFirstSignIn('zoe').expect(200);
  });

  it('recognizes a class that its teacher has renamed', async () => {
    const { client, classRoom } = await (await importRoster([buildRow('zoe')])).signIn('neri');
    await client.patch(`/classes/${classRoom.id}`).send({ name: 'Owls' }).expect(200);

    await importRoster([buildRow('zoe')]);

    expect((await client.get('/classes')).body).toMatchObject([{ name: 'Owls' }]);
  });

  it('keeps two classes apart when one has been renamed as the other', async () => {
    const { client, classRoom } = await (await importRoster([buildRow('zoe')])).signIn('neri');
    await client.patch(`/classes/${classRoom.id}`).send({ name: '6C' }).expect(200);

    await importRoster([buildRow('ada', { className: '6C' }), buildRow('zoe')]);

    expect((await client.get('/classes')).body).toHaveLength(2);
  });

  it('corrects a name and reports it', async () => {
    const { client } = await (await importRoster([buildRow('zoe')])).signIn('zoe');

    const { stderr } = await importRoster([buildRow('zoe', { name: 'Zoe Rossi' })]);

    expect(stderr).toContain(`Renamed zoe@${domain} from "zoe" to "Zoe Rossi".`);
    expect((await client.get('/auth/me')).body.displayName).toBe('Zoe Rossi');
  });

  it('does not enrol a student whom the teacher has removed', async () => {
    const { client, classRoom } = await (await importRoster([buildRow('zoe')])).signIn('neri');
    await client
      .delete(`/classes/${classRoom.id}/students/${classRoom.students[0].id}`)
      .expect(204);

    await importRoster([buildRow('zoe')]);

    expect((await client.get('/classes')).body).toMatchObject([{ students: [] }]);
  });

  it('replaces unused codes with --new-codes', async () => {
    const first = await importRoster([buildRow('zoe')]);
    await first.signIn('neri');

    const { codeRows } = await importRoster([buildRow('zoe')], '--new-codes');

    expect(codeRows).toMatchObject([{ name: 'zoe' }]);
    await first.requestFirstSignIn('zoe').expect(422);
  });
});

describe('a class that version 1.0.0 imported as "Year 1/2"', () => {
  const buildRows = () => [
    buildRow('ada', { className: 'Year 12' }),
    buildRow('zoe', { className: 'Year 1/2' }),
  ];

  async function createLegacyClass(name: string) {
    const { signIn } = await importRoster([buildRow('zoe', { className: 'Year 1/2' })]);
    const { client, classRoom } = await signIn('neri');
    await server.database
      .update(classes)
      .set({ name, rosterKey: 'year12/202627' })
      .where(eq(classes.id, classRoom.id));
    return client;
  }

  it.each(['Year 1/2', 'Owls'])('is recognized under the name "%s"', async (name) => {
    const client = await createLegacyClass(name);

    await importRoster([buildRow('ada', { className: 'Year 1/2' })]);

    expect((await client.get('/classes')).body).toMatchObject([{ name, students: [{}, {}] }]);
  });

  it('does not receive the students of "Year 12"', async () => {
    await createLegacyClass('Year 1/2');

    const { stderr } = await importRoster(buildRows());

    expect(stderr).toContain('classes: 1, memberships: 1,');
  });

  it('stops the import when it has been renamed and the file has both names', async () => {
    await createLegacyClass('Owls');

    const { stderr } = await importRoster(buildRows());

    expect(stderr).toContain('the class "Owls" could be "Year 12" or "Year 1/2"');
  });
});

describe('an account from sign-up', () => {
  it('is rejected by default', async () => {
    await createUser(server, { email: `neri@${domain}`, role: 'teacher' });

    const { stderr } = await importRoster([buildRow('zoe')]);

    expect(stderr).toContain(`row 2, column "Teacher email": neri@${domain} signed up in the app`);
  });

  it('is enrolled without a code with --include-existing', async () => {
    const teacher = await createUser(server, { email: `neri@${domain}`, role: 'teacher' });

    const { codeRows } = await importRoster([buildRow('zoe')], '--include-existing');

    expect(codeRows).toMatchObject([{ name: 'zoe' }]);
    expect((await server.createClient(teacher).get('/classes')).body).toHaveLength(1);
  });

  it('keeps its own class as the roster class after renaming it', async () => {
    const client = server.createClient(
      await createUser(server, { email: `neri@${domain}`, role: 'teacher' }),
    );
    const { body } = await client.post('/classes').send({ name: '6B', schoolYear: '2026/27' });
    await importRoster([buildRow('zoe')], '--include-existing');
    await client.patch(`/classes/${body.id}`).send({ name: 'Owls' }).expect(200);

    await importRoster([buildRow('zoe')]);

    expect((await client.get('/classes')).body).toMatchObject([{ name: 'Owls' }]);
  });

  it('is rejected when its role differs', async () => {
    await createUser(server, { email: `neri@${domain}`, role: 'student' });

    const { stderr } = await importRoster([buildRow('zoe')], '--include-existing');

    expect(stderr).toContain('belongs to a student account');
  });
});

describe("a teacher's reset code", () => {
  async function importTwoClasses() {
    const { signIn } = await importRoster([buildRow('zoe'), buildRow('ada', { teacher: 'bruni' })]);
    const [teacher, ownStudent, otherStudent] = await Promise.all([
      signIn('neri'),
      signIn('zoe'),
      signIn('ada'),
    ]);
    const requestCode = ({ id }: { id: string }) =>
      teacher.client.post(`/classes/${teacher.classRoom.id}/students/${id}/reset-code`);
    return { teacher, ownStudent, otherStudent, requestCode };
  }

  it('works for a student whom the roster enrolled in the class', async () => {
    const { ownStudent, requestCode } = await importTwoClasses();

    const { body } = await requestCode(ownStudent).expect(201);

    await requestCodeSignIn(server, `zoe@${domain}`, body.code).expect(200);
  });

  it('is rejected for a roster student who joined the class by code', async () => {
    const { teacher, otherStudent, requestCode } = await importTwoClasses();
    await teacher.client.patch(`/classes/${teacher.classRoom.id}`).send({ joiningOpen: true });
    await otherStudent.client
      .post('/classes/join')
      .send({ joinCode: teacher.classRoom.joinCode })
      .expect(200);

    await requestCode(otherStudent).expect(403);
  });

  it('is rejected after the student has been removed', async () => {
    const { teacher, ownStudent, requestCode } = await importTwoClasses();
    await teacher.client
      .delete(`/classes/${teacher.classRoom.id}/students/${ownStudent.id}`)
      .expect(204);

    await requestCode(ownStudent).expect(404);
  });
});
