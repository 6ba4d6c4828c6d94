import { cloneDeep } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/openapi/create-document.js';
import { useTestServer } from '../support/test-server.js';
import { createExtremeValues } from './extreme-values.js';
import { createFixture, type Fixture } from './fixture.js';
import { createInvalidValues } from './invalid-values.js';
import { type Field, openApiDocument, ROUTES } from './openapi-routes.js';
import {
  checkValues,
  expectReadsToSucceed,
  expectRejection,
  expectSuccessOrRejection,
  SERVER_ENVIRONMENT,
} from './properties.js';
import { sendRequest } from './route-request.js';
import { VALID_REQUESTS } from './valid-requests.js';

const server = useTestServer(() => SERVER_ENVIRONMENT);

it('has a valid request for each route that the server has', () => {
  expect(createOpenApiDocument(server.app).paths).toEqual(openApiDocument.paths);
  expect(ROUTES.map((route) => route.operationId).sort()).toEqual(
    Object.keys(VALID_REQUESTS).sort(),
  );
});

describe.each(ROUTES.map((route) => [`${route.method} ${route.path}`, route] as const))(
  '%s',
  (routeName, route) => {
    const namedFields = route.fields.map((field) => [field.keys.join('.'), field] as const);
    const createValidRequest = async () => VALID_REQUESTS[route.operationId]!(fixture);
    let fixture: Fixture;

    beforeAll(async () => void (fixture = await createFixture(server)));

    async function sendWithValue({ keys }: Field, value: unknown) {
      return sendRequest(server, route, set(cloneDeep(await createValidRequest()), keys, value));
    }

    it.each(namedFields)('rejects an invalid %s', async (fieldName, field) => {
      const values = createInvalidValues(field, get(await createValidRequest(), field.keys));

      await checkValues(routeName + fieldName, values, async (value) =>
        expectRejection(await sendWithValue(field, value), [400, 404, 413, 416, 422]),
      );
    });

    it.each(namedFields.filter(([, { keys }]) => keys[0] !== 'header'))(
      'accepts or rejects an extreme %s',
      async (fieldName, field) => {
        const validValue = get(await createValidRequest(), field.keys);
        const values = createExtremeValues(field.schema, field.keys.at(-1), validValue);

        await checkValues(routeName + fieldName, values, async (value) =>
          expectSuccessOrRejection(await sendWithValue(field, value)),
        );
      },
    );

    if (route.fields.some(({ keys }) => keys[0] === 'body')) {
      it('leaves the stored data readable', () => expectReadsToSucceed(fixture));
    }

    it('accepts the valid request, which has every body field', async () => {
      const request = await createValidRequest();

      const { statusCode, text } = await sendRequest(server, route, request);

      expect(statusCode, text).toBeLessThan(300);
      for (const { keys } of route.fields.filter(({ keys }) => keys[0] === 'body')) {
        expect(get(request, keys), keys.join('.')).toBeDefined();
      }
    });
  },
);
