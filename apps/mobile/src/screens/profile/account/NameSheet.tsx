import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useUpdateProfile } from '../../../hooks/useCurrentProfile';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { displayNameField } from '../../../utils/accountFields';

const formSchema = z.object({ displayName: displayNameField });

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const update = useUpdateProfile();
  const requestClose = useDiscardGuard(formState.isDirty, onClose);
  const submit = () =>
    void handleSubmit((values) => update.mutate(values, { onSuccess: onClose }))();

  return (
    <Sheet title="Your name" subtitle="Everyone in your classes sees it." onClose={requestClose}>
      <FormTextField
        autoFocus
        control={control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={update.error} />
      <Button label="Save" isLoading={update.isPending} onPress={submit} />
    </Sheet>
  );
}
