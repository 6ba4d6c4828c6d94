export const ERROR_CODES = [
  'bad_request',
  'validation_failed',
  'unauthenticated',
  'forbidden',
  'not_found',
  'id_conflict',
  'payload_too_large',
  'range_not_satisfiable',
  'rate_limited',
  'internal_error',
  'service_unavailable',

  'invalid_credentials',
  'email_taken',

  'invalid_code',
  'code_already_used',
  'book_already_owned',

  'file_missing',
  'file_too_large',
  'quota_exceeded',
  'daily_upload_limit',
  'offset_mismatch',
  'file_unreadable',
  'pdf_password_protected',

  'join_code_invalid',
  'joining_closed',
  'removed_from_class',
  'class_full',
  'class_archived',
  'student_not_in_class',
  'too_many_groups',
  'private_thread',
  'thread_archived',
  'replies_disabled',
  'empty_message',
  'due_date_past',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
