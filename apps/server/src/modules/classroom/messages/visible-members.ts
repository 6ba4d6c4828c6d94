import { groupBy, minBy, uniq } from 'es-toolkit';
import type { Pool } from 'pg';
import { formatIsoTimestamp } from '../../../database/iso-timestamp.sql.js';
import { definePreparedQuery } from '../../../database/prepared-query.js';
import { canSeeActivity, isCurrentMember, isExpectedReader } from '../../access/audience.sql.js';
import type { Message } from './dto/message.dto.js';

export interface VisibleMember {
  threadId: string;
  userId: string;
  isTeacher: boolean;
  readAt: string | null;
  /** The requested messages that this member is not expected to read. */
  excludedMessageIds: string[] | null;
}

// One row for each member: listing the audience of each message costs members × messages.
// Only a member who joined after the oldest message was sent can be excluded.
const selectVisibleMembers = definePreparedQuery<
  VisibleMember,
  [viewerId: string, threadIds: string[], messageIds: string[], oldestSentAt: string]
>(
  'select_visible_members',
  `with message as materialized (select * from messages where id = any($3))
   select other.thread_id as "threadId", other.user_id as "userId", other.is_teacher as "isTeacher",
     ${formatIsoTimestamp('other.read_at')} as "readAt",
     case when other.joined_at > $4 then (
       select json_agg(message.id) from message
       where message.thread_id = other.thread_id and not ${isExpectedReader('other')}
     ) end as "excludedMessageIds"
   from thread_members member
   join thread_members other on other.thread_id = member.thread_id
     and ${isCurrentMember('other')} and ${canSeeActivity('member', 'other.user_id')}
   where member.user_id = $1 and member.thread_id = any($2)`,
);

/** The current members of the messages' threads whose activity the viewer can see, by thread ID. */
export async function findVisibleMembers(
  pool: Pool,
  viewerId: string,
  messages: Pick<Message, 'id' | 'threadId' | 'sentAt'>[],
): Promise<Partial<Record<string, VisibleMember[]>>> {
  const oldest = minBy(messages, (message) => Date.parse(message.sentAt));
  if (!oldest) return {};

  const threadIds = uniq(messages.map((message) => message.threadId));
  const messageIds = messages.map((message) => message.id);
  const members = await selectVisibleMembers(pool, viewerId, threadIds, messageIds, oldest.sentAt);
  return groupBy(members, (member) => member.threadId);
}
