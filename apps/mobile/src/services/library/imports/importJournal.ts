import { isFileKeyInUse } from '@/database/library/fileItemRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getAccountFilePath, getPreviewImagePath } from '@/services/common/filePaths';

// Files and rows cannot be written atomically. An empty journal file named `<fileKey>.<extension>`
// exists from before the first byte is copied until the import ends, so a kill leaves a record.

function getJournalPath({ directoryPath }: AccountContext): string {
  return `${directoryPath}/importing`;
}

export async function removeItemFiles(
  context: AccountContext,
  fileKey: string,
  extension: string,
): Promise<void> {
  await context.adapters.files.remove(getAccountFilePath(context, fileKey, extension));
  await context.adapters.files.remove(getPreviewImagePath(context, fileKey));
}

async function closeJournalEntry(context: AccountContext, entryName: string): Promise<void> {
  const [fileKey = '', extension = ''] = entryName.split('.');
  const isImported = await isFileKeyInUse(context.database, fileKey);
  if (!isImported) await removeItemFiles(context, fileKey, extension);
  await context.adapters.files.remove(`${getJournalPath(context)}/${entryName}`);
}

/** Runs an import, and removes the files of `fileKey` unless it ends with a library item. */
export async function runJournaledImport<Result>(
  context: AccountContext,
  { fileKey, extension }: { fileKey: string; extension: string },
  operation: () => Promise<Result>,
): Promise<Result> {
  const entryName = `${fileKey}.${extension}`;
  await context.adapters.files.write(`${getJournalPath(context)}/${entryName}`, '');
  try {
    return await operation();
  } finally {
    await closeJournalEntry(context, entryName);
  }
}

/** Call it at start-up, before any import begins. */
export async function removeInterruptedImports(context: AccountContext): Promise<void> {
  for (const entryName of await context.adapters.files.listFileNames(getJournalPath(context))) {
    await closeJournalEntry(context, entryName);
  }
}
