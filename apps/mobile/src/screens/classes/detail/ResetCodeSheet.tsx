import { unwrap, type Schemas } from '@deskleaf/api-client';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';
import { formatDate, formatTime } from '@/utils/common/dateFormats';

interface ResetCodeSheetProps {
  classId: string;
  student: Schemas['ClassStudent'];
  onClose: () => void;
}

export function ResetCodeSheet({ classId, student, onClose }: ResetCodeSheetProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { api } = useAccount();
  const params = { path: { id: classId, studentId: student.id } };
  const { data, error, isPending, mutate } = useGuardedMutation({
    mutationFn: () => unwrap(api.POST('/classes/{id}/students/{studentId}/reset-code', { params })),
  });

  return (
    <Sheet
      title={formatMessage({ id: 'classes.resetCode.title', defaultMessage: 'Reset password' })}
      subtitle={student.displayName}
      onClose={onClose}
    >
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
              {formatMessage(
                {
                  id: 'classes.resetCode.expiry',
                  defaultMessage: 'Works once, until {weekday} at {time}',
                },
                {
                  weekday: formatDate(data.expiresAt, 'longWeekday'),
                  time: formatTime(data.expiresAt),
                },
              )}
            </Text>
          </View>
          <Text color="mutedText">
            {formatMessage({
              id: 'classes.resetCode.instructions',
              defaultMessage:
                'On the sign-in screen, they tap “Forgot your password?” and then “I have a code”.',
            })}
          </Text>
          <Button
            label={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
            onPress={onClose}
          />
        </>
      ) : (
        <>
          <Text color="mutedText">
            {formatMessage({
              id: 'classes.resetCode.explanation',
              defaultMessage:
                'A code lets them choose a new password, and replaces any earlier code from the school. It opens their account, so show it to nobody else.',
            })}
          </Text>
          <ErrorBanner error={error} />
          <Button
            label={formatMessage({
              id: 'classes.resetCode.create',
              defaultMessage: 'Create a code',
            })}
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
