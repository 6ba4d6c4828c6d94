import { unwrap } from '@deskleaf/api-client';

import type { Attachment } from '@/database/messages/attachmentRepository';
import { discardQueueEntry, enqueueSend } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getBackupKey, getImageFile } from '@/services/common/filePaths';
import type { SendHandler } from '@/services/sync/sendQueue/sendHandler';

import { listAttachmentFiles } from './attachmentFiles';
import { listSnapshotImageKeys } from './snapshotImages';

export const attachmentBackupHandler: SendHandler<{ fileKey: string }> = {
  kind: 'attachmentBackup',
  send: (body, { api }) => unwrap(api.POST('/attachment-backups', { body })),
  // The next session tries again.
  onFailed: (transaction, { fileKey }) => discardQueueEntry(transaction, fileKey),
};

/** Uploads this device's files of an attachment that the server has lost, as the user's own. */
export async function enqueueBackup(context: AccountContext, attachment: Attachment) {
  const imageKeys = await listSnapshotImageKeys(context, attachment.snapshotKey);
  const imageFiles = imageKeys.map((key) => getImageFile(context, key));
  for (const file of [...listAttachmentFiles(context, attachment), ...imageFiles]) {
    if ((await context.adapters.files.getSize(file.path)) === null) continue;
    const key = getBackupKey(context, file.key);
    const entry = {
      id: key,
      partitionKey: key,
      payload: { fileKey: key },
      files: [{ ...file, key }],
    };
    await context.database.runTransaction((transaction) =>
      enqueueSend(transaction, attachmentBackupHandler, entry),
    );
  }
}
