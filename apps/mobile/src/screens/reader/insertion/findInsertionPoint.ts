import { range } from 'es-toolkit';

import { PAGE_WIDTH_UNITS, type AnnotationContent } from '@/database/schema/annotations';
import { getContentBounds } from '@/screens/reader/selection/contentGeometry';
import { GRID_SPACING } from '@/screens/reader/shapes/createShapeSamples';
import { PRESET_HALF_HEIGHT } from '@/screens/reader/shapes/presetShapes';
import type { Point } from '@/screens/reader/viewport/geometry';

const CLEARANCE = Math.round(PRESET_HALF_HEIGHT + GRID_SPACING);

/**
 * Returns the grid point on the page's centre line that is nearest to `targetY`. It prefers a row
 * without `contents`, because the Select list groups strokes whose vertical extents overlap.
 */
export function findInsertionPoint(
  contents: AnnotationContent[],
  pageHeight: number,
  targetY: number,
): Point {
  const bounds = contents.map(getContentBounds);
  const rowOffsets = range(Math.ceil(pageHeight / GRID_SPACING))
    .map((rowIndex) => rowIndex * GRID_SPACING)
    .filter((offset) => Math.round(Math.min(offset, pageHeight - offset)) >= CLEARANCE)
    .sort((first, second) => Math.abs(first - targetY) - Math.abs(second - targetY));
  const freeOffset = rowOffsets.find((offset) =>
    bounds.every(({ y, height }) => y > offset + CLEARANCE || y + height < offset - CLEARANCE),
  );
  return { x: PAGE_WIDTH_UNITS / 2, y: freeOffset ?? rowOffsets[0] ?? pageHeight / 2 };
}
