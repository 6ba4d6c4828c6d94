import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no crypto.getRandomValues, so the random bytes come from expo-crypto.
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
