import { sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import {
  deleteStoredAttachment,
  listLibraryFileKeys,
  listRevokedAttachments,
  listStoredAttachments,
} from '@/database/messages/attachmentRepository';
import { getDraftsByThreadId } from '@/database/messages/draftRepository';
import { findMessage, listMessages } from '@/database/messages/messageRepository';
import { selectRemovedAttachmentIds } from '@/database/reader/clipRepository';
import { messages } from '@/database/schema/classroom';
import { getQueuedFileKeys } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { removeExportFile } from '@/services/common/exportFiles';
import { removeAttachmentClipImages } from '@/services/reader/clips/attachmentClips';

import { getSnapshotDirectoryPath, getSnapshotPath, listAttachmentFiles } from './attachmentFiles';
import { removeUnusedImages } from './imageStorage';
import { listSnapshotImageKeys } from './snapshotImages';

/** Returns the keys that anything refers to, other than the attachments in `ignoredIds`. */
async function getReferencedKeys(transaction: Queryable, ignoredIds: string[] = []) {
  const stored = await listStoredAttachments(transaction);
  const drafts = Object.values(await getDraftsByThreadId(transaction));
  const attachments = [
    ...stored.filter(({ id }) => !ignoredIds.includes(id)).map(({ data }) => data),
    ...drafts.flatMap((draft) => draft.attachments),
  ];
  return new Set([
    ...attachments.flatMap(({ fileKey, snapshotKey }) => [fileKey, snapshotKey]),
    ...(await getQueuedFileKeys(transaction)),
    ...(await listLibraryFileKeys(transaction)),
  ]);
}

/** Lists the snapshots of the submissions and returns of `messageId`, if it is withdrawn homework. */
async function listWithdrawnSnapshotKeys(database: Queryable, messageId: string) {
  if (!(await findMessage(database, messageId))?.removed) return [];
  const isAnswer = sql`${messages.data} ->> '$.submission.homeworkId' = ${messageId}`;
  return (await listMessages(database, isAnswer))
    .flatMap(({ attachments }) => attachments)
    .flatMap(({ snapshotKey }) => snapshotKey ?? []);
}

/** Removes the files of attachments that the user has lost access to, and returns their IDs. */
export async function removeRevokedAttachments(context: AccountContext): Promise<string[]> {
  const { database, adapters } = context;
  const revoked = await listRevokedAttachments(database);
  if (revoked.length === 0) return [];
  for (const { id } of await selectRemovedAttachmentIds(database))
    context.removedAttachmentIds.add(id);
  await removeUnusedImages(context, await database.runTransaction(removeAttachmentClipImages));
  const revokedIds = revoked.map(({ id }) => id);
  const referencedKeys = await database.runTransaction((transaction) =>
    getReferencedKeys(transaction, revokedIds),
  );
  for (const { id, messageId, data } of revoked) {
    const imageKeys = await listSnapshotImageKeys(context, data.snapshotKey);
    for (const { key, path } of listAttachmentFiles(context, data)) {
      if (referencedKeys.has(key)) continue;
      await adapters.files.remove(path);
      await adapters.files.remove(`${path}.part`);
    }
    await removeUnusedImages(
      context,
      imageKeys,
      await listWithdrawnSnapshotKeys(database, messageId),
    );
    await removeExportFile(context, data.title);
    // Last, so that an interrupted removal is repeated.
    await deleteStoredAttachment(database, id);
  }
  return revokedIds;
}

/** Removes the snapshots of discarded sends. Run it at start-up, when no send is being prepared. */
export async function removeUnusedSnapshots(context: AccountContext): Promise<void> {
  const { files } = context.adapters;
  const fileNames = await files.listFileNames(getSnapshotDirectoryPath(context));
  const referencedKeys = await context.database.runTransaction(getReferencedKeys);
  for (const fileName of fileNames) {
    if (!referencedKeys.has(fileName)) await files.remove(getSnapshotPath(context, fileName));
  }
}
