import { useEffect, useEffectEvent } from 'react';
import type { FieldErrors, FieldPath, FieldValues, UseFormTrigger } from 'react-hook-form';

import { useIntl } from '@/hooks/common/useIntl';

/** Validates the invalid fields again when the language changes, which translates their errors. */
export function useRevalidation<Values extends FieldValues>(
  errors: FieldErrors<Values>,
  trigger: UseFormTrigger<Values>,
): void {
  const { language } = useIntl();
  const revalidateFields = useEffectEvent(() => {
    // An error from the server has no `type`, and validation would remove it.
    const fieldNames = Object.keys(errors).filter((name) => errors[name]?.type);
    if (fieldNames.length > 0) void trigger(fieldNames as FieldPath<Values>[]);
  });

  useEffect(() => revalidateFields(), [language]);
}
