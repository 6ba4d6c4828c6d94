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

export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause.constraint : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  // PostgreSQL 18 reports ON DELETE RESTRICT as 23001; earlier versions report 23503.
  return ['23503', '23001'].includes(getSqlState(error) ?? '');
}

// Connection exceptions, too many connections, and a server that is stopping or starting.
const UNAVAILABLE_SQL_STATE_PATTERN = /^(0800.|53300|57P0[1-3])$/;
// pg reports a lost connection and an exhausted pool without an error code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;
const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EAI_AGAIN',
  'ENOTFOUND',
];

/** Whether PostgreSQL, or another service that the request needs, could not be reached. */
export function isConnectionFailure(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_SQL_STATE_PATTERN.test(cause.code ?? '');
  const {
    code = '',
    name,
    syscall,
    message = '',
  } = Object(cause) as Partial<NodeJS.ErrnoException>;
  return (
    syscall === 'connect' ||
    // The S3 client's connection timeout has no code.
    name === 'TimeoutError' ||
    CONNECTION_ERROR_CODES.includes(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}
