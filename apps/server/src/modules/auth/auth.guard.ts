import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { AuthenticatedRequest, Role } from '../../common/authenticated-user.js';
import { IS_PUBLIC_KEY, REQUIRED_ROLE_KEY } from '../../common/decorators/access.decorators.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { SessionsService } from './sessions.service.js';

/** Applies to every route: a session is required unless the route is marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC_KEY, targets)) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await this.sessions.findUserByToken(token));
    if (!user) throw ApiException.createUnauthenticated();

    const role = this.reflector.getAllAndOverride<Role | undefined>(REQUIRED_ROLE_KEY, targets);
    if (role && role !== user.role) throw new ApiException(`${role}s_only`);

    request.user = user;
    return true;
  }
}
