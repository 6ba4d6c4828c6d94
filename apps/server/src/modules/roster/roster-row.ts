import { isEmail } from 'class-validator';
import { z } from 'zod';
import { InputError } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';

const REPORTED_FAULT_COUNT = 50;

function createTextSchema(maxLength: number) {
  return z.string().min(1, 'is empty').max(maxLength, `has more than ${maxLength} characters`);
}

// `joinNameParts` returns undefined for cells that contradict each other.
const nameSchema = z
  .string({ error: 'hold two different names' })
  .pipe(createTextSchema(LIMITS.displayNameMaxLength));
// The sign-in route applies the same check, so every imported address can sign in.
const emailSchema = z
  .string()
  .toLowerCase()
  .refine((email) => isEmail(email), {
    error: ({ input }) => `${JSON.stringify(input)} is not an email address`,
  });

export const rosterRowSchema = z.object({
  studentName: nameSchema,
  studentEmail: emailSchema,
  className: createTextSchema(LIMITS.classNameMaxLength),
  schoolYear: createTextSchema(LIMITS.schoolYearMaxLength),
  teacherName: nameSchema,
  teacherEmail: emailSchema,
  books: z.string().transform((cell) =>
    cell
      .split('|')
      .map((book) => book.trim())
      .filter(Boolean),
  ),
});

export type RosterField = keyof typeof rosterRowSchema.shape;

export interface RosterRow extends z.output<typeof rosterRowSchema> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Returns the cell's location for an error message, such as `row 7, column "Email"`. */
  locateCell: (field: RosterField) => string;
}

export function assertNoFaults(faults: string[]): void {
  if (faults.length === 0) return;
  const conclusion = `Nothing was imported. Errors: ${faults.length}.`;
  throw new InputError([...faults.slice(0, REPORTED_FAULT_COUNT), conclusion]);
}
