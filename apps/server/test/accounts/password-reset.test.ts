import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { signInCodes } from '../../src/database/schema/auth.schema.js';
import { ProfilesRepository } from '../../src/modules/auth/profiles.repository.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { NEW_PASSWORD, requestCodeSignIn, requestSignIn } from '../support/accounts.js';
import { createCliRunner } from '../support/cli.js';
import { createUser, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const emailsByRecipient = new Map<string, string>();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, { envelope }, acknowledge) {
    void text(stream).then((content) => {
      emailsByRecipient.set(envelope.rcptTo[0]!.address, content);
      acknowledge();
    });
  },
});
beforeAll(async () => void (await once(smtpServer.listen(0, '127.0.0.1'), 'listening')));
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

const server = useTestServer(() => ({
  SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Deskleaf <deskleaf@school.example>',
}));
const runCli = createCliRunner(server);

function requestEmail(email: string, requestId?: string) {
  return server.createClient().post('/auth/reset-email').send({ email, requestId });
}

async function receiveCode({ email }: TestUser, requestId?: string) {
  await requestEmail(email, requestId).expect(204);
  const content = await vi.waitUntil(() => emailsByRecipient.get(email), WAIT_OPTIONS);
  return /^\w{4}-\w{4}-\w{4}$/m.exec(content)![0];
}

async function createUserWithCode() {
  const user = await createUser(server);
  const { code } = await server.app.get(SignInCodesRepository).issueCode(user.id, 'reset');
  return { ...user, code };
}

describe('POST /auth/reset-email', () => {
  it('emails a code that sets a new password', async () => {
    const user = await createUser(server);

    await requestCodeSignIn(server, user.email, await receiveCode(user)).expect(200);

    await requestSignIn(server, user.email, { password: NEW_PASSWORD }).expect(200);
  });

  it.each([
    ['it', 'Il tuo codice Deskleaf', 'Inserisci questo codice'],
    ['en', 'Your Deskleaf code', 'Enter this code'],
    ['ja', 'Your Deskleaf code', 'Enter this code'],
    [undefined, 'Your Deskleaf code', 'Enter this code'],
  ])('for the language %s, sends "%s"', async (language, subject, instruction) => {
    const { email } = await createUser(server);

    await server.createClient().post('/auth/reset-email').send({ email, language }).expect(204);

    const content = await vi.waitUntil(() => emailsByRecipient.get(email), WAIT_OPTIONS);
    expect(content).toContain(`Subject: ${subject}`);
    expect(content).toContain(instruction);
  });

  it('responds before it knows whether the account exists', async () => {
    let finishLookup = () => {};
    const lookup = new Promise<undefined>((resolve) => (finishLookup = () => resolve(undefined)));
    vi.spyOn(server.app.get(ProfilesRepository), 'findByEmail').mockReturnValueOnce(lookup);
    onTestFinished(() => finishLookup());

    await requestEmail('unknown@example.com').expect(204);
  });

  it('limits requests for an unknown email too', async () => {
    for (let count = 0; count < LIMITS.resetEmailMaxAttempts; count++) {
      await requestEmail('nobody@example.com').expect(204);
    }

    await requestEmail('nobody@example.com').expect(429);
    expect(emailsByRecipient.has('nobody@example.com')).toBe(false);
  });

  it('keeps the emailed code when the request is retried', async () => {
    const user = await createUser(server);
    const requestId = randomUUID();
    const code = await receiveCode(user, requestId);

    for (let count = 0; count < LIMITS.resetEmailMaxAttempts; count++) {
      await requestEmail(user.email, requestId).expect(204);
    }

    await requestCodeSignIn(server, user.email, code).expect(200);
  });

  it('keeps a code that the school issued', async () => {
    const user = await createUserWithCode();

    await receiveCode(user);

    await requestCodeSignIn(server, user.email, user.code).expect(200);
  });
});

describe('POST /auth/code-signin', () => {
  it('accepts a code in lower case with spaces', async () => {
    const { email, code } = await createUserWithCode();

    await requestCodeSignIn(server, email, code.toLowerCase().replaceAll('-', ' ')).expect(200);
  });

  it('accepts one of two concurrent uses', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await Promise.all([1, 2].map(() => requestCodeSignIn(server, email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('revokes earlier sessions', async () => {
    const user = await createUserWithCode();

    await requestCodeSignIn(server, user.email, user.code);

    await server.createClient(user).get('/auth/me').expect(401);
  });

  it('rejects an expired code', async () => {
    const { id, email, code } = await createUserWithCode();
    await server.database
      .update(signInCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(signInCodes.profileId, id));

    await requestCodeSignIn(server, email, code).expect(422);
  });

  it("gives the same error for another account's email and an unknown one", async () => {
    const { code } = await createUserWithCode();

    const existing = await requestCodeSignIn(server, (await createUser(server)).email, code).expect(
      422,
    );
    const unknown = await requestCodeSignIn(server, 'unknown@example.com', code);

    expect(unknown.body).toEqual(existing.body);
  });

  it('stores no readable code', async () => {
    const { code } = await createUserWithCode();

    const storedText = JSON.stringify(await server.database.select().from(signInCodes));

    expect(storedText).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  });
});

describe('create-reset-code', () => {
  it('prints a working code', async () => {
    const { email } = await createUser(server);

    const { stdout } = await runCli(['create-reset-code', email.toUpperCase()]);

    await requestCodeSignIn(server, email, stdout).expect(200);
  });

  it('names an unknown email', async () => {
    const result = await runCli(['create-reset-code', 'unknown@example.com']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'No account has the email "unknown@example.com"\n',
    });
  });
});
