import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormPasswordField } from '@/components/account/FormPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import type { AuthRoutes } from '@/navigation/routes';
import { signIn } from '@/services/account/session';
import { useSessionStore } from '@/stores/account/sessionStore';
import { spacing } from '@/theme';
import { currentPasswordField, emailField } from '@/utils/account/accountFields';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { SignOutNotice } from './SignOutNotice';
import { useAuthenticate } from './useAuthenticate';

const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'SignIn'>) {
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const { control, handleSubmit, setFocus, getValues, resetField } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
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
      title="Welcome to Deskleaf"
      subtitle="Sign in to open your desk."
      alternative={{
        question: 'New here?',
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <SignOutNotice />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Forgot your password?"
        variant="link"
        style={styles.forgotLink}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
      <ErrorBanner error={authenticate.error} />
      <Button label="Sign in" isLoading={authenticate.isPending} onPress={submitForm} />
      <Button
        label="First time? Use your school code"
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
