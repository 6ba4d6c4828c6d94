import { chunk } from 'es-toolkit';

export function formatCode(code: string): string {
  return chunk([...code], 4)
    .map((characters) => characters.join(''))
    .join('-');
}
