import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import { createStyles, radii, spacing } from '@/theme';
import { formatStudentCount } from '@/utils/classes/formatStudentCount';

export function JoinCodeCard({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id, joinCode, joiningOpen, students } = classRoom;
  const status = joiningOpen
    ? formatMessage({ id: 'classes.joinCode.label', defaultMessage: 'Join code' })
    : formatMessage({ id: 'classes.joinCode.closed', defaultMessage: 'Joining is closed' });
  return (
    <Touchable
      accessibilityHint={formatMessage({
        id: 'classes.joinCode.cardHint',
        defaultMessage: 'Shows the code full screen',
      })}
      style={styles.card}
      onPress={() => navigation.navigate('JoinCode', { classId: id })}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="mutedText">
          {status} · {formatStudentCount(students.length)}
        </Text>
        <Text variant="title" color={joiningOpen ? 'text' : 'mutedText'} style={styles.code}>
          {joinCode}
        </Text>
      </View>
      <Icon
        name={joiningOpen ? 'qr-code-outline' : 'lock-closed-outline'}
        size={28}
        color="primary"
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 4 },
}));
