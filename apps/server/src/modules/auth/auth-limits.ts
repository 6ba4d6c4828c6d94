import { LIMITS } from '../../common/limits.js';
import type { AttemptLimit } from '../attempts/attempts.service.js';

function defineLimit(name: string, maxCount: number): AttemptLimit {
  return { name, maxCount, windowSec: LIMITS.attemptWindowSec };
}

export const IP_ADDRESS_LIMIT = defineLimit('auth-ip', LIMITS.authMaxAttemptsPerIp);
export const TEACHER_CODE_LIMIT = defineLimit('teacher-code', LIMITS.teacherCodeMaxAttemptsPerIp);
export const SIGN_IN_LIMIT = defineLimit('sign-in', LIMITS.signInMaxAttempts);
export const CODE_SIGN_IN_LIMIT = defineLimit('code-sign-in', LIMITS.signInMaxAttempts);
export const CONFIRM_PASSWORD_LIMIT = defineLimit('confirm-password', LIMITS.signInMaxAttempts);
export const RESET_EMAIL_LIMIT = defineLimit('reset-email', LIMITS.resetEmailMaxAttempts);
