import type { Schemas } from '@deskleaf/api-client';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FieldError } from '@/components/common/FieldError';
import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useSidePaneWidth } from '@/hooks/common/useSidePaneWidth';
import { useClass } from '@/hooks/messages/useClassroom';
import type { RootScreenProps } from '@/navigation/routes';
import { ShowJoinCodeButton } from '@/screens/classes/join/ShowJoinCodeButton';
import { MissingClassScreen } from '@/screens/classes/MissingClassScreen';
import { createStyles, spacing } from '@/theme';

import { StudentSelector } from './StudentSelector';
import { useGroupForm, type GroupValues } from './useGroupForm';

export function GroupFormScreen({ route }: RootScreenProps<'GroupForm'>) {
  const { classId, groupId } = route.params;
  const classRoom = useClass(classId);
  const storedGroup = classRoom?.groups.find(({ id }) => id === groupId);
  // Deleting the group must not unmount the form before it has left the screen.
  const [group, setGroup] = useState(storedGroup);
  if (storedGroup && !group) setGroup(storedGroup);
  if (!classRoom || (groupId && !group))
    return <MissingClassScreen isLoading={classRoom === undefined} />;
  return <GroupForm classRoom={classRoom} group={group} />;
}

function listMembersFirst({ students }: ClassRoom, group: Schemas['Group'] | undefined) {
  const isMember = ({ id }: Schemas['ClassStudent']) => group?.studentIds.includes(id);
  return [...students.filter(isMember), ...students.filter((student) => !isMember(student))];
}

function GroupForm({ classRoom, group }: { classRoom: ClassRoom; group?: Schemas['Group'] }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { screenPadding, hasLargeText } = useLayout();
  const sidePaneWidth = useSidePaneWidth();
  const isSplit = sidePaneWidth !== null;
  const { control, error, isPending, submitForm, confirmDeletion } = useGroupForm(classRoom, group);
  const { field: selection, fieldState } = useController({ control, name: 'studentIds' });
  const header = (
    <StackHeader
      title={
        group
          ? formatMessage({ id: 'classes.group.edit', defaultMessage: 'Edit group' })
          : formatMessage({ id: 'classes.group.new', defaultMessage: 'New group' })
      }
      subtitle={classRoom.name}
    >
      {group && (
        <IconButton
          icon="trash-outline"
          label={formatMessage({ id: 'classes.group.delete', defaultMessage: 'Delete group' })}
          color="error"
          disabled={isPending}
          onPress={() => void confirmDeletion(group)}
        />
      )}
    </StackHeader>
  );
  // A group needs at least one student, so the form could not be saved.
  if (classRoom.students.length === 0) {
    return (
      <Screen>
        {header}
        <ErrorBanner error={error} />
        <EmptyState
          icon="people"
          tone="watch"
          title={formatMessage({ id: 'classes.roster.empty', defaultMessage: 'No students yet' })}
          hint={formatMessage({
            id: 'classes.group.noStudentsHint',
            defaultMessage:
              'A group needs at least one student. You can choose them here once they join the class.',
          })}
        >
          <ShowJoinCodeButton classId={classRoom.id} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        {header}
        <View style={styles.panes}>
          {isSplit && (
            <View style={[styles.fieldsPane, { width: sidePaneWidth }]}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
                <GroupFields control={control} />
              </ScrollView>
            </View>
          )}
          <View style={styles.fill}>
            <StudentSelector
              students={listMembersFirst(classRoom, group)}
              selectedIds={selection.value}
              header={!isSplit && <GroupFields control={control} />}
              onChange={selection.onChange}
            />
          </View>
        </View>
        <View style={[styles.footer, { paddingHorizontal: screenPadding }]}>
          {error ? <ErrorBanner error={error} /> : <OfflineBanner />}
          <FieldError message={fieldState.error?.message} />
          <View style={styles.footerRow}>
            <Text color="mutedText" aria-live="polite">
              {formatMessage(
                {
                  id: 'classes.group.selectedCount',
                  defaultMessage:
                    '{count, plural, one {# of {total, number} selected} other {# of {total, number} selected}}',
                },
                { count: selection.value.length, total: classRoom.students.length },
              )}
            </Text>
            <Button
              label={
                group
                  ? formatMessage({ id: 'classes.group.save', defaultMessage: 'Save group' })
                  : formatMessage({ id: 'classes.group.create', defaultMessage: 'Create group' })
              }
              isLoading={isPending}
              style={hasLargeText && !isSplit && styles.wideButton}
              onPress={() => submitForm()}
            />
          </View>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function GroupFields({ control }: { control: Control<GroupValues> }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={formatMessage({ id: 'classes.group.name', defaultMessage: 'Group name' })}
        placeholder={formatMessage({
          id: 'classes.group.namePlaceholder',
          defaultMessage: 'For example, Explorers',
        })}
        hint={formatMessage({
          id: 'classes.group.nameHint',
          defaultMessage: 'Only you and this group see the name.',
        })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="focusNote"
        label={formatMessage({
          id: 'classes.group.focusNote',
          defaultMessage: 'Focus note (optional)',
        })}
        placeholder={formatMessage({
          id: 'classes.group.focusNotePlaceholder',
          defaultMessage: 'Skills or study plan',
        })}
        hint={formatMessage({
          id: 'classes.group.focusNoteHint',
          defaultMessage: 'Only you can see this note. It never reaches a student.',
        })}
        style={styles.note}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  fieldsPane: { borderEndWidth: 1, borderColor: colors.border },
  fields: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  note: { minHeight: 88, maxHeight: 160 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wideButton: { flexGrow: 1 },
}));
