import { noop } from 'es-toolkit';

import { listPageIdsAnnotatedSince } from '@/database/reader/pageActivityRepository';
import { annotations } from '@/database/schema/annotations';
import { notebookPages } from '@/database/schema/library';
import { useAccount } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { waitForAnnotations } from '@/services/messages/attachments/snapshotAttachments';

/** Returns each notebook's pages that were annotated since the homework was set at `setAt`. */
export function useDefaultPages(notebookIds: string[], setAt: string) {
  const account = useAccount();
  const { data, isLoading } = useLocalQuery({
    queryKey: ['defaultSubmissionPages', notebookIds, setAt],
    tables: [annotations, notebookPages],
    read: async (database) => {
      const pageIdsByItemId: Record<string, string[]> = {};
      for (const itemId of notebookIds) {
        // The submission waits for the same annotations, and reports the failure.
        await waitForAnnotations(account, itemId).catch(noop);
        pageIdsByItemId[itemId] = await listPageIdsAnnotatedSince(
          database,
          itemId,
          Date.parse(setAt),
        );
      }
      return pageIdsByItemId;
    },
    enabled: notebookIds.length > 0,
    gcTime: 0,
  });
  return { pageIdsByItemId: data ?? {}, isLoading };
}
