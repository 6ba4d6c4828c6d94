import { getRequestHeaders, unwrap } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import type { FileDownloadOptions } from '@/platform/fileStore';
import type { AccountContext } from '@/services/common/accountContext';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { UserError } from '@/utils/common/userError';

import { fetchServerStorage } from './storageUsage';

function getArchiveDirectoryPath({ directoryPath }: AccountContext): string {
  return `${directoryPath}/data-export`;
}

function getArchivePath(context: AccountContext): string {
  const fileName = getIntl().formatMessage({
    id: 'account.export.fileName',
    defaultMessage: 'Deskleaf data',
  });
  return `${getArchiveDirectoryPath(context)}/${fileName}.zip`;
}

/** Called at the next start, because the app that receives the archive can read it much later. */
export async function removeDataExport(context: AccountContext): Promise<void> {
  await context.adapters.files.remove(getArchiveDirectoryPath(context));
  // Version 1.0.0 stored the archive here.
  // eslint-disable-next-line deskleaf/no-bare-text -- a stored path
  await context.adapters.files.remove(`${context.directoryPath}/Deskleaf data.zip`);
}

/** Returns the archive's path, whose file name is in the current language. */
export async function downloadDataExport(
  context: AccountContext,
  { signal, onProgress }: Omit<FileDownloadOptions, 'headers'>,
): Promise<string> {
  const path = getArchivePath(context);
  const { serverUrl, token } = context.session;
  await unwrap(context.api.GET('/account/export/availability'));
  await removeDataExport(context);
  await assertSpaceAvailable(context, (await fetchServerStorage(context)).usedBytes);
  try {
    await context.adapters.files.download(`${serverUrl}/account/export`, path, {
      headers: getRequestHeaders(token),
      signal: AbortSignal.any([signal, context.signal]),
      onProgress,
    });
  } catch (cause) {
    await removeDataExport(context);
    throw new UserError(
      getIntl().formatMessage({
        id: 'account.export.downloadFailed',
        defaultMessage: 'The download did not finish. Try again in a few minutes.',
      }),
      { cause },
    );
  }
  return path;
}

export function shareDataExport(context: AccountContext, path: string): Promise<void> {
  const { files, shareFile } = context.adapters;
  const uri = files.getUri(path);
  return shareFile({
    uri,
    mimeType: 'application/zip',
    title: getIntl().formatMessage({
      id: 'account.export.shareTitle',
      defaultMessage: 'My Deskleaf data',
    }),
  });
}
