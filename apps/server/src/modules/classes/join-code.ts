import { randomInt } from 'node:crypto';
import { LIMITS } from '../../common/limits.js';

// Omits 0, O, 1, I and L, which look alike on a projector.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateJoinCode(): string {
  const pickCharacter = () => ALPHABET[randomInt(ALPHABET.length)];
  return Array.from({ length: LIMITS.joinCodeLength }, pickCharacter).join('');
}
