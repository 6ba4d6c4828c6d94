/** Returns the same option for the same `text` on every device, without storing the choice. */
export function selectByHash<Option>(
  options: readonly [Option, ...Option[]],
  text: string,
): Option {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[checksum % options.length] ?? options[0];
}
