import type { LibraryItem } from '@/database/library/libraryRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getPreviewImagePath } from '@/services/common/filePaths';

import { storePreview } from './imports/storeItem';
import { ensureHandoutFile, getHandoutPath } from './itemFiles';

export const COVER_LONG_SIDE_PIXELS = 640;
// A larger handout is downloaded only when it is opened.
const COVER_DOWNLOAD_MAX_BYTES = 2 * 1024 ** 2;

/** Renders the cover of a handout from another device. Resolves to whether there is one now. */
export async function ensureHandoutCover(
  context: AccountContext,
  { fileKey, sizeBytes }: Pick<LibraryItem<'handout'>, 'fileKey' | 'sizeBytes'>,
): Promise<boolean> {
  const { files, pdfInspector } = context.adapters;
  if ((await files.getSize(getPreviewImagePath(context, fileKey))) !== null) return true;
  const isDownloaded = (await files.getSize(getHandoutPath(context, fileKey))) !== null;
  if (!isDownloaded && sizeBytes > COVER_DOWNLOAD_MAX_BYTES) return false;
  const uri = await ensureHandoutFile(context, fileKey);
  await storePreview(
    context,
    await pdfInspector.renderPage(uri, 0, COVER_LONG_SIDE_PIXELS),
    fileKey,
  );
  return true;
}
