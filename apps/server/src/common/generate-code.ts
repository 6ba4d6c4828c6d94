import { randomInt } from 'node:crypto';

// Omits 0, O, 1, I and L, which look alike in print and on a projector.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}
