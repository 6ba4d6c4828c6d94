import { isSubset } from 'es-toolkit';

/** The column `name` holds a full name or, beside another part, the rest of the name. */
export type NamePart = 'first' | 'name' | 'middle' | 'last';

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s,.]+/g) ?? [];
}

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Returns the name with its first name first, or undefined when the cells give two names. */
export function joinNameParts({
  first,
  name = '',
  middle,
  last,
}: Partial<Record<NamePart, string>>): string | undefined {
  const splitName = joinParts([first, middle, last]);
  const splitNameWords = splitWords(splitName);
  const nameWords = splitWords(name);
  if (nameWords.length > splitNameWords.length && isSubset(nameWords, splitNameWords)) return name;
  if (first === undefined) return joinParts([name, middle, last]);
  if (last === undefined) return joinParts([first, middle, name]);
  return isSubset(splitNameWords, nameWords) ? splitName : undefined;
}
