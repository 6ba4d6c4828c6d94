import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsUUID } from 'class-validator';
import { ValidateIfPresent } from './field.decorators.js';

export function TransformEachString(transform: (value: string) => string): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    Array.isArray(value)
      ? value.map((item: unknown) => (typeof item === 'string' ? transform(item) : item))
      : value,
  );
}

export function UuidListField(options: {
  maxItems: number;
  optional?: boolean;
  description?: string;
}) {
  const { maxItems, optional, description } = options;
  return applyDecorators(
    ApiProperty({ type: [String], format: 'uuid', maxItems, required: !optional, description }),
    ValidateIfPresent(options),
    TransformEachString((value) => value.toLowerCase()),
    IsArray(),
    ArrayMaxSize(maxItems),
    IsUUID(undefined, { each: true }),
  );
}
