import { findOutlineIndex } from './outline';

const outline = [2, 2, 6, 4].map((pageIndex) => ({ title: '', depth: 0, pageIndex }));

it.each([
  ['no entry before the first one', 1, -1],
  ['the first entry that starts on the page', 2, 0],
  ['the last entry that started before the page', 3, 1],
  ['the nearest entry of an outline that is out of order', 7, 2],
])('finds %s', (_description, pageIndex, expectedIndex) => {
  expect(findOutlineIndex(outline, pageIndex)).toBe(expectedIndex);
});
