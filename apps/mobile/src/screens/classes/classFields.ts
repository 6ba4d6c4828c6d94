import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { z } from 'zod';

import { getIntl } from '@/i18n/intl';
import { createCodeField, createNameField } from '@/utils/common/formFields';

// From July, teachers are preparing the year that starts after the summer.
const FIRST_MONTH_INDEX = 6;

export const classSchema = z.object({
  name: createNameField(
    defineMessage({ id: 'common.field.nameRequired', defaultMessage: 'Enter a name.' }),
    LIMITS.classNameMaxLength,
  ),
  schoolYear: createNameField(
    defineMessage({
      id: 'common.field.schoolYearRequired',
      defaultMessage: 'Enter a school year.',
    }),
    LIMITS.schoolYearMaxLength,
  ),
});

export const groupSchema = z.object({
  name: createNameField(
    defineMessage({ id: 'common.field.nameRequired', defaultMessage: 'Enter a name.' }),
    LIMITS.groupNameMaxLength,
  ),
  focusNote: z
    .string()
    .trim()
    .max(LIMITS.focusNoteMaxLength, {
      error: () =>
        getIntl().formatMessage(
          {
            id: 'common.field.tooLong',
            defaultMessage: 'Use {maxLength, number} characters or fewer.',
          },
          { maxLength: LIMITS.focusNoteMaxLength },
        ),
    }),
  studentIds: z.array(z.string()).min(1, {
    error: () =>
      getIntl().formatMessage({
        id: 'classes.group.studentRequired',
        defaultMessage: 'Choose at least one student.',
      }),
  }),
});

export const joinCodeField = createCodeField(
  LIMITS.joinCodeLength,
  defineMessage({
    id: 'classes.join.codeRequired',
    defaultMessage: 'Enter the code from your teacher.',
  }),
);

export function getDefaultSchoolYear(today = new Date()): string {
  const startYear = today.getFullYear() - (today.getMonth() < FIRST_MONTH_INDEX ? 1 : 0);
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}
