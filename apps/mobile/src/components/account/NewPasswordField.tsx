import { LIMITS } from '@deskleaf/api-client';
import type { FieldValues } from 'react-hook-form';

import type { FormTextFieldProps } from '@/components/common/FormTextField';
import { useIntl } from '@/hooks/common/useIntl';

import { FormPasswordField } from './FormPasswordField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { formatMessage } = useIntl();
  return (
    <FormPasswordField
      placeholder={formatMessage(
        {
          id: 'account.password.placeholder',
          defaultMessage: 'At least {minLength, number} characters',
        },
        { minLength: LIMITS.passwordMinLength },
      )}
      autoComplete="new-password"
      {...props}
    />
  );
}
