import { and, eq, gt, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { groupBy, minBy, uniq } from 'es-toolkit';
import type { Database } from '../../../database/database.js';
import { formatIsoTimestamp, selectIf, selectValue } from '../../../database/fragments.sql.js';
import { canSeeActivity, isCurrentMember, isExpectedReader } from '../../access/audience.sql.js';
import { selectViewer } from '../../access/thread-access.sql.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';
import { classTeachers } from '../../../database/schema/classes.schema.js';
import type { Message } from './dto/message.dto.js';
import { type MessageRow, toMessage } from './message.mapper.js';
import { messages } from '../../../database/schema/messages.schema.js';

// One row for each member: listing the audience of each message costs members × messages.
function prepareVisibleMembers(database: Database) {
  const viewer = selectViewer(sql.placeholder('viewerId'));
  const other = alias(threadMembers, 'other');
  const isExcluded = and(
    sql`${messages.id} = any(${sql.placeholder('messageIds')})`,
    eq(messages.threadId, other.threadId),
    not(isExpectedReader(other, messages)),
  );
  return database
    .select({
      threadId: other.threadId,
      userId: other.userId,
      isTeacher: sql<boolean>`${classTeachers.teacherId} is not null`,
      readAt: formatIsoTimestamp(other.readAt),
      // Only a member who joined after the oldest message was sent can be excluded.
      excludedMessageIds: selectIf<string[]>(
        gt(other.joinedAt, sql`${sql.placeholder('oldestSentAt')}`),
        selectValue(sql`json_agg(${messages.id})`, messages, isExcluded),
      ),
    })
    .from(viewer)
    .innerJoin(other, and(eq(other.threadId, viewer.threadId), isCurrentMember(other)))
    .leftJoin(
      classTeachers,
      and(eq(classTeachers.classId, viewer.classId), eq(classTeachers.teacherId, other.userId)),
    )
    .where(
      and(
        sql`${viewer.threadId} = any(${sql.placeholder('threadIds')})`,
        canSeeActivity(viewer, other.userId),
      ),
    )
    .prepare('select_visible_members');
}

/** Completes the rows of `selectVisibleMessages` with the receipts and assignees that the viewer can see. */
export class MessageReader {
  private readonly visibleMembersQuery;

  constructor(database: Database) {
    this.visibleMembersQuery = prepareVisibleMembers(database);
  }

  async toMessages(viewerId: string, rows: MessageRow[]): Promise<Message[]> {
    const oldest = minBy(rows, (row) => Date.parse(row.sentAt));
    if (!oldest) return [];

    const members = await this.visibleMembersQuery.execute({
      viewerId,
      threadIds: uniq(rows.map((row) => row.threadId)),
      messageIds: rows.map((row) => row.id),
      oldestSentAt: oldest.sentAt,
    });
    const membersByThreadId = groupBy(members, (member) => member.threadId);
    return rows.map((row) => toMessage(row, membersByThreadId[row.threadId] ?? [], viewerId));
  }
}
