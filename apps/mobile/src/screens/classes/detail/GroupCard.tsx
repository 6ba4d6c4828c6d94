import type { Schemas } from '@deskleaf/api-client';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';
import { formatStudentCount } from '@/utils/classes/formatStudentCount';

interface GroupCardProps {
  group: Schemas['Group'];
  students: Schemas['ClassStudent'][];
  onPress: () => void;
}

export function GroupCard({ group, students, onPress }: GroupCardProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const members = students.filter(({ id }) => group.studentIds.includes(id));
  return (
    <Touchable style={styles.card} onPress={onPress}>
      <View style={styles.row}>
        <ThreadAvatar thread={{ audienceType: 'group', title: group.name }} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {group.name}
          </Text>
          <Text variant="detail" color="mutedText">
            {formatStudentCount(group.studentIds.length)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </View>
      {members.length > 0 && (
        <Text variant="detail" numberOfLines={3}>
          {members.map(({ displayName }) => displayName).join(', ')}
        </Text>
      )}
      {!!group.focusNote && (
        <View style={styles.note}>
          <View style={styles.noteCaption}>
            <Icon name="lock-closed" size={12} color="mutedText" />
            <Text variant="captionStrong" color="mutedText" style={styles.fill}>
              {formatMessage({
                id: 'classes.group.focusNoteCaption',
                defaultMessage: 'Focus note · only you can see it',
              })}
            </Text>
          </View>
          <Text variant="detail">{group.focusNote}</Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  fill: { flex: 1 },
  note: {
    gap: spacing.xs,
    padding: spacing.gap,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  noteCaption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
