import { LIMITS } from '@deskleaf/api-client';
import { z } from 'zod';

export const emailField = z
  .string()
  .trim()
  .min(1, 'Enter your email address.')
  .regex(z.regexes.unicodeEmail, 'Enter a valid email address.');

export const currentPasswordField = z.string().min(1, 'Enter your password.');

export const newPasswordField = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    'This password is too long.',
  );

export const displayNameField = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(LIMITS.displayNameMaxLength, `Use at most ${LIMITS.displayNameMaxLength} characters.`);
