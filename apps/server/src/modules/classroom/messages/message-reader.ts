import { and, eq, gt, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import type { Pool } from 'pg';
import {
  buildJsonObject,
  formatIsoTimestamp,
  queryBuilder,
  selectIf,
  selectValue,
} from '../../../database/fragments.sql.js';
import { nameColumns, prepareRowQuery, type SelectQuery } from '../../../database/row-query.js';
import { classTeachers } from '../../../database/schema/classes.schema.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';
import { canSeeActivity, isCurrentMember, isExpectedReader } from '../../access/audience.sql.js';
import type { Message } from './dto/message.dto.js';
import { type MessageRow, toMessage, type VisibleMember } from './message.mapper.js';

/** One entry for each member of `page`'s threads: each message's audience would cost members × messages. */
function selectVisibleMembers(viewerId: SQLWrapper, page: SQLWrapper): SQL<VisibleMember[]> {
  const thread = queryBuilder
    .selectDistinct({
      id: sql`"threadId"`.as('page_thread_id'),
      classId: sql`"classId"`.as('page_class_id'),
    })
    .from(page.getSQL())
    .as('page_thread');
  const viewerTeacher = alias(classTeachers, 'viewer_teacher');
  const viewer = {
    userId: viewerId,
    isTeacher: sql<boolean>`${viewerTeacher.teacherId} is not null`,
  };
  const other = alias(threadMembers, 'other');
  const isExcluded = and(
    eq(messages.id, sql`any(array(select id from ${page}))`),
    eq(messages.threadId, other.threadId),
    not(isExpectedReader(other, messages)),
  );
  const member = buildJsonObject<VisibleMember>({
    threadId: other.threadId,
    userId: other.userId,
    isTeacher: sql`${classTeachers.teacherId} is not null`,
    readAt: formatIsoTimestamp(other.readAt),
    // Only a member who joined after the oldest message was sent can be excluded.
    excludedMessageIds: selectIf(
      gt(other.joinedAt, sql`(select min("sentAt" collate "C")::timestamptz from ${page})`),
      selectValue(sql`json_agg(${messages.id})`, messages, isExcluded),
    ),
  });
  const query = queryBuilder
    .select({ members: sql`json_agg(${member})` })
    .from(thread)
    .leftJoin(
      viewerTeacher,
      and(eq(viewerTeacher.classId, thread.classId), eq(viewerTeacher.teacherId, viewerId)),
    )
    .innerJoin(other, and(eq(other.threadId, thread.id), isCurrentMember(other)))
    .leftJoin(
      classTeachers,
      and(eq(classTeachers.classId, thread.classId), eq(classTeachers.teacherId, other.userId)),
    )
    .where(canSeeActivity(viewer, other.userId));
  return sql`${query}`;
}

/**
 * Prepares a query from `selectVisibleMessages` whose viewer is the placeholder `viewerId`. Its
 * first row also carries the members that receipts and assignees are derived from, which saves a
 * round trip.
 */
export function prepareMessageQuery(pool: Pool, name: string, query: SelectQuery<MessageRow>) {
  const page = sql.identifier('page');
  const members = selectVisibleMembers(sql.placeholder('viewerId'), page);
  const selectRows = prepareRowQuery<MessageRow & { members: VisibleMember[] | null }>(
    pool,
    name,
    sql`with ${page} as materialized (${nameColumns(query)})
      select *, ${selectIf(sql`row_number() over () = 1`, members)} as members from ${page}`,
  );
  return async (viewerId: string, values: Record<string, unknown>): Promise<Message[]> => {
    const rows = await selectRows({ ...values, viewerId });
    const membersByThreadId = groupBy(rows[0]?.members ?? [], (member) => member.threadId);
    return rows.map((row) => toMessage(row, membersByThreadId[row.threadId] ?? [], viewerId));
  };
}
