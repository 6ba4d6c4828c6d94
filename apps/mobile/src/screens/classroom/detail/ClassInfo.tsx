import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FormScrollView } from '@/components/FormScrollView';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ClassRoom } from '@/database/classRepository';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useOpenThread } from '@/hooks/useOpenThread';
import { useRootNavigation } from '@/navigation/routes';
import { removeStudent } from '@/services/classroom/classManagement';
import { showToast } from '@/stores/overlayStore';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/format';
import { OfflineBanner } from '@/screens/classroom/OfflineBanner';
import { useConfirmedAction } from '@/screens/classroom/useConfirmedAction';
import { GroupCard } from './GroupCard';
import { useOpenPrivateThread } from './useOpenPrivateThread';

/** A student's view of their class. */
export function ClassInfo({ classRoom }: { classRoom: ClassRoom }) {
  const { id: studentId } = useProfile();
  const openThread = useOpenThread();
  const openPrivateThread = useOpenPrivateThread(classRoom.id);
  const { name, schoolYear, teacherName, students, groups, archived } = classRoom;
  return (
    <FormScrollView>
      <View style={styles.summary}>
        <IconTile icon="school" tone="primary" size={80} />
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        <Text color="mutedText" align="center">
          {schoolYear} · {formatCount(students.length, 'student')}
        </Text>
        {archived && <Tag label="Archived" tone="primary" />}
      </View>
      <SettingsGroup caption="Your teacher">
        <ListRow
          title={teacherName}
          subtitle="Private messages"
          leading={<Avatar name={teacherName} />}
          trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
          onPress={() => openPrivateThread(studentId)}
        />
      </SettingsGroup>
      {groups.length > 0 && (
        <SettingsGroup caption="Your groups">
          {groups.map((group) => (
            <GroupCard
              key={group.id}
              group={group}
              students={students}
              onPress={() => openThread(group.threadId)}
            />
          ))}
        </SettingsGroup>
      )}
      <OfflineBanner consequence="Leaving a class needs a connection." />
      <LeaveClassRow classRoom={classRoom} />
    </FormScrollView>
  );
}

function LeaveClassRow({ classRoom: { id, name } }: { classRoom: ClassRoom }) {
  const account = useAccount();
  const navigation = useRootNavigation();
  const departure = useConfirmedAction();
  const confirmation = {
    title: `Leave ${name}?`,
    message:
      'You lose its class and group messages and homework, and your teacher is told. You keep your private messages and any attachments that you wrote on.',
    confirmLabel: 'Leave',
    isDestructive: true,
  };

  async function leaveClass(): Promise<void> {
    await removeStudent(account, id, account.session.profile.id);
    navigation.popTo('Tabs', { screen: 'Classroom', params: {} });
    showToast({ message: `You left ${name}` });
  }

  return (
    <SettingsGroup>
      <SettingsRow
        isDestructive
        icon="exit-outline"
        label="Leave class"
        disabled={departure.isPending}
        onPress={() => departure.run(confirmation, leaveClass)}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
