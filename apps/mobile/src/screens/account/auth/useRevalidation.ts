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
    const fieldNames = Object.keys(errors) as FieldPath<Values>[];
    if (fieldNames.length > 0) void trigger(fieldNames);
  });

  useEffect(() => revalidateFields(), [language]);
}
