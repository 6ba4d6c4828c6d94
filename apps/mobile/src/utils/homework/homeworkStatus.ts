import type { Schemas } from '@deskleaf/api-client';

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

export function getHomeworkStatus(
  homework: Homework,
  { today, isArchived }: { today: string; isArchived: boolean },
): HomeworkStatus {
  if (isHomeworkDone(homework)) return 'done';
  return homework.dueDate < today && !isArchived ? 'overdue' : 'open';
}

export function formatDoneCount({ assignedTo, doneBy }: Homework): string {
  return `${doneBy.length} of ${assignedTo.length} done`;
}

export function formatStepCount(completedStepIds: string[], { stepIds }: Homework): string {
  const completedCount = stepIds.filter((stepId) => completedStepIds.includes(stepId)).length;
  return `${completedCount} of ${stepIds.length} steps done`;
}
