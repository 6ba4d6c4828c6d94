import type { ClassRoom } from '@/database/classes/classRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { formatCount } from '@/utils/common/format';

/** Returns the students who are in the thread now, by name. */
export function listThreadStudents({ audienceType, audienceId }: Thread, classRoom: ClassRoom) {
  if (audienceType === 'class') return classRoom.students;
  const group = classRoom.groups.find(({ id }) => id === audienceId);
  const studentIds = audienceType === 'group' ? (group?.studentIds ?? []) : [audienceId];
  return classRoom.students.filter(({ id }) => studentIds.includes(id));
}

export function getThreadSubtitle(thread: Thread, classRoom?: ClassRoom | null): string {
  if (thread.audienceType === 'student') return `Private · ${thread.className}`;
  if (!classRoom || thread.archived) return thread.className;
  const studentCount = listThreadStudents(thread, classRoom).length;
  return `${thread.className} · ${formatCount(studentCount, 'student')}`;
}

/** Names who receives a message that the user writes in the thread. */
export function describeRecipients(thread: Thread, isTeacher: boolean): string {
  if (thread.audienceType === 'student') return `Only ${thread.title}`;
  if (thread.audienceType === 'class') return `Everyone in ${thread.className}`;
  // Unlike a class, a group does not show its earlier messages to a student who joins it.
  if (isTeacher && thread.readCursors.length === 0) return 'No students';
  return `Everyone in ${thread.title}${isTeacher ? '' : ' and your teacher'}`;
}
