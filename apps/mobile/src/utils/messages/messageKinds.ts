import type { Schemas } from '@deskleaf/api-client';

/** The server writes these under the student's ID when they leave or rejoin a class. */
export function isMembershipNotice(kind: Schemas['MessageKind']) {
  return kind === 'studentLeft' || kind === 'studentRejoined';
}
