import type { Schemas } from '@deskleaf/api-client';

// These decide what the app offers. The server checks each request against the resource.
const ROLES_BY_PERMISSION = {
  'class.create': ['teacher'],
  'class.manage': ['teacher'],
  'homework.complete': ['student'],
  'homework.create': ['teacher'],
  'message.linkBookPages': ['teacher'],
  'submission.review': ['teacher'],
  'thread.moderate': ['teacher'],
} satisfies Record<string, Schemas['Role'][]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(
  { role }: Pick<Schemas['Profile'], 'role'>,
  permission: Permission,
): boolean {
  return ROLES_BY_PERMISSION[permission].some((allowedRole) => allowedRole === role);
}
