import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  lt,
  ne,
  not,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  buildJsonObject,
  type ColumnsOf,
  formatIsoTimestamp,
  queryBuilder,
  selectIf,
  selectValue,
  toLiteral,
} from '../../../database/fragments.sql.js';
import { profiles } from '../../../database/schema/auth.schema.js';
import type { classes } from '../../../database/schema/classes.schema.js';
import { groups } from '../../../database/schema/groups.schema.js';
import { homework } from '../../../database/schema/homework.schema.js';
import { attachments, messages } from '../../../database/schema/messages.schema.js';
import {
  canSeeContent,
  isCurrentMember,
  isExpectedReader,
  isInAudience,
  type MemberColumns,
} from '../../access/audience.sql.js';
import type { Thread } from './dto/thread.dto.js';
import { isTeacherOfClass, type Viewer } from '../../access/thread-access.sql.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';

const PREVIEW_LENGTH = 140;

type ReadCursor = Thread['readCursors'][number];

export function selectDisplayName(profileId: SQLWrapper): SQL<string> {
  return selectValue(profiles.displayName, profiles, eq(profiles.id, profileId));
}

export function selectTitle(
  viewer: Viewer,
  threadClass: ColumnsOf<typeof classes, 'name' | 'teacherId'>,
): SQL<string> {
  const otherPartyId = sql`case when ${viewer.isTeacher}
    then ${viewer.audienceId} else ${threadClass.teacherId} end`;
  return sql`case ${viewer.audienceType}
    when 'class' then ${threadClass.name}
    when 'group' then ${selectValue(groups.name, groups, eq(groups.id, viewer.audienceId))}
    else ${selectDisplayName(otherPartyId)} end`;
}

/** The clock also advances on classmates' progress and membership, which a student must not observe. */
export function getVisibleUpdatedAt(viewer: Viewer): SQL<Date> {
  return sql`case when ${viewer.isTeacher} then ${viewer.clockAt}
    else greatest(${viewer.updatedAt}, ${viewer.progressChangedAt}) end`;
}

// The index messages_unread has the same condition and every column that this query reads.
export function selectUnreadCount(viewer: Viewer): SQL<number> {
  const isUnread = and(
    isExpectedReader(viewer, messages),
    gt(messages.sentAt, sql`coalesce(${viewer.readAt}, '-infinity')`),
    ne(messages.senderId, viewer.userId),
    not(messages.removed),
    // A submission is in the teacher's list of submissions to correct instead.
    ne(messages.kind, toLiteral('submission')),
  );
  return selectValue(sql`count(*)::int`, messages, isUnread);
}

export function selectLastMessage(viewer: Viewer): SQL<Thread['lastMessage']> {
  const preview = buildJsonObject<NonNullable<Thread['lastMessage']>>({
    id: messages.id,
    kind: messages.kind,
    senderId: messages.senderId,
    senderName: selectDisplayName(messages.senderId),
    text: sql`left(${messages.text}, ${toLiteral(PREVIEW_LENGTH)})`,
    removed: messages.removed,
    sentAt: formatIsoTimestamp(messages.sentAt),
    // Homework always has a deadline, so the condition only skips the subquery.
    homeworkTitle: selectIf(
      isNotNull(messages.deliverableUntil),
      selectValue(homework.title, homework, eq(homework.messageId, messages.id)),
    ),
    attachmentTitle: selectValue(
      attachments.title,
      attachments,
      and(eq(attachments.messageId, messages.id), eq(attachments.position, toLiteral(0))),
    ),
  });
  const newest = queryBuilder
    .select({ preview })
    .from(messages)
    .where(and(isInAudience(viewer, messages), canSeeContent(viewer, messages)))
    .orderBy(desc(messages.sentAt));
  // Drizzle's limit is a parameter, for which PostgreSQL would plan each execution again.
  return sql`(${newest.getSQL()} limit 1)`;
}

function selectEarlierMemberships(member: MemberColumns): SQL {
  const period = buildJsonObject<NonNullable<ReadCursor['earlierMemberships']>[number]>({
    joinedAt: formatIsoTimestamp(sql`lower(period)`),
    leftAt: formatIsoTimestamp(sql`upper(period)`),
  });
  // The comparison skips the subquery for a student who has never left.
  return selectIf(
    lt(sql`lower(${member.periods})`, member.joinedAt),
    sql`(select coalesce(json_agg(${period}), '[]')
      from unnest(${member.periods}) period where not upper_inf(period))`,
  );
}

/** Empty for a student. */
export function selectReadCursors(viewer: Viewer): SQL<ReadCursor[]> {
  const student = alias(threadMembers, 'student');
  const cursor = buildJsonObject<ReadCursor>({
    studentId: student.userId,
    joinedAt: formatIsoTimestamp(student.joinedAt),
    readAt: formatIsoTimestamp(student.readAt),
    earlierMemberships: selectEarlierMemberships(student),
  });
  const isStudent = and(
    eq(student.threadId, viewer.threadId),
    isCurrentMember(student),
    // The comparison skips the subquery in a private thread, whose only student is its audience.
    sql`case when ${viewer.audienceType} = 'student' then ${eq(student.userId, viewer.audienceId)}
      else ${not(isTeacherOfClass(student.userId, viewer.classId))} end`,
  );
  const cursors = selectValue(sql`json_agg(${cursor})`, student, isStudent);
  return sql`coalesce(${selectIf(viewer.isTeacher, cursors)}, '[]')`;
}
