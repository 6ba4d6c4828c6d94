/** Removes the differences that a search ignores: letter case, accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** Returns a predicate that accepts a text which contains every word of `query`, in any order. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
