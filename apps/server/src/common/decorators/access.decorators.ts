import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { AuthenticatedRequest, Role } from '../authenticated-user.js';
import { ApiErrors } from './api-errors.decorator.js';

export const IS_PUBLIC_KEY = 'isPublic';
export const REQUIRED_ROLE_KEY = 'requiredRole';
export const PUBLIC_EXTENSION = 'x-public';

/** Exempts a route from authentication. */
export function Public() {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiExtension(PUBLIC_EXTENSION, true));
}

export function RequireRole(role: Role) {
  return applyDecorators(SetMetadata(REQUIRED_ROLE_KEY, role), ApiErrors({ 403: ['forbidden'] }));
}

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
