import { ApiError, type Schemas } from '@deskleaf/api-client';
import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

/** Shows a refusal with `code` beside the field `name`. Returns any other error, for a banner. */
export function useServerFieldError<Values extends FieldValues>(
  error: unknown,
  code: Schemas['ErrorCode'],
  name: FieldPath<Values>,
  setError: UseFormSetError<Values>,
): unknown {
  const refusal = error instanceof ApiError && error.code === code ? error : null;
  useEffect(() => {
    if (refusal) setError(name, { message: refusal.message }, { shouldFocus: true });
  }, [refusal, name, setError]);
  return refusal ? null : error;
}
