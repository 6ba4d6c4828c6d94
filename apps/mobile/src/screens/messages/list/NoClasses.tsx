import { useQueryClient } from '@tanstack/react-query';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useAccount, useProfile } from '@/hooks/common/useAccount';
import { useLayout } from '@/hooks/common/useLayout';
import { ClassroomIllustration } from '@/screens/classes/ClassroomIllustration';
import { KeptItemsRow } from '@/screens/messages/kept/KeptItemsRow';

const TEXTS = {
  teacher: {
    title: 'Start a class',
    hint: 'Your students join with a code. Then you can send them messages and homework.',
  },
  student: {
    title: 'Join your class',
    hint: 'Ask your teacher for the join code. Messages and homework appear here.',
  },
};

interface NoClassesProps {
  addLabel: string;
  onAddClass: () => void;
}

/** The tab without a current class. */
export function NoClasses({ addLabel, onAddClass }: NoClassesProps) {
  const { role } = useProfile();
  const { screenPadding } = useLayout();
  return (
    <>
      <EmptyState illustration={<ClassroomIllustration />} {...TEXTS[role]}>
        <Button label={addLabel} icon="add" onPress={onAddClass} />
      </EmptyState>
      <KeptItemsRow style={{ margin: screenPadding }} />
    </>
  );
}

export function ClassesError({ error, isReadError }: { error: unknown; isReadError: boolean }) {
  const { classroomSync } = useAccount();
  const queryClient = useQueryClient();
  const retryLoad = () => (isReadError ? queryClient.refetchQueries() : classroomSync.catchUp());
  return <ErrorState title="Your classes could not be loaded" error={error} onRetry={retryLoad} />;
}
