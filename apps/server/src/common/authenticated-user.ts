import type { Request } from 'express';

export const ROLES = ['teacher', 'student'] as const;
export type Role = (typeof ROLES)[number];

export interface AuthenticatedUser {
  /** The profile ID. */
  id: string;
  role: Role;
  displayName: string;
  sessionId: string;
}

export interface AuthenticatedRequest extends Request {
  user: AuthenticatedUser;
}
