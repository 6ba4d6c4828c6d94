import { getRevealOffset } from './getRevealOffset';
import { createBoxAtPoint, createBoxInField, getNextWidth } from './textBoxLayout';

const PAGE = { width: 100, height: 100 };
const STYLE = { fontSize: 200, color: '#000000' };

it('keeps a box that starts in the last corner on the page', () => {
  const box = createBoxAtPoint({ x: 9990, y: 9990 }, PAGE, STYLE);

  expect([box.x + box.width, box.y + box.height]).toEqual([10_000, 10_000]);
});

it('reduces the font size to fit a low field', () => {
  const box = createBoxInField({ x: 1000, y: 2000, width: 3000, height: 195 }, false, STYLE);

  expect(box).toMatchObject({ fontSize: 150, x: 1030, y: 2000, width: 2940, height: 195 });
});

it('centres a legible line on a field that is lower than it', () => {
  const box = createBoxInField({ x: 1000, y: 2000, width: 3000, height: 56 }, false, STYLE);

  expect(box).toMatchObject({ fontSize: 135, y: 1940, height: 176 });
});

it.each([
  [false, 2370],
  [true, 2030],
])('with isMultiline %s starts a tall field at y %i', (isMultiline, y) => {
  expect(createBoxInField({ x: 0, y: 2000, width: 3000, height: 1000 }, isMultiline, STYLE).y).toBe(
    y,
  );
});

it('widens a box only as far as the edge of the page', () => {
  expect(getNextWidth({ x: 7000, width: 2800 }, 1)).toBe(3000);
  expect(getNextWidth({ x: 7000, width: 3000 }, 1)).toBeUndefined();
});

it.each([
  ['leaves a visible box in position', { top: 200, bottom: 250 }, 0],
  ['moves a box above the keyboard', { top: 600, bottom: 650 }, -258],
  ['moves a box below the format bar', { top: 80, bottom: 130 }, 28],
  ['shows the end of a box that is too tall', { top: 0, bottom: 500 }, -108],
])('%s', (_description, box, expectedOffset) => {
  expect(getRevealOffset(box, { top: 100, bottom: 400 })).toBe(expectedOffset);
});
