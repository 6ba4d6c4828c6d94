import type { Schemas } from '@deskleaf/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { confirmDiscard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import { groupSchema } from '@/screens/classes/classFields';
import { createGroup, deleteGroup, updateGroup } from '@/services/classes/classManagement';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { createId } from '@/utils/common/createId';
import { pickChangedFields } from '@/utils/common/pickChangedFields';

export type GroupValues = z.output<typeof groupSchema>;

/** Creates a group, or edits or deletes `group`, and then leaves the screen. */
export function useGroupForm(classRoom: ClassRoom, group: Schemas['Group'] | undefined) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const navigation = useRootNavigation();
  // One ID for every attempt, so that saving again after a lost response creates no second group.
  const [newGroupId] = useState(createId);
  const [initialValues] = useState<GroupValues>({
    name: group?.name ?? '',
    focusNote: group?.focusNote ?? '',
    studentIds: group?.studentIds ?? [],
  });
  const { control, handleSubmit, formState } = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: initialValues,
  });
  const request = useGuardedMutation({
    mutationFn: (input: { values: GroupValues } | { deletedId: string }) =>
      'values' in input ? saveGroup(input.values) : deleteGroup(account, input.deletedId),
  });
  const { isSuccess } = request;

  usePreventRemove(formState.isDirty && !isSuccess, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // Leaves only after the render that lifts the guard above.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function createBody({ name, focusNote, studentIds }: GroupValues) {
    // A selected student may have left the class while the form was open.
    const memberIds = classRoom.students
      .map(({ id }) => id)
      .filter((id) => studentIds.includes(id));
    return { name, focusNote: focusNote || null, studentIds: memberIds };
  }

  async function saveGroup(values: GroupValues): Promise<void> {
    const body = createBody(values);
    const changes = pickChangedFields(body, createBody(initialValues));
    if (group) await updateGroup(account, group.id, changes);
    else await createGroup(account, { ...body, id: newGroupId, classId: classRoom.id });
    showToast({
      message: formatMessage(
        { id: 'classes.group.saved', defaultMessage: '{name} was saved' },
        { name: body.name },
      ),
    });
  }

  async function confirmDeletion({ id, name }: Schemas['Group']): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(
        { id: 'classes.group.deleteTitle', defaultMessage: 'Delete {name}?' },
        { name },
      ),
      message: formatMessage({
        id: 'classes.group.deleteMessage',
        defaultMessage:
          'Its students stay in the class. Its messages can still be read, but not answered.',
      }),
      confirmLabel: formatMessage({ id: 'common.delete', defaultMessage: 'Delete' }),
      isDestructive: true,
    });
    if (isConfirmed) request.mutate({ deletedId: id });
  }

  return {
    control,
    error: request.error,
    isPending: request.isPending,
    submitForm: handleSubmit((values) => request.mutate({ values })),
    confirmDeletion,
  };
}
