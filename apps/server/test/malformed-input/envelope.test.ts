import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeAll, describe, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { useTestServer } from '../support/test-server.js';
import { createFixture, type Fixture } from './fixture.js';
import { type Route, ROUTES } from './openapi-routes.js';
import { checkValues, expectRejection, SERVER_ENVIRONMENT } from './properties.js';
import { type RouteRequest, sendRequest } from './route-request.js';
import { VALID_REQUESTS } from './valid-requests.js';

const GZIP_HEADER = { 'Content-Encoding': 'gzip' };

const UNREADABLE_BODIES = {
  examples: [
    { body: Buffer.from('{}'), header: GZIP_HEADER },
    { body: gzipSync(' '.repeat(100 * LIMITS.jsonBodyMaxBytes)), header: GZIP_HEADER },
    { body: Buffer.from('{}'), header: { 'Content-Encoding': 'unknown' } },
    { body: Buffer.from('{}'), header: { 'Content-Type': 'application/json; charset=utf-99' } },
  ],
  arbitrary: fc.oneof(
    fc.json().map((json) => ({ body: Buffer.from(`{"text":${json}`) })),
    fc.uint8Array().map((bytes) => ({ body: Buffer.from([0xff, ...bytes]) })),
  ),
};

const INVALID_AUTHORIZATIONS = {
  examples: ['', 'Bearer', 'Basic YTpi', `Bearer ${'x'.repeat(8000)}`, 'Bearer ÿ%00'],
  arbitrary: fc.string().map((token) => `Bearer ${token}`),
};

const server = useTestServer(() => SERVER_ENVIRONMENT);
let fixture: Fixture;

beforeAll(async () => void (fixture = await createFixture(server)));

async function sendWithChanges(route: Route, changes: RouteRequest) {
  const request = await VALID_REQUESTS[route.operationId]!(fixture);
  return sendRequest(server, route, { ...request, ...changes });
}

describe('an unreadable JSON body', () => {
  // The body of a request to /files is never parsed.
  const routes = ROUTES.filter(({ path }) => !path.startsWith('/files/'));

  it.each(routes)('is rejected by $method $path', (route) =>
    checkValues(route.operationId, UNREADABLE_BODIES, async (changes) =>
      expectRejection(await sendWithChanges(route, changes as RouteRequest), [400, 413, 415]),
    ),
  );
});

describe('an invalid Authorization header', () => {
  it.each(ROUTES.filter(({ isPublic }) => !isPublic))('is rejected by $method $path', (route) =>
    checkValues(route.operationId, INVALID_AUTHORIZATIONS, async (value) => {
      const header = { Authorization: String(value) };
      expectRejection(await sendWithChanges(route, { header }), [401]);
    }),
  );
});
