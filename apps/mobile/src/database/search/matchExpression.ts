/** The tokenizer removes the accents of Latin letters only, so a query lists these spellings. */
const ACCENTED_LETTERS: Record<string, string> = {
  α: 'ά',
  ε: 'έ',
  η: 'ή',
  ι: 'ίϊΐ',
  ο: 'ό',
  υ: 'ύϋΰ',
  ω: 'ώ',
  // Cyrillic.
  е: 'ё',
};
const TOKEN_CHARACTER = /[\p{L}\p{N}]/u;

function removeAccent(letter: string): string {
  const entry = Object.entries(ACCENTED_LETTERS).find(([, accented]) => accented.includes(letter));
  return entry?.[0] ?? letter;
}

/** Returns `word` as typed, without accents, and with one accent in each possible position. */
function listSpellings(word: string): string[] {
  const letters = [...word.toLowerCase()].map(removeAccent);
  const accentedWords = letters.flatMap((letter, index) =>
    [...(ACCENTED_LETTERS[letter] ?? '')].map((accented) =>
      [...letters.slice(0, index), accented, ...letters.slice(index + 1)].join(''),
    ),
  );
  return accentedWords.length > 0 ? [word, letters.join(''), ...accentedWords] : [word];
}

/** Returns an FTS5 query. Each word is quoted, so that no typed character is syntax. */
export function createMatchExpression(query: string): string {
  const terms = query
    .normalize('NFC')
    .split(/[\s"\0]+/)
    // A phrase without tokens matches no row.
    .filter((word) => TOKEN_CHARACTER.test(word))
    .map((word) => listSpellings(word).map((spelling) => `"${spelling}"*`));
  return terms.map((phrases) => `(${phrases.join(' OR ')})`).join(' AND ') || '""';
}
