import type { Schemas } from '@deskleaf/api-client';

import { getBookFilePath } from '@/services/common/filePaths';

/** An extra together with the book whose directory holds its files. */
export type BookExtra = Schemas['Extra'] & { bookId: string };

export interface ExtraFile {
  fileKey: string;
  path: string;
  sizeBytes: number;
  isGamePackage?: boolean;
}

export function getMediaFile(bookId: string, media: Schemas['ExtraMedia']): ExtraFile {
  const { key, extension, sizeBytes } = media;
  return { fileKey: key, path: getBookFilePath(bookId, key, extension), sizeBytes };
}

export function listExtraFiles(extra: BookExtra): ExtraFile[] {
  const { bookId, gamePackageKey: fileKey, sizeBytes } = extra;
  if (!fileKey) return extra.media.map((media) => getMediaFile(bookId, media));
  const path = getBookFilePath(bookId, fileKey, 'zip');
  return [{ fileKey, path, sizeBytes, isGamePackage: true }];
}

/** Returns the recording, the video or the game package. */
export function getMainFile(extra: BookExtra): ExtraFile {
  const [file] = listExtraFiles(extra);
  if (!file) throw new Error(`Extra ${extra.id} has no files`);
  return file;
}
