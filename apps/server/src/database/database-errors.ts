import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** DrizzleQueryError.message contains the query parameters, so only its cause may be shown. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause.code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  // PostgreSQL 18 reports ON DELETE RESTRICT as 23001; earlier versions report 23503.
  return ['23503', '23001'].includes(getSqlState(error) ?? '');
}
