import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useRootNavigation } from '@/navigation/routes';
import { createStyles, radii, spacing } from '@/theme';
import { formatCount } from '@/utils/common/format';

export function JoinCodeCard({ classRoom }: { classRoom: ClassRoom }) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id, joinCode, joiningOpen, students } = classRoom;
  const status = joiningOpen ? 'Join code' : 'Joining is closed';
  return (
    <Touchable
      accessibilityHint="Shows the code full screen"
      style={styles.card}
      onPress={() => navigation.navigate('JoinCode', { classId: id })}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="mutedText">
          {status} · {formatCount(students.length, 'student')}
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
