import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paper } from '../../../database/schema/library';
import type { Size } from '../viewport/geometry';

// Ink colours are chosen for white paper, so pages do not follow the theme.
export const PAGE_COLOR = '#FFFFFF';
export const PAPER_LINE_COLOR = '#C9DAEE';
const MARGIN_LINE_COLOR = '#F2B8B5';

/** Stored handwriting sits on these lines, so the counts must never change. */
const SPACES_PER_WIDTH = { ruled: 20, squared: 30 };
const MARGIN_SPACE_COUNT = 2;
const THUMBNAIL_SPACES_PER_WIDTH = 6;

interface PaperBackgroundProps extends Size {
  paper: Paper;
  isThumbnail?: boolean;
}

function listOffsets(start: number, spacing: number, length: number): number[] {
  const lineCount = Math.ceil((length - start) / spacing - 0.01);
  return Array.from({ length: lineCount }, (_, index) => start + index * spacing);
}

/** The lines are views, because a bitmap of the page at 400% would take hundreds of megabytes. */
export const PaperBackground = memo(function PaperBackground({
  paper,
  width,
  height,
  isThumbnail = false,
}: PaperBackgroundProps) {
  const spacing = width / (isThumbnail ? THUMBNAIL_SPACES_PER_WIDTH : SPACES_PER_WIDTH[paper]);
  const margin = (width / SPACES_PER_WIDTH.ruled) * MARGIN_SPACE_COUNT;
  const isRuled = paper === 'ruled';
  return (
    <View style={{ width, height }}>
      {listOffsets(isRuled ? spacing * MARGIN_SPACE_COUNT : spacing, spacing, height).map(
        (top, index) => (
          <View key={index} style={[styles.row, { top }]} />
        ),
      )}
      {(isRuled ? [margin] : listOffsets(spacing, spacing, width)).map((left, index) => (
        <View key={index} style={[styles.column, isRuled && styles.margin, { left }]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: PAPER_LINE_COLOR },
  column: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: PAPER_LINE_COLOR },
  margin: { backgroundColor: MARGIN_LINE_COLOR },
});
