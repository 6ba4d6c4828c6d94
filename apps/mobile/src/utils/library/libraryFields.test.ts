import { bookCodeField, collectionNameField, pageCountField, titleField } from './libraryFields';

it.each([
  'abcd-efgh-jkmn',
  ' ABCD EFGH JKMN\n',
  'ABCD–EFGH—JKMN',
  'ABCD\u200bEFGHJKMN',
  'ＡＢＣＤEFGHJKMN',
])('reads the book code %j', (input) => {
  expect(bookCodeField.parse(input)).toBe('ABCDEFGHJKMN');
});

it('names the length of an incomplete book code', () => {
  expect(bookCodeField.safeParse('ABCD-EFGH').error?.issues[0]?.message).toBe(
    'A code has 12 characters. This one has 8.',
  );
});

it('trims a title and joins its lines', () => {
  expect(titleField.parse('  French \n verbs ')).toBe('French verbs');
});

it.each([
  [0, false],
  [60, true],
  [61, false],
])('accepts a title of %i characters: %s', (length, isValid) => {
  expect(titleField.safeParse(` ${'a'.repeat(length)} `).success).toBe(isValid);
});

it('rejects a collection name of 41 characters', () => {
  expect(collectionNameField.safeParse('a'.repeat(41)).success).toBe(false);
});

it.each([
  ['1', 1],
  [' 200 ', 200],
])('reads the page count %j', (input, expected) => {
  expect(pageCountField.parse(input)).toBe(expected);
});

it.each(['', '0', '201', '2.5', '-1', '1e2', 'ten'])('rejects the page count %j', (input) => {
  expect(pageCountField.safeParse(input).error?.issues[0]?.message).toBe(
    'Enter a number from 1 to 200.',
  );
});
