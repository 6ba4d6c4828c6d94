import { keepPreviousData } from '@tanstack/react-query';

import { listPageAnnotations } from '@/database/reader/annotationRepository';
import { getPageRevision } from '@/database/reader/pageActivityRepository';
import { annotations } from '@/database/schema/annotations';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { createPageSketch } from '@/services/reader/annotations/pageSketch';

const UNUSED_SKETCH_TIMEOUT_MS = 10_000;

/** Reads the page again only when it has changed. The caller must be keyed by `pageId`. */
export function usePageSketch(itemId: string, pageId: string) {
  const { data: revision } = useLocalQuery({
    queryKey: ['pageRevision', itemId, pageId],
    tables: [annotations],
    read: (database) => getPageRevision(database, itemId, pageId),
    gcTime: UNUSED_SKETCH_TIMEOUT_MS,
  });
  return useLocalQuery({
    queryKey: ['pageSketch', itemId, pageId, revision],
    tables: [],
    read: async (database) => createPageSketch(await listPageAnnotations(database, itemId, pageId)),
    enabled: revision !== undefined,
    placeholderData: keepPreviousData,
    gcTime: UNUSED_SKETCH_TIMEOUT_MS,
  }).data;
}
