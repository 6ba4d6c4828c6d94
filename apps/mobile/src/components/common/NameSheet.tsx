import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { getUserMessage } from '@/utils/common/userError';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';

interface NameSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  field: z.ZodString;
  initialName?: string;
  submitLabel?: string;
  /** The sheet closes when this resolves. A rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** A form with one line of text: a title, or the name of a collection or a person. */
export function NameSheet({
  title,
  subtitle,
  label,
  field,
  initialName = '',
  submitLabel,
  onSubmit,
  onClose,
}: NameSheetProps) {
  const { formatMessage } = useIntl();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: field })),
    defaultValues: { name: initialName },
  });
  const requestClose = useDiscardGuard(formState.isDirty, onClose);
  const save = useGuardedMutation({
    mutationFn: (name: string) => onSubmit(name),
    onSuccess: () => onClose(),
    onError: (error) => setError('name', { message: getUserMessage(error) }),
  });
  // Saving an unedited name would undo a rename that another device has made since.
  const submitForm = handleSubmit(({ name }) =>
    name === formState.defaultValues?.name ? onClose() : save.mutate(name),
  );

  return (
    <Sheet title={title} subtitle={subtitle} onClose={requestClose}>
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={label}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={submitLabel ?? formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
        isLoading={save.isPending}
        onPress={() => submitForm()}
      />
    </Sheet>
  );
}
