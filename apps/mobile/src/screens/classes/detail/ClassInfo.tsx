import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { FormScrollView } from '@/components/common/FormScrollView';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useRootNavigation } from '@/navigation/routes';
import { removeStudent } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/common/format';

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
