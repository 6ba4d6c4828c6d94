import { LIMITS } from '@deskleaf/api-client';

import type { BookContent } from '../../database/bookRepository';
import { getBookFilePath } from '../filePaths';

/** A publisher's file that is cached on the device. */
export interface PublisherFile {
  /** `null` for a cover, which is not part of the book's download. */
  bookId: string | null;
  fileKey: string;
  path: string;
}

export interface PageFile extends PublisherFile {
  resolution: keyof typeof RESOLUTIONS;
  pageIndex: number;
  estimatedBytes: number;
}

export interface CurrentPage {
  bookId: string;
  pageIndex: number;
}

// The API gives one size per page, so `sizeShare` estimates each image's part of it for progress.
const RESOLUTIONS = {
  screen: { keyName: 'imageKey', sizeShare: 0.25, tier: 2 },
  thumbnail: { keyName: 'thumbnailKey', sizeShare: 0.03, tier: 3 },
  zoom: { keyName: 'zoomImageKey', sizeShare: 0.72, tier: 4 },
} as const;

const RANKS_PER_TIER = 2 * LIMITS.bookMaxPages;

/** The rank of a cover and of a book's page list. */
export const FIRST_RANK = 0;
export const ON_SCREEN_RANK = RANKS_PER_TIER;

export function listPageFiles(bookId: string, { pages }: BookContent): PageFile[] {
  return (['screen', 'thumbnail', 'zoom'] as const).flatMap((resolution) => {
    const { keyName, sizeShare } = RESOLUTIONS[resolution];
    return pages.map((page) => ({
      bookId,
      fileKey: page[keyName],
      path: getBookFilePath(bookId, page[keyName]),
      resolution,
      pageIndex: page.index,
      estimatedBytes: page.sizeBytes * sizeShare,
    }));
  });
}

/**
 * Orders page images: the current page, the images that are on screen, then screen resolution,
 * thumbnails and zoom resolution. Within each tier the open book comes first, nearest page first.
 */
export function getPageFileRank(
  file: PageFile,
  currentPage: CurrentPage | null,
  isOnScreen: boolean,
): number {
  const distance =
    file.bookId === currentPage?.bookId
      ? Math.abs(file.pageIndex - currentPage.pageIndex)
      : LIMITS.bookMaxPages + file.pageIndex;
  if (distance === 0 && file.resolution === 'screen') return FIRST_RANK + 1;
  if (isOnScreen) return ON_SCREEN_RANK + distance;
  return RESOLUTIONS[file.resolution].tier * RANKS_PER_TIER + distance;
}

export function sumEstimatedBytes(files: PageFile[]): number {
  return files.reduce((sum, file) => sum + file.estimatedBytes, 0);
}
