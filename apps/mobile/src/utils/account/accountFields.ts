import { LIMITS } from '@deskleaf/api-client';
import { z } from 'zod';

import { getIntl } from '@/i18n/intl';

export const emailField = z
  .string()
  .trim()
  .min(1, {
    error: () =>
      getIntl().formatMessage({
        id: 'account.field.emailRequired',
        defaultMessage: 'Enter your email address.',
      }),
  })
  .regex(z.regexes.unicodeEmail, {
    error: () =>
      getIntl().formatMessage({
        id: 'account.field.emailInvalid',
        defaultMessage: 'Enter a valid email address.',
      }),
  });

export const currentPasswordField = z.string().min(1, {
  error: () =>
    getIntl().formatMessage({
      id: 'account.field.passwordRequired',
      defaultMessage: 'Enter your password.',
    }),
});

export const newPasswordField = z
  .string()
  .min(LIMITS.passwordMinLength, {
    error: () =>
      getIntl().formatMessage(
        {
          id: 'account.field.passwordTooShort',
          defaultMessage: 'Use at least {minLength, number} characters.',
        },
        { minLength: LIMITS.passwordMinLength },
      ),
  })
  .refine((password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes, {
    error: () =>
      getIntl().formatMessage({
        id: 'account.field.passwordTooLong',
        defaultMessage: 'This password is too long.',
      }),
  });

export const displayNameField = z
  .string()
  .trim()
  .min(1, {
    error: () =>
      getIntl().formatMessage({
        id: 'account.field.nameRequired',
        defaultMessage: 'Enter your name.',
      }),
  })
  .max(LIMITS.displayNameMaxLength, {
    error: () =>
      getIntl().formatMessage(
        {
          id: 'account.field.nameTooLong',
          defaultMessage: 'Use at most {maxLength, number} characters.',
        },
        { maxLength: LIMITS.displayNameMaxLength },
      ),
  });
