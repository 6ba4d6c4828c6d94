import type { ErrorCode } from './error-codes.js';

/** The values in a message. The app formats a parameter whose name ends in `Bytes` as a size. */
export type ErrorParams = Record<string, number>;

type ErrorMessage = string | ((params: ErrorParams) => string);

const decimalFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

function formatNumber(value = 0): string {
  return decimalFormat.format(value);
}

function formatBytes(byteCount = 0): string {
  const mebibytes = byteCount / 1024 ** 2;
  return mebibytes < 1024
    ? `${formatNumber(mebibytes)} MB`
    : `${formatNumber(mebibytes / 1024)} GB`;
}

function defineError(statusCode: number, code: ErrorCode, message: ErrorMessage) {
  return { statusCode, code, message };
}

function defineFieldError(message: ErrorMessage) {
  return defineError(422, 'validation_failed', message);
}

/** Clients branch on `code`, which stays stable, and translate by the more specific reason. */
export const ERRORS_BY_REASON = {
  bad_request: defineError(400, 'bad_request', 'The request could not be read.'),
  unauthenticated: defineError(401, 'unauthenticated', 'Please sign in again.'),
  not_found: defineError(404, 'not_found', 'This item is not available.'),
  id_conflict: defineError(409, 'id_conflict', 'This item could not be saved. Add it again.'),
  payload_too_large: defineError(413, 'payload_too_large', 'This is too large to send.'),
  rate_limited: defineError(
    429,
    'rate_limited',
    ({ minuteCount }) =>
      `Too many attempts. Try again in ${minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`}.`,
  ),
  internal_error: defineError(500, 'internal_error', 'Something went wrong. Try again.'),
  service_unavailable: defineError(
    503,
    'service_unavailable',
    'The server is not available right now.',
  ),
  app_update_required: defineError(
    426,
    'app_update_required',
    'Update Deskleaf to connect to your school again. Your work is safe on this device.',
  ),
  server_update_required: defineError(
    426,
    'server_update_required',
    "Your school's server needs an update for this version of Deskleaf. Your work is safe on this device.",
  ),
  teachers_only: defineError(403, 'forbidden', 'Only teachers can do this.'),
  students_only: defineError(403, 'forbidden', 'Only students can do this.'),

  invalid_credentials: defineError(
    401,
    'invalid_credentials',
    'The email or password is not correct.',
  ),
  email_taken: defineError(409, 'email_taken', 'An account with this email already exists.'),
  wrong_password: defineError(403, 'wrong_password', 'This is not your current password.'),
  sign_in_code_invalid: defineError(
    422,
    'sign_in_code_invalid',
    'This code does not work with this email. Check both, or ask for a new code.',
  ),
  sign_in_busy: defineError(
    429,
    'rate_limited',
    'Many people are signing in. Try again in a moment.',
  ),
  teacher_code_invalid: defineError(
    403,
    'teacher_code_invalid',
    'Enter the teacher code that your school gave you.',
  ),
  name_taken: defineError(
    409,
    'name_taken',
    'Someone in your class has this name, or one very like it. Choose another.',
  ),
  name_locked: defineError(
    403,
    'name_locked',
    'Your school sets your name. Ask the school office to change it.',
  ),
  reset_email_disabled: defineError(
    403,
    'forbidden',
    'Your school does not send codes by email. Ask it for one.',
  ),
  student_not_from_roster: defineError(
    403,
    'forbidden',
    'This student joined with a code. Ask your school for a reset code.',
  ),

  invalid_code: defineError(422, 'invalid_code', 'This code is not valid. Check it and try again.'),
  code_already_used: defineError(409, 'code_already_used', 'Code already used'),
  book_already_owned: defineError(
    409,
    'book_already_owned',
    'You already have this book, so the code has not been used.',
  ),
  book_not_found: defineError(404, 'not_found', 'This book is not in your library.'),

  file_missing: defineError(422, 'file_missing', 'A file needs to be uploaded again.'),
  file_too_large: defineError(
    413,
    'file_too_large',
    ({ maxBytes }) => `This file is too large. The limit is ${formatBytes(maxBytes)}.`,
  ),
  too_many_pages: defineError(
    422,
    'file_too_large',
    ({ maxPageCount }) =>
      `This PDF has too many pages. The limit is ${formatNumber(maxPageCount)}.`,
  ),
  quota_exceeded: defineError(
    413,
    'quota_exceeded',
    ({ usedBytes, quotaBytes }) =>
      `There is not enough storage for this file. You have used ${formatBytes(usedBytes)} of ${formatBytes(quotaBytes)}.`,
  ),
  daily_upload_limit: defineError(
    413,
    'daily_upload_limit',
    "You have reached today's upload limit. Try again tomorrow.",
  ),
  offset_mismatch: defineError(409, 'offset_mismatch', 'The upload was interrupted. Try again.'),
  content_range_invalid: defineFieldError('This file could not be uploaded.'),
  range_not_satisfiable: defineError(
    416,
    'range_not_satisfiable',
    'This part of the file does not exist.',
  ),
  file_unreadable: defineError(422, 'file_unreadable', 'This file cannot be opened'),
  media_unplayable: defineError(
    422,
    'media_unplayable',
    'This format does not play on every tablet and phone, so it cannot be shared. Use an MP3, M4A or MP4 (H.264) copy.',
  ),
  pdf_password_protected: defineError(
    422,
    'pdf_password_protected',
    'This PDF is protected by a password. Import a copy without one.',
  ),
  sync_cursor_unknown: defineError(
    409,
    'sync_cursor_unknown',
    'Your library needs to be backed up again.',
  ),

  class_not_found: defineError(404, 'not_found', 'This class is not available.'),
  group_not_found: defineError(404, 'not_found', 'This group is not available.'),
  student_not_found: defineError(404, 'not_found', 'This student is not available.'),
  membership_not_found: defineError(404, 'not_found', 'This student is not in the class.'),
  membership_ended: defineError(404, 'not_found', 'This student is no longer in the class.'),
  removal_forbidden: defineError(403, 'forbidden', 'Only teachers can remove a student.'),
  join_code_invalid: defineError(
    422,
    'join_code_invalid',
    'No class has this code. Check it with your teacher.',
  ),
  joining_closed: defineError(
    403,
    'joining_closed',
    'This class is not open to new students. Ask your teacher.',
  ),
  removed_from_class: defineError(
    403,
    'removed_from_class',
    'Ask your teacher to let you join this class again.',
  ),
  class_full: defineError(409, 'class_full', 'This class is full. Ask your teacher.'),
  class_archived: defineError(
    409,
    'class_archived',
    'This class is archived. Restore it to edit it.',
  ),
  student_not_in_class: defineError(
    422,
    'student_not_in_class',
    'One of the chosen students is not in this class.',
  ),
  too_many_groups: defineError(
    409,
    'too_many_groups',
    ({ maxCount }) => `A class can have at most ${maxCount} groups.`,
  ),

  thread_not_found: defineError(404, 'not_found', 'This conversation is not available.'),
  message_not_found: defineError(404, 'not_found', 'This message is not available.'),
  homework_not_found: defineError(404, 'not_found', 'This homework is no longer available.'),
  submission_not_found: defineError(404, 'not_found', 'This work is no longer available.'),
  private_thread: defineError(
    422,
    'private_thread',
    'A student can always write to their teacher.',
  ),
  thread_archived: defineError(409, 'thread_archived', 'This conversation is now read-only.'),
  replies_disabled: defineError(
    403,
    'replies_disabled',
    'Your teacher has turned off replies here.',
  ),
  student_muted: defineError(403, 'student_muted', 'Your teacher has muted you here.'),
  homework_forbidden: defineError(403, 'forbidden', 'Only teachers can set homework.'),
  empty_message: defineError(422, 'empty_message', 'Write a message or add an attachment.'),
  empty_submission: defineError(422, 'empty_message', 'Choose the work to hand in.'),
  already_sent: defineError(404, 'already_sent', 'This message has already been sent.'),
  due_date_past: defineError(422, 'due_date_past', 'The due date cannot be earlier than today.'),

  field_invalid: defineFieldError('Check what you entered.'),
  character_invalid: defineFieldError('The text contains a character that cannot be saved.'),
  email_invalid: defineFieldError('Enter a valid email address.'),
  password_required: defineFieldError('Enter your password.'),
  password_too_short: defineFieldError(
    ({ minLength }) => `Use at least ${minLength} characters for your password.`,
  ),
  password_too_long: defineFieldError('This password is too long.'),
  role_required: defineFieldError('Choose teacher or student.'),
  code_required: defineFieldError('Enter the code.'),
  book_code_required: defineFieldError('Enter the code from your book.'),
  join_code_required: defineFieldError('Enter the join code.'),
  name_without_letters: defineFieldError('Use letters in your name.'),
  name_length: defineFieldError(
    ({ maxLength }) => `Your name must have 1 to ${maxLength} characters.`,
  ),
  device_name_length: defineFieldError(
    ({ maxLength }) => `The device name must have at most ${maxLength} characters.`,
  ),
  title_length: defineFieldError(
    ({ maxLength }) => `The title must have 1 to ${maxLength} characters.`,
  ),
  class_name_length: defineFieldError(
    ({ maxLength }) => `The class name must have 1 to ${maxLength} characters.`,
  ),
  school_year_length: defineFieldError(
    ({ maxLength }) => `The school year must have 1 to ${maxLength} characters.`,
  ),
  group_name_length: defineFieldError(
    ({ maxLength }) => `The group name must have 1 to ${maxLength} characters.`,
  ),
  focus_note_length: defineFieldError(
    ({ maxLength }) => `The focus note must have at most ${maxLength} characters.`,
  ),
  message_length: defineFieldError(
    ({ maxLength }) => `The message must have at most ${maxLength} characters.`,
  ),
  homework_title_length: defineFieldError(
    ({ maxLength }) => `The homework title must have 1 to ${maxLength} characters.`,
  ),
  attachment_title_length: defineFieldError(
    ({ maxLength }) => `The attachment title must have 1 to ${maxLength} characters.`,
  ),
  step_length: defineFieldError(
    ({ maxLength }) => `A step must have at most ${maxLength} characters.`,
  ),
  too_many_steps: defineFieldError(
    ({ maxCount }) => `A study plan can have at most ${maxCount} steps.`,
  ),
  too_many_attachments: defineFieldError(
    ({ maxCount }) => `A message can have at most ${maxCount} attachments.`,
  ),
  attached_book_missing: defineFieldError('This book is not in your library.'),
  attached_pages_missing: defineFieldError('These pages are not in the book.'),
  attached_item_missing: defineFieldError(
    'An attachment is no longer in your library. Attach it again.',
  ),
};

export type ErrorReason = keyof typeof ERRORS_BY_REASON;

export function formatErrorMessage(reason: ErrorReason, params: ErrorParams = {}): string {
  const { message } = ERRORS_BY_REASON[reason];
  return typeof message === 'string' ? message : message(params);
}
