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
import { useIntl } from '@/hooks/common/useIntl';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useRootNavigation } from '@/navigation/routes';
import { removeStudent } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import { formatStudentCount } from '@/utils/classes/formatStudentCount';
import { formatPersonName } from '@/utils/classes/personNames';

import { GroupCard } from './GroupCard';
import { useOpenPrivateThread } from './useOpenPrivateThread';

/** A student's view of their class. */
export function ClassInfo({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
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
          {schoolYear} · {formatStudentCount(students.length)}
        </Text>
        {archived && (
          <Tag
            label={formatMessage({ id: 'classes.info.archived', defaultMessage: 'Archived' })}
            tone="primary"
          />
        )}
      </View>
      <SettingsGroup
        caption={formatMessage({ id: 'classes.info.teacher', defaultMessage: 'Your teacher' })}
      >
        <ListRow
          title={formatPersonName(teacherName)}
          subtitle={formatMessage({
            id: 'classes.info.privateMessages',
            defaultMessage: 'Private messages',
          })}
          leading={<Avatar name={formatPersonName(teacherName)} />}
          trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
          onPress={() => openPrivateThread(studentId)}
        />
      </SettingsGroup>
      {groups.length > 0 && (
        <SettingsGroup
          caption={formatMessage({ id: 'classes.info.groups', defaultMessage: 'Your groups' })}
        >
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
      <OfflineBanner
        consequence={formatMessage({
          id: 'classes.leave.offline',
          defaultMessage: 'Leaving a class needs a connection.',
        })}
      />
      <LeaveClassRow classRoom={classRoom} />
    </FormScrollView>
  );
}

function LeaveClassRow({ classRoom: { id, name } }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const navigation = useRootNavigation();
  const departure = useConfirmedAction();
  const confirmation = {
    title: formatMessage({ id: 'classes.leave.title', defaultMessage: 'Leave {name}?' }, { name }),
    message: formatMessage({
      id: 'classes.leave.message',
      defaultMessage:
        'You lose its class and group messages and homework, and your teacher is told. You keep your private messages and any attachments that you wrote on.',
    }),
    confirmLabel: formatMessage({ id: 'classes.leave.confirm', defaultMessage: 'Leave' }),
    isDestructive: true,
  };

  async function leaveClass(): Promise<void> {
    await removeStudent(account, id, account.session.profile.id);
    navigation.popTo('Tabs', { screen: 'Classroom', params: {} });
    showToast({
      message: formatMessage(
        { id: 'classes.leave.done', defaultMessage: 'You left {name}' },
        { name },
      ),
    });
  }

  return (
    <SettingsGroup>
      <SettingsRow
        isDestructive
        icon="exit-outline"
        label={formatMessage({ id: 'classes.leave.action', defaultMessage: 'Leave class' })}
        disabled={departure.isPending}
        onPress={() => departure.run(confirmation, leaveClass)}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
