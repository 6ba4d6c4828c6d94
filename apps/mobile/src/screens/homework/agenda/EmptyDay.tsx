import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { useProfile } from '@/hooks/common/useAccount';
import { useClasses } from '@/hooks/messages/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { createStyles, radii, spacing } from '@/theme';

const HINTS = {
  teacher: {
    withClass: 'Homework appears here on its due date.',
    withoutClass: 'Create a class to start setting homework.',
  },
  student: {
    withClass: 'No homework or messages. Days with a dot have some.',
    withoutClass: 'Join your class to see its homework and messages here.',
  },
};

/** `onSetHomework` is absent on a day that is too early for new homework. */
export function EmptyDay({ onSetHomework }: { onSetHomework?: () => void }) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { role } = useProfile();
  const hasClass = useClasses().data?.length !== 0;
  return (
    <View style={styles.card}>
      <IconTile icon="sunny" tone="warning" />
      <Text variant="bodyStrong">Nothing on this day</Text>
      <Text variant="detail" color="mutedText" align="center">
        {HINTS[role][hasClass ? 'withClass' : 'withoutClass']}
      </Text>
      {role === 'teacher' && hasClass && onSetHomework && (
        <Button label="Set homework for this day" variant="link" onPress={onSetHomework} />
      )}
      {!hasClass && (
        <Button
          label="Go to Classroom"
          variant="link"
          onPress={() => navigation.navigate('Tabs', { screen: 'Classroom' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
