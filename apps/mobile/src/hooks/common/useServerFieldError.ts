import { ApiError, type Schemas } from '@deskleaf/api-client';
import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getUserMessage } from '@/utils/common/userError';

/** Shows a rejection with `code` beside the field `name`. Returns any other error, for a banner. */
export function useServerFieldError<Values extends FieldValues>(
  error: unknown,
  code: Schemas['ErrorCode'],
  name: FieldPath<Values>,
  setError: UseFormSetError<Values>,
): unknown {
  const rejection = error instanceof ApiError && error.code === code ? error : null;
  useEffect(() => {
    if (rejection) setError(name, { message: getUserMessage(rejection) }, { shouldFocus: true });
  }, [rejection, name, setError]);
  return rejection ? null : error;
}
