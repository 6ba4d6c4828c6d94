import type { ValidationOptions } from 'class-validator';
import { type ErrorParams, type ErrorReason, formatErrorMessage } from '../errors/error-reasons.js';

export interface ConstraintContext {
  reason: ErrorReason;
  params?: ErrorParams;
}

/** The options of a constraint that a user's input can violate. */
export function rejectWith(reason: ErrorReason, params?: ErrorParams): ValidationOptions {
  const context: ConstraintContext = { reason, params };
  return { message: formatErrorMessage(reason, params), context };
}
