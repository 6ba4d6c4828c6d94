import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { SkeletonRows } from '@/components/common/Skeleton';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import type { AuthRoutes } from '@/navigation/routes';
import { requestResetEmail } from '@/services/account/session';
import { emailField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useAuthOptions } from './useAuthOptions';
import { useRevalidation } from './useRevalidation';
import { requireServerUrl, useServerUrl } from './useServerUrl';

const formSchema = z.object({ email: emailField });

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthRoutes, 'ForgotPassword'>) {
  const { formatMessage } = useIntl();
  const serverUrl = useServerUrl();
  const { data: options, error, isPending, refetch } = useAuthOptions();
  const { control, handleSubmit, getValues, formState, trigger } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });
  useRevalidation(formState.errors, trigger);
  const [requestId, setRequestId] = useState(createId);
  const request = useGuardedMutation({
    mutationFn: (email: string) =>
      requestResetEmail(requireServerUrl(serverUrl), { email, requestId }),
    onSuccess(_result, email) {
      // Going back and sending the form again asks for a new code.
      setRequestId(createId());
      navigation.navigate('CodeSignIn', { email, purpose: 'emailReset' });
    },
  });
  const submitForm = () => void handleSubmit(({ email }) => request.mutate(email))();

  return (
    <AuthLayout
      title={formatMessage({
        id: 'account.forgotPassword.title',
        defaultMessage: 'Forgot your password?',
      })}
      subtitle={formatMessage({
        id: 'account.forgotPassword.subtitle',
        defaultMessage: 'A code lets you choose a new one. Your work stays as it is.',
      })}
      alternative={{
        question: formatMessage({
          id: 'account.forgotPassword.remembered',
          defaultMessage: 'Remembered it?',
        }),
        label: formatMessage({ id: 'account.signIn.action', defaultMessage: 'Sign in' }),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      {isPending && <SkeletonRows rowCount={2} />}
      {error && (
        <>
          <ErrorBanner error={error} />
          <Button
            label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
            icon="refresh"
            onPress={() => void refetch()}
          />
        </>
      )}
      {options?.sendsResetEmail === true && (
        <>
          <EmailField
            control={control}
            name="email"
            hint={formatMessage({
              id: 'account.forgotPassword.emailHint',
              defaultMessage:
                'Can’t open your email? Ask your teacher or the school office for a code.',
            })}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <ErrorBanner error={request.error} />
          <Button
            label={formatMessage({
              id: 'account.forgotPassword.sendCode',
              defaultMessage: 'Send me a code',
            })}
            isLoading={request.isPending}
            onPress={submitForm}
          />
        </>
      )}
      {options?.sendsResetEmail === false && (
        <Banner
          tone="primary"
          icon="school-outline"
          message={formatMessage({
            id: 'account.forgotPassword.noEmail',
            defaultMessage:
              'Your school doesn’t send codes by email. Ask your teacher or the school office for one.',
          })}
        />
      )}
      <Button
        label={formatMessage({
          id: 'account.forgotPassword.hasCode',
          defaultMessage: 'I have a code',
        })}
        variant={options?.sendsResetEmail === false ? 'primary' : 'tinted'}
        onPress={() =>
          navigation.navigate('CodeSignIn', { email: getValues('email'), purpose: 'schoolReset' })
        }
      />
    </AuthLayout>
  );
}
