import { View } from 'react-native';

import { useProfile } from '../../hooks/useAccount';
import { usePendingProgress } from '../../hooks/useAgenda';
import { useThread } from '../../hooks/useClassroom';
import { useRootNavigation } from '../../navigation/routes';
import { applyPendingProgress } from '../../services/homework/homeworkProgress';
import { createStyles, radii, spacing } from '../../theme';
import type { HomeworkMessage } from '../../utils/homeworkStatus';
import { Button } from '../Button';
import { HomeworkContent } from './HomeworkContent';

/** Homework in a thread. */
export function HomeworkCard({ message }: { message: HomeworkMessage }) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isTeacher = useProfile().role === 'teacher';
  const homework = applyPendingProgress(message.homework, usePendingProgress());
  const isArchived = useThread(message.threadId).data?.archived ?? false;
  return (
    <View style={styles.card}>
      <HomeworkContent
        message={{ ...message, homework }}
        isArchived={isArchived}
        titleVariant="heading"
      />
      {!message.removed && (
        <Button
          label={isTeacher ? 'See who has done it' : 'Open homework'}
          variant="tinted"
          onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
