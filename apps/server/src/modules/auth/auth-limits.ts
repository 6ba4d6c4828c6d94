import { LIMITS } from '../../common/limits.js';
import { defineAttemptLimit } from '../attempts/attempt-limit.js';

export const IP_ADDRESS_LIMIT = defineAttemptLimit('auth-ip', LIMITS.authMaxAttemptsPerIp);
export const TEACHER_CODE_LIMIT = defineAttemptLimit(
  'teacher-code',
  LIMITS.teacherCodeMaxAttemptsPerIp,
);
export const SIGN_IN_LIMIT = defineAttemptLimit('sign-in', LIMITS.signInMaxAttempts);
export const CODE_SIGN_IN_LIMIT = defineAttemptLimit('code-sign-in', LIMITS.signInMaxAttempts);
export const CONFIRM_PASSWORD_LIMIT = defineAttemptLimit(
  'confirm-password',
  LIMITS.signInMaxAttempts,
);
export const RESET_EMAIL_LIMIT = defineAttemptLimit('reset-email', LIMITS.resetEmailMaxAttempts);
