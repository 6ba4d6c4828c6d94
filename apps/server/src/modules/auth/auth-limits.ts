import { LIMITS } from '../../common/limits.js';
import { defineAttemptLimit } from '../attempts/attempt-limit.js';
import { hashSecret } from './hash-secret.js';

const CODE_PREFIX_LENGTH = 4;

export const SIGN_UP_LIMIT = defineAttemptLimit('sign-up', LIMITS.signUpMaxCountPerIp);
export const TEACHER_CODE_LIMIT = defineAttemptLimit(
  'teacher-code',
  LIMITS.teacherCodeMaxAttemptsPerIp,
);
export const SIGN_IN_LIMIT = defineAttemptLimit('sign-in', LIMITS.signInMaxAttempts);
export const KNOWN_DEVICE_LIMIT = defineAttemptLimit('known-device', LIMITS.knownDeviceMaxAttempts);
export const CODE_SIGN_IN_LIMIT = defineAttemptLimit('code-sign-in', LIMITS.signInMaxAttempts);
export const CONFIRM_PASSWORD_LIMIT = defineAttemptLimit(
  'confirm-password',
  LIMITS.signInMaxAttempts,
);
export const RESET_EMAIL_LIMIT = defineAttemptLimit('reset-email', LIMITS.resetEmailMaxAttempts);
export const RESET_EMAIL_IP_LIMIT = defineAttemptLimit(
  'reset-email-ip',
  LIMITS.resetEmailMaxCountPerIp,
);
export const RESET_REQUEST_LIMIT = defineAttemptLimit('reset-request', 1);

export function getDeviceSubject(email: string, deviceKey: string): string {
  return hashSecret(`${email}:${deviceKey}`);
}

/**
 * Counts guesses at a random code by their prefix. Each code thus admits a fixed number of guesses
 * at its remaining characters, and only someone who knows its prefix can block it.
 */
export function getCodeSubject(scope: string, code: string): string {
  return hashSecret(`${scope}:${code.slice(0, CODE_PREFIX_LENGTH)}`);
}
