import type { FileItem } from '@/database/library/fileItemRepository';
import type { LibraryItem } from '@/database/library/libraryRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { downloadFile } from '@/services/common/downloadFile';
import { getAccountFilePath } from '@/services/common/filePaths';
import type { AudioTrack } from '@/services/media/playbackStore';

export function getHandoutPath(
  context: Pick<AccountContext, 'directoryPath'>,
  fileKey: string,
): string {
  return getAccountFilePath(context, fileKey, 'pdf');
}

export function getItemFilePath(
  context: Pick<AccountContext, 'directoryPath'>,
  item: FileItem,
): string {
  return item.type === 'handout'
    ? getHandoutPath(context, item.fileKey)
    : getAccountFilePath(context, item.fileKey, item.extension);
}

export function getAudioTrack(
  context: Pick<AccountContext, 'directoryPath'>,
  item: LibraryItem<'media'>,
): AudioTrack {
  const { id, title, durationSec, fileKey } = item;
  return { id, title, durationSec, file: { path: getItemFilePath(context, item), fileKey } };
}

/** Returns the URI of a handout's PDF file, downloading the file when it is not on the device. */
export async function ensureHandoutFile(context: AccountContext, fileKey: string): Promise<string> {
  const path = getHandoutPath(context, fileKey);
  await downloadFile(context, { fileKey, path });
  return context.adapters.files.getUri(path);
}
