import { LIMITS } from '@deskleaf/api-client';
import type { FieldValues } from 'react-hook-form';

import type { FormTextFieldProps } from '@/components/common/FormTextField';

import { FormPasswordField } from './FormPasswordField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormPasswordField
      placeholder={`At least ${LIMITS.passwordMinLength} characters`}
      autoComplete="new-password"
      {...props}
    />
  );
}
