import { ApiError } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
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
import { useIntl } from '@/hooks/common/useIntl';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import { getIntl } from '@/i18n/intl';
import type { AuthRoutes } from '@/navigation/routes';
import { signUp } from '@/services/account/session';
import { spacing } from '@/theme';
import { displayNameField, emailField, newPasswordField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';
import { useAuthenticate } from './useAuthenticate';
import { useAuthOptions } from './useAuthOptions';
import { useRevalidation } from './useRevalidation';

const ROLE_OPTIONS = [
  {
    value: 'student',
    label: defineMessage({ id: 'account.role.student', defaultMessage: 'Student' }),
    icon: 'school',
  },
  {
    value: 'teacher',
    label: defineMessage({ id: 'account.role.teacher', defaultMessage: 'Teacher' }),
    icon: 'easel',
  },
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
  {
    path: ['teacherCode'],
    error: () =>
      getIntl().formatMessage({
        id: 'account.signUp.teacherCodeRequired',
        defaultMessage: 'Enter the teacher code that your school gave you.',
      }),
  },
);

export function SignUpScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'SignUp'>) {
  const { formatMessage } = useIntl();
  const [requestId] = useState(createId);
  const authenticate = useAuthenticate(signUp);
  const { data: options } = useAuthOptions();
  // The rejection covers a form that was opened offline, when the options could not be fetched.
  const isCodeRejected =
    authenticate.error instanceof ApiError && authenticate.error.code === 'teacher_code_invalid';
  const requiresTeacherCode = options?.requiresTeacherCode || isCodeRejected;
  const { control, handleSubmit, setFocus, setError, formState, trigger } = useForm({
    resolver: zodResolver(requiresTeacherCode ? signUpWithCodeSchema : signUpSchema),
    defaultValues: {
      role: 'student' as const,
      displayName: '',
      email: '',
      password: '',
      teacherCode: '',
    },
  });
  useRevalidation(formState.errors, trigger);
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
      title={formatMessage({ id: 'account.signUp.title', defaultMessage: 'Create your account' })}
      subtitle={formatMessage({
        id: 'account.signUp.subtitle',
        defaultMessage: 'Your books, notebooks and class in one place.',
      })}
      alternative={{
        question: formatMessage({
          id: 'account.signUp.hasAccount',
          defaultMessage: 'Already have an account?',
        }),
        label: formatMessage({ id: 'account.signIn.action', defaultMessage: 'Sign in' }),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <View style={styles.role}>
        <OptionCards
          label={formatMessage({ id: 'account.signUp.role', defaultMessage: 'I am a' })}
          options={ROLE_OPTIONS.map((option) => ({
            ...option,
            label: formatMessage(option.label),
          }))}
          value={role.value}
          onChange={role.onChange}
        />
        <Text variant="caption" color="mutedText">
          {formatMessage({
            id: 'account.signUp.roleHint',
            defaultMessage: 'You can’t change this later.',
          })}
        </Text>
      </View>
      {needsTeacherCode && (
        <FormTextField
          control={control}
          name="teacherCode"
          label={formatMessage({
            id: 'account.signUp.teacherCode',
            defaultMessage: 'Teacher code',
          })}
          icon="key-outline"
          hint={formatMessage({
            id: 'account.signUp.teacherCodeHint',
            defaultMessage: 'Your school gives this code to its teachers.',
          })}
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
        label={formatMessage({ id: 'account.field.name', defaultMessage: 'Name' })}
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
        label={formatMessage({ id: 'account.password.label', defaultMessage: 'Password' })}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button
        label={formatMessage({ id: 'account.signUp.submit', defaultMessage: 'Create account' })}
        isLoading={authenticate.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  role: { gap: spacing.sm },
});
