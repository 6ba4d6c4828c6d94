import { StyleSheet, View } from 'react-native';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { getPaperBounds } from '@/screens/reader/ink/inkBounds';
import type { PageLayout, Size } from '@/screens/reader/viewport/geometry';

import { PAGE_COLOR } from './PaperBackground';

/** Extends the paper under ink beside the page, which a dark theme's background would hide. */
export function PaperExtension({ page, viewport }: { page: PageLayout; viewport: Size }) {
  const { x, y, width, height } = getPaperBounds(page);
  const pointsPerUnit = page.width / PAGE_WIDTH_UNITS;
  const { spread, offsetX } = page;
  // Wider paper would show at the edge of the adjacent spread's viewport, or cover the facing page.
  const maxOverflow = (viewport.width - spread.width) / 2;
  const hasPageOnRight = offsetX === 0 && page.width < spread.width;
  const left = Math.max(x * pointsPerUnit, offsetX > 0 ? 0 : -maxOverflow);
  const right = Math.min(
    (x + width) * pointsPerUnit,
    page.width + (hasPageOnRight ? 0 : maxOverflow),
  );
  const frame = {
    left,
    top: y * pointsPerUnit,
    width: right - left,
    height: height * pointsPerUnit,
  };
  return <View style={[styles.paper, frame]} />;
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', backgroundColor: PAGE_COLOR },
});
