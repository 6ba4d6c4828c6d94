import { findHeadingIndexes } from './pageHeadings';

const PROSE =
  'The Sun warms seas and lakes, and some of the water turns into vapour that rises into the sky.';

it('takes the headings from the outline', () => {
  const paragraphs = ['2.1 THE WATER CYCLE', 'Evaporation', PROSE, 'Try it', 'Why?'];

  expect(findHeadingIndexes(paragraphs, ['The water cycle', 'Try it'])).toEqual([0, 3]);
});

it.each([
  ['a short line before prose', [PROSE, 'Clouds', PROSE], [1]],
  ['a numbered line before prose', [PROSE, '2.1 Clouds', PROSE], [1]],
  ['a title under a running head', ['Unit 1', 'Clouds', PROSE], [1]],
  ['the labels of a figure', [PROSE, 'Rain', 'Snow', PROSE], []],
  ['a short sentence', [PROSE, 'It rains.', PROSE], []],
  ['a list item', [PROSE, '1. Boil the water', PROSE], []],
])('infers the headings of %s without an outline', (_name, paragraphs, expectedIndexes) => {
  expect(findHeadingIndexes(paragraphs, [])).toEqual(expectedIndexes);
});
