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
import { useServerFieldError } from '@/hooks/common/useServerFieldError';
import { deleteAccount } from '@/services/account/session';
import { signOutAndRemoveData } from '@/stores/account/sessionStore';
import { confirmAction } from '@/stores/common/overlayStore';
import { currentPasswordField } from '@/utils/account/accountFields';

import { ExportSheet } from './ExportSheet';

const CLASS_EFFECTS = {
  student: {
    label: 'Your messages are removed',
    description: 'You leave your classes. Your homework and what you sent disappear for everyone.',
  },
  teacher: {
    label: 'Your classes are archived',
    description: 'Students keep the messages, homework and files that they received.',
  },
};

const formSchema = z.object({ currentPassword: currentPasswordField });

export function DeleteAccountScreen() {
  const account = useAccount();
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
      title: 'Delete your account for good?',
      message: 'Nobody can bring it back, not even your school.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(currentPassword);
  }
  const submitForm = () => void handleSubmit(confirmDeletion)();

  return (
    <Screen>
      <StackHeader title="Delete my account" subtitle={account.session.profile.email} />
      <FormScrollView>
        <SettingsGroup caption="What happens">
          <SettingsRow
            icon="library-outline"
            label="Your library is deleted"
            description="Notebooks, handouts, recordings and books. Book codes can’t be used again."
          />
          <SettingsRow icon="people-outline" {...CLASS_EFFECTS[account.session.profile.role]} />
          <SettingsRow
            icon="tablet-portrait-outline"
            label="Your devices forget you"
            description="Your data leaves this device now, and your other signed-in devices when they are next online."
          />
        </SettingsGroup>
        <Button
          label="Export my data first"
          icon="download-outline"
          variant="tinted"
          onPress={() => setIsExporting(true)}
        />
        <FormPasswordField
          control={control}
          name="currentPassword"
          label="Your password"
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={formError} />
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={deletion.isPending}
          onPress={submitForm}
        />
      </FormScrollView>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
