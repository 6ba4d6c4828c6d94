import {
  type ArgumentMetadata,
  Injectable,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import { ApiException } from '../errors/api-exception.js';
import { LIMITS } from '../limits.js';
import type { ConstraintContext } from './reject-with.js';

interface FieldError extends Partial<ConstraintContext> {
  path: string;
  message: string;
}

function collectFieldErrors(errors: ValidationError[], prefix = ''): FieldError[] {
  return errors.flatMap(({ property, constraints = {}, contexts = {}, children = [] }) => {
    const path = prefix + property;
    const [violation] = Object.entries(constraints);
    if (!violation) return collectFieldErrors(children, `${path}.`);
    const [constraintName, message] = violation;
    return { path, message, ...(contexts[constraintName] as ConstraintContext | undefined) };
  });
}

function createValidationException(errors: ValidationError[]): ApiException {
  const fieldErrors = collectFieldErrors(errors);
  const fields = Object.fromEntries(fieldErrors.map(({ path, message }) => [path, message]));
  const { reason = 'field_invalid', params, message } = fieldErrors[0] ?? {};
  return new ApiException(reason, { params, message, details: { fields } });
}

/** PostgreSQL cannot store U+0000, and class-transformer overflows the stack on deep nesting. */
function assertStorable(value: unknown, path: string[]): void {
  if (path.length > LIMITS.jsonMaxDepth) {
    throw ApiException.createInvalidFields({
      [path.join('.')]: 'The request is nested too deeply.',
    });
  }
  if (typeof value === 'string' && value.includes('\0')) {
    throw ApiException.createFieldError(path.join('.'), 'character_invalid');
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
      exceptionFactory: createValidationException,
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
