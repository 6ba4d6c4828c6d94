import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { listRecentItems } from '@/database/library/libraryRepository';
import { isInMessage, isKept } from '@/database/messages/attachmentConditions';
import { readingPositions } from '@/database/schema/library';
import { storedAttachments } from '@/database/schema/messaging';

export interface OpenableItem {
  id: string;
  itemType: 'book' | 'notebook' | 'handout' | 'attachment';
  /** The type of an attachment's content. */
  contentType: 'book' | 'notebook' | 'handout';
  title: string;
  senderName?: string;
  openedAt: number | null;
}

async function listAttachments(database: Queryable, limit?: number): Promise<OpenableItem[]> {
  const table = storedAttachments;
  const contentType = sql<OpenableItem['contentType']>`${table.data} ->> 'type'`;
  // Book pages without a snapshot are a link, which opens the user's own book.
  const hasPages = or(
    inArray(contentType, ['notebook', 'handout']),
    sql`${table.data} ->> 'snapshotKey' is not null`,
  );
  const query = database
    .select({
      id: table.id,
      contentType,
      title: sql<string>`${table.data} ->> 'title'`,
      senderName: table.senderName,
      openedAt: readingPositions.openedAt,
    })
    .from(table)
    .leftJoin(readingPositions, eq(readingPositions.itemId, table.id))
    .where(and(hasPages, or(isInMessage(table), isKept(table))))
    .orderBy(desc(readingPositions.openedAt));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({ ...row, itemType: 'attachment' }));
}

/** Returns library items and stored attachments with pages, the most recently opened first. */
export async function listOpenableItems(
  database: Queryable,
  limit?: number,
): Promise<OpenableItem[]> {
  const libraryItems = (await listRecentItems(database, limit)).map(
    ({ id, type, title, openedAt }) => ({ id, itemType: type, contentType: type, title, openedAt }),
  );
  return [...libraryItems, ...(await listAttachments(database, limit))]
    .sort((first, second) => (second.openedAt ?? 0) - (first.openedAt ?? 0))
    .slice(0, limit);
}

/** Returns the item that was opened last, other than `currentItemId`. */
export async function findPreviousItem(
  database: Queryable,
  currentItemId: string,
): Promise<OpenableItem | null> {
  const items = await listOpenableItems(database, 2);
  return items.find(({ id, openedAt }) => id !== currentItemId && openedAt !== null) ?? null;
}
