import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { DOUBLE_TAP_MS } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { usePendingProgress } from '@/hooks/homework/useAgenda';
import { setHomeworkDone } from '@/services/homework/homeworkProgress';
import { isHomeworkDone, type Homework } from '@/utils/homework/homeworkStatus';

interface DoneControlProps {
  homework: Homework;
  style?: StyleProp<ViewStyle>;
}

export function DoneControl({ homework, style }: DoneControlProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const isOnline = useIsOnline();
  const isPending = homework.messageId in usePendingProgress();
  const isDone = isHomeworkDone(homework);
  const toggleDone = useAction(() => setHomeworkDone(database, homework.messageId, !isDone), {
    cooldownMs: DOUBLE_TAP_MS,
  });
  return (
    <>
      <Button
        label={
          isDone
            ? formatMessage({
                id: 'homework.progress.markNotDone',
                defaultMessage: 'Mark as not done',
              })
            : formatMessage({ id: 'homework.progress.markDone', defaultMessage: 'Mark as done' })
        }
        icon={isDone ? undefined : 'checkmark'}
        variant={isDone ? 'neutral' : 'tinted'}
        style={style}
        onPress={() => toggleDone.mutate()}
      />
      {isPending && !isOnline && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={formatMessage({
            id: 'homework.progress.offline',
            defaultMessage:
              'Waiting for connection. Your teacher will see this when you are back online.',
          })}
          style={{ width: '100%' }}
        />
      )}
    </>
  );
}
