import type { SkPicture } from '@shopify/react-native-skia';
import { difference, intersection } from 'es-toolkit';
import { shallow } from 'zustand/shallow';

import {
  isStroke,
  PAGE_WIDTH_UNITS,
  type Annotation,
  type Stroke,
} from '@/database/schema/annotations';
import type { PageAnnotations } from '@/screens/reader/editing/annotationEditor';
import type { SelectedAnnotations } from '@/screens/reader/selection/selection';
import {
  convertToPageUnits,
  getRestingRect,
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
  if (zoom.spreadIndex !== page.spread.spreadIndex || zoom.scale === MIN_SCALE) return null;
  const rect = getRestingRect(page, viewport, zoom);
  const start = convertToPageUnits({ x: 0, y: 0 }, rect);
  const end = convertToPageUnits({ x: viewport.width, y: viewport.height }, rect);
  return {
    area: { ...start, width: end.x - start.x, height: end.y - start.y },
    pixelsPerUnit: (rect.width * pixelRatio) / PAGE_WIDTH_UNITS,
  };
}

/** The annotations that each of a page's pictures shows. */
const LAYER_FILTERS = {
  stored: ({ base, own }, selected) => [...base, ...(selected ? difference(own, selected) : own)],
  selected: ({ own }, selected) => (selected ? intersection(own, selected) : []),
  base: ({ base }) => base,
} satisfies Record<string, (page: PageAnnotations, selected?: Annotation[]) => Annotation[]>;

export type InkLayer = keyof typeof LAYER_FILTERS;

interface InkSource {
  annotations?: PageAnnotations;
  selected?: Annotation[];
}

function listStrokes(layer: InkLayer, { annotations, selected }: InkSource): Stroke[] {
  if (!annotations) return [];
  return LAYER_FILTERS[layer](annotations, selected)
    .map(({ content }) => content)
    .filter(isStroke);
}

/** Keeps a picture of `layer` for each page with such strokes. `onPicture` takes ownership; `null` releases a page. */
export function createInkCache(
  layer: InkLayer,
  onPicture: (pageIndex: number, picture: SkPicture | null) => void,
) {
  const entries = new Map<number, { ink: PageInk; source?: InkSource }>();

  function retainPages(pages: PageLayout[]): void {
    for (const [pageIndex, { ink }] of entries) {
      if (pages.some((page) => page.pageIndex === pageIndex)) continue;
      ink.dispose();
      entries.delete(pageIndex);
      onPicture(pageIndex, null);
    }
  }

  function updatePage(page: PageLayout, view: InkView, source: InkSource): void {
    const { ink, source: drawn } = entries.get(page.pageIndex) ?? { ink: createPageInk() };
    entries.set(page.pageIndex, { ink, source });
    const isRedrawn = ink.setRegions(getOverviewRegion(page, view), getDetailRegion(page, view));
    const hasNewStrokes = !shallow(source, drawn) && ink.setStrokes(listStrokes(layer, source));
    if (isRedrawn || hasNewStrokes) onPicture(page.pageIndex, ink.recordPicture());
  }

  return {
    update(
      view: InkView,
      annotationsByPage: ReadonlyMap<number, PageAnnotations>,
      selection: SelectedAnnotations | null,
    ): void {
      retainPages(view.pages);
      for (const page of view.pages) {
        const selected =
          selection?.pageIndex === page.pageIndex ? selection.annotations : undefined;
        updatePage(page, view, { annotations: annotationsByPage.get(page.pageIndex), selected });
      }
    },
    clear: () => retainPages([]),
  };
}
