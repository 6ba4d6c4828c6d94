import unhomoglyph from 'unhomoglyph';

/** Reduces a name to the letters and digits that a reader sees, with Unicode's confusables data. */
function createSkeleton(name: string): string {
  return (
    unhomoglyph(unhomoglyph(name.normalize('NFKD')).toLowerCase())
      .normalize('NFKD')
      .replace(/\p{Default_Ignorable_Code_Point}|[^\p{L}\p{N}\p{M}]/gu, '')
      // In other scripts, a mark can be a vowel.
      .replace(/(?<=\p{Script=Latin})\p{M}+/gu, '')
      // The data maps "I" to "l", so "i" must follow for letter case to be ignored.
      .replaceAll('i', 'l')
  );
}

export function hasVisibleCharacters(name: string): boolean {
  return createSkeleton(name) !== '';
}

/** Ignores letter case, accents, spacing, punctuation, and invisible or look-alike characters. */
export function areNamesSimilar(first: string, second: string): boolean {
  // A letter can be a look-alike in one case only, such as the Cyrillic "М" and "м".
  return (
    createSkeleton(first) === createSkeleton(second) ||
    createSkeleton(first.toLowerCase()) === createSkeleton(second.toLowerCase())
  );
}
