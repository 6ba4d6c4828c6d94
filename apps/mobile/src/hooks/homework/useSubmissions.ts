import { unwrap } from '@deskleaf/api-client';
import { useQuery } from '@tanstack/react-query';

import { messages, threads } from '@/database/schema/classroom';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { usePermission } from '@/hooks/account/usePermission';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import {
  findSubmissionStatus,
  listQueuedEntries,
  listSubmissions,
  listSubmissionsToCorrect,
} from '@/services/homework/submissions/submissionQueries';

const SUBMISSION_TABLES = [messages, threads, sendQueueEntries];

/** Fetches submissions older than the threads' stored history. Later ones come by catch-up. */
export function useSubmissionsFetch(id: string) {
  const { api, classroomSync } = useAccount();
  return useQuery({
    queryKey: ['submissionsFetch', id],
    queryFn: async () => {
      const params = { path: { id } };
      await classroomSync.storeMessages(
        await unwrap(api.GET('/homework/{id}/submissions', { params })),
      );
      return true;
    },
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
}

/** A student's own submissions of the homework, or all of them for the teacher. */
export function useSubmissions(homeworkId: string) {
  useSubmissionsFetch(homeworkId);
  return useLocalQuery({
    queryKey: ['submissions', homeworkId],
    tables: SUBMISSION_TABLES,
    read: async (database) => ({
      queuedEntries: await listQueuedEntries(database, homeworkId),
      submissions: await listSubmissions(database, homeworkId),
    }),
  });
}

/** Returns nothing for a teacher, and for a student who has no submission. */
export function useSubmissionStatus(homeworkId: string) {
  const isOnline = useIsOnline();
  const { data: status } = useLocalQuery({
    queryKey: ['submissionStatus', homeworkId],
    tables: SUBMISSION_TABLES,
    read: (database) => findSubmissionStatus(database, homeworkId),
    enabled: usePermission('homework.complete'),
  });
  return status === 'pending' && !isOnline ? 'offline' : status;
}

export function useSubmissionsToCorrect() {
  return useLocalQuery({
    queryKey: ['submissionsToCorrect'],
    tables: SUBMISSION_TABLES,
    read: listSubmissionsToCorrect,
  });
}
