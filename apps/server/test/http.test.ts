import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createOpenApiDocument } from '../src/openapi/create-document.js';
import { createUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

describe('requests', () => {
  const server = useTestServer();

  it('requires a session on every route except the public ones', async () => {
    const publicRoutes = [];
    for (const [path, operations] of Object.entries(createOpenApiDocument(server.app).paths)) {
      for (const method of Object.keys(operations)) {
        const url = server.url + path.replace(/\{\w+\}/g, randomUUID());
        const response = await fetch(url, { method: method.toUpperCase() });
        if (response.status !== 401) publicRoutes.push(path);
      }
    }

    expect(publicRoutes).toEqual([
      '/health',
      '/auth/options',
      '/auth/signup',
      '/auth/signin',
      '/auth/reset-email',
      '/auth/code-signin',
      '/auth/sessions/revocations',
      '/account/deletion/{profileId}',
    ]);
  });

  it('keeps a JSON response out of the HTTP cache of a shared device', async () => {
    const { headers } = await server.createClient(await createUser(server)).get('/library');

    expect(headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['malformed JSON', '{"code":', 400, 'bad_request'],
    ['no body', '', 422, 'validation_failed'],
    ['an array', '[]', 422, 'validation_failed'],
    ['a wrong type', '{"code":{"length":12}}', 422, 'validation_failed'],
    ['a constructor key', '{"code":{"constructor":null}}', 422, 'validation_failed'],
    ['a NUL character', '{"code":"A\\u0000"}', 422, 'validation_failed'],
    [
      'deep nesting',
      `{"code":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      422,
      'validation_failed',
    ],
    ['an oversized body', `"${'A'.repeat(LIMITS.jsonBodyMaxBytes)}"`, 413, 'payload_too_large'],
  ])('rejects %s', async (_name, body, statusCode, code) => {
    const user = await createUser(server);

    const response = await server.createClient(user).post('/codes/redeem').type('json').send(body);

    expect(response.body).toMatchObject({ statusCode, code, message: expect.any(String) });
  });

  it.each([
    ['/unknown', 404],
    ['/books/%00', 422],
    ['/books/%E0%A4%A', 400],
  ])('responds to GET %s with %i in the error shape', async (path, statusCode) => {
    const response = await server.createClient(await createUser(server)).get(path);

    expect(response.body).toMatchObject({ statusCode, code: expect.any(String) });
  });

  it('serves Swagger UI', async () => {
    expect((await server.createClient().get('/docs')).text).toContain('swagger-ui');
  });

  it('allows no cross-origin request by default', async () => {
    const response = await server
      .createClient()
      .get('/health')
      .set('Origin', 'https://example.com');

    expect(response.headers['access-control-allow-origin']).toBeUndefined();
  });

  it('logs no token from a header or a query string', async () => {
    const user = await createUser(server);

    await server.createClient(user).get(`/auth/me?token=${user.token}`);

    await vi.waitUntil(() => server.logLines.some((line) => line.includes('/auth/me')));
    expect(server.logLines.join('')).not.toContain(user.token);
  });
});

describe('database failures', () => {
  const server = useTestServer();

  it('keeps query parameters out of the response and the log', async () => {
    await server.database.execute(sql`alter table profiles add check (display_name <> 'Rejected')`);
    const email = 'private@example.com';

    const response = await server
      .createClient()
      .post('/auth/signup')
      .send({ email, password: 'long enough', displayName: 'Rejected', role: 'student' });

    expect(response.body.code).toBe('internal_error');
    expect(server.logLines.join('')).toContain('violates check constraint');
    expect(response.text + server.logLines.join('')).not.toContain(email);
  });

  it('responds to /health with 503 once the database is gone', async () => {
    await server.createClient().get('/health').expect(200);

    await server.dropDatabase();

    expect((await server.createClient().get('/health')).body.statusCode).toBe(503);
  });
});
