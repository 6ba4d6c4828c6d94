import type { Schemas } from '@deskleaf/api-client';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';

import { GroupCard } from './GroupCard';

export function GroupList({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const openThread = useOpenThread();
  const { screenPadding } = useLayout();
  const { id: classId, groups, students, archived } = classRoom;
  const newGroupButton = !archived && (
    <Button
      label={formatMessage({ id: 'classes.group.new', defaultMessage: 'New group' })}
      icon="add"
      variant={groups.length === 0 ? 'primary' : 'tinted'}
      onPress={() => navigation.navigate('GroupForm', { classId })}
    />
  );

  function openGroup({ id: groupId, threadId }: Schemas['Group']): void {
    if (archived) openThread(threadId);
    else navigation.navigate('GroupForm', { classId, groupId });
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="people"
        tone="watch"
        title={formatMessage({ id: 'classes.group.empty', defaultMessage: 'No groups' })}
        hint={formatMessage({
          id: 'classes.group.emptyHint',
          defaultMessage:
            'A group has its own messages and homework. Only its members know that it exists.',
        })}
      >
        {newGroupButton}
      </EmptyState>
    );
  }
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: screenPadding }]}>
      {newGroupButton}
      {groups.map((group) => (
        <GroupCard
          key={group.id}
          group={group}
          students={students}
          onPress={() => openGroup(group)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
});
