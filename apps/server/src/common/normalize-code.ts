/** Converts a typed or pasted code to its stored form: upper case, without spaces or dashes. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Format}]/gu, '')
    .toUpperCase();
}
