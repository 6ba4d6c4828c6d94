import { ApiException } from '../../../common/errors/api-exception.js';
import type { ClassRow } from '../../../database/schema/classes.schema.js';

export function createClassNotFoundError(): ApiException {
  return ApiException.createNotFound('This class is not available.');
}

export function assertOwnClass(row: ClassRow | undefined, teacherId: string): asserts row {
  if (row?.teacherId !== teacherId) throw createClassNotFoundError();
}

export function assertEditableClass(row: ClassRow | undefined, teacherId: string): asserts row {
  assertOwnClass(row, teacherId);
  if (row.archived) {
    throw new ApiException(409, 'class_archived', 'This class is archived. Restore it to edit it.');
  }
}
