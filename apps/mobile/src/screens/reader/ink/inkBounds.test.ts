import { createZoom, fitPage, getPageRect } from '@/screens/reader/viewport/geometry';

import { getInkBounds } from './inkBounds';

const PAGE_SIZE = { width: 600, height: 600 };
const PORTRAIT = { width: 400, height: 800 };
const LANDSCAPE = { width: 1000, height: 424 };
// Half a page to the left of the page.
const MARGIN_STROKE = { content: { kind: 'pen', width: 40, points: [-5000, 100, 50, 900, 0, 0] } };

function createLayout(viewport) {
  const inkBounds = getInkBounds([MARGIN_STROKE], PAGE_SIZE);
  const spread = { spreadIndex: 0, inkBounds, ...fitPage(PAGE_SIZE, viewport, inkBounds) };
  return { ...spread, pageIndex: 0, spread, offsetX: 0 };
}

it('keeps the page size when the ink beside it is inside the viewport', () => {
  expect(createLayout(LANDSCAPE)).toMatchObject(fitPage(PAGE_SIZE, LANDSCAPE));
});

it('shrinks the page until the ink beside it is inside the viewport', () => {
  const rect = getPageRect(createLayout(PORTRAIT), PORTRAIT, createZoom(0), 0);

  expect(rect).toMatchObject({ x: 100, width: 200 });
});

it('lets a zoomed page pan to the ink beside it', () => {
  const zoom = { spreadIndex: 0, scale: 4, centerX: -10, centerY: 0.5 };

  expect(getPageRect(createLayout(PORTRAIT), PORTRAIT, zoom, 0)).toMatchObject({
    x: 400,
    width: 800,
  });
});
