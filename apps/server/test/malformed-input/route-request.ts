import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { attemptCounters } from '../../src/database/schema/attempts.schema.js';
import type { TestServer } from '../support/test-server.js';
import type { Route } from './openapi-routes.js';

/** Text that goes into the URL or the JSON body without being encoded. */
export class RawText {
  constructor(readonly text: string) {}
}

export interface RouteRequest {
  user?: { token: string };
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  header?: Record<string, string>;
  body?: unknown;
}

export interface RouteResponse {
  statusCode: number;
  text: string;
}

function encodeUrlValue(value: unknown): string {
  return value instanceof RawText ? value.text : encodeURIComponent(String(value).toWellFormed());
}

function encodeUrl(route: Route, { path = {}, query = {} }: RouteRequest): string {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    values === undefined ? [] : [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  const pathname = route.path.replace(/\{(\w+)\}/g, (_match, name) => encodeUrlValue(path[name]));
  return `${pathname}?${pairs.join('&')}`;
}

function encodeBody(body: unknown): Buffer {
  if (Buffer.isBuffer(body)) return body;
  const placeholder = 'raw-text-placeholder';
  let rawText = '';
  const json = JSON.stringify(body, (_key, value) => {
    if (!(value instanceof RawText)) return value;
    rawText = value.text;
    return placeholder;
  });
  return Buffer.from(json?.replace(`"${placeholder}"`, () => rawText) ?? '');
}

/** Uses node:http, because other clients normalize or reject a malformed URL. */
export async function sendRequest(
  server: TestServer,
  route: Route,
  request: RouteRequest,
): Promise<RouteResponse> {
  // A 429 would hide the route's response to the input.
  await server.database.delete(attemptCounters);

  const body = encodeBody(request.body);
  const headers = {
    ...(request.user && { Authorization: `Bearer ${request.user.token}` }),
    'Content-Type': 'application/json',
    'Content-Length': body.length,
    ...request.header,
  };
  const options = { method: route.method, path: encodeUrl(route, request), headers };
  const outgoing = createRequest(server.url, options).end(body);
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  return { statusCode: response.statusCode!, text: await text(response) };
}
