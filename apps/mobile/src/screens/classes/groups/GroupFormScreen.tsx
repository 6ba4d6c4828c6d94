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
  const styles = useStyles();
  const { screenPadding, hasLargeText } = useLayout();
  const sidePaneWidth = useSidePaneWidth();
  const isSplit = sidePaneWidth !== null;
  const { control, error, isPending, submitForm, confirmDeletion } = useGroupForm(classRoom, group);
  const { field: selection, fieldState } = useController({ control, name: 'studentIds' });
  const header = (
    <StackHeader title={group ? 'Edit group' : 'New group'} subtitle={classRoom.name}>
      {group && (
        <IconButton
          icon="trash-outline"
          label="Delete group"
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
          title="No students yet"
          hint="A group needs at least one student. You can choose them here once they join the class."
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
              {selection.value.length} of {classRoom.students.length} selected
            </Text>
            <Button
              label={group ? 'Save group' : 'Create group'}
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
  const styles = useStyles();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        placeholder="For example, Explorers"
        hint="Only you and this group see the name."
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="focusNote"
        label="Focus note (optional)"
        placeholder="Skills or study plan"
        hint="Only you can see this note. It never reaches a student."
        style={styles.note}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  fieldsPane: { borderRightWidth: 1, borderColor: colors.border },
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
