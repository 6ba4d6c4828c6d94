import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildJsonObject, type ColumnsOf, selectValue } from '../../../database/fragments.sql.js';
import type { messages } from '../../../database/schema/messages.schema.js';
import {
  canSeeActivity,
  type DeliveryColumns,
  isInAudience,
  type MemberRole,
} from '../../access/audience.sql.js';
import { isTeacherOfClass, type Viewer } from '../../access/thread-access.sql.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';
import type { StepProgress } from './dto/homework.dto.js';
import {
  type homework,
  type HomeworkContent,
  homeworkProgress,
} from '../../../database/schema/homework.schema.js';

// An aggregate of no rows is null.
export interface HomeworkRow extends HomeworkContent {
  doneBy: string[] | null;
  stepProgress: StepProgress[] | null;
}

const progress = alias(homeworkProgress, 'progress');

/** For a teacher, this includes students who have since left the audience. */
function isVisibleProgress(viewer: MemberRole, message: ColumnsOf<typeof messages, 'id'>) {
  return and(eq(progress.messageId, message.id), canSeeActivity(viewer, progress.studentId));
}

export function selectHomework(
  viewer: MemberRole,
  message: ColumnsOf<typeof messages, 'id'>,
  content: ColumnsOf<typeof homework, keyof HomeworkContent>,
): SQL<HomeworkRow> {
  const { studentId, done, completedStepIds } = progress;
  const stepProgress = buildJsonObject<StepProgress>({ studentId, completedStepIds });
  const row = buildJsonObject<HomeworkRow>({
    title: content.title,
    dueDate: content.dueDate,
    isStudyPlan: content.isStudyPlan,
    steps: content.steps,
    doneBy: sql`json_agg(${studentId}) filter (where ${done})`,
    stepProgress: sql`json_agg(${stepProgress}) filter (where ${completedStepIds} <> '{}')`,
  });
  return selectValue(row, progress, isVisibleProgress(viewer, message));
}

/** Whether a student whose progress `viewer` can see has not finished the homework. */
export function hasUnfinishedAssignee(
  viewer: Viewer,
  message: DeliveryColumns & ColumnsOf<typeof messages, 'id'>,
): SQL {
  const assignee = alias(threadMembers, 'assignee');
  const isVisibleAssignee = and(
    isInAudience(assignee, message),
    not(isTeacherOfClass(assignee.userId, viewer.classId)),
    canSeeActivity(viewer, assignee.userId),
  );
  const isFinished = and(isVisibleProgress(viewer, message), progress.done);
  return sql`not array${selectValue(assignee.userId, assignee, isVisibleAssignee)}
    <@ array${selectValue(progress.studentId, progress, isFinished)}`;
}
