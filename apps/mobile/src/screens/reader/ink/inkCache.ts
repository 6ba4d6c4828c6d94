import type { SkPicture } from '@shopify/react-native-skia';

import { isStroke, PAGE_WIDTH_UNITS, type Stroke } from '@/database/schema/annotations';
import type { PageAnnotations } from '@/screens/reader/editing/annotationEditor';
import {
  convertToPageUnits,
  getPageRect,
  MIN_SCALE,
  type PageLayout,
  type Size,
  type Zoom,
} from '@/screens/reader/viewport/geometry';

import { getPaperBounds } from './inkBounds';
import { createPageInk, type InkRegion, type PageInk } from './pageInk';

export interface InkView {
  pages: PageLayout[];
  viewport: Size;
  zoom: Zoom;
  pixelRatio: number;
}

function getOverviewRegion(page: PageLayout, { pixelRatio }: InkView): InkRegion {
  return {
    area: getPaperBounds(page),
    pixelsPerUnit: (page.width * pixelRatio) / PAGE_WIDTH_UNITS,
  };
}

function getDetailRegion(page: PageLayout, { viewport, zoom, pixelRatio }: InkView) {
  if (zoom.pageIndex !== page.pageIndex || zoom.scale === MIN_SCALE) return null;
  const rect = getPageRect(page, viewport, zoom, page.pageIndex);
  const start = convertToPageUnits({ x: 0, y: 0 }, rect);
  const end = convertToPageUnits({ x: viewport.width, y: viewport.height }, rect);
  return {
    area: { ...start, width: end.x - start.x, height: end.y - start.y },
    pixelsPerUnit: (rect.width * pixelRatio) / PAGE_WIDTH_UNITS,
  };
}

function listStrokes(page: PageAnnotations | undefined): Stroke[] {
  return [...(page?.base ?? []), ...(page?.own ?? [])]
    .map(({ content }) => content)
    .filter(isStroke);
}

/** Keeps a picture for each page of the view. `onPicture` takes ownership; `null` releases a page. */
export function createInkCache(onPicture: (pageIndex: number, picture: SkPicture | null) => void) {
  const entries = new Map<number, { ink: PageInk; annotations?: PageAnnotations }>();

  function retainPages(pages: PageLayout[]): void {
    for (const [pageIndex, { ink }] of entries) {
      if (pages.some((page) => page.pageIndex === pageIndex)) continue;
      ink.dispose();
      entries.delete(pageIndex);
      onPicture(pageIndex, null);
    }
  }

  function updatePage(page: PageLayout, view: InkView, annotations?: PageAnnotations): void {
    const { ink, annotations: drawn } = entries.get(page.pageIndex) ?? { ink: createPageInk() };
    entries.set(page.pageIndex, { ink, annotations });
    const isRedrawn = ink.setRegions(getOverviewRegion(page, view), getDetailRegion(page, view));
    if (annotations !== drawn) ink.setStrokes(listStrokes(annotations));
    if (isRedrawn || annotations !== drawn) onPicture(page.pageIndex, ink.recordPicture());
  }

  return {
    update(view: InkView, annotationsByPage: ReadonlyMap<number, PageAnnotations>): void {
      retainPages(view.pages);
      for (const page of view.pages) updatePage(page, view, annotationsByPage.get(page.pageIndex));
    },
    clear: () => retainPages([]),
  };
}
