import { clamp } from 'es-toolkit';

import { PAGE_WIDTH_UNITS, type AnnotationContent } from '@/database/schema/annotations';
import { getStrokeBounds } from '@/screens/reader/ink/strokeHitTest';
import type { Rect, Size } from '@/screens/reader/viewport/geometry';

// Every length in this file is in page units.

/** The link lies above the clip's rectangle. */
export const CLIP_LINK_METRICS = { minWidth: 5000, height: 360, fontSize: 210 };

const MIN_REGION_LENGTH = 200;
/** The margin line of ruled paper. */
const LEFT = 1000;
const MAX_WIDTH = 8500;
const MAX_HEIGHT_RATIO = 0.7;
const TOP_GAP = CLIP_LINK_METRICS.height + 240;
/** Three ruled lines for the working. */
const MIN_SPACE_BELOW = 1500;
/** A note stores no height. */
const NOTE_HEIGHT = 1000;

/** Returns the part of `region` that is on the page, or `null` when it is too small to show anything. */
export function clampRegion(region: Rect, pageHeight: number): Rect | null {
  const x = Math.round(clamp(region.x, 0, PAGE_WIDTH_UNITS));
  const y = Math.round(clamp(region.y, 0, pageHeight));
  const width = Math.floor(Math.min(region.x + region.width, PAGE_WIDTH_UNITS) - x);
  const height = Math.floor(Math.min(region.y + region.height, pageHeight) - y);
  return Math.min(width, height) < MIN_REGION_LENGTH ? null : { x, y, width, height };
}

function getBottom(content: AnnotationContent): number {
  if (content.kind === 'note') return content.y + NOTE_HEIGHT;
  const { y, height } = 'points' in content ? getStrokeBounds(content) : content;
  return y + height;
}

export function getTopClipRect(region: Size, pageHeight: number): Rect {
  const scale = Math.min(
    1,
    MAX_WIDTH / region.width,
    (pageHeight * MAX_HEIGHT_RATIO) / region.height,
  );
  const [width, height] = [Math.ceil(region.width * scale), Math.ceil(region.height * scale)];
  return { x: LEFT, y: TOP_GAP, width, height };
}

/** Returns the clip's rectangle below `contents`, or `null` when the page has no room there. */
export function findClipRect(
  region: Size,
  pageHeight: number,
  contents: AnnotationContent[],
): Rect | null {
  const rect = getTopClipRect(region, pageHeight);
  if (contents.length === 0) return rect;
  const y = rect.y + Math.ceil(Math.max(0, ...contents.map(getBottom)));
  return y + rect.height + MIN_SPACE_BELOW <= pageHeight ? { ...rect, y } : null;
}
