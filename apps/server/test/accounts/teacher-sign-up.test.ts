import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { requestSignUp } from '../support/accounts.js';
import { createCliRunner } from '../support/cli.js';
import { ROSTER_HEADER, writeRosterFile } from '../support/roster.js';
import { type TestServer, useTestServer } from '../support/test-server.js';

function signUpTeacher(server: TestServer, teacherCode?: string) {
  return requestSignUp(server, { role: 'teacher', teacherCode });
}

async function importRoster(server: TestServer, ...options: string[]) {
  const row = 'Zoe,zoe@school.example,6B,2026/27,Ms Neri,neri@school.example,';
  const path = await writeRosterFile(`${ROSTER_HEADER}\n${row}`);
  return createCliRunner(server)(['import-roster', path, ...options]);
}

async function createTeacherCode(server: TestServer) {
  return (await createCliRunner(server)(['create-teacher-code'])).stdout;
}

describe('without a roster', () => {
  const server = useTestServer();

  it('needs no code, even after a dry run', async () => {
    await importRoster(server, '--dry-run');

    await signUpTeacher(server).expect(201);
  });
});

describe('after a roster import', () => {
  const server = useTestServer();

  beforeEach(async () => void (await importRoster(server)));

  it('announces that a code is required', async () => {
    expect((await server.createClient().get('/auth/options')).body.requiresTeacherCode).toBe(true);
  });

  it('rejects a teacher without a code', async () => {
    await signUpTeacher(server).expect(403);
  });

  it('admits a student without a code', async () => {
    await requestSignUp(server).expect(201);
  });

  it('rejects a code that has been replaced', async () => {
    const replacedCode = await createTeacherCode(server);
    await createTeacherCode(server);

    await signUpTeacher(server, replacedCode).expect(403);
  });

  it("accepts the generated code, whatever others' failures at the same IP address", async () => {
    const code = await createTeacherCode(server);
    await Promise.all(
      range(LIMITS.teacherCodeMaxAttemptsPerIp).map(() => signUpTeacher(server, '0000')),
    );
    await signUpTeacher(server, '0000').expect(429);

    await signUpTeacher(server, code).expect(201);
  });
});

describe('TEACHER_SIGNUP=open', () => {
  const server = useTestServer(() => ({ TEACHER_SIGNUP: 'open' }));

  it('needs no code after a roster import', async () => {
    await importRoster(server);

    await signUpTeacher(server).expect(201);
  });
});

describe('TEACHER_SIGNUP_CODE', () => {
  const server = useTestServer(() => ({ TEACHER_SIGNUP_CODE: 'Staff-Room-27' }));

  it('is announced without its value', async () => {
    const { body } = await server.createClient().get('/auth/options');

    expect(body).toEqual({ requiresTeacherCode: true, sendsResetEmail: false });
  });

  it.each([
    ['teacher', undefined, 403],
    ['teacher', 'Staff-Room-26', 403],
    ['teacher', ' staff room 27', 201],
    ['student', undefined, 201],
  ])('responds to a %s with the code %j with %i', async (role, teacherCode, expectedStatus) => {
    await requestSignUp(server, { role, teacherCode }).expect(expectedStatus);
  });

  it('stops create-teacher-code, whose code would not work', async () => {
    const { exitCode, stdout } = await createCliRunner(server)(['create-teacher-code']);

    expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  });
});
