import { ApiError } from '@deskleaf/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { OptionCards } from '@/components/common/OptionCards';
import { Text } from '@/components/common/Text';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import type { AuthRoutes } from '@/navigation/routes';
import { signUp } from '@/services/account/session';
import { spacing } from '@/theme';
import { displayNameField, emailField, newPasswordField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useAuthenticate } from './useAuthenticate';
import { useAuthOptions } from './useAuthOptions';

const ROLE_OPTIONS = [
  { value: 'student', label: 'Student', icon: 'school' },
  { value: 'teacher', label: 'Teacher', icon: 'easel' },
] as const;

const signUpSchema = z.object({
  role: z.enum(['student', 'teacher']),
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
  teacherCode: z.string(),
});

const signUpWithCodeSchema = signUpSchema.refine(
  ({ role, teacherCode }) => role === 'student' || teacherCode.trim() !== '',
  { path: ['teacherCode'], message: 'Enter the teacher code that your school gave you.' },
);

export function SignUpScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'SignUp'>) {
  const [requestId] = useState(createId);
  const authenticate = useAuthenticate(signUp);
  const { data: options } = useAuthOptions();
  // The refusal covers a form that was opened offline, when the options could not be fetched.
  const isCodeRefused =
    authenticate.error instanceof ApiError && authenticate.error.code === 'teacher_code_invalid';
  const requiresTeacherCode = options?.requiresTeacherCode || isCodeRefused;
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(requiresTeacherCode ? signUpWithCodeSchema : signUpSchema),
    defaultValues: {
      role: 'student' as const,
      displayName: '',
      email: '',
      password: '',
      teacherCode: '',
    },
  });
  const { field: role } = useController({ control, name: 'role' });
  const needsTeacherCode = role.value === 'teacher' && requiresTeacherCode;
  const formError = useServerFieldError(
    authenticate.error,
    'teacher_code_invalid',
    'teacherCode',
    setError,
  );
  const submitForm = () =>
    void handleSubmit((values) => authenticate.mutate({ ...values, requestId }))();

  return (
    <AuthLayout
      title="Create your account"
      subtitle="Your books, notebooks and class in one place."
      alternative={{
        question: 'Already have an account?',
        label: 'Sign in',
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <View style={styles.role}>
        <OptionCards
          label="I am a"
          options={ROLE_OPTIONS}
          value={role.value}
          onChange={role.onChange}
        />
        <Text variant="caption" color="mutedText">
          You can’t change this later.
        </Text>
      </View>
      {needsTeacherCode && (
        <FormTextField
          control={control}
          name="teacherCode"
          label="Teacher code"
          icon="key-outline"
          hint="Your school gives this code to its teachers."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('displayName')}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button label="Create account" isLoading={authenticate.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  role: { gap: spacing.sm },
});
