import { API_VERSION, API_VERSION_HEADER } from '@deskleaf/api-client';

export const FAKE_SERVER_URL = 'https://school.example';

type RouteHandler = (request: Request) => unknown;

/** Every account polls these. The sync routes accept each change and store nothing. */
const DEFAULT_ROUTES: Record<string, RouteHandler> = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /sync/push': async (request) => {
    const { changes } = await request.json();
    return { version: 0, serverTime: Date.now(), outcomes: changes.map(() => 'accepted') };
  },
  'POST /message-lookups': () => [],
  'POST /sync/pull': () => ({
    version: 0,
    serverTime: Date.now(),
    cursor: 0,
    hasMore: false,
    records: [],
    annotatedItems: [],
  }),
};

export function createErrorResponse(
  statusCode: number,
  code: string,
  message = code,
  details?: object,
): Response {
  return Response.json({ statusCode, code, message, details }, { status: statusCode });
}

/** Answers a `Range` request for `content` as the API does. */
export function createRangeResponse(request: Request, content: Uint8Array): Response {
  const [, start = 0, end = Infinity] = (
    /(\d+)-(\d+)/.exec(request.headers.get('Range') ?? '') ?? []
  ).map(Number);
  if (start >= content.length) return createErrorResponse(416, 'range_not_satisfiable');
  const bytes = content.slice(start, end + 1);
  const contentRange = `bytes ${start}-${start + bytes.length - 1}/${content.length}`;
  return new Response(bytes, { status: 206, headers: { 'Content-Range': contentRange } });
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

function matchesRoute(route: string, request: Request): boolean {
  const pattern = new RegExp(`^${route.replaceAll(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${new URL(request.url).pathname}`);
}

/**
 * Replaces `fetch`. Routes are keyed like `'GET /books/:id'` and return a body or a `Response`.
 * A request without a route, or any request while `isOnline` is false, fails as a lost connection.
 */
export function installFakeServer(initialRoutes: Record<string, RouteHandler> = {}) {
  const server = {
    isOnline: true,
    /** False imitates a server of release 1.0.0. */
    sendsApiVersion: true,
    requests: [] as Request[],
    routes: { ...DEFAULT_ROUTES, ...initialRoutes } as Record<string, RouteHandler>,
  };
  globalThis.fetch = async (input, init) => {
    const request = input as Request;
    const handler = Object.entries(server.routes).find(([route]) =>
      matchesRoute(route, request),
    )?.[1];
    if (!server.isOnline || !handler || init?.signal?.aborted)
      throw new TypeError('Network request failed');
    server.requests.push(request.clone());
    const response = toResponse(await handler(request));
    if (server.sendsApiVersion) response.headers.set(API_VERSION_HEADER, API_VERSION);
    return response;
  };
  return server;
}
