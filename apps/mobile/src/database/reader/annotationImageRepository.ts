import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations } from '@/database/schema/annotations';
import { annotatedAttachments, storedAttachments } from '@/database/schema/messaging';
import { syncChanges } from '@/database/schema/sync';

const imageKey = sql<string>`${annotations.content} ->> 'fileKey'`;

export function selectOwnImageKeys(database: Queryable) {
  return database.selectDistinct({ imageKey }).from(annotations).where(isNotNull(imageKey));
}

/** Lists the images that the user's own pictures and clips show. */
export async function listOwnImageKeys(database: Queryable): Promise<string[]> {
  const rows = await selectOwnImageKeys(database);
  return rows.map((row) => row.imageKey);
}

/** Lists the images of the user's own annotations on the attachments of `messageId`. */
export async function listOwnImageKeysOnMessage(
  database: Queryable,
  messageId: string,
): Promise<string[]> {
  const conditions = [storedAttachments, annotatedAttachments].map((table) =>
    inArray(
      annotations.itemId,
      database.select({ id: table.id }).from(table).where(eq(table.messageId, messageId)),
    ),
  );
  const rows = await database
    .selectDistinct({ imageKey })
    .from(annotations)
    .where(and(isNotNull(imageKey), or(...conditions)));
  return rows.map((row) => row.imageKey);
}

/** Lists the annotation changes that the server rejected because it lacks their image. */
export function listChangesAwaitingImage(database: Queryable) {
  return database
    .select({ sequence: syncChanges.sequence, imageKey })
    .from(syncChanges)
    .innerJoin(annotations, eq(annotations.id, syncChanges.id))
    .where(and(eq(syncChanges.rejection, 'file_missing'), isNotNull(imageKey)));
}
