import { getRequestHeaders, unwrap } from '@deskleaf/api-client';

import type { FileDownloadOptions } from '@/platform/fileStore';
import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { UserError } from '@/utils/common/userError';

import { fetchServerStorage } from './storageUsage';

function getArchivePath({ directoryPath }: AccountContext): string {
  return `${directoryPath}/Deskleaf data.zip`;
}

/** Called at the next start, because the app that receives the archive can read it much later. */
export function removeDataExport(context: AccountContext): Promise<void> {
  return context.adapters.files.remove(getArchivePath(context));
}

export async function downloadDataExport(
  context: AccountContext,
  { signal, onProgress }: Omit<FileDownloadOptions, 'headers'>,
): Promise<void> {
  const { serverUrl, token } = context.session;
  await unwrap(context.api.GET('/account/export/availability'));
  await removeDataExport(context);
  await assertSpaceAvailable(context, (await fetchServerStorage(context)).usedBytes);
  try {
    await context.adapters.files.download(`${serverUrl}/account/export`, getArchivePath(context), {
      headers: getRequestHeaders(token),
      signal: AbortSignal.any([signal, context.signal]),
      onProgress,
    });
  } catch (cause) {
    await removeDataExport(context);
    throw new UserError('The download did not finish. Try again in a few minutes.', { cause });
  }
}

export function shareDataExport(context: AccountContext): Promise<void> {
  const { files, shareFile } = context.adapters;
  const uri = files.getUri(getArchivePath(context));
  return shareFile({ uri, mimeType: 'application/zip', title: 'My Deskleaf data' });
}
