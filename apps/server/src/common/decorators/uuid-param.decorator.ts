import { Param, type PipeTransform } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { ApiException } from '../errors/api-exception.js';

const uuidPipe: PipeTransform<string, string> = {
  transform(value) {
    if (!isUUID(value)) throw ApiException.createNotFound();
    return value.toLowerCase();
  },
};

/** A path parameter in lower case. A value that is not a UUID names no resource: 404. */
export function UuidParam(name: string): ParameterDecorator {
  return Param(name, uuidPipe);
}
