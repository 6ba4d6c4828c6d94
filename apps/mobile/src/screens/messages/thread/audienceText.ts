import type { Schemas } from '@deskleaf/api-client';

import type { ClassRoom } from '@/database/classes/classRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { getIntl } from '@/i18n/intl';
import { formatStudentCount } from '@/utils/classes/formatStudentCount';
import { formatPersonName } from '@/utils/classes/personNames';

/** Returns the students who are in the thread now, by name. */
export function listThreadStudents({ audienceType, audienceId }: Thread, classRoom: ClassRoom) {
  if (audienceType === 'class') return classRoom.students;
  const group = classRoom.groups.find(({ id }) => id === audienceId);
  const studentIds = audienceType === 'group' ? (group?.studentIds ?? []) : [audienceId];
  return classRoom.students.filter(({ id }) => studentIds.includes(id));
}

export function getThreadSubtitle(thread: Thread, classRoom?: ClassRoom | null): string {
  if (thread.audienceType === 'student')
    return getIntl().formatMessage(
      { id: 'messages.thread.privateSubtitle', defaultMessage: 'Private · {className}' },
      { className: thread.className },
    );
  if (!classRoom || thread.archived) return thread.className;
  const studentCount = listThreadStudents(thread, classRoom).length;
  return `${thread.className} · ${formatStudentCount(studentCount)}`;
}

/** Returns the ICU values for who receives a message that the user writes in the thread. */
export function getRecipientValues(thread: Thread, role: Schemas['Role']) {
  const { audienceType, title, className, readCursors } = thread;
  if (audienceType === 'student') return { recipients: 'person', name: formatPersonName(title) };
  if (audienceType === 'class') return { recipients: 'members', name: className };
  if (role === 'student') return { recipients: 'membersAndTeacher', name: title };
  // Unlike a class, a group does not show its earlier messages to a student who joins it.
  return { recipients: readCursors.length > 0 ? 'members' : 'none', name: title };
}

export function describeRecipients(thread: Thread, role: Schemas['Role']): string {
  return getIntl().formatMessage(
    {
      id: 'messages.thread.recipients',
      defaultMessage:
        '{recipients, select, person {Only {name}} members {Everyone in {name}} membersAndTeacher {Everyone in {name} and your teacher} other {No students}}',
    },
    getRecipientValues(thread, role),
  );
}
