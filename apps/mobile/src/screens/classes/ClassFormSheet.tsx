import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Sheet } from '@/components/common/Sheet';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { createClass, updateClass } from '@/services/classes/classManagement';
import { createId } from '@/utils/common/createId';
import { pickChangedFields } from '@/utils/common/pickChangedFields';

import { classSchema, getDefaultSchoolYear } from './classFields';

interface ClassFormSheetProps {
  /** The class to rename. Without it, the form creates one. */
  classRoom?: ClassRoom;
  onSaved?: (classId: string) => void;
  onClose: () => void;
}

export function ClassFormSheet({ classRoom, onSaved, onClose }: ClassFormSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  // One ID for every attempt, so that saving again after a lost response creates no second class.
  const [newClassId] = useState(createId);
  const [initialValues] = useState({
    name: classRoom?.name ?? '',
    schoolYear: classRoom?.schoolYear ?? getDefaultSchoolYear(),
  });
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(classSchema),
    defaultValues: initialValues,
  });
  const save = useGuardedMutation({
    mutationFn: (values: z.output<typeof classSchema>) =>
      classRoom
        ? updateClass(account, classRoom.id, pickChangedFields(values, initialValues))
        : createClass(account, { ...values, id: newClassId }),
    onSuccess({ id }) {
      onClose();
      onSaved?.(id);
    },
  });
  const requestClose = useDiscardGuard(formState.isDirty, onClose);
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <Sheet
      title={
        classRoom
          ? formatMessage({ id: 'classes.form.rename', defaultMessage: 'Rename class' })
          : formatMessage({ id: 'classes.form.new', defaultMessage: 'New class' })
      }
      onClose={requestClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={formatMessage({ id: 'classes.form.name', defaultMessage: 'Class name' })}
        placeholder={formatMessage({
          id: 'classes.form.namePlaceholder',
          defaultMessage: 'For example, Science 6B',
        })}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('schoolYear')}
      />
      <FormTextField
        control={control}
        name="schoolYear"
        label={formatMessage({ id: 'classes.form.schoolYear', defaultMessage: 'School year' })}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {save.error ? <ErrorBanner error={save.error} /> : <OfflineBanner />}
      <Button
        label={
          classRoom
            ? formatMessage({ id: 'common.save', defaultMessage: 'Save' })
            : formatMessage({ id: 'classes.form.create', defaultMessage: 'Create class' })
        }
        isLoading={save.isPending}
        onPress={() => submitForm()}
      />
    </Sheet>
  );
}
