import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { HomeworkFields } from '@/components/homework/HomeworkFields';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { updateHomework } from '@/services/homework/homeworkChanges';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';
import { getHomeworkErrors, getHomeworkValues } from '@/utils/homework/homeworkValues';

export function EditHomeworkSheet({
  message,
  onClose,
}: {
  message: HomeworkMessage;
  onClose: () => void;
}) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [initialValues] = useState(() => ({
    homework: getHomeworkValues(message.homework),
    text: message.text,
  }));
  const [values, setValues] = useState(initialValues);
  const errors = getHomeworkErrors(values.homework, {
    today: useToday(),
    originalDueDate: initialValues.homework.dueDate,
  });
  const save = useGuardedMutation({
    mutationFn: () => updateHomework(account, message.id, { values, initialValues }),
    onSuccess: onClose,
  });
  const closeWithGuard = useDiscardGuard(values !== initialValues, onClose);
  return (
    <Sheet
      title={formatMessage({ id: 'homework.edit.title', defaultMessage: 'Edit homework' })}
      subtitle={formatMessage({
        id: 'homework.edit.hint',
        defaultMessage: 'Students keep the steps that they have ticked.',
      })}
      onClose={closeWithGuard}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={formatMessage({ id: 'homework.edit.save', defaultMessage: 'Save changes' })}
            disabled={Object.keys(errors).length > 0}
            isLoading={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      <HomeworkFields
        values={values.homework}
        errors={errors}
        onChange={(homework) => setValues({ ...values, homework })}
      />
      <TextField
        multiline
        label={formatMessage({
          id: 'homework.fields.instructions',
          defaultMessage: 'Instructions',
        })}
        value={values.text}
        onChangeText={(text) => setValues({ ...values, text })}
      />
    </Sheet>
  );
}
