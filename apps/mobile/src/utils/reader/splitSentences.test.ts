import { MAX_SENTENCE_LENGTH, splitSentences } from './splitSentences';

it.each([
  [['It rains. ', 'Why? ', 'Élodie knows!']],
  [['Dr. J. Watt measured 3.5 kg, e.g. Iron on p. 4. ', 'Then he left.']],
  [['“Stop!” she said. ', '“Why?” ', 'Nobody knew.']],
  [['1. Name the stages. ', '2. Draw them.']],
  [['雨が降る。', 'なぜ？']],
  [['Bring a jar\n', 'and some ice']],
  [[]],
])('splits into %j', (expectedSentences) => {
  expect(splitSentences(expectedSentences.join(''))).toEqual(expectedSentences);
});

it.each(['word ', 'x'])('splits a long run of %j within the length limit', (unit) => {
  const text = unit.repeat(5000);

  const sentences = splitSentences(text);

  expect(sentences.join('')).toBe(text);
  expect(sentences.filter(({ length }) => length > MAX_SENTENCE_LENGTH)).toEqual([]);
});
