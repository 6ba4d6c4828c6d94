import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createBook, createBookCode, createLicensedBook } from './support/catalog-factories.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function redeemCode(user: TestUser, code: string, requestId?: string) {
  return server.createClient(user).post('/codes/redeem').send({ code, requestId });
}

async function createUnusedCode(code?: string) {
  return createBookCode(server, (await createBook(server)).id, code);
}

async function getLicences(user: TestUser) {
  return (await server.createClient(user).get('/library')).body.books;
}

describe('POST /codes/redeem', () => {
  it('returns the licence with its book', async () => {
    const student = await createUser(server);
    const book = await createBook(server);

    const response = await redeemCode(student, await createBookCode(server, book.id));

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      ownerId: student.id,
      catalogBookId: book.id,
      collectionId: null,
      hidden: false,
      addedAt: expect.any(String),
      book: {
        id: book.id,
        title: 'Test book',
        subtitle: null,
        subject: 'Science',
        grade: 6,
        language: 'en',
        coverKey: book.coverKey,
        coverUrl: `/files/${book.coverKey}`,
        pageCount: 2,
      },
    });
  });

  it('adds the licence to the library', async () => {
    const student = await createUser(server);

    const response = await redeemCode(student, await createUnusedCode());

    expect(await getLicences(student)).toEqual([response.body]);
  });

  it.each([
    ['AAAABBBB2222', 'aaaa-bbbb-2222'],
    ['AAAABBBB3333', ' AAAA BBBB\u00a03333\n'],
    ['AAAABBBB4444', 'AAAA\u2013BBBB\u2014\u200b4444'],
  ])('accepts %s typed as %j', async (code, typedCode) => {
    await createUnusedCode(code);

    const response = await redeemCode(await createUser(server), typedCode);

    expect(response.status).toBe(201);
  });

  it.each(['', 'SHORT', 'ZZZZZZZZZZZZ'])('returns 422 for the unknown code %j', async (code) => {
    const response = await redeemCode(await createUser(server), code);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'invalid_code' });
  });

  it('returns 409 and adds no licence when the code is already redeemed', async () => {
    const code = await createUnusedCode();
    await redeemCode(await createUser(server), code);
    const student = await createUser(server);

    const response = await redeemCode(student, code);

    expect(response.body).toEqual({
      statusCode: 409,
      code: 'code_already_used',
      reason: 'code_already_used',
      message: 'Code already used',
    });
    expect(await getLicences(student)).toEqual([]);
  });

  it('does not consume a code for a book that the user already owns', async () => {
    const owner = await createUser(server);
    const book = await createLicensedBook(server, owner.id);
    const code = await createBookCode(server, book.id);

    const response = await redeemCode(owner, code);

    expect(response.body).toMatchObject({
      statusCode: 409,
      code: 'book_already_owned',
      details: { catalogBookId: book.id },
    });
    expect((await redeemCode(await createUser(server), code)).status).toBe(201);
  });

  it('lets one of 20 concurrent attempts succeed', async () => {
    const code = await createUnusedCode();
    const students = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));

    const responses = await Promise.all(students.map((student) => redeemCode(student, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('returns 429 after too many failed attempts by one account', async () => {
    const student = await createUser(server);
    for (let index = 0; index < LIMITS.redeemMaxAttempts; index++) await redeemCode(student, 'X');

    const response = await redeemCode(student, await createUnusedCode());

    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
  });

  it("is not blocked by another account's failed attempts", async () => {
    const classmate = await createUser(server);
    for (let index = 0; index <= LIMITS.redeemMaxAttempts; index++)
      await redeemCode(classmate, 'X');

    await redeemCode(await createUser(server), await createUnusedCode()).expect(201);
  });

  it('returns the same licence for a retry', async () => {
    const [student, code, requestId] = [
      await createUser(server),
      await createUnusedCode(),
      randomUUID(),
    ];
    const first = await redeemCode(student, code, requestId);

    const retry = await redeemCode(student, code, requestId).expect(201);

    expect(retry.body).toEqual(first.body);
  });

  it('returns 409 when its owner enters a used code in a new request', async () => {
    const [student, code] = [await createUser(server), await createUnusedCode()];
    await redeemCode(student, code, randomUUID());

    const { body } = await redeemCode(student, code, randomUUID());

    expect(body).toMatchObject({ statusCode: 409, message: 'Code already used' });
  });

  it("returns 409 for another account's request ID", async () => {
    const [code, requestId] = [await createUnusedCode(), randomUUID()];
    await redeemCode(await createUser(server), code, requestId);

    await redeemCode(await createUser(server), code, requestId).expect(409);
  });

  it('does not count successful attempts toward the limit', async () => {
    const student = await createUser(server);

    for (let index = 0; index <= LIMITS.redeemMaxAttempts; index++) {
      await redeemCode(student, await createUnusedCode());
    }

    expect(await getLicences(student)).toHaveLength(LIMITS.redeemMaxAttempts + 1);
  });
});
