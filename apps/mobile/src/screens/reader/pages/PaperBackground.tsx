import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paper } from '@/database/schema/library';
import type { Size } from '@/screens/reader/viewport/geometry';

import { getPaperLines } from './paperLines';

// Ink colours are chosen for white paper, so pages do not follow the theme.
export const PAGE_COLOR = '#FFFFFF';

interface PaperBackgroundProps extends Size {
  paper: Paper;
}

/** The lines are views, because a bitmap of the page at 400% would take hundreds of megabytes. */
export const PaperBackground = memo(function PaperBackground({
  paper,
  width,
  height,
}: PaperBackgroundProps) {
  const { rowOffsets, columnOffsets, rowColor, columnColor } = getPaperLines(paper, {
    width,
    height,
  });
  return (
    <View style={{ width, height }}>
      {rowOffsets.map((top, index) => (
        <View key={index} style={[styles.row, { top, backgroundColor: rowColor }]} />
      ))}
      {columnOffsets.map((left, index) => (
        <View key={index} style={[styles.column, { left, backgroundColor: columnColor }]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: 1 },
  column: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
