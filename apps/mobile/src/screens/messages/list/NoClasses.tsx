import { useQueryClient } from '@tanstack/react-query';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { ClassroomIllustration } from '@/screens/classes/ClassroomIllustration';
import { KeptItemsRow } from '@/screens/messages/kept/KeptItemsRow';

interface NoClassesProps {
  addLabel: string;
  onAddClass: () => void;
}

/** The tab without a current class. */
export function NoClasses({ addLabel, onAddClass }: NoClassesProps) {
  const { formatMessage } = useIntl();
  const { role } = useProfile();
  const { screenPadding } = useLayout();
  return (
    <>
      <EmptyState
        illustration={<ClassroomIllustration />}
        title={formatMessage(
          {
            id: 'messages.classroom.empty',
            defaultMessage: '{role, select, teacher {Start a class} other {Join your class}}',
          },
          { role },
        )}
        hint={formatMessage(
          {
            id: 'messages.classroom.emptyHint',
            defaultMessage:
              '{role, select, teacher {Your students join with a code. Then you can send them messages and homework.} other {Ask your teacher for the join code. Messages and homework appear here.}}',
          },
          { role },
        )}
      >
        <Button label={addLabel} icon="add" onPress={onAddClass} />
      </EmptyState>
      <KeptItemsRow style={{ margin: screenPadding }} />
    </>
  );
}

export function ClassesError({ error, isReadError }: { error: unknown; isReadError: boolean }) {
  const { formatMessage } = useIntl();
  const { classroomSync } = useAccount();
  const queryClient = useQueryClient();
  const retryLoad = () => (isReadError ? queryClient.refetchQueries() : classroomSync.catchUp());
  return (
    <ErrorState
      title={formatMessage({
        id: 'messages.classroom.loadError',
        defaultMessage: 'Your classes could not be loaded',
      })}
      error={error}
      onRetry={retryLoad}
    />
  );
}
