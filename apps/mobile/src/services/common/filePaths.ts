import { v5 } from 'uuid';

import type { QueuedFile } from '@/database/schema/sendQueue';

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

/** Covers are outside the book's directory, so they stay when its download is removed. */
export function getBookCoverPath(coverKey: string): string {
  return `publisher/covers/${coverKey}.webp`;
}

/** A handout's first page or a video's first frame. */
export function getPreviewImagePath(
  context: Pick<AccountContext, 'directoryPath'>,
  fileKey: string,
): string {
  return getAccountFilePath(context, fileKey, 'preview.jpg');
}

/**
 * Names the user's own upload of a file that a restore has lost. The original key stays free
 * for the sender, who may upload the file again.
 */
export function getBackupKey({ session }: AccountContext, fileKey: string): string {
  return v5(fileKey, session.profile.authUserId);
}

export function getImageDirectoryPath({
  directoryPath,
}: Pick<AccountContext, 'directoryPath'>): string {
  return `${directoryPath}/images`;
}

/** The JPEG file of a picture or a clip. */
export function getImageFile(
  context: Pick<AccountContext, 'directoryPath'>,
  key: string,
): QueuedFile {
  return { key, kind: 'image', path: `${getImageDirectoryPath(context)}/${key}.jpg` };
}
