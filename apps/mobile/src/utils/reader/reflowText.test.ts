import { reflowText } from './reflowText';

it('joins wrapped lines and keeps headings, labels and the page number apart', () => {
  const lines = [
    'The water cycle',
    'The Sun warms seas and lakes, and some of the water turns',
    'into vapour. High in the sky the vapour cools and gathers',
    'into clouds.',
    'Evaporation',
    'When the drops grow heavy they fall as rain or snow.',
    'Rivers carry the water back to the sea, where it started',
    '4',
  ];

  expect(reflowText(lines.join('\n'))).toEqual([
    lines[0],
    lines.slice(1, 4).join(' '),
    lines[4],
    lines.slice(5, 7).join(' '),
    '4',
  ]);
});

it.each([
  ['a hyphenated word', 'evapo-\nration', ['evaporation']],
  ['a soft hyphen', 'con\u00ADden\u00AD\nsation', ['condensation']],
  ['a compound name', 'Anglo-\nSaxon', ['Anglo-Saxon']],
  ['a compound with several hyphens', 'mother-in-\nlaw', ['mother-in-law']],
  ['a word list', 'cat\ndog', ['cat', 'dog']],
  ['a lettered list', 'Choose the right answer\na) rain', ['Choose the right answer', 'a) rain']],
  ['ligatures but not exponents', 'ﬁve m²', ['five m²']],
  ['dot leaders', 'Water . . . . . . . 4', ['Water … 4']],
  ['a blank page', ' \n\n', []],
  ['Chinese', `${'水'.repeat(20)}\n循环。`, [`${'水'.repeat(20)}循环。`]],
])('handles %s', (_name, pageText, expectedParagraphs) => {
  expect(reflowText(pageText)).toEqual(expectedParagraphs);
});

it('keeps an outline title apart from a full line before it', () => {
  const lines = [
    'A leaf is a tiny factory that makes food from',
    'light, water and the carbon dioxide in the air.',
    'Try it',
  ];

  expect(reflowText(lines.join('\n'), ['Try it']).at(-1)).toBe('Try it');
});
