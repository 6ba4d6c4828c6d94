import type { Schemas } from '@deskleaf/api-client';
import { randomUUID } from 'node:crypto';

/** Returns an instant `second` seconds into a fixed school day. */
export function getInstant(second: number): string {
  return new Date(Date.UTC(2027, 0, 11, 8, 0, second)).toISOString();
}

export function createClassRoom(fields: Partial<Schemas['ClassRoom']> = {}): Schemas['ClassRoom'] {
  return {
    id: 'class-1',
    teacherId: 'teacher-1',
    teacherName: 'Sample Teacher',
    name: 'Science 6B',
    schoolYear: '2026/27',
    archived: false,
    createdAt: getInstant(0),
    students: [],
    groups: [],
    ...fields,
  };
}

export function createThread(fields: Partial<Schemas['Thread']> = {}): Schemas['Thread'] {
  return {
    id: 'thread-1',
    classId: 'class-1',
    className: 'Science 6B',
    audienceType: 'class',
    audienceId: 'class-1',
    title: 'Science 6B',
    unreadCount: 0,
    lastMessage: null,
    updatedAt: getInstant(0),
    joinedAt: getInstant(0),
    readAt: null,
    repliesEnabled: true,
    canSend: true,
    archived: false,
    readCursors: [],
    ...fields,
  };
}

export function createMessage(fields: Partial<Schemas['Message']> = {}): Schemas['Message'] {
  const sentAt = fields.sentAt ?? getInstant(1);
  return {
    id: randomUUID(),
    threadId: 'thread-1',
    classId: 'class-1',
    audienceType: 'class',
    audienceId: 'class-1',
    senderId: 'teacher-1',
    senderName: 'Sample Teacher',
    kind: 'message',
    text: 'Good morning',
    attachments: [],
    homework: null,
    submission: null,
    sentAt,
    updatedAt: sentAt,
    changedAt: sentAt,
    removed: false,
    readBy: [],
    ...fields,
  };
}

export function createHomeworkMessage(
  homework: Partial<Schemas['Homework']> = {},
  fields: Partial<Schemas['Message']> = {},
) {
  const message = createMessage(fields);
  return {
    ...message,
    homework: {
      messageId: message.id,
      title: 'Fractions',
      dueDate: '2027-01-12',
      isStudyPlan: false,
      steps: [],
      stepIds: [],
      assignedTo: ['student-1'],
      doneBy: [],
      completedStepIds: [],
      stepProgress: [],
      ...homework,
    },
  };
}
