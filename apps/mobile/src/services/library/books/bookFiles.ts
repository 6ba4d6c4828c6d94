import { LIMITS } from '@deskleaf/api-client';

import type { BookContent } from '@/database/library/bookRepository';
import { getBookFilePath } from '@/services/common/filePaths';

import { URGENT_RANK } from './downloadQueue';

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

// The API gives one size per page, so `sizeFraction` estimates each image's part of it for progress.
const RESOLUTIONS = {
  screen: { keyName: 'imageKey', sizeFraction: 0.25, tier: 2 },
  thumbnail: { keyName: 'thumbnailKey', sizeFraction: 0.03, tier: 3 },
  zoom: { keyName: 'zoomImageKey', sizeFraction: 0.72, tier: 4 },
} as const;

const RANKS_PER_TIER = 2 * LIMITS.bookMaxPages;

const PAGE_DISTANCE_BEFORE_TEXT = 3;

export const ON_SCREEN_RANK = RANKS_PER_TIER;
/** A book's text is as large as several page images, so the nearest of those go first. */
export const TEXT_RANK = RESOLUTIONS.screen.tier * RANKS_PER_TIER + PAGE_DISTANCE_BEFORE_TEXT;

export function listPageFiles(bookId: string, { pages }: BookContent): PageFile[] {
  return (['screen', 'thumbnail', 'zoom'] as const).flatMap((resolution) => {
    const { keyName, sizeFraction } = RESOLUTIONS[resolution];
    return pages.map((page) => ({
      bookId,
      fileKey: page[keyName],
      path: getBookFilePath(bookId, page[keyName]),
      resolution,
      pageIndex: page.index,
      estimatedBytes: page.sizeBytes * sizeFraction,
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
  if (distance === 0 && file.resolution === 'screen') return URGENT_RANK;
  if (isOnScreen) return ON_SCREEN_RANK + distance;
  return RESOLUTIONS[file.resolution].tier * RANKS_PER_TIER + distance;
}

export function sumEstimatedBytes(files: PageFile[]): number {
  return files.reduce((sum, file) => sum + file.estimatedBytes, 0);
}
