import fc from 'fast-check';
import { expect } from 'vitest';
import { ERROR_CODES } from '../../src/common/errors/error-codes.js';
import type { Fixture } from './fixture.js';
import { ROUTES } from './openapi-routes.js';
import { type RouteResponse, sendRequest } from './route-request.js';
import { VALID_REQUESTS } from './valid-requests.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RANDOM_RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 4);

// Mail is configured so that its route is enabled, but no test causes an email to be sent.
export const SERVER_ENVIRONMENT = {
  TEACHER_SIGNUP_CODE: 'STAFFROOM',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'deskleaf@school.example',
};

interface Values {
  examples?: unknown[];
  arbitrary: fc.Arbitrary<unknown>;
}

/** Runs `checkValue` on each example and on random values, which differ for each `label`. */
export function checkValues(
  label: string,
  { examples = [], arbitrary }: Values,
  checkValue: (value: unknown) => Promise<void>,
): Promise<void> {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
    seed: SEED + fc.hash(label),
    examples: examples.map((example): [unknown] => [example]),
    numRuns: examples.length + RANDOM_RUN_COUNT,
    // Each step of shrinking would be a request.
    endOnFailure: true,
  });
}

export function expectRejection({ statusCode, text }: RouteResponse, statusCodes: number[]): void {
  expect(statusCodes, text.slice(0, 200)).toContain(statusCode);
  expect(JSON.parse(text)).toMatchObject({
    statusCode,
    code: expect.toBeOneOf([...ERROR_CODES]),
    message: expect.stringMatching(/\w/),
  });
}

export function expectSuccessOrRejection(response: RouteResponse): void {
  if (response.statusCode >= 300)
    expectRejection(response, [400, 401, 403, 404, 409, 413, 416, 422]);
}

/** An accepted value must not break the routes that return it. */
export async function expectReadsToSucceed(fixture: Fixture): Promise<void> {
  for (const route of ROUTES.filter(({ method }) => method === 'GET')) {
    const request = await VALID_REQUESTS[route.operationId]!(fixture);
    const { statusCode } = await sendRequest(fixture.server, route, request);
    expect(statusCode, route.path).toBeLessThan(300);
  }
}
