import { and, inArray, or, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { isFileWithdrawn, isRemoved } from '@/database/messages/attachmentConditions';
import { annotations } from '@/database/schema/annotations';
import { storedAttachments } from '@/database/schema/messaging';

export function selectRemovedAttachmentIds(database: Queryable) {
  return database
    .select({ id: storedAttachments.id })
    .from(storedAttachments)
    .where(or(isRemoved(storedAttachments), isFileWithdrawn(storedAttachments)));
}

/** Lists the clips that still have an image of an attachment that its sender removed. */
export function listClipsOfRemovedAttachments(database: Queryable) {
  const { id, itemId, pageId, zIndex, content } = annotations;
  const removedIds = selectRemovedAttachmentIds(database);
  return database
    .select({ id, itemId, pageId, zIndex, content })
    .from(annotations)
    .where(
      and(
        sql`${content} ->> 'fileKey' is not null`,
        inArray(sql`${content} ->> '$.source.itemId'`, removedIds),
      ),
    );
}
