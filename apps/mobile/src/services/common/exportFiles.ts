import type { AccountContext } from './accountContext';

// A character takes up to 4 of the 255 bytes that a file name can have.
const FILE_NAME_MAX_LENGTH = 60;

type ExportContext = Pick<AccountContext, 'adapters' | 'directoryPath' | 'signal'>;

function getExportDirectoryPath({ directoryPath }: ExportContext): string {
  return `${directoryPath}/pdf-export`;
}

function removeExportFiles(context: ExportContext): Promise<void> {
  return context.adapters.files.remove(getExportDirectoryPath(context));
}

function createFileName(title: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${[...words].slice(0, FILE_NAME_MAX_LENGTH).join('').trim() || 'Deskleaf'}.pdf`;
}

function getExportPath(context: ExportContext, title: string): string {
  return `${getExportDirectoryPath(context)}/${createFileName(title)}`;
}

export function removeExportFile(context: ExportContext, title: string): Promise<void> {
  return context.adapters.files.remove(getExportPath(context, title));
}

/** Replaces the previous export and returns the new file's URI. */
export async function writeExportFile(context: ExportContext, title: string, bytes: Uint8Array) {
  const path = getExportPath(context, title);
  await removeExportFiles(context);
  await context.adapters.files.write(path, bytes);
  if (context.signal.aborted) {
    await removeExportFiles(context);
    throw new Error(`The account was closed during the export to path "${path}"`);
  }
  return context.adapters.files.getUri(path);
}

/** The receiving app may read an export late, so it stays until sign-out or the next start. */
export function startExportCleanup(context: ExportContext): void {
  const cleanUp = () => {
    removeExportFiles(context).catch((error: unknown) =>
      console.error('Removing the exported files failed', error),
    );
  };
  cleanUp();
  context.signal.addEventListener('abort', cleanUp);
}
