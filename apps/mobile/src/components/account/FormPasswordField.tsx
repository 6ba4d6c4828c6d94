import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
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
          label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
          color="mutedText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
