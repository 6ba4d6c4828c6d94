import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormPasswordField } from '@/components/account/FormPasswordField';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Screen } from '@/components/common/Screen';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { StackHeader } from '@/components/common/StackHeader';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import { deleteAccount } from '@/services/account/session';
import { signOutAndRemoveData } from '@/stores/account/sessionStore';
import { confirmAction } from '@/stores/common/overlayStore';
import { currentPasswordField } from '@/utils/account/accountFields';

import { ExportSheet } from './ExportSheet';

const formSchema = z.object({ currentPassword: currentPasswordField });

export function DeleteAccountScreen() {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { email, role } = account.session.profile;
  const [isExporting, setIsExporting] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '' },
  });
  const deletion = useGuardedMutation({
    mutationFn: async (currentPassword: string) => {
      await deleteAccount(account.session, currentPassword);
      await signOutAndRemoveData(account, 'accountDeleted');
    },
  });
  const formError = useServerFieldError(
    deletion.error,
    'wrong_password',
    'currentPassword',
    setError,
  );

  async function confirmDeletion({ currentPassword }: z.output<typeof formSchema>) {
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'account.deletion.confirmTitle',
        defaultMessage: 'Delete your account for good?',
      }),
      message: formatMessage({
        id: 'account.deletion.confirmMessage',
        defaultMessage: 'Nobody can bring it back, not even your school.',
      }),
      confirmLabel: formatMessage({ id: 'common.delete', defaultMessage: 'Delete' }),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(currentPassword);
  }
  const submitForm = () => void handleSubmit(confirmDeletion)();

  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'account.deletion.title', defaultMessage: 'Delete my account' })}
        subtitle={email}
      />
      <FormScrollView>
        <SettingsGroup
          caption={formatMessage({
            id: 'account.deletion.effects',
            defaultMessage: 'What happens',
          })}
        >
          <SettingsRow
            icon="library-outline"
            label={formatMessage({
              id: 'account.deletion.libraryLabel',
              defaultMessage: 'Your library is deleted',
            })}
            description={formatMessage({
              id: 'account.deletion.libraryDescription',
              defaultMessage:
                'Notebooks, handouts, recordings and books. Book codes can’t be used again.',
            })}
          />
          <SettingsRow
            icon="people-outline"
            label={formatMessage(
              {
                id: 'account.deletion.classesLabel',
                defaultMessage:
                  '{role, select, teacher {Your classes are archived} other {Your messages are removed}}',
              },
              { role },
            )}
            description={formatMessage(
              {
                id: 'account.deletion.classesDescription',
                defaultMessage:
                  '{role, select, teacher {Students keep the messages, homework and files that they received.} other {You leave your classes. Your homework and what you sent disappear for everyone.}}',
              },
              { role },
            )}
          />
          <SettingsRow
            icon="tablet-portrait-outline"
            label={formatMessage({
              id: 'account.deletion.devicesLabel',
              defaultMessage: 'Your devices forget you',
            })}
            description={formatMessage({
              id: 'account.deletion.devicesDescription',
              defaultMessage:
                'Your data leaves this device now, and your other signed-in devices when they are next online.',
            })}
          />
        </SettingsGroup>
        <Button
          label={formatMessage({
            id: 'account.deletion.exportFirst',
            defaultMessage: 'Export my data first',
          })}
          icon="download-outline"
          variant="tinted"
          onPress={() => setIsExporting(true)}
        />
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={formatMessage({
            id: 'account.deletion.password',
            defaultMessage: 'Your password',
          })}
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={formError} />
        <Button
          label={formatMessage({
            id: 'account.deletion.title',
            defaultMessage: 'Delete my account',
          })}
          variant="destructive"
          isLoading={deletion.isPending}
          onPress={submitForm}
        />
      </FormScrollView>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
