import type { Schemas } from '@deskleaf/api-client';
import { defineMessages, type MessageDescriptor } from '@formatjs/intl';

/** The arguments of a message are the `params` of the server's error. */
export const SERVER_ERROR_MESSAGES: Record<Schemas['ErrorReason'], MessageDescriptor> =
  defineMessages({
    bad_request: {
      id: 'common.serverError.badRequest',
      defaultMessage: 'The request could not be read.',
    },
    unauthenticated: {
      id: 'common.serverError.unauthenticated',
      defaultMessage: 'Please sign in again.',
    },
    not_found: { id: 'common.serverError.notFound', defaultMessage: 'This item is not available.' },
    id_conflict: {
      id: 'common.serverError.idConflict',
      defaultMessage: 'This item could not be saved. Add it again.',
    },
    payload_too_large: {
      id: 'common.serverError.payloadTooLarge',
      defaultMessage: 'This is too large to send.',
    },
    rate_limited: {
      id: 'common.serverError.rateLimited',
      defaultMessage:
        'Too many attempts. Try again in {minuteCount, plural, one {a minute} other {# minutes}}.',
    },
    internal_error: {
      id: 'common.serverError.internalError',
      defaultMessage: 'Something went wrong. Try again.',
    },
    service_unavailable: {
      id: 'common.serverError.serviceUnavailable',
      defaultMessage: 'The server is not available right now.',
    },
    app_update_required: {
      id: 'common.serverError.appUpdateRequired',
      defaultMessage:
        'Update Deskleaf to connect to your school again. Your work is safe on this device.',
    },
    server_update_required: {
      id: 'common.serverError.serverUpdateRequired',
      defaultMessage:
        "Your school's server needs an update for this version of Deskleaf. Your work is safe on this device.",
    },
    teachers_only: {
      id: 'common.serverError.teachersOnly',
      defaultMessage: 'Only teachers can do this.',
    },
    students_only: {
      id: 'common.serverError.studentsOnly',
      defaultMessage: 'Only students can do this.',
    },

    invalid_credentials: {
      id: 'common.serverError.invalidCredentials',
      defaultMessage: 'The email or password is not correct.',
    },
    email_taken: {
      id: 'common.serverError.emailTaken',
      defaultMessage: 'An account with this email already exists.',
    },
    wrong_password: {
      id: 'common.serverError.wrongPassword',
      defaultMessage: 'This is not your current password.',
    },
    sign_in_code_invalid: {
      id: 'common.serverError.signInCodeInvalid',
      defaultMessage: 'This code does not work with this email. Check both, or ask for a new code.',
    },
    sign_in_busy: {
      id: 'common.serverError.signInBusy',
      defaultMessage: 'Many people are signing in. Try again in a moment.',
    },
    teacher_code_invalid: {
      id: 'common.serverError.teacherCodeInvalid',
      defaultMessage: 'Enter the teacher code that your school gave you.',
    },
    name_taken: {
      id: 'common.serverError.nameTaken',
      defaultMessage: 'Someone in your class has this name, or one very like it. Choose another.',
    },
    name_locked: {
      id: 'common.serverError.nameLocked',
      defaultMessage: 'Your school sets your name. Ask the school office to change it.',
    },
    reset_email_disabled: {
      id: 'common.serverError.resetEmailDisabled',
      defaultMessage: 'Your school does not send codes by email. Ask it for one.',
    },
    student_not_from_roster: {
      id: 'common.serverError.studentNotFromRoster',
      defaultMessage: 'This student joined with a code. Ask your school for a reset code.',
    },

    invalid_code: {
      id: 'common.serverError.invalidCode',
      defaultMessage: 'This code is not valid. Check it and try again.',
    },
    code_already_used: {
      id: 'common.serverError.codeAlreadyUsed',
      defaultMessage: 'Code already used',
    },
    book_already_owned: {
      id: 'common.serverError.bookAlreadyOwned',
      defaultMessage: 'You already have this book, so the code has not been used.',
    },
    book_not_found: {
      id: 'common.serverError.bookNotFound',
      defaultMessage: 'This book is not in your library.',
    },

    file_missing: {
      id: 'common.serverError.fileMissing',
      defaultMessage: 'A file needs to be uploaded again.',
    },
    file_too_large: {
      id: 'common.serverError.fileTooLarge',
      defaultMessage: 'This file is too large. The limit is {maxBytes}.',
    },
    too_many_pages: {
      id: 'common.serverError.tooManyPages',
      defaultMessage: 'This PDF has too many pages. The limit is {maxPageCount, number}.',
    },
    quota_exceeded: {
      id: 'common.serverError.quotaExceeded',
      defaultMessage:
        'There is not enough storage for this file. You have used {usedBytes} of {quotaBytes}.',
    },
    daily_upload_limit: {
      id: 'common.serverError.dailyUploadLimit',
      defaultMessage: "You have reached today's upload limit. Try again tomorrow.",
    },
    offset_mismatch: {
      id: 'common.serverError.offsetMismatch',
      defaultMessage: 'The upload was interrupted. Try again.',
    },
    content_range_invalid: {
      id: 'common.serverError.contentRangeInvalid',
      defaultMessage: 'This file could not be uploaded.',
    },
    range_not_satisfiable: {
      id: 'common.serverError.rangeNotSatisfiable',
      defaultMessage: 'This part of the file does not exist.',
    },
    file_unreadable: {
      id: 'common.serverError.fileUnreadable',
      defaultMessage: 'This file cannot be opened',
    },
    media_unplayable: {
      id: 'common.serverError.mediaUnplayable',
      defaultMessage:
        'This format does not play on every tablet and phone, so it cannot be shared. Use an MP3, M4A or MP4 (H.264) copy.',
    },
    pdf_password_protected: {
      id: 'common.serverError.pdfPasswordProtected',
      defaultMessage: 'This PDF is protected by a password. Import a copy without one.',
    },
    sync_cursor_unknown: {
      id: 'common.serverError.syncCursorUnknown',
      defaultMessage: 'Your library needs to be backed up again.',
    },

    class_not_found: {
      id: 'common.serverError.classNotFound',
      defaultMessage: 'This class is not available.',
    },
    group_not_found: {
      id: 'common.serverError.groupNotFound',
      defaultMessage: 'This group is not available.',
    },
    student_not_found: {
      id: 'common.serverError.studentNotFound',
      defaultMessage: 'This student is not available.',
    },
    membership_not_found: {
      id: 'common.serverError.membershipNotFound',
      defaultMessage: 'This student is not in the class.',
    },
    membership_ended: {
      id: 'common.serverError.membershipEnded',
      defaultMessage: 'This student is no longer in the class.',
    },
    removal_forbidden: {
      id: 'common.serverError.removalForbidden',
      defaultMessage: 'Only teachers can remove a student.',
    },
    join_code_invalid: {
      id: 'common.serverError.joinCodeInvalid',
      defaultMessage: 'No class has this code. Check it with your teacher.',
    },
    joining_closed: {
      id: 'common.serverError.joiningClosed',
      defaultMessage: 'This class is not open to new students. Ask your teacher.',
    },
    removed_from_class: {
      id: 'common.serverError.removedFromClass',
      defaultMessage: 'Ask your teacher to let you join this class again.',
    },
    class_full: {
      id: 'common.serverError.classFull',
      defaultMessage: 'This class is full. Ask your teacher.',
    },
    class_archived: {
      id: 'common.serverError.classArchived',
      defaultMessage: 'This class is archived. Restore it to edit it.',
    },
    student_not_in_class: {
      id: 'common.serverError.studentNotInClass',
      defaultMessage: 'One of the chosen students is not in this class.',
    },
    too_many_groups: {
      id: 'common.serverError.tooManyGroups',
      defaultMessage: 'A class can have at most {maxCount} groups.',
    },

    thread_not_found: {
      id: 'common.serverError.threadNotFound',
      defaultMessage: 'This conversation is not available.',
    },
    message_not_found: {
      id: 'common.serverError.messageNotFound',
      defaultMessage: 'This message is not available.',
    },
    homework_not_found: {
      id: 'common.serverError.homeworkNotFound',
      defaultMessage: 'This homework is no longer available.',
    },
    submission_not_found: {
      id: 'common.serverError.submissionNotFound',
      defaultMessage: 'This work is no longer available.',
    },
    private_thread: {
      id: 'common.serverError.privateThread',
      defaultMessage: 'A student can always write to their teacher.',
    },
    thread_archived: {
      id: 'common.serverError.threadArchived',
      defaultMessage: 'This conversation is now read-only.',
    },
    replies_disabled: {
      id: 'common.serverError.repliesDisabled',
      defaultMessage: 'Your teacher has turned off replies here.',
    },
    student_muted: {
      id: 'common.serverError.studentMuted',
      defaultMessage: 'Your teacher has muted you here.',
    },
    homework_forbidden: {
      id: 'common.serverError.homeworkForbidden',
      defaultMessage: 'Only teachers can set homework.',
    },
    empty_message: {
      id: 'common.serverError.emptyMessage',
      defaultMessage: 'Write a message or add an attachment.',
    },
    empty_submission: {
      id: 'common.serverError.emptySubmission',
      defaultMessage: 'Choose the work to hand in.',
    },
    already_sent: {
      id: 'common.serverError.alreadySent',
      defaultMessage: 'This message has already been sent.',
    },
    due_date_past: {
      id: 'common.serverError.dueDatePast',
      defaultMessage: 'The due date cannot be earlier than today.',
    },

    field_invalid: {
      id: 'common.serverError.fieldInvalid',
      defaultMessage: 'Check what you entered.',
    },
    character_invalid: {
      id: 'common.serverError.characterInvalid',
      defaultMessage: 'The text contains a character that cannot be saved.',
    },
    email_invalid: {
      id: 'common.serverError.emailInvalid',
      defaultMessage: 'Enter a valid email address.',
    },
    password_required: {
      id: 'common.serverError.passwordRequired',
      defaultMessage: 'Enter your password.',
    },
    password_too_short: {
      id: 'common.serverError.passwordTooShort',
      defaultMessage: 'Use at least {minLength} characters for your password.',
    },
    password_too_long: {
      id: 'common.serverError.passwordTooLong',
      defaultMessage: 'This password is too long.',
    },
    role_required: {
      id: 'common.serverError.roleRequired',
      defaultMessage: 'Choose teacher or student.',
    },
    code_required: { id: 'common.serverError.codeRequired', defaultMessage: 'Enter the code.' },
    book_code_required: {
      id: 'common.serverError.bookCodeRequired',
      defaultMessage: 'Enter the code from your book.',
    },
    join_code_required: {
      id: 'common.serverError.joinCodeRequired',
      defaultMessage: 'Enter the join code.',
    },
    name_without_letters: {
      id: 'common.serverError.nameWithoutLetters',
      defaultMessage: 'Use letters in your name.',
    },
    name_length: {
      id: 'common.serverError.nameLength',
      defaultMessage: 'Your name must have 1 to {maxLength} characters.',
    },
    device_name_length: {
      id: 'common.serverError.deviceNameLength',
      defaultMessage: 'The device name must have at most {maxLength} characters.',
    },
    title_length: {
      id: 'common.serverError.titleLength',
      defaultMessage: 'The title must have 1 to {maxLength} characters.',
    },
    class_name_length: {
      id: 'common.serverError.classNameLength',
      defaultMessage: 'The class name must have 1 to {maxLength} characters.',
    },
    school_year_length: {
      id: 'common.serverError.schoolYearLength',
      defaultMessage: 'The school year must have 1 to {maxLength} characters.',
    },
    group_name_length: {
      id: 'common.serverError.groupNameLength',
      defaultMessage: 'The group name must have 1 to {maxLength} characters.',
    },
    focus_note_length: {
      id: 'common.serverError.focusNoteLength',
      defaultMessage: 'The focus note must have at most {maxLength} characters.',
    },
    message_length: {
      id: 'common.serverError.messageLength',
      defaultMessage: 'The message must have at most {maxLength} characters.',
    },
    homework_title_length: {
      id: 'common.serverError.homeworkTitleLength',
      defaultMessage: 'The homework title must have 1 to {maxLength} characters.',
    },
    attachment_title_length: {
      id: 'common.serverError.attachmentTitleLength',
      defaultMessage: 'The attachment title must have 1 to {maxLength} characters.',
    },
    step_length: {
      id: 'common.serverError.stepLength',
      defaultMessage: 'A step must have at most {maxLength} characters.',
    },
    too_many_steps: {
      id: 'common.serverError.tooManySteps',
      defaultMessage: 'A study plan can have at most {maxCount} steps.',
    },
    too_many_attachments: {
      id: 'common.serverError.tooManyAttachments',
      defaultMessage: 'A message can have at most {maxCount} attachments.',
    },
    attached_book_missing: {
      id: 'common.serverError.attachedBookMissing',
      defaultMessage: 'This book is not in your library.',
    },
    attached_pages_missing: {
      id: 'common.serverError.attachedPagesMissing',
      defaultMessage: 'These pages are not in the book.',
    },
    attached_item_missing: {
      id: 'common.serverError.attachedItemMissing',
      defaultMessage: 'An attachment is no longer in your library. Attach it again.',
    },
  });
