import { clamp } from 'es-toolkit';

import type { PageSize } from '@/database/schema/library';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { A4_SIZE } from '@/utils/reader/paperSize';

import { THUMBNAIL_FRAME_SIZE } from './ThumbnailFrame';

const MIN_CELL_WIDTH = 100;
const MAX_CELL_WIDTH = 170;
/** A cell's width relative to the list's height, at which about two rows are in view. */
const CELL_WIDTH_RATIO = 0.28;

export interface PageGridLayout {
  columnCount: number;
  cellSize: PageSize;
  /** The bounds of a cell's page, above its caption. */
  pageBounds: PageSize;
}

export function createPageGridLayout({ width, height }: PageSize): PageGridLayout {
  const preferredWidth = clamp(height * CELL_WIDTH_RATIO, MIN_CELL_WIDTH, MAX_CELL_WIDTH);
  const columnCount = Math.max(
    1,
    Math.min(Math.ceil(width / preferredWidth), Math.floor(width / MIN_CELL_WIDTH)),
  );
  const cellWidth = width / columnCount;
  const pageWidth = Math.floor(cellWidth) - THUMBNAIL_FRAME_SIZE - spacing.sm;
  const pageHeight = Math.round((pageWidth * A4_SIZE.height) / A4_SIZE.width);
  return {
    columnCount,
    cellSize: { width: cellWidth, height: pageHeight + THUMBNAIL_FRAME_SIZE + MIN_TOUCH_SIZE },
    pageBounds: { width: pageWidth, height: pageHeight },
  };
}

/** Returns the index of the cell at a point of the list's content. It can exceed the page count. */
export function getCellIndex({ columnCount, cellSize }: PageGridLayout, x: number, y: number) {
  const columnIndex = clamp(Math.floor(x / cellSize.width), 0, columnCount - 1);
  return Math.max(0, Math.floor(y / cellSize.height)) * columnCount + columnIndex;
}
