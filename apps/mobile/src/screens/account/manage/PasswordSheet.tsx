import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormPasswordField } from '@/components/account/FormPasswordField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import { getIntl } from '@/i18n/intl';
import { confirmNoContent } from '@/services/account/session';
import { showToast } from '@/stores/common/overlayStore';
import { currentPasswordField, newPasswordField } from '@/utils/account/accountFields';
import { createId } from '@/utils/common/createId';

const formSchema = z
  .object({
    currentPassword: currentPasswordField,
    newPassword: newPasswordField,
    repeatedPassword: z.string(),
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: () =>
      getIntl().formatMessage({
        id: 'account.password.mismatch',
        defaultMessage: 'The two new passwords are not the same.',
      }),
  });

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useIntl();
  const { api } = useAccount();
  const { control, handleSubmit, formState, setFocus, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const [requestId] = useState(createId);
  const change = useGuardedMutation({
    mutationFn: ({ repeatedPassword, ...passwords }: z.output<typeof formSchema>) =>
      confirmNoContent(api.POST('/auth/password', { body: { ...passwords, requestId } })),
    onSuccess: () => {
      onClose();
      showToast({
        message: formatMessage({
          id: 'account.password.changed',
          defaultMessage: 'Password changed',
        }),
      });
    },
  });
  const formError = useServerFieldError(
    change.error,
    'wrong_password',
    'currentPassword',
    setError,
  );
  const requestClose = useDiscardGuard(formState.isDirty, onClose);
  const submitForm = () => void handleSubmit((values) => change.mutate(values))();

  return (
    <Sheet
      title={formatMessage({ id: 'account.password.change', defaultMessage: 'Change password' })}
      subtitle={formatMessage({
        id: 'account.password.otherDevices',
        defaultMessage: 'Your other devices will ask for the new one.',
      })}
      onClose={requestClose}
    >
      <FormPasswordField
        autoFocus
        control={control}
        name="currentPassword"
        label={formatMessage({
          id: 'account.password.current',
          defaultMessage: 'Current password',
        })}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={formatMessage({ id: 'account.password.new', defaultMessage: 'New password' })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormPasswordField
        control={control}
        name="repeatedPassword"
        label={formatMessage({
          id: 'account.password.repeated',
          defaultMessage: 'New password again',
        })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button
        label={formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
        isLoading={change.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
