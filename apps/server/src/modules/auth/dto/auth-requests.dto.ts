import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { IsEmail, MinLength, ValidateBy } from 'class-validator';
import { type Role, ROLES } from '../../../common/authenticated-user.js';
import { LIMITS } from '../../../common/limits.js';
import {
  CodeField,
  EnumField,
  RequestIdField,
  TextField,
  TransformString,
  UuidField,
} from '../../../common/validation/field.decorators.js';

function EmailField() {
  return applyDecorators(
    ApiProperty({ format: 'email', maxLength: LIMITS.emailMaxLength }),
    TransformString((value) => value.trim().toLowerCase().toWellFormed()),
    IsEmail({}, { message: 'Enter a valid email address.' }),
  );
}

function PasswordField(minLength: number, message: string) {
  return applyDecorators(
    ApiProperty({ format: 'password', minLength }),
    // Keyboards differ in whether they type an accented letter as one code point or two.
    TransformString((value) => value.normalize('NFC')),
    MinLength(minLength, { message }),
    ValidateBy(
      {
        name: 'maxBytes',
        validator: {
          validate: (value) =>
            typeof value === 'string' && Buffer.byteLength(value) <= LIMITS.passwordMaxBytes,
        },
      },
      { message: 'This password is too long.' },
    ),
  );
}

function CurrentPasswordField() {
  return PasswordField(1, 'Enter your password.');
}

function NewPasswordField() {
  const minLength = LIMITS.passwordMinLength;
  return PasswordField(minLength, `Use at least ${minLength} characters for your password.`);
}

function DisplayNameField() {
  return applyDecorators(
    // A direction override can display a name's letters in reverse, as someone else's name.
    TransformString((value) => value.replace(/\p{Bidi_Control}/gu, '')),
    TextField({ label: 'Your name', maxLength: LIMITS.displayNameMaxLength }),
  );
}

export class ResetEmailRequest {
  @EmailField()
  email!: string;

  @RequestIdField()
  requestId?: string;
}

export class SessionRequest {
  @EmailField()
  email!: string;

  @TextField({
    label: 'The device name',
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

  @EnumField(ROLES, { enumName: 'Role', message: 'Choose teacher or student.' })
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
