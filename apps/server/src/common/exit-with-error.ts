import { unwrapQueryError } from '../database/database-errors.js';

/** Ends a command with one line on stderr instead of a stack trace. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
