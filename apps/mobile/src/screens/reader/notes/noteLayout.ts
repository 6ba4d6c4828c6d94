import { clamp } from 'react-native-reanimated';

import { PAGE_WIDTH_UNITS } from '../../../database/schema/annotations';
import { getPageHeightUnits, type Point, type Size } from '../viewport/geometry';

/** In page units, so a note covers the same part of the page on every device. */
export const NOTE_METRICS = {
  fontSize: 270,
  lineHeight: 360,
  padding: 140,
  minWidth: 2400,
  maxWidth: 4400,
};
export const NOTE_COLOR = '#FEF3B8';
const MAX_LINE_COUNT = 10;

/** Returns the nearest position at which a note still fits on the page. */
export function clampNotePosition({ x, y }: Point, page: Size): Point {
  const minHeight = 2 * (NOTE_METRICS.lineHeight + NOTE_METRICS.padding);
  return {
    x: Math.round(clamp(x, 0, PAGE_WIDTH_UNITS - NOTE_METRICS.minWidth)),
    y: Math.round(clamp(y, 0, Math.max(0, getPageHeightUnits(page) - minHeight))),
  };
}

export function getNoteLimits({ x, y }: Point, page: Size) {
  const textHeight = getPageHeightUnits(page) - y - 2 * NOTE_METRICS.padding;
  return {
    maxWidth: Math.min(NOTE_METRICS.maxWidth, PAGE_WIDTH_UNITS - x),
    lineCount: clamp(Math.floor(textHeight / NOTE_METRICS.lineHeight), 1, MAX_LINE_COUNT),
  };
}
