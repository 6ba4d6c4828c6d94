import type { Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';

export type Homework = Schemas['Homework'];
export type HomeworkMessage = Schemas['Message'] & { homework: Homework };
export type HomeworkStatus = 'done' | 'overdue' | 'open';

export function isHomeworkMessage(message: Schemas['Message']): message is HomeworkMessage {
  return message.homework !== null;
}

/** A student's copy is assigned to them alone, so this means "everyone" only for the teacher. */
export function isHomeworkDone({ assignedTo, doneBy }: Homework): boolean {
  return assignedTo.length > 0 && doneBy.length === assignedTo.length;
}

/**
 * Returns a student's steps that show as completed: all of them while the homework is done. The
 * stored IDs are unchanged, so that an undo or a rejected submission restores the earlier progress.
 */
export function getEffectiveStepIds(homework: Homework): string[] {
  return isHomeworkDone(homework) ? homework.stepIds : homework.completedStepIds;
}

export function getHomeworkStatus(
  homework: Homework,
  { today, isArchived }: { today: string; isArchived: boolean },
): HomeworkStatus {
  if (isHomeworkDone(homework)) return 'done';
  return homework.dueDate < today && !isArchived ? 'overdue' : 'open';
}

export function formatDoneCount({ assignedTo, doneBy }: Homework): string {
  return getIntl().formatMessage(
    {
      id: 'homework.progress.doneCount',
      defaultMessage: '{doneCount, number} of {studentCount, number} done',
    },
    { doneCount: doneBy.length, studentCount: assignedTo.length },
  );
}

export function formatStepCount(completedStepIds: string[], { stepIds }: Homework): string {
  const completedCount = stepIds.filter((stepId) => completedStepIds.includes(stepId)).length;
  return getIntl().formatMessage(
    {
      id: 'homework.progress.stepCount',
      defaultMessage: '{completedCount, number} of {stepCount, number} steps done',
    },
    { completedCount, stepCount: stepIds.length },
  );
}
