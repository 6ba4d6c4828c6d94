import { ApiError, NetworkError } from '@deskleaf/api-client';

/** A refusal whose `message` is written for the app's users. */
export class UserError extends Error {
  override name = 'UserError';
}

export const OFFLINE_MESSAGE = 'You are offline. Check your connection and try again.';

/** Returns text that is safe to show for any error; technical messages never reach the screen. */
export function getUserMessage(error: unknown): string {
  if (error instanceof NetworkError) return OFFLINE_MESSAGE;
  if (error instanceof ApiError || error instanceof UserError) return error.message;
  return 'Something went wrong. Try again.';
}
