import { removeNameQualifier } from '@/utils/classes/personNames';
import { selectByHash } from '@/utils/common/selectByHash';

import { IconTile } from './IconTile';

const TONES = ['primary', 'success', 'listen', 'watch'] as const;

function getInitials(name: string): string {
  const letters = removeNameQualifier(name)
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size }: { name: string; size?: number }) {
  return <IconTile initials={getInitials(name)} tone={selectByHash(TONES, name)} size={size} />;
}
