import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import type { AuthRoutes } from '@/navigation/routes';
import { signInWithCode } from '@/services/account/session';
import { emailField, newPasswordField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';
import { createCodeField } from '@/utils/common/formFields';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useAuthenticate } from './useAuthenticate';

const HEADINGS = {
  firstSignIn: {
    title: 'Your first sign-in',
    subtitle: 'Enter the email and the code that your school gave you, then choose a password.',
  },
  emailReset: {
    title: 'Check your email',
    subtitle: `If this email has an account, a code is on its way. It works for ${LIMITS.emailedCodeExpiryMin} minutes.`,
  },
  schoolReset: {
    title: 'Choose a new password',
    subtitle: 'Your other devices will ask for the new one.',
  },
};

const formSchema = z.object({
  email: emailField,
  code: createCodeField(
    LIMITS.signInCodeLength,
    defineMessage({ id: 'account.code.required', defaultMessage: 'Enter your code.' }),
  ),
  newPassword: newPasswordField,
});

export function CodeSignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthRoutes, 'CodeSignIn'>) {
  const { email, purpose } = route.params;
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const [requestId] = useState(createId);
  const authenticate = useAuthenticate(signInWithCode);
  const formError = useServerFieldError(
    authenticate.error,
    'sign_in_code_invalid',
    'code',
    setError,
  );
  const submitForm = () =>
    void handleSubmit((values) => authenticate.mutate({ ...values, requestId }))();

  return (
    <AuthLayout
      {...HEADINGS[purpose]}
      alternative={{ question: 'No code?', label: 'Go back', onPress: () => navigation.goBack() }}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('code')} />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        icon="key-outline"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button label="Save and sign in" isLoading={authenticate.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
