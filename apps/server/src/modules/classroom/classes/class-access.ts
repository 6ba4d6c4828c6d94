import { ApiException } from '../../../common/errors/api-exception.js';
import type { ClassRow } from '../../../database/schema/classes.schema.js';

export function createClassNotFoundError(): ApiException {
  return new ApiException('class_not_found');
}

export function assertOwnClass(row: ClassRow | undefined, teacherId: string): asserts row {
  if (row?.teacherId !== teacherId) throw createClassNotFoundError();
}

export function assertEditableClass(row: ClassRow | undefined, teacherId: string): asserts row {
  assertOwnClass(row, teacherId);
  if (row.archived) {
    throw new ApiException('class_archived');
  }
}
