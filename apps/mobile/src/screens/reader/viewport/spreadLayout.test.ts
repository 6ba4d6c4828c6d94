import { createZoom, getPageRect } from './geometry';
import { layOutSpread } from './spreadLayout';
import { getAdjacentPageIndex } from './spreads';

const LANDSCAPE = { width: 1024, height: 624 };

function createPage(pageIndex, size = { width: 300, height: 400 }) {
  const inkBounds = { x: 0, y: 0, width: 10000, height: (10000 * size.height) / size.width };
  return { info: { pageIndex, size }, inkBounds };
}

function listRects(pages, mode, zoom = createZoom(1)) {
  return layOutSpread(pages, { spreadIndex: 1, mode, viewport: LANDSCAPE }).map(({ page }) =>
    getPageRect(page, LANDSCAPE, zoom, 1),
  );
}

it('shows the top of a page at the width of the viewport in fit width', () => {
  expect(listRects([createPage(1)], 'fitWidth')).toMatchObject([{ x: 12, y: 12, width: 1000 }]);
});

it.each(['fitWidth', 'wholePage'])('scrolls the end of a page above the controls in %s', (mode) => {
  const [{ y, height }] = listRects([createPage(1)], mode, { ...createZoom(1), centerY: 2 });

  expect(LANDSCAPE.height - y - height).toBeCloseTo(68);
});

it('centres two pages of different sizes side by side at one height', () => {
  const rects = listRects([createPage(1), createPage(2, { width: 600, height: 800 })], 'twoPages');

  expect(rects).toEqual([
    { x: 62, y: 12, width: 450, height: 600 },
    { x: 512, y: 12, width: 450, height: 600 },
  ]);
});

it('keeps a zoomed neighbour outside the viewport', () => {
  const [{ page }] = layOutSpread([createPage(0)], {
    spreadIndex: 0,
    mode: 'fitWidth',
    viewport: LANDSCAPE,
  });

  const { x, width } = getPageRect(page, LANDSCAPE, createZoom(1, 3), 1);

  expect(x + width).toBeLessThan(0);
});

it.each([
  [0, 1, 1],
  [1, 1, 3],
  [2, 1, 3],
  [4, -1, 1],
  [2, -1, 0],
  [0, -1, -1],
])(
  'turns two pages from index %d in direction %d to index %d',
  (pageIndex, direction, expectedIndex) => {
    expect(getAdjacentPageIndex(pageIndex, direction, 'twoPages')).toBe(expectedIndex);
  },
);
