import { ApiError, isErrorBody } from './errors';
import { API_VERSION, API_VERSION_HEADER } from './generated/version';

const SERVER_UPDATE_BODY = {
  statusCode: 426,
  code: 'server_update_required',
  reason: 'server_update_required',
  message:
    "Your school's server needs an update for this version of Deskleaf. Your work is safe on this device.",
};

/** The headers of every request, including those of native players and downloads. */
export function getRequestHeaders(token?: string): Record<string, string> {
  return { [API_VERSION_HEADER]: API_VERSION, ...(token && { Authorization: `Bearer ${token}` }) };
}

export function isJsonResponse(response: Response): boolean {
  return response.headers.get('Content-Type')?.includes('application/json') ?? false;
}

function isUnversionedJson(response: Response): boolean {
  return isJsonResponse(response) && !response.headers.has(API_VERSION_HEADER);
}

/**
 * A server of release 1.0.0 ignores the requested version, and would reject newer writes as invalid.
 * Returns 426 in place of its responses. A proxy's own JSON has no version either, so /health decides.
 */
export async function rejectUnversionedServer(
  response: Response,
  fetchHealth: () => Promise<Response>,
): Promise<Response> {
  if (!isUnversionedJson(response)) return response;
  const health = await fetchHealth();
  if (!health.ok || !isUnversionedJson(health)) return response;
  return new Response(JSON.stringify(SERVER_UPDATE_BODY), {
    status: SERVER_UPDATE_BODY.statusCode,
    headers: { 'Content-Type': 'application/json' },
  });
}

/** Returns the 426 error, `null` if the API served this version, or else `undefined`. */
export async function readVersionError(response: Response): Promise<ApiError | null | undefined> {
  if (response.status !== 426) return response.headers.has(API_VERSION_HEADER) ? null : undefined;
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => undefined);
  return isErrorBody(body) ? new ApiError(body) : undefined;
}
