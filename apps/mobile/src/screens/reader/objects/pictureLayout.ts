import { clamp } from 'es-toolkit';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import {
  getPageHeightUnits,
  type Point,
  type Rect,
  type Size,
} from '@/screens/reader/viewport/geometry';

const MAX_WIDTH_FRACTION = 0.6;
const MAX_HEIGHT_FRACTION = 0.5;

/** Returns a new picture's rectangle in page units: inside the page, and as near `center` as fits. */
export function getPictureRect(image: Size, page: Size, center?: Point): Rect {
  const pageHeight = getPageHeightUnits(page);
  const scale = Math.min(
    (PAGE_WIDTH_UNITS * MAX_WIDTH_FRACTION) / image.width,
    (pageHeight * MAX_HEIGHT_FRACTION) / image.height,
  );
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const { x, y } = center ?? { x: PAGE_WIDTH_UNITS / 2, y: pageHeight / 2 };
  return {
    x: Math.round(clamp(x - width / 2, 0, PAGE_WIDTH_UNITS - width)),
    y: Math.round(clamp(y - height / 2, 0, pageHeight - height)),
    width,
    height,
  };
}
