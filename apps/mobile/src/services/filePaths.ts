import type { AccountContext } from './accountContext';

/** Publishers' files are cached once per device; only a licence reveals their keys. */
export function getBookDirectoryPath(bookId: string): string {
  return `publisher/${bookId}`;
}

export function getBookFilePath(bookId: string, fileKey: string, extension = 'webp'): string {
  return `${getBookDirectoryPath(bookId)}/${fileKey}.${extension}`;
}

/** An imported, recorded or received file. Files are immutable, so the key identifies the content. */
export function getAccountFilePath(
  { directoryPath }: Pick<AccountContext, 'directoryPath'>,
  fileKey: string,
  extension: string,
): string {
  return `${directoryPath}/files/${fileKey}.${extension}`;
}
