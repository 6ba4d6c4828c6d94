import { unwrap, type Schemas } from '@deskleaf/api-client';
import dayjs from 'dayjs';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { createStyles, radii, spacing } from '@/theme';

interface ResetCodeSheetProps {
  classId: string;
  student: Schemas['ClassStudent'];
  onClose: () => void;
}

export function ResetCodeSheet({ classId, student, onClose }: ResetCodeSheetProps) {
  const styles = useStyles();
  const { api } = useAccount();
  const params = { path: { id: classId, studentId: student.id } };
  const { data, error, isPending, mutate } = useGuardedMutation({
    mutationFn: () => unwrap(api.POST('/classes/{id}/students/{studentId}/reset-code', { params })),
  });

  return (
    <Sheet title="Reset password" subtitle={student.displayName} onClose={onClose}>
      {data ? (
        <>
          <View style={styles.card}>
            <Text variant="detail" color="mutedText" align="center">
              {student.email}
            </Text>
            <Text selectable variant="title" color="primary" align="center" style={styles.code}>
              {data.code}
            </Text>
            <Text variant="caption" color="mutedText" align="center">
              Works once, until {dayjs(data.expiresAt).format('dddd [at] H:mm')}
            </Text>
          </View>
          <Text color="mutedText">
            On the sign-in screen, they tap “Forgot your password?” and then “I have a code”.
          </Text>
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <Text color="mutedText">
            A code lets them choose a new password, and replaces any earlier code from the school.
            It opens their account, so show it to nobody else.
          </Text>
          <ErrorBanner error={error} />
          <Button
            label="Create a code"
            icon="key-outline"
            isLoading={isPending}
            onPress={() => mutate()}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 1 },
}));
