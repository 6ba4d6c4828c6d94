import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { API_VERSION_HEADER } from '../api-version.js';

/** The request's API version header. Unlike `@Headers`, it adds no parameter to the OpenAPI file. */
export const ApiVersion = createParamDecorator((_data, context) =>
  context.switchToHttp().getRequest<Request>().get(API_VERSION_HEADER),
);
