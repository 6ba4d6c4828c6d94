import type { Homework } from './dto/homework.dto.js';
import type { HomeworkRow } from './homework.sql.js';
import type { Attachment } from './dto/attachment.dto.js';
import type { Message } from './dto/message.dto.js';

/** A current member of a thread whose activity the viewer can see. */
export interface VisibleMember {
  threadId: string;
  userId: string;
  isTeacher: boolean;
  readAt: string | null;
  /** The requested messages that this member is not expected to read. */
  excludedMessageIds: string[] | null;
}

export interface MessageRow extends Omit<Message, 'attachments' | 'homework' | 'readBy'> {
  attachments: Attachment[] | null;
  homework: HomeworkRow | null;
}

function toHomework(
  row: HomeworkRow,
  messageId: string,
  assignedTo: string[],
  viewerId: string,
): Homework {
  const stepIds = row.steps.map((step) => step.id);
  const assigneeIds = new Set(assignedTo);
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
    assignedTo,
    doneBy: (row.doneBy ?? []).filter((studentId) => assigneeIds.has(studentId)),
    completedStepIds: ownProgress?.completedStepIds ?? [],
    stepProgress,
  };
}

function hasRead({ userId, readAt }: VisibleMember, { senderId, sentAt }: MessageRow): boolean {
  return userId === senderId || (readAt !== null && readAt >= sentAt);
}

function toUserIds(members: VisibleMember[]): string[] {
  return members.map((member) => member.userId);
}

export function toMessage(row: MessageRow, members: VisibleMember[], viewerId: string): Message {
  const isExpectedReader = (member: VisibleMember) => !member.excludedMessageIds?.includes(row.id);
  const students = members.filter((member) => isExpectedReader(member) && !member.isTeacher);
  // An announcement from before a student joined is read in their own view, and not in the teacher's.
  const readers = members.filter((member) =>
    isExpectedReader(member) ? hasRead(member, row) : member.userId === viewerId,
  );
  return {
    id: row.id,
    threadId: row.threadId,
    classId: row.classId,
    audienceType: row.audienceType,
    audienceId: row.audienceId,
    senderId: row.senderId,
    senderName: row.senderName,
    kind: row.kind,
    removed: row.removed,
    sentAt: row.sentAt,
    updatedAt: row.updatedAt,
    changedAt: row.changedAt,
    text: row.text,
    submission: row.submission,
    attachments: row.attachments ?? [],
    homework: row.homework && toHomework(row.homework, row.id, toUserIds(students), viewerId),
    readBy: toUserIds(readers),
  };
}

/** A message without parts at the instant of its insert, when only its sender has read it. */
export function toInsertedMessage(
  {
    id,
    threadId,
    senderId,
    kind,
    text,
  }: Pick<Message, 'id' | 'threadId' | 'senderId' | 'kind' | 'text'>,
  row: Pick<Message, 'classId' | 'audienceType' | 'audienceId' | 'senderName' | 'sentAt'>,
): Message {
  return {
    id,
    threadId,
    senderId,
    kind,
    text,
    ...row,
    updatedAt: row.sentAt,
    changedAt: row.sentAt,
    removed: false,
    attachments: [],
    homework: null,
    submission: null,
    readBy: [senderId],
  };
}
