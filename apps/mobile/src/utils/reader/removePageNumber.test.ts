import { removePageNumber } from './removePageNumber';

it.each([
  ['a footer', 'Rain falls.\r\n4\r\n', '4'],
  ['a header', '4\nRain falls.', '4'],
  ['a Roman numeral', 'Rain falls.\niv', 'iv'],
])('removes the page number in %s', (_name, pageText, pageLabel) => {
  expect(removePageNumber(pageText, pageLabel).trim()).toBe('Rain falls.');
});

it.each([
  ['another number', '2 + 3 =\n5'],
  ['the same number within the page', '2 + 2 =\n4\nWell done.'],
])('keeps %s', (_name, pageText) => {
  expect(removePageNumber(pageText, '4')).toBe(pageText);
});
