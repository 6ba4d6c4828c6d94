import createClient, { type Client } from 'openapi-fetch';

import {
  getRequestHeaders,
  isJsonResponse,
  readVersionError,
  rejectUnversionedServer,
} from './apiVersion';
import { ApiError, isErrorBody, NetworkError, ServerUnavailableError } from './errors';
import type { paths } from './generated/schema';

const DEFAULT_TIMEOUT_MS = 20_000;
const GATEWAY_STATUS_CODES = [502, 503, 504];
const CAPTIVE_PORTAL_STATUS_CODE = 511;

export type ApiClient = Client<paths>;

/** `serverUnavailable` means that a gateway answered for the API, so the network works. */
export type Reachability = 'reachable' | 'serverUnavailable' | 'unreachable';

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onReachabilityChange?: (reachability: Reachability) => void;
  onUnauthenticated?: () => void;
  /** Reports each 426, and `null` for each request whose version the server serves. */
  onVersionCheck?: (error: ApiError | null) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const signals = [request.signal, options.signal, AbortSignal.timeout(timeoutMs)];
    const signal = AbortSignal.any(signals.filter((candidate) => candidate !== undefined));
    try {
      const response = await rejectUnversionedServer(await fetch(request, { signal }), () =>
        fetch(new Request(`${baseUrl}/health`), { signal }),
      );
      const versionError = await readVersionError(response);
      if (versionError !== undefined) options.onVersionCheck?.(versionError);
      const isGatewayError = GATEWAY_STATUS_CODES.includes(response.status);
      options.onReachabilityChange?.(isGatewayError ? 'serverUnavailable' : 'reachable');
      // A Wi-Fi portal or a proxy can answer 401 too, but not in JSON.
      if (response.status === 401 && isJsonResponse(response)) options.onUnauthenticated?.();
      return response;
    } catch (error) {
      if (!request.signal.aborted) options.onReachabilityChange?.('unreachable');
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl,
    headers: getRequestHeaders(token),
    fetch: sendRequest,
  });
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

/** Awaits a client call and returns its body and response. Throws `ApiError` or `NetworkError`. */
export async function unwrapResponse<Result extends ApiResult>(call: Promise<Result>) {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new NetworkError('The request did not complete', { cause });
  });
  if (response.ok) return { data: data as NonNullable<Result['data']>, response };
  if (isErrorBody(error)) throw new ApiError(error);
  const message = `Status ${response.status} from ${response.url} has no API error body`;
  const isServerFailure = response.status >= 500 && response.status !== CAPTIVE_PORTAL_STATUS_CODE;
  throw isServerFailure ? new ServerUnavailableError(message) : new NetworkError(message);
}

/** Awaits a client call and returns its body. Throws `ApiError` or `NetworkError`. */
export async function unwrap<Result extends ApiResult>(call: Promise<Result>) {
  return (await unwrapResponse(call)).data;
}
