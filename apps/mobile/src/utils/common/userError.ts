import { ApiError, NetworkError, ServerUnavailableError } from '@deskleaf/api-client';

/** A refusal whose `message` is written for the app's users. */
export class UserError extends Error {
  override name = 'UserError';
}

export const OFFLINE_CAUSE = 'You are offline.';
export const SERVER_UNAVAILABLE_CAUSE = 'Your school’s server is offline or busy.';

/** Returns text that is safe to show for any error; technical messages never reach the screen. */
export function getUserMessage(error: unknown): string {
  if (error instanceof ServerUnavailableError) return `${SERVER_UNAVAILABLE_CAUSE} Try again soon.`;
  if (error instanceof NetworkError) return `${OFFLINE_CAUSE} Check your connection and try again.`;
  if (error instanceof ApiError || error instanceof UserError) return error.message;
  return 'Something went wrong. Try again.';
}
