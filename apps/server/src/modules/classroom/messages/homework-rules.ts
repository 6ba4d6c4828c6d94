import { randomUUID } from 'node:crypto';
import { addDays, getEndOfDay, getToday } from '../../../common/calendar-dates.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import type { HomeworkRequest } from './dto/homework-request.dto.js';
import type { Homework } from './dto/homework.dto.js';
import type { HomeworkContent, StudyStep } from '../../../database/schema/homework.schema.js';

type DueDateFields = Pick<HomeworkRequest, 'dueDate' | 'timeZone' | 'createdDate'>;

/** Homework composed offline is judged on the day it was composed, if that day is recent. */
function getEarliestDueDate({ timeZone, createdDate }: DueDateFields): string {
  const today = getToday(timeZone);
  const oldestCreatedDate = addDays(today, -LIMITS.offlineHomeworkMaxAgeDays);
  return createdDate && createdDate >= oldestCreatedDate && createdDate < today
    ? createdDate
    : today;
}

/** Returns the instant at which the due date ends. */
export function verifyDueDate(fields: DueDateFields): Date {
  if (fields.dueDate < getEarliestDueDate(fields)) {
    throw new ApiException('due_date_past');
  }
  return getEndOfDay(fields.dueDate, fields.timeZone);
}

export function createSteps(
  { steps, stepIds }: Pick<HomeworkRequest, 'steps' | 'stepIds'>,
  previous: Pick<Homework, 'steps' | 'stepIds'> = { steps: [], stepIds: [] },
): StudyStep[] {
  if (stepIds && stepIds.length !== steps.length) {
    throw ApiException.createInvalidFields({
      stepIds: `stepIds has ${stepIds.length} elements but steps has ${steps.length}`,
    });
  }

  const unusedIds = new Set(previous.stepIds);
  const takeIdOfText = (text: string): string => {
    const id = previous.stepIds.find((id, i) => unusedIds.has(id) && previous.steps[i] === text);
    if (id) unusedIds.delete(id);
    return id ?? randomUUID();
  };
  return steps
    .map((text, index) => ({ id: stepIds?.[index] ?? takeIdOfText(text), text }))
    .filter((step) => step.text !== '');
}

export function createHomework(
  request: HomeworkRequest,
): HomeworkContent & { deliverableUntil: Date } {
  const { title, dueDate, isStudyPlan } = request;
  const deliverableUntil = verifyDueDate(request);
  return { title, dueDate, isStudyPlan, steps: createSteps(request), deliverableUntil };
}
