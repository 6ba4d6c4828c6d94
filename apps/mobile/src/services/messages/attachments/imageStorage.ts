import { isTransientError } from '@deskleaf/api-client';
import { difference } from 'es-toolkit';

import { listOwnImageKeys } from '@/database/reader/annotationImageRepository';
import { getQueuedFileKeys } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';
import { createTrigger } from '@/services/common/createTrigger';
import { getImageDirectoryPath } from '@/services/common/filePaths';
import { downloadImage } from '@/services/reader/annotations/annotationImages';

import { getSnapshotDirectoryPath } from './attachmentFiles';
import { getImageListDirectoryPath, listSnapshotImageKeys } from './snapshotImages';

const PREFETCH_INTERVAL_MS = 20_000;

type ImageKeysBySnapshot = Map<string, string[]>;

function listSnapshotKeys(context: AccountContext): Promise<string[]> {
  return context.adapters.files.listFileNames(getSnapshotDirectoryPath(context));
}

/** Returns the images of the user's annotations and of every snapshot on the device. */
async function getShownKeys(context: AccountContext, cache: ImageKeysBySnapshot = new Map()) {
  const keys = new Set(await listOwnImageKeys(context.database));
  for (const snapshotKey of await listSnapshotKeys(context)) {
    if (snapshotKey.endsWith('.part')) continue;
    const imageKeys = cache.get(snapshotKey) ?? (await listSnapshotImageKeys(context, snapshotKey));
    cache.set(snapshotKey, imageKeys);
    for (const key of imageKeys) keys.add(key);
  }
  return keys;
}

/**
 * Removes the images that nothing shows or sends. Without `candidateKeys` it considers them all,
 * which is safe only at start-up: the undo history and the clipboard also refer to images. The
 * snapshots in `ignoredSnapshotKeys` do not keep an image.
 */
export async function removeUnusedImages(
  context: AccountContext,
  candidateKeys?: string[],
  ignoredSnapshotKeys: string[] = [],
): Promise<void> {
  const { files } = context.adapters;
  const directoryPath = getImageDirectoryPath(context);
  const candidates = (await files.listFileNames(directoryPath))
    .map((fileName) => ({ fileName, key: fileName.split('.')[0]! }))
    .filter(({ key }) => candidateKeys?.includes(key) ?? true);
  if (candidates.length === 0) return;
  const shownKeys = await getShownKeys(
    context,
    new Map(ignoredSnapshotKeys.map((key) => [key, []])),
  );
  const queuedKeys = await getQueuedFileKeys(context.database);
  for (const { fileName, key } of candidates) {
    if (!shownKeys.has(key) && !queuedKeys.has(key))
      await files.remove(`${directoryPath}/${fileName}`);
  }
}

export async function removeUnusedImageLists(context: AccountContext): Promise<void> {
  const { files } = context.adapters;
  const directoryPath = getImageListDirectoryPath(context);
  const fileNames = await files.listFileNames(directoryPath);
  for (const fileName of difference(fileNames, await listSnapshotKeys(context))) {
    await files.remove(`${directoryPath}/${fileName}`);
  }
}

/** Fetches the images of synced annotations and of downloaded attachments, for use offline. */
export function startImagePrefetch(context: AccountContext): () => void {
  const { connectivity, signal } = context;
  const cache: ImageKeysBySnapshot = new Map();
  const attemptedKeys = new Set<string>();
  const prefetch = createTrigger(context, async () => {
    if (!connectivity.getState().isOnline) return;
    for (const key of await getShownKeys(context, cache)) {
      if (attemptedKeys.has(key)) continue;
      try {
        await downloadImage(context, key);
      } catch (error) {
        // After any other error, opening the image's page tries again.
        if (isTransientError(error) || signal.aborted) return;
      }
      attemptedKeys.add(key);
    }
  });
  const timer = setInterval(prefetch, PREFETCH_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  subscribeToReconnect(connectivity, signal, prefetch);
  subscribeToForeground(signal, prefetch);
  return prefetch;
}
