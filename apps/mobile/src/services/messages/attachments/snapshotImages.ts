import { isJSON } from 'es-toolkit';

import type { AttachmentContent } from '@/database/schema/messaging';
import type { AccountContext } from '@/services/common/accountContext';
import { listImageKeys } from '@/services/reader/annotations/imageKeys';
import { UserError } from '@/utils/common/userError';

import { getSnapshotPath, readSnapshot } from './attachmentFiles';

export function getImageListDirectoryPath({ directoryPath }: AccountContext): string {
  return `${directoryPath}/snapshotImageLists`;
}

/**
 * Lists the images that a snapshot on the device shows, and none for one that is missing or
 * unusable. The list is cached in a file, because a snapshot is immutable and slow to parse.
 */
export async function listSnapshotImageKeys(
  context: AccountContext,
  snapshotKey: string | null,
): Promise<string[]> {
  const { files } = context.adapters;
  if (!snapshotKey || (await files.getSize(getSnapshotPath(context, snapshotKey))) === null)
    return [];
  const listPath = `${getImageListDirectoryPath(context)}/${snapshotKey}`;
  const cachedList = (await files.getSize(listPath)) ? await files.readText(listPath) : '';
  if (isJSON(cachedList)) return JSON.parse(cachedList) as string[];
  try {
    const { annotations } = await readSnapshot(context, { snapshotKey }, { isImagesOnly: true });
    const imageKeys = listImageKeys(annotations);
    await files.write(listPath, JSON.stringify(imageKeys));
    return imageKeys;
  } catch (error) {
    if (error instanceof UserError) return [];
    throw error;
  }
}

/** Completes attachments for sending: the server lets recipients read only the listed images. */
export function addImageKeys(
  context: AccountContext,
  attachments: AttachmentContent[],
): Promise<AttachmentContent[]> {
  return Promise.all(
    attachments.map(async (attachment) => {
      const imageKeys = await listSnapshotImageKeys(context, attachment.snapshotKey);
      return imageKeys.length > 0 ? { ...attachment, imageKeys } : attachment;
    }),
  );
}
