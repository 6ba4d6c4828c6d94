import { Button } from '@/components/common/Button';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { usePendingProgress } from '@/hooks/homework/useAgenda';
import { useThread } from '@/hooks/messages/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { applyPendingProgress } from '@/services/homework/homeworkProgress';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { HomeworkContent } from './HomeworkContent';

/** Homework in a thread. */
export function HomeworkCard({ message }: { message: HomeworkMessage }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const canReview = usePermission('submission.review');
  const homework = applyPendingProgress(message.homework, usePendingProgress());
  const isArchived = useThread(message.threadId).data?.archived ?? false;
  return (
    <HomeworkContent message={{ ...message, homework }} isArchived={isArchived} variant="card">
      {!message.removed && (
        <Button
          label={
            canReview
              ? formatMessage({
                  id: 'homework.card.showProgress',
                  defaultMessage: 'See who has done it',
                })
              : formatMessage({ id: 'homework.card.open', defaultMessage: 'Open homework' })
          }
          variant="tinted"
          onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
        />
      )}
    </HomeworkContent>
  );
}
