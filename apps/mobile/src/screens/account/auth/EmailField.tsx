import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { useIntl } from '@/hooks/common/useIntl';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { formatMessage } = useIntl();
  return (
    <FormTextField
      label={formatMessage({ id: 'account.field.email', defaultMessage: 'Email' })}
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
