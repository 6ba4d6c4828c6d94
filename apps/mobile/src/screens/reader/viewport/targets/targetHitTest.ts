'worklet';

// A worklet captures the functions that it calls when it is defined, so callees come first.

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { Point, Rect } from '@/screens/reader/viewport/geometry';
import type { PointerTarget } from '@/screens/reader/viewport/pointerTracker';
import { MIN_TOUCH_SIZE } from '@/theme';

export interface TargetArea extends PointerTarget {
  pageIndex: number;
  /** In page units, or for `markers` in points from the origin of the page's marker column. */
  rect: Rect;
  space: 'page' | 'markers';
}

/** Where a page is in the viewport. */
export interface PagePlacement {
  pageIndex: number;
  pageRect: Rect;
  markerOrigin: Point;
}

function getViewportRect({ rect, space }: TargetArea, placement: PagePlacement): Rect {
  const origin = space === 'page' ? placement.pageRect : placement.markerOrigin;
  const scale = space === 'page' ? placement.pageRect.width / PAGE_WIDTH_UNITS : 1;
  return {
    x: origin.x + rect.x * scale,
    y: origin.y + rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Returns `null` when `point` is outside `rect` enlarged to `MIN_TOUCH_SIZE`. */
function getHitDistance({ x, y, width, height }: Rect, point: Point): number | null {
  const offsetX = Math.abs(point.x - x - width / 2);
  const offsetY = Math.abs(point.y - y - height / 2);
  if (offsetX > Math.max(width, MIN_TOUCH_SIZE) / 2) return null;
  if (offsetY > Math.max(height, MIN_TOUCH_SIZE) / 2) return null;
  return Math.hypot(Math.max(0, offsetX - width / 2), Math.max(0, offsetY - height / 2));
}

/** Returns the target nearest to `point`. Of those that contain it, the smallest wins. */
export function findTarget(areas: TargetArea[], placements: PagePlacement[], point: Point) {
  const hits = areas.flatMap((area) => {
    const placement = placements.find(({ pageIndex }) => pageIndex === area.pageIndex);
    if (!placement) return [];
    const rect = getViewportRect(area, placement);
    const distance = getHitDistance(rect, point);
    return distance === null ? [] : [{ area, distance, size: rect.width * rect.height }];
  });
  hits.sort((first, second) => first.distance - second.distance || first.size - second.size);
  return hits[0]?.area;
}
