import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { formatMessage } = useIntl();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={
            isRevealed
              ? formatMessage({
                  id: 'account.password.hide',
                  defaultMessage: 'Hide what you typed',
                })
              : formatMessage({
                  id: 'account.password.show',
                  defaultMessage: 'Show what you typed',
                })
          }
          color="mutedText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
