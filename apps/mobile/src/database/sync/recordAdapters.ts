import { deleteCollection } from '@/database/library/collectionRepository';
import { collections, notebookPages, readingPositions } from '@/database/schema/library';
import { annotatedAttachments } from '@/database/schema/messaging';
import { bookmarks } from '@/database/schema/study';
import type { RecordType } from '@/database/schema/sync';

import { annotationAdapter } from './annotationRecords';
import { itemAdapter } from './itemRecords';
import { createRowAdapter, type RecordAdapter } from './recordAdapter';

const collectionRows = createRowAdapter(collections, { id: collections.id });

const collectionAdapter: RecordAdapter = {
  read: collectionRows.read,
  async apply(transaction, records) {
    for (const record of records) {
      if (record.data === null) await deleteCollection(transaction, record.id);
      else await collectionRows.apply(transaction, [record]);
    }
    return [];
  },
};

/** Records are sent and stored in this order, so that each follows what it refers to. */
export const RECORD_ADAPTERS = new Map<RecordType, RecordAdapter>([
  ['collection', collectionAdapter],
  ['item', itemAdapter],
  [
    'notebookPage',
    createRowAdapter(notebookPages, { itemId: notebookPages.itemId, id: notebookPages.id }),
  ],
  ['readingPosition', createRowAdapter(readingPositions, { itemId: readingPositions.itemId })],
  ['bookmark', createRowAdapter(bookmarks, { itemId: bookmarks.itemId, pageId: bookmarks.pageId })],
  ['annotatedAttachment', createRowAdapter(annotatedAttachments, { id: annotatedAttachments.id })],
  ['annotation', annotationAdapter],
]);
