import { messages, threads } from '@/database/schema/classroom';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import {
  findAttachmentHomework,
  listBookLinks,
} from '@/services/homework/submissions/homeworkAttachments';
import type { ReaderItemType } from '@/services/reader/document/readerDocument';
import { getToday } from '@/utils/common/calendarDates';

/** The Reader waits for this: a bar that appeared later would move the page under the pen. */
export function useReaderHomework(itemType: ReaderItemType, itemId: string, openedLinkId?: string) {
  return useLocalQuery({
    queryKey: ['readerHomework', itemType, itemId, openedLinkId],
    tables: [messages, threads],
    read: async (database) => ({
      owner: itemType === 'attachment' ? await findAttachmentHomework(database, itemId) : null,
      bookLinks:
        itemType === 'book'
          ? await listBookLinks(database, itemId, { today: getToday(), openedLinkId })
          : [],
    }),
    gcTime: 0,
  });
}
