/** Removes the last line of `pageText`, or else the first, when it is the page's printed label. */
export function removePageNumber(pageText: string, pageLabel: string): string {
  const lines = pageText.trim().split('\n');
  if (lines.at(-1)?.trim() === pageLabel) lines.pop();
  else if (lines[0]?.trim() === pageLabel) lines.shift();
  return lines.join('\n');
}
