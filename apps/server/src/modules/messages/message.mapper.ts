import type { Homework, StepProgress } from '../homework/dto/homework.dto.js';
import type { HomeworkContent } from '../homework/homework.schema.js';
import type { Submission } from '../submissions/dto/submission.dto.js';
import type { Attachment } from './dto/attachment.dto.js';
import type { Message } from './dto/message.dto.js';

// An aggregate of no rows is null.
interface HomeworkRow extends HomeworkContent {
  assignedTo: string[];
  doneBy: string[] | null;
  stepProgress: StepProgress[] | null;
}

export interface MessageRow extends Omit<
  Message,
  'attachments' | 'homework' | 'submission' | 'readBy'
> {
  attachments: Attachment[] | null;
  homework: HomeworkRow | null;
  submission: (Omit<Submission, 'submittedAt'> & { submittedAt: string }) | null;
  readBy: string[] | null;
}

function toHomework(row: HomeworkRow, messageId: string, viewerId: string): Homework {
  const stepIds = row.steps.map((step) => step.id);
  const assigneeIds = new Set(row.assignedTo);
  // A correction can delete a step that students have ticked.
  const stepProgress = (row.stepProgress ?? [])
    .map(({ studentId, completedStepIds }) => ({
      studentId,
      completedStepIds: stepIds.filter((id) => completedStepIds.includes(id)),
    }))
    .filter(
      ({ studentId, completedStepIds }) =>
        assigneeIds.has(studentId) && completedStepIds.length > 0,
    );
  const ownProgress = stepProgress.find((progress) => progress.studentId === viewerId);
  return {
    messageId,
    title: row.title,
    dueDate: row.dueDate,
    isStudyPlan: row.isStudyPlan,
    steps: row.steps.map((step) => step.text),
    stepIds,
    assignedTo: row.assignedTo,
    doneBy: (row.doneBy ?? []).filter((studentId) => assigneeIds.has(studentId)),
    completedStepIds: ownProgress?.completedStepIds ?? [],
    stepProgress,
  };
}

export function toMessages(rows: MessageRow[], viewerId: string): Message[] {
  return rows.map((row) => ({
    ...row,
    attachments: row.attachments ?? [],
    homework: row.homework && toHomework(row.homework, row.id, viewerId),
    submission: row.submission && {
      ...row.submission,
      submittedAt: new Date(row.submission.submittedAt),
    },
    readBy: row.readBy ?? [],
  }));
}
