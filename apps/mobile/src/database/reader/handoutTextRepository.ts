import type { Schemas } from '@deskleaf/api-client';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { listStoredAttachments } from '@/database/messages/attachmentRepository';
import { handouts } from '@/database/schema/library';
import { handoutTexts } from '@/database/schema/reading';

import { deletePageTexts, replacePageTexts } from './pageTextRepository';

export interface HandoutFile {
  itemId: string;
  fileKey: string;
  isUploaded: boolean;
}

/** Returns the user's own handouts and the received worksheets that are on the device. */
export async function listHandoutFiles(database: Queryable): Promise<HandoutFile[]> {
  const ownRows = await database
    .select({ itemId: handouts.id, fileKey: handouts.fileKey, uploadState: handouts.uploadState })
    .from(handouts);
  const attachments = await listStoredAttachments(database);
  return [
    ...ownRows.map(({ uploadState, ...row }) => ({ ...row, isUploaded: uploadState === 'synced' })),
    ...attachments.flatMap(({ id, data: { type, fileKey } }) =>
      type === 'handout' && fileKey ? [{ itemId: id, fileKey, isUploaded: true }] : [],
    ),
  ];
}

export async function listHandoutTextIds(database: Queryable): Promise<string[]> {
  return (await database.select().from(handoutTexts)).map((row) => row.itemId);
}

export async function findHandoutText(database: Queryable, itemId: string) {
  const [row] = await database.select().from(handoutTexts).where(eq(handoutTexts.itemId, itemId));
  return row ?? null;
}

export async function insertHandoutText(
  transaction: Queryable,
  itemId: string,
  { language, pages }: Schemas['FileText'],
): Promise<void> {
  await replacePageTexts(transaction, itemId, pages);
  await transaction.insert(handoutTexts).values({ itemId, language }).onConflictDoNothing();
}

export async function deleteHandoutText(transaction: Queryable, itemId: string): Promise<void> {
  await deletePageTexts(transaction, itemId);
  await transaction.delete(handoutTexts).where(eq(handoutTexts.itemId, itemId));
}
