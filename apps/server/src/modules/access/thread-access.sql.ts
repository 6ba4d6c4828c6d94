import {
  and,
  eq,
  exists,
  getTableColumns,
  ne,
  not,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import {
  type ColumnsOf,
  queryBuilder,
  selectValue,
  toLiteral,
} from '../../database/fragments.sql.js';
import {
  type classes,
  classTeachers,
  mutedStudents,
} from '../../database/schema/classes.schema.js';
import type { MemberRole } from './audience.sql.js';
import { threadMembers, threads } from '../../database/schema/threads.schema.js';

type ClassColumns = ColumnsOf<typeof classes, 'archived'>;
type ThreadColumns = ColumnsOf<
  typeof threads,
  'classId' | 'audienceType' | 'archived' | 'repliesEnabled'
>;

/** The subquery runs once for each class, however many users are compared with it. */
export function isTeacherOfClass(userId: SQLWrapper, classId: SQLWrapper): SQL<boolean> {
  const { teacherId } = classTeachers;
  const teacherIds = selectValue(teacherId, classTeachers, eq(classTeachers.classId, classId));
  return sql`(${userId} = any(array${teacherIds}))`;
}

/**
 * One row for each thread that the user is or was a member of: the thread, the membership and the
 * user's role. The role is joined, because a subquery would run again for each rule that reads it.
 */
export function selectViewer(userId: SQLWrapper, threadId?: SQLWrapper) {
  const query = queryBuilder
    .select({
      ...getTableColumns(threads),
      ...getTableColumns(threadMembers),
      isTeacher: sql<boolean>`${classTeachers.teacherId} is not null`.as('viewer_is_teacher'),
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .leftJoin(
      classTeachers,
      and(
        eq(classTeachers.classId, threads.classId),
        eq(classTeachers.teacherId, threadMembers.userId),
      ),
    )
    .where(and(eq(threadMembers.userId, userId), threadId && eq(threads.id, threadId)));
  // The limit stops PostgreSQL from repeating these joins for each of the thread's messages.
  return (threadId ? query.limit(1) : query).as('viewer');
}

export type Viewer = ReturnType<typeof selectViewer>;

export function isArchived(thread: ThreadColumns, threadClass: ClassColumns): SQL<boolean> {
  return sql`(${thread.archived} or ${threadClass.archived})`;
}

function isMuted(member: MemberRole, thread: ThreadColumns): SQL {
  const mutes = queryBuilder
    .select({ studentId: mutedStudents.studentId })
    .from(mutedStudents)
    .where(
      and(eq(mutedStudents.classId, thread.classId), eq(mutedStudents.studentId, member.userId)),
    );
  return and(ne(thread.audienceType, toLiteral('student')), exists(mutes))!;
}

export function canSend(
  member: MemberRole,
  thread: ThreadColumns,
  threadClass: ClassColumns,
): SQL<boolean> {
  const canReply = and(thread.repliesEnabled, not(isMuted(member, thread)));
  return sql`${and(not(isArchived(thread, threadClass)), or(member.isTeacher, canReply))}`;
}

export function getAccessFields(viewer: Viewer, threadClass: ClassColumns) {
  return {
    id: viewer.threadId,
    classId: viewer.classId,
    audienceType: viewer.audienceType,
    audienceId: viewer.audienceId,
    repliesEnabled: viewer.repliesEnabled,
    archived: isArchived(viewer, threadClass),
    canSend: canSend(viewer, viewer, threadClass),
  };
}
