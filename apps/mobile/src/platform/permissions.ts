export class PermissionDeniedError extends Error {
  override name = 'PermissionDeniedError';
  readonly code = 'ERR_PERMISSION_DENIED';
}

/** Expo's modules report a denial with codes such as ERR_USER_REJECTED_PERMISSIONS. */
export function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}
