import { isUUID } from 'class-validator';

// Both storages use these paths, so that a copy of one is a valid instance of the other.

function assertUuid(key: string): void {
  if (!isUUID(key)) throw new Error(`key ${JSON.stringify(key)} is not a UUID`);
}

export function getObjectPath(key: string): string {
  assertUuid(key);
  return `objects/${key.slice(0, 2)}/${key}`;
}

export function getPartsPrefix(key: string): string {
  assertUuid(key);
  return `parts/${key}/`;
}

export function getPartPath(key: string, partIndex: number): string {
  return `${getPartsPrefix(key)}${partIndex}`;
}
