import { createHash } from 'node:crypto';

/**
 * Returns a name-based UUID. A message that is sent again after a restore thus has the same
 * attachment IDs, under which its recipients' annotations are stored.
 */
export function deriveAttachmentId(
  { id, senderId }: { id: string; senderId: string },
  position: number,
): string {
  const hash = createHash('sha1').update(`${senderId}:${id}:${position}`).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-5$3-8$4-$5');
}
