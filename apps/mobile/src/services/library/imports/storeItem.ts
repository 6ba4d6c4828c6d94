import { insertFileItem, type FileItem } from '@/database/library/fileItemRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { getAccountFilePath, getPreviewImagePath } from '@/services/common/filePaths';
import { enqueueItemUpload } from '@/services/library/itemUpdates';
import { createId } from '@/utils/common/createId';

import { runJournaledImport } from './importJournal';

/** The columns that handouts and media items have in common. */
type ItemBase = Omit<FileItem, 'type'>;

interface ItemSource<Item> {
  uri: string;
  sizeBytes: number | null;
  extension: string;
  title: string;
  collectionId?: string | null;
  signal?: AbortSignal;
  /** Checks the stored copy at `uri` and completes the item. It throws to reject the file. */
  describe(uri: string, base: ItemBase): Promise<Item>;
  /** Returns the URI of a temporary JPEG file. */
  renderPreview?(uri: string): Promise<string>;
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The import was aborted');
}

async function copySource(context: AccountContext, source: ItemSource<unknown>, path: string) {
  const { files } = context.adapters;
  await assertSpaceAvailable(context, source.sizeBytes ?? 0);
  try {
    await files.copyFromUri(source.uri, path);
  } catch (error) {
    // The platforms name a full disk differently, so the free space tells it from other causes.
    await assertSpaceAvailable(context, 0);
    throw error;
  }
  return (await files.getSize(path)) ?? 0;
}

export async function storePreview(context: AccountContext, previewUri: string, fileKey: string) {
  const { files, filePicker } = context.adapters;
  await files.copyFromUri(previewUri, getPreviewImagePath(context, fileKey));
  filePicker.releaseTemporaryFile(previewUri);
}

/**
 * Copies a file into the library under a generated name and adds its item: both, or neither.
 * A handout's upload is enqueued with it; media waits for "Share to cloud".
 */
export function storeItem<Item extends FileItem>(
  context: AccountContext,
  source: ItemSource<Item>,
): Promise<Item> {
  const { extension, title, collectionId = null } = source;
  const fileKey = createId();
  const path = getAccountFilePath(context, fileKey, extension);

  return runJournaledImport(context, { fileKey, extension }, async () => {
    const sizeBytes = await copySource(context, source, path);
    const uri = context.adapters.files.getUri(path);
    const item = await source.describe(uri, {
      id: createId(),
      title,
      collectionId,
      fileKey,
      sizeBytes,
      uploadState: 'local',
      createdAt: Date.now(),
      deletedAt: null,
      pageIndex: null,
      openedAt: null,
    });
    // The shelf draws its own artwork for an item without a preview image.
    const previewUri = await source.renderPreview?.(uri).catch(() => undefined);
    if (previewUri) await storePreview(context, previewUri, fileKey);

    assertNotAborted(source.signal);
    await context.database.runTransaction(async (transaction) => {
      await insertFileItem(transaction, item);
      if (item.type === 'handout') await enqueueItemUpload(transaction, context, item);
    });
    return item;
  });
}
