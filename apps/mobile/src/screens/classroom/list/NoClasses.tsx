import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SkeletonRows } from '../../../components/Skeleton';
import { useAccount, useProfile } from '../../../hooks/useAccount';
import { useClassroomSyncStatus } from '../../../hooks/useClassroom';
import { useLayout } from '../../../hooks/useLayout';
import { ClassroomIllustration } from '../ClassroomIllustration';
import { KeptItemsRow } from '../kept/KeptItemsRow';
import type { ClassEntry } from './classEntries';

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
  /** `undefined` until the device's classes are read. */
  entries: ClassEntry[] | undefined;
  readError: unknown;
  addLabel: string;
  onAddClass: () => void;
}

/** The tab without a current class. Only the server can confirm that there is none. */
export function NoClasses({ entries, readError, addLabel, onAddClass }: NoClassesProps) {
  const { classroomSync } = useAccount();
  const { role } = useProfile();
  const { screenPadding } = useLayout();
  const queryClient = useQueryClient();
  const { hasSynced, error: syncError } = useClassroomSyncStatus();

  if (entries && (hasSynced || entries.length > 0)) {
    return (
      <>
        <EmptyState illustration={<ClassroomIllustration />} {...TEXTS[role]}>
          <Button label={addLabel} icon="add" onPress={onAddClass} />
        </EmptyState>
        <KeptItemsRow style={{ margin: screenPadding }} />
      </>
    );
  }
  const error = readError ?? (entries && syncError);
  if (error) {
    const retry = () => (readError ? queryClient.refetchQueries() : classroomSync.catchUp());
    return <ErrorState title="Your classes could not be loaded" error={error} onRetry={retry} />;
  }
  return (
    <View style={{ padding: screenPadding }}>
      <SkeletonRows />
    </View>
  );
}
