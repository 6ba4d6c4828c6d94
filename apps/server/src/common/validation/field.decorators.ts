import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import {
  IsBoolean,
  IsIn,
  IsInt,
  IsString,
  IsUUID,
  Length,
  Max,
  Min,
  ValidateIf,
} from 'class-validator';
import type { ErrorReason } from '../errors/error-reasons.js';
import { normalizeCode } from '../normalize-code.js';
import { rejectWith } from './reject-with.js';

// Each decorator declares a request field once, for validation and for the OpenAPI document.

interface FieldOptions {
  optional?: boolean;
  nullable?: boolean;
}

interface TextFieldOptions extends FieldOptions {
  /** Required for text that a user types. Its message receives `maxLength`. */
  reason?: ErrorReason;
  minLength?: number;
  maxLength: number;
}

export function TransformString(transform: (value: string) => string): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? transform(value) : value,
  );
}

/** Unlike IsOptional, this accepts null only when `nullable` is set. */
export function ValidateIfPresent({ optional, nullable }: FieldOptions): PropertyDecorator {
  return ValidateIf(
    (_request, value) => !(optional && value === undefined) && !(nullable && value === null),
  );
}

/** Text with surrounding whitespace removed. `minLength` defaults to 1. */
export function TextField({ reason, minLength = 1, maxLength, ...options }: TextFieldOptions) {
  const rejection = reason && rejectWith(reason, { maxLength });
  return applyDecorators(
    ApiProperty({
      type: String,
      minLength,
      maxLength,
      required: !options.optional,
      nullable: options.nullable,
    }),
    ValidateIfPresent(options),
    // jsonb rejects the lone surrogate that remains when an input cuts an emoji in half.
    TransformString((value) => value.trim().toWellFormed()),
    IsString(rejection),
    Length(minLength, maxLength, rejection),
  );
}

/** A code that people type, in its normalized form. */
export function CodeField({
  optional = false,
  reason = 'code_required',
}: { optional?: boolean; reason?: ErrorReason } = {}) {
  const description = 'Letter case, spaces and dashes are ignored.';
  return applyDecorators(
    ApiProperty({ type: String, required: !optional, description }),
    ValidateIfPresent({ optional }),
    TransformString(normalizeCode),
    IsString(rejectWith(reason)),
  );
}

export function UuidField(options: FieldOptions = {}) {
  return applyDecorators(
    ApiProperty({
      type: String,
      format: 'uuid',
      required: !options.optional,
      nullable: options.nullable,
    }),
    ValidateIfPresent(options),
    TransformString((value) => value.toLowerCase()),
    IsUUID(),
  );
}

export function RequestIdField() {
  const description =
    'A random ID, made when the form opens. A retry with the same ID succeeds if the first request did.';
  return applyDecorators(
    UuidField({ optional: true }),
    ApiProperty({ description, required: false }),
  );
}

export function EnumField(
  values: readonly string[],
  { enumName, reason, ...options }: FieldOptions & { enumName: string; reason?: ErrorReason },
) {
  return applyDecorators(
    ApiProperty({ enum: [...values], enumName, required: !options.optional }),
    ValidateIfPresent(options),
    IsIn(values, reason && rejectWith(reason)),
  );
}

export function BooleanField(options: { optional?: boolean } = {}) {
  return applyDecorators(
    ApiProperty({ type: Boolean, required: !options.optional }),
    ValidateIfPresent(options),
    IsBoolean(),
  );
}

export function IntegerField(options: { minimum: number; maximum: number; optional?: boolean }) {
  const { minimum, maximum, optional } = options;
  return applyDecorators(
    ApiProperty({ type: 'integer', minimum, maximum, required: !optional }),
    ValidateIfPresent(options),
    IsInt(),
    Min(minimum),
    Max(maximum),
  );
}
