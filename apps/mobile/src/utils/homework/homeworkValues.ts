import { LIMITS, type Schemas } from '@deskleaf/api-client';
import { z } from 'zod';

import { getIntl } from '@/i18n/intl';
import { addDays, getTimeZone, getToday } from '@/utils/common/calendarDates';

export interface HomeworkValues {
  title: string;
  dueDate: string;
  isStudyPlan: boolean;
  /** A step keeps its `id` through edits, and with it the students' progress. */
  steps: { id: string; text: string }[];
}

export type HomeworkErrors = Partial<Record<keyof HomeworkValues, string>>;

interface HomeworkRules {
  today: string;
  /** The due date of homework that is being edited. It stays valid after it has passed. */
  originalDueDate?: string;
}

export function createDueDateSchema({ today, originalDueDate }: HomeworkRules) {
  return z.iso
    .date({
      error: () =>
        getIntl().formatMessage({
          id: 'homework.validation.dueDateRequired',
          defaultMessage: 'Choose a due date.',
        }),
    })
    .refine((date) => date >= today || date === originalDueDate, {
      error: () =>
        getIntl().formatMessage({
          id: 'homework.validation.dueDatePast',
          defaultMessage: 'The due date is in the past.',
        }),
    });
}

function listFilledSteps({ isStudyPlan, steps }: HomeworkValues) {
  return isStudyPlan ? steps.filter(({ text }) => text.trim() !== '') : [];
}

function createHomeworkSchema(rules: HomeworkRules) {
  const { homeworkTitleMaxLength, studyStepMaxLength } = LIMITS;
  const stepText = z
    .string()
    .trim()
    .max(studyStepMaxLength, {
      error: () =>
        getIntl().formatMessage(
          {
            id: 'homework.validation.stepTooLong',
            defaultMessage: 'Use {maxLength, number} characters or fewer in each step.',
          },
          { maxLength: studyStepMaxLength },
        ),
    });
  return z
    .object({
      title: z
        .string()
        .trim()
        .min(1, {
          error: () =>
            getIntl().formatMessage({
              id: 'homework.validation.titleRequired',
              defaultMessage: 'Enter a title.',
            }),
        })
        .max(homeworkTitleMaxLength, {
          error: () =>
            getIntl().formatMessage(
              {
                id: 'homework.validation.titleTooLong',
                defaultMessage: 'Use {maxLength, number} characters or fewer.',
              },
              { maxLength: homeworkTitleMaxLength },
            ),
        }),
      dueDate: createDueDateSchema(rules),
      isStudyPlan: z.boolean(),
      steps: z.array(z.object({ id: z.string(), text: stepText })),
    })
    .refine((values) => !values.isStudyPlan || listFilledSteps(values).length > 0, {
      path: ['steps'],
      error: () =>
        getIntl().formatMessage({
          id: 'homework.validation.stepRequired',
          defaultMessage: 'Add a step, or turn off the study plan.',
        }),
    });
}

/** Returns one message for each invalid field. */
export function getHomeworkErrors(values: HomeworkValues, rules: HomeworkRules): HomeworkErrors {
  const steps = listFilledSteps(values);
  const issues = createHomeworkSchema(rules).safeParse({ ...values, steps }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function createEmptyHomework(): HomeworkValues {
  return { title: '', dueDate: addDays(getToday(), 1), isStudyPlan: false, steps: [] };
}

export function getHomeworkValues(
  homework: Pick<Schemas['Homework'], 'title' | 'dueDate' | 'isStudyPlan' | 'steps' | 'stepIds'>,
): HomeworkValues {
  const { title, dueDate, isStudyPlan, stepIds } = homework;
  const steps = stepIds.map((id, index) => ({ id, text: homework.steps[index] ?? '' }));
  return { title, dueDate, isStudyPlan, steps };
}

export function createHomeworkRequest(
  values: HomeworkValues,
): Required<Schemas['HomeworkRequest']> {
  const steps = listFilledSteps(values);
  return {
    title: values.title.trim(),
    dueDate: values.dueDate,
    isStudyPlan: values.isStudyPlan,
    steps: steps.map(({ text }) => text.trim()),
    stepIds: steps.map(({ id }) => id),
    timeZone: getTimeZone(),
    createdDate: getToday(),
  };
}
