import { ApiError, isTransientError } from '@deskleaf/api-client';
import { groupBy } from 'es-toolkit';

import { listChangesAwaitingImage } from '@/database/reader/annotationImageRepository';
import type { Rejection } from '@/database/schema/sync';
import { rejectChanges } from '@/database/sync/changeRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getImageFile } from '@/services/common/filePaths';

import { createFileUploader } from './uploadFile';

export type ImageUploadContext = Pick<
  AccountContext,
  'database' | 'directoryPath' | 'transferApi'
> & {
  adapters: Pick<AccountContext['adapters'], 'files'>;
};

/** Returns what becomes of the image's changes: `null` when they can be pushed again. */
async function uploadImage(context: ImageUploadContext, key: string): Promise<Rejection | null> {
  const file = getImageFile(context, key);
  const sizeBytes = await context.adapters.files.getSize(file.path);
  // The device that has the file uploads it.
  if (!sizeBytes) return 'file_missing';
  try {
    await createFileUploader(context)({ ...file, sizeBytes });
    return null;
  } catch (error) {
    if (isTransientError(error) || !(error instanceof ApiError) || error.statusCode === 401)
      throw error;
    return error.code === 'quota_exceeded' ? 'quota_exceeded' : 'invalid';
  }
}

/**
 * Uploads the images that the server asked for: new ones, and those that it has lost or deleted.
 * Resolves to whether there are changes to push again.
 */
export async function uploadMissingImages(context: ImageUploadContext): Promise<boolean> {
  const rows = await listChangesAwaitingImage(context.database);
  let hasUploaded = false;
  for (const [key, changes] of Object.entries(groupBy(rows, (row) => row.imageKey))) {
    const rejection = await uploadImage(context, key);
    await rejectChanges(
      context.database,
      changes.map(({ sequence }) => sequence),
      rejection,
    );
    hasUploaded ||= rejection === null;
  }
  return hasUploaded;
}
