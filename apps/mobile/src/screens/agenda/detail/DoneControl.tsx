import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAccount, useIsOnline } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { usePendingProgress } from '../../../hooks/useAgenda';
import { setHomeworkDone } from '../../../services/homework/homeworkProgress';
import { isHomeworkDone, type Homework } from '../../../utils/homeworkStatus';

export function DoneControl({ homework }: { homework: Homework }) {
  const { database } = useAccount();
  const isOnline = useIsOnline();
  const isPending = homework.messageId in usePendingProgress();
  const setDone = useAction((done: boolean) => setHomeworkDone(database, homework.messageId, done));
  return (
    <>
      {isHomeworkDone(homework) ? (
        <Button label="Mark as not done" variant="neutral" onPress={() => setDone.mutate(false)} />
      ) : (
        <Button
          label="Mark as done"
          icon="checkmark"
          variant="tinted"
          onPress={() => setDone.mutate(true)}
        />
      )}
      {isPending && !isOnline && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="Waiting for connection. Your teacher will see this when you are back online."
        />
      )}
    </>
  );
}
