import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { IsEmail, MinLength, ValidateBy } from 'class-validator';
import { type Role, ROLES } from '../../../common/authenticated-user.js';
import { LIMITS } from '../../../common/limits.js';
import {
  EnumField,
  TextField,
  TransformString,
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

export class SignInRequest {
  @EmailField()
  email!: string;

  @PasswordField(1, 'Enter your password.')
  password!: string;
}

export class SignUpRequest {
  @EmailField()
  email!: string;

  @PasswordField(
    LIMITS.passwordMinLength,
    `Use at least ${LIMITS.passwordMinLength} characters for your password.`,
  )
  password!: string;

  @TextField({ label: 'Your name', maxLength: LIMITS.displayNameMaxLength })
  displayName!: string;

  @EnumField(ROLES, { enumName: 'Role', message: 'Choose teacher or student.' })
  role!: Role;
}
