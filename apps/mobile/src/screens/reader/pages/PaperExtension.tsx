import { StyleSheet, View } from 'react-native';

import { PAGE_WIDTH_UNITS } from '../../../database/schema/annotations';
import { getPaperBounds } from '../ink/inkBounds';
import type { PageLayout } from '../viewport/geometry';
import { PAGE_COLOR } from './PaperBackground';

/** Extends the paper under ink beside the page, which a dark theme's background would hide. */
export function PaperExtension({ page }: { page: PageLayout }) {
  const { x, y, width, height } = getPaperBounds(page);
  const pointsPerUnit = page.width / PAGE_WIDTH_UNITS;
  const frame = {
    left: x * pointsPerUnit,
    top: y * pointsPerUnit,
    width: width * pointsPerUnit,
    height: height * pointsPerUnit,
  };
  return <View style={[styles.paper, frame]} />;
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', backgroundColor: PAGE_COLOR },
});
