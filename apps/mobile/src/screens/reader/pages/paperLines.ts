import type { Paper } from '@/database/schema/library';
import type { Size } from '@/screens/reader/viewport/geometry';

/** Squared paper has three times as many lines, so they are lighter. */
const ROW_COLORS = { ruled: '#C9DAEE', squared: '#E4ECF5' };
const MARGIN_LINE_COLOR = '#F2B8B5';

/** Stored handwriting sits on these lines, so the counts must never change. */
export const SPACES_PER_WIDTH = { ruled: 20, squared: 30 };
const MARGIN_SPACE_COUNT = 2;

function listOffsets(start: number, spacing: number, length: number): number[] {
  const lineCount = Math.ceil((length - start) / spacing - 0.01);
  return Array.from({ length: lineCount }, (_, index) => start + index * spacing);
}

/** Returns the lines' distances from the top and left edges. Ruled paper's column is its margin. */
export function getPaperLines(paper: Paper, { width, height }: Size) {
  const spacing = width / SPACES_PER_WIDTH[paper];
  const margin = (width / SPACES_PER_WIDTH.ruled) * MARGIN_SPACE_COUNT;
  const isRuled = paper === 'ruled';
  return {
    rowOffsets: listOffsets(isRuled ? spacing * MARGIN_SPACE_COUNT : spacing, spacing, height),
    columnOffsets: isRuled ? [margin] : listOffsets(spacing, spacing, width),
    rowColor: ROW_COLORS[paper],
    columnColor: isRuled ? MARGIN_LINE_COLOR : ROW_COLORS[paper],
  };
}
