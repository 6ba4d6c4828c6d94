import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormPasswordField } from '@/components/account/FormPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { useIntl } from '@/hooks/common/useIntl';
import type { AuthRoutes } from '@/navigation/routes';
import { signIn } from '@/services/account/session';
import { useSessionStore } from '@/stores/account/sessionStore';
import { spacing } from '@/theme';
import { currentPasswordField, emailField } from '@/utils/account/accountFields';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { SignOutNotice } from './SignOutNotice';
import { useAuthenticate } from './useAuthenticate';
import { useRevalidation } from './useRevalidation';

const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'SignIn'>) {
  const { formatMessage } = useIntl();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const { control, handleSubmit, setFocus, getValues, resetField, formState, trigger } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  useRevalidation(formState.errors, trigger);
  useEffect(() => {
    if (!expiredEmail) return;
    // The next person must not find the email once its notice has gone.
    return () => {
      const { email, password } = getValues();
      if (email === expiredEmail && password === '') resetField('email', { defaultValue: '' });
    };
  }, [expiredEmail, getValues, resetField]);
  const authenticate = useAuthenticate(signIn);
  const submitForm = () => void handleSubmit((values) => authenticate.mutate(values))();

  return (
    <AuthLayout
      title={formatMessage({ id: 'account.signIn.title', defaultMessage: 'Welcome to Deskleaf' })}
      subtitle={formatMessage({
        id: 'account.signIn.subtitle',
        defaultMessage: 'Sign in to open your desk.',
      })}
      alternative={{
        question: formatMessage({ id: 'account.signIn.noAccount', defaultMessage: 'New here?' }),
        label: formatMessage({
          id: 'account.signIn.createAccount',
          defaultMessage: 'Create an account',
        }),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <SignOutNotice />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormPasswordField
        control={control}
        name="password"
        label={formatMessage({ id: 'account.password.label', defaultMessage: 'Password' })}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={formatMessage({
          id: 'account.forgotPassword.title',
          defaultMessage: 'Forgot your password?',
        })}
        variant="link"
        style={styles.forgotLink}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
      <ErrorBanner error={authenticate.error} />
      <Button
        label={formatMessage({ id: 'account.signIn.action', defaultMessage: 'Sign in' })}
        isLoading={authenticate.isPending}
        onPress={submitForm}
      />
      <Button
        label={formatMessage({
          id: 'account.signIn.useCode',
          defaultMessage: 'First time? Use your school code',
        })}
        variant="tinted"
        onPress={() =>
          navigation.navigate('CodeSignIn', { email: getValues('email'), purpose: 'firstSignIn' })
        }
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginVertical: -spacing.gap },
});
