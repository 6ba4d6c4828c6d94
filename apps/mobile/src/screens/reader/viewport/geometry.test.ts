import {
  convertToPageUnits,
  createZoom,
  fitPage,
  getPageRect,
  getTurnDirection,
  moveZoom,
} from './geometry';

const VIEWPORT = { width: 424, height: 624 };
const SPREAD = { spreadIndex: 3, width: 400, height: 600 };
const PAGE = { pageIndex: 3, width: 400, height: 600, spread: SPREAD, offsetX: 0 };
const UNZOOMED = createZoom(3);

it('fits a landscape page to the width inside the margins', () => {
  expect(fitPage({ width: 800, height: 400 }, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

it('places the next page one viewport to the right', () => {
  expect(getPageRect(PAGE, VIEWPORT, UNZOOMED, 2).x).toBe(12 + 424);
});

it('keeps the point under a pinch at its position', () => {
  const focus = { x: 112, y: 162 };

  const { zoom } = moveZoom(SPREAD, VIEWPORT, UNZOOMED, { from: focus, to: focus, scale: 3 });

  const rect = getPageRect(PAGE, VIEWPORT, zoom, 3);
  expect(convertToPageUnits(focus, rect)).toEqual({ x: 2500, y: 3750 });
});

it.each([
  [0.3, 1],
  [9, 4],
])('limits scale %d to %d', (scale, expectedScale) => {
  const move = { from: { x: 0, y: 0 }, to: { x: 0, y: 0 }, scale };

  expect(moveZoom(SPREAD, VIEWPORT, UNZOOMED, move).zoom.scale).toBe(expectedScale);
});

it('reports the distance that a pan goes past the edge', () => {
  const move = { from: { x: 300, y: 0 }, to: { x: 50, y: 0 }, scale: 1 };

  expect(moveZoom(SPREAD, VIEWPORT, { ...UNZOOMED, scale: 1 }, move).overflowX).toBe(-250);
});

it.each([
  ['a long drag to the left', -200, 0, 1],
  ['a short flick to the right', 40, 900, -1],
  ['a short slow drag', -40, 0, 0],
  ['a drag that is flicked back', -200, 900, 0],
])('turns the page correctly for %s', (_, offsetX, velocityX, expectedDirection) => {
  expect(getTurnDirection(offsetX, velocityX, VIEWPORT)).toBe(expectedDirection);
});
