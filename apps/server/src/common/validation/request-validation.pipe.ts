import {
  type ArgumentMetadata,
  Injectable,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { ApiException } from '../errors/api-exception.js';
import { LIMITS } from '../limits.js';

function collectFieldMessages(errors: ValidationError[], prefix = ''): [string, string][] {
  return errors.flatMap((error): [string, string][] => {
    const path = prefix + error.property;
    const [message] = Object.values(error.constraints ?? {});
    return message ? [[path, message]] : collectFieldMessages(error.children ?? [], `${path}.`);
  });
}

/** PostgreSQL cannot store U+0000, and class-transformer overflows the stack on deep nesting. */
function assertStorable(value: unknown, path: string[]): void {
  if (path.length > LIMITS.jsonMaxDepth) {
    throw ApiException.createInvalidFields({
      [path.join('.')]: 'The request is nested too deeply.',
    });
  }
  if (typeof value === 'string' && value.includes('\0')) {
    throw ApiException.createInvalidFields({
      [path.join('.')]: 'The text contains a character that cannot be saved.',
    });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
  }
}

@Injectable()
export class RequestValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) =>
        ApiException.createInvalidFields(Object.fromEntries(collectFieldMessages(errors))),
    });
  }

  override async transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === 'custom') return value;
    if (metadata.type === 'body' && Array.isArray(value)) {
      throw ApiException.createInvalidFields({ body: 'The request could not be read.' });
    }
    assertStorable(value, metadata.data ? [metadata.data] : []);
    return super.transform(value, metadata);
  }
}
