import { clamp } from 'react-native-reanimated';

import { isStroke, PAGE_WIDTH_UNITS, type Annotation } from '@/database/schema/annotations';
import {
  getPageHeightUnits,
  type Point,
  type Rect,
  type Size,
} from '@/screens/reader/viewport/geometry';

import { getSampleBounds } from './strokeGeometry';
import { getStrokeBounds, getStrokePadding } from './strokeHitTest';

/** In page units: the blank paper around ink that lies beside the page. */
const PAPER_PADDING = 250;
/** In page units: more than any viewport has beside a page, and it bounds corrupt coordinates. */
const MAX_OVERFLOW = 3 * PAGE_WIDTH_UNITS;

/** Returns the smallest rectangle, in page units, around the page and every stroke's samples. */
export function getInkBounds(annotations: Annotation[], page: Size): Rect {
  const pageEnd = { x: PAGE_WIDTH_UNITS, y: getPageHeightUnits(page) };
  const clampPoint = ({ x, y }: Point) => ({
    x: clamp(x, -MAX_OVERFLOW, pageEnd.x + MAX_OVERFLOW),
    y: clamp(y, -MAX_OVERFLOW, pageEnd.y + MAX_OVERFLOW),
  });
  const corners = annotations.flatMap(({ content }) => {
    if (!isStroke(content)) return [];
    const { x, y, width, height } = getStrokeBounds(content);
    const padding = getStrokePadding(content);
    return [
      { x: x + padding, y: y + padding },
      { x: x + width - padding, y: y + height - padding },
    ].map(clampPoint);
  });
  return getSampleBounds([{ x: 0, y: 0 }, pageEnd, ...corners], 0);
}

/** Returns the page, in page units, extended on each side where `inkBounds` exceeds it. */
export function getPaperBounds(page: Size & { inkBounds?: Rect }): Rect {
  const { inkBounds = getInkBounds([], page) } = page;
  const getPadding = (overflow: number) => (overflow >= 1 ? PAPER_PADDING : 0);
  const right = inkBounds.x + inkBounds.width;
  const bottom = inkBounds.y + inkBounds.height;
  const x = inkBounds.x - getPadding(-inkBounds.x);
  const y = inkBounds.y - getPadding(-inkBounds.y);
  return {
    x,
    y,
    width: right + getPadding(right - PAGE_WIDTH_UNITS) - x,
    height: bottom + getPadding(bottom - getPageHeightUnits(page)) - y,
  };
}
