import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormTextField
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
