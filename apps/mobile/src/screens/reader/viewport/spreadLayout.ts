import { sumBy } from 'es-toolkit';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import type { PageInfo } from '@/hooks/reader/usePageInfo';
import { getSampleBounds } from '@/screens/reader/ink/strokeGeometry';
import type { FitMode } from '@/services/reader/toolSettings/pageViews';

import { fitPage, type PageLayout, type Rect, type Size } from './geometry';

interface SourcePage {
  info: PageInfo;
  inkBounds: Rect;
}

interface SpreadOptions {
  spreadIndex: number;
  mode: FitMode;
  viewport: Size;
}

const getAspectRatio = ({ info: { size } }: SourcePage) => size.width / size.height;

/** Puts `pages` side by side at one height, and fits them into the viewport as if they were one. */
export function layOutSpread(
  pages: SourcePage[],
  { spreadIndex, mode, viewport }: SpreadOptions,
): { info: PageInfo; page: PageLayout }[] {
  if (pages.length === 0) return [];
  const aspectRatio = sumBy(pages, getAspectRatio);
  // `start` and `share` are fractions of the spread's width.
  const columns = pages.map((page, index) => ({
    ...page,
    start: sumBy(pages.slice(0, index), getAspectRatio) / aspectRatio,
    share: getAspectRatio(page) / aspectRatio,
  }));
  const inkCorners = columns.flatMap(({ inkBounds: { x, y, width, height }, start, share }) => [
    { x: start * PAGE_WIDTH_UNITS + x * share, y: y * share },
    { x: start * PAGE_WIDTH_UNITS + (x + width) * share, y: (y + height) * share },
  ]);
  const spreadInkBounds = getSampleBounds(inkCorners, 0);
  // For one page this is its own size, so the fitted size has no rounding error.
  const sourceHeight = pages[0]?.info.size.height ?? 1;
  const sourceWidth = sumBy(
    pages,
    ({ info }) => info.size.width * (sourceHeight / info.size.height),
  );
  const size = fitPage(
    { width: sourceWidth, height: sourceHeight },
    viewport,
    spreadInkBounds,
    mode,
  );
  const spread = { spreadIndex, inkBounds: spreadInkBounds, ...size };
  return columns.map(({ info, inkBounds, start, share }) => ({
    info,
    page: {
      pageIndex: info.pageIndex,
      inkBounds,
      width: size.width * share,
      height: size.height,
      spread,
      offsetX: size.width * start,
    },
  }));
}
