import type { AccountContext } from '../accountContext';
import { downloadFile } from '../downloadFile';
import { getAccountFilePath } from '../filePaths';

export function getHandoutPath(
  context: Pick<AccountContext, 'directoryPath'>,
  fileKey: string,
): string {
  return getAccountFilePath(context, fileKey, 'pdf');
}

/** Returns the URI of a handout's PDF file, downloading the file when it is not on the device. */
export async function ensureHandoutFile(context: AccountContext, fileKey: string): Promise<string> {
  const path = getHandoutPath(context, fileKey);
  await downloadFile(context, { fileKey, path });
  return context.adapters.files.getUri(path);
}
