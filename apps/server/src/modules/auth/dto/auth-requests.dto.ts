import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { IsEmail, MinLength, ValidateBy } from 'class-validator';
import { type Role, ROLES } from '../../../common/authenticated-user.js';
import type { ErrorReason } from '../../../common/errors/error-reasons.js';
import { LIMITS } from '../../../common/limits.js';
import {
  CodeField,
  EnumField,
  RequestIdField,
  TextField,
  TransformString,
  UuidField,
} from '../../../common/validation/field.decorators.js';
import { rejectWith } from '../../../common/validation/reject-with.js';

const LANGUAGE_CODE_MAX_LENGTH = 35;

function EmailField() {
  return applyDecorators(
    ApiProperty({ format: 'email', maxLength: LIMITS.emailMaxLength }),
    TransformString((value) => value.trim().toLowerCase().toWellFormed()),
    IsEmail({}, rejectWith('email_invalid')),
  );
}

function PasswordField(minLength: number, reason: ErrorReason) {
  return applyDecorators(
    ApiProperty({ format: 'password', minLength }),
    // Keyboards differ in whether they type an accented letter as one code point or two.
    TransformString((value) => value.normalize('NFC')),
    MinLength(minLength, rejectWith(reason, { minLength })),
    ValidateBy(
      {
        name: 'maxBytes',
        validator: {
          validate: (value) =>
            typeof value === 'string' && Buffer.byteLength(value) <= LIMITS.passwordMaxBytes,
        },
      },
      rejectWith('password_too_long'),
    ),
  );
}

function CurrentPasswordField() {
  return PasswordField(1, 'password_required');
}

function NewPasswordField() {
  return PasswordField(LIMITS.passwordMinLength, 'password_too_short');
}

function DisplayNameField() {
  return applyDecorators(
    // A direction override can display a name's letters in reverse, as someone else's name.
    TransformString((value) => value.replace(/\p{Bidi_Control}/gu, '')),
    TextField({ reason: 'name_length', maxLength: LIMITS.displayNameMaxLength }),
  );
}

export class ResetEmailRequest {
  @EmailField()
  email!: string;

  /** The email's language code. For one that the server lacks, the email is in English. */
  @TextField({ maxLength: LANGUAGE_CODE_MAX_LENGTH, optional: true })
  language?: string;

  @RequestIdField()
  requestId?: string;
}

export class SessionRequest {
  @EmailField()
  email!: string;

  @TextField({
    reason: 'device_name_length',
    minLength: 0,
    maxLength: LIMITS.deviceNameMaxLength,
    optional: true,
  })
  deviceName?: string;

  /** A secret of the device, the same at each sign-in. Other devices' failures do not block it. */
  @UuidField({ optional: true })
  deviceKey?: string;
}

export class SignInRequest extends SessionRequest {
  @CurrentPasswordField()
  password!: string;
}

export class SignUpRequest extends SessionRequest {
  @NewPasswordField()
  password!: string;

  @DisplayNameField()
  displayName!: string;

  @EnumField(ROLES, { enumName: 'Role', reason: 'role_required' })
  role!: Role;

  @CodeField({ optional: true })
  teacherCode?: string;

  @RequestIdField()
  requestId?: string;
}

export class CodeSignInRequest extends SessionRequest {
  @CodeField()
  code!: string;

  @NewPasswordField()
  newPassword!: string;

  @RequestIdField()
  requestId?: string;
}

export class UpdateProfileRequest {
  @DisplayNameField()
  displayName!: string;
}

export class ConfirmPasswordRequest {
  @CurrentPasswordField()
  currentPassword!: string;
}

export class ChangePasswordRequest extends ConfirmPasswordRequest {
  @NewPasswordField()
  newPassword!: string;

  @RequestIdField()
  requestId?: string;
}
