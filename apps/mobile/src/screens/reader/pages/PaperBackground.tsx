import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paper } from '@/database/schema/library';
import type { Size } from '@/screens/reader/viewport/geometry';

import { getPaperLines, MARGIN_LINE_COLOR, PAPER_LINE_COLOR } from './paperLines';

// Ink colours are chosen for white paper, so pages do not follow the theme.
export const PAGE_COLOR = '#FFFFFF';

interface PaperBackgroundProps extends Size {
  paper: Paper;
  isThumbnail?: boolean;
}

/** The lines are views, because a bitmap of the page at 400% would take hundreds of megabytes. */
export const PaperBackground = memo(function PaperBackground({
  paper,
  width,
  height,
  isThumbnail = false,
}: PaperBackgroundProps) {
  const { rowOffsets, columnOffsets } = getPaperLines(paper, { width, height }, isThumbnail);
  const isRuled = paper === 'ruled';
  return (
    <View style={{ width, height }}>
      {rowOffsets.map((top, index) => (
        <View key={index} style={[styles.row, { top }]} />
      ))}
      {columnOffsets.map((left, index) => (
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
