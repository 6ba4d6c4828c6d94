import { LIMITS } from '@deskleaf/api-client';
import { defineMessage, type MessageDescriptor } from '@formatjs/intl';
import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { useIntl } from '@/hooks/common/useIntl';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import type { AuthRoutes } from '@/navigation/routes';
import { signInWithCode } from '@/services/account/session';
import { emailField, newPasswordField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';
import { createCodeField } from '@/utils/common/formFields';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useAuthenticate } from './useAuthenticate';
import { useRevalidation } from './useRevalidation';

const HEADINGS: Record<
  AuthRoutes['CodeSignIn']['purpose'],
  { title: MessageDescriptor; subtitle: MessageDescriptor }
> = {
  firstSignIn: {
    title: defineMessage({ id: 'account.code.firstTitle', defaultMessage: 'Your first sign-in' }),
    subtitle: defineMessage({
      id: 'account.code.firstSubtitle',
      defaultMessage:
        'Enter the email and the code that your school gave you, then choose a password.',
    }),
  },
  emailReset: {
    title: defineMessage({ id: 'account.code.emailTitle', defaultMessage: 'Check your email' }),
    subtitle: defineMessage({
      id: 'account.code.emailSubtitle',
      defaultMessage:
        'If this email has an account, a code is on its way. It works for {expiryMin, number} minutes.',
    }),
  },
  schoolReset: {
    title: defineMessage({
      id: 'account.code.resetTitle',
      defaultMessage: 'Choose a new password',
    }),
    subtitle: defineMessage({
      id: 'account.password.otherDevices',
      defaultMessage: 'Your other devices will ask for the new one.',
    }),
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
  const { formatMessage } = useIntl();
  const { email, purpose } = route.params;
  const { control, handleSubmit, setFocus, setError, formState, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  useRevalidation(formState.errors, trigger);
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
      title={formatMessage(HEADINGS[purpose].title)}
      subtitle={formatMessage(HEADINGS[purpose].subtitle, {
        expiryMin: LIMITS.emailedCodeExpiryMin,
      })}
      alternative={{
        question: formatMessage({ id: 'account.code.noCode', defaultMessage: 'No code?' }),
        label: formatMessage({ id: 'account.code.goBack', defaultMessage: 'Go back' }),
        onPress: () => navigation.goBack(),
      }}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('code')} />
      <FormTextField
        control={control}
        name="code"
        label={formatMessage({ id: 'account.code.label', defaultMessage: 'Code' })}
        icon="key-outline"
        // eslint-disable-next-line deskleaf/no-bare-text -- the shape of a code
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
        label={formatMessage({ id: 'account.password.new', defaultMessage: 'New password' })}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button
        label={formatMessage({ id: 'account.code.submit', defaultMessage: 'Save and sign in' })}
        isLoading={authenticate.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
