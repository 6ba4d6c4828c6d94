import { ApiError } from '@deskleaf/api-client';

import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable, downloadFile } from '@/services/common/downloadFile';
import { getBackupKey, getImageFile } from '@/services/common/filePaths';
import { createId } from '@/utils/common/createId';

function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 404;
}

/**
 * Stores a JPEG, given as bytes or as the URI of a file, and returns the `fileKey` for an
 * annotation. Syncing and sending that annotation upload the file.
 */
export async function storeImage(
  context: AccountContext,
  source: Uint8Array | string,
): Promise<string> {
  const { files } = context.adapters;
  const { key, path } = getImageFile(context, createId());
  await assertSpaceAvailable(context, 0);
  await (typeof source === 'string' ? files.copyFromUri(source, path) : files.write(path, source));
  return key;
}

/** Returns the image's path once it is on the device. After a restore it may be the user's backup. */
export async function downloadImage(context: AccountContext, key: string): Promise<string> {
  const { path } = getImageFile(context, key);
  try {
    await downloadFile(context, { fileKey: key, path });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    await downloadFile(context, { fileKey: getBackupKey(context, key), path });
  }
  return path;
}

/** Returns the image's bytes, or `null` when neither the device nor the server has it. */
export async function readImage(context: AccountContext, key: string): Promise<Uint8Array | null> {
  try {
    const path = await downloadImage(context, key);
    const { files } = context.adapters;
    return await files.readBytes(path, 0, (await files.getSize(path)) ?? 0);
  } catch (error) {
    if (isNotFoundError(error)) return null;
    throw error;
  }
}
