export type FitMode = 'fitWidth' | 'wholePage' | 'twoPages';

/** How an item is shown. A mode is chosen per orientation of the window. */
export interface PageView {
  itemId: string;
  scale: number;
  landscapeMode: FitMode;
  portraitMode: FitMode;
}

const MAX_PAGE_VIEW_COUNT = 200;
const DEFAULT_PAGE_VIEW = {
  scale: 1,
  landscapeMode: 'fitWidth',
  portraitMode: 'wholePage',
} as const;

export function findPageView(pageViews: PageView[], itemId: string): PageView {
  return pageViews.find((view) => view.itemId === itemId) ?? { itemId, ...DEFAULT_PAGE_VIEW };
}

/** Returns `pageViews` with `pageView` first, and without the least recently changed ones. */
export function upsertPageView(pageViews: PageView[], pageView: PageView): PageView[] {
  const otherViews = pageViews.filter(({ itemId }) => itemId !== pageView.itemId);
  return [pageView, ...otherViews].slice(0, MAX_PAGE_VIEW_COUNT);
}
