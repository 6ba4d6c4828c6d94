import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Pool } from 'pg';
import { Database } from '../../../database/database.js';
import { formatIsoTimestamp } from '../../../database/iso-timestamp.sql.js';
import { definePreparedQuery } from '../../../database/prepared-query.js';
import {
  canSeeContent,
  isCurrentMember,
  isExpectedReader,
  isInAudience,
} from '../../access/audience.sql.js';
import type { Thread } from './dto/thread.dto.js';
import { CAN_SEND, CURRENT_THREADS, IS_ARCHIVED } from '../../access/thread-access.sql.js';
import { type Audience, threads } from '../../../database/schema/threads.schema.js';

const PREVIEW_LENGTH = 140;

/** A thread and what one of its current members may do in it. */
export interface ThreadAccess extends Audience {
  id: string;
  teacherId: string;
  archived: boolean;
  isClassArchived: boolean;
  repliesEnabled: boolean;
  canSend: boolean;
}

const ACCESS_COLUMNS = `
  thread.id, thread.class_id as "classId", thread.audience_type as "audienceType",
  thread.audience_id as "audienceId", thread.replies_enabled as "repliesEnabled",
  ${IS_ARCHIVED} as archived, ${CAN_SEND} as "canSend"`;

const TITLE = `
  case thread.audience_type
    when 'class' then class.name
    when 'group' then (select name from groups where id = thread.audience_id)
    else (
      select display_name from profiles
      where id = case when member.is_teacher then thread.audience_id else class.teacher_id end
    )
  end`;

// A submission waits in the teacher's list of work to correct instead.
// The index messages_unread has the same condition and every column that this query reads.
const UNREAD_COUNT = `(
  select count(*)::int from messages message
  where ${isExpectedReader('member')}
    and message.sent_at > coalesce(member.read_at, '-infinity')
    and message.sender_id <> member.user_id and not message.removed
    and message.kind <> 'submission'
)`;

const LAST_MESSAGE = `(
  select json_build_object(
    'id', message.id, 'kind', message.kind, 'senderId', message.sender_id,
    'senderName', (select display_name from profiles where id = message.sender_id),
    'text', left(message.text, ${PREVIEW_LENGTH}), 'removed', message.removed,
    'sentAt', ${formatIsoTimestamp('message.sent_at')},
    'homeworkTitle', (select title from homework where message_id = message.id),
    'attachmentTitle', (select title from attachments where message_id = message.id and position = 0)
  )
  from messages message
  where ${isInAudience('member')} and ${canSeeContent('member')}
  order by message.sent_at desc limit 1
)`;

// The comparison skips the subquery for a student who has never left.
const EARLIER_MEMBERSHIPS = `case when lower(student.periods) < student.joined_at then (
  select coalesce(json_agg(json_build_object(
    'joinedAt', ${formatIsoTimestamp('lower(period)')}, 'leftAt', ${formatIsoTimestamp('upper(period)')}
  )), '[]')
  from unnest(student.periods) period where not upper_inf(period)
) end`;

const READ_CURSORS = `(
  select coalesce(json_agg(json_build_object(
    'studentId', student.user_id, 'joinedAt', ${formatIsoTimestamp('student.joined_at')},
    'readAt', ${formatIsoTimestamp('student.read_at')}, 'earlierMemberships', ${EARLIER_MEMBERSHIPS}
  )), '[]')
  from thread_members student
  where member.is_teacher
    and student.thread_id = thread.id and not student.is_teacher and ${isCurrentMember('student')}
)`;

// The clock also advances on classmates' progress and membership, which a student must not observe.
const UPDATED_AT = `
  case when member.is_teacher then thread.clock_at
  else greatest(thread.updated_at, member.progress_changed_at) end`;

const selectThreads = definePreparedQuery<Thread, [userId: string]>(
  'select_threads',
  `select ${ACCESS_COLUMNS}, class.name as "className", ${TITLE} as title,
     ${formatIsoTimestamp(UPDATED_AT)} as "updatedAt",
     ${formatIsoTimestamp('greatest(member.joined_at, thread.restored_at)')} as "joinedAt",
     ${formatIsoTimestamp('member.read_at')} as "readAt",
     ${UNREAD_COUNT} as "unreadCount", ${LAST_MESSAGE} as "lastMessage",
     ${READ_CURSORS} as "readCursors"
   from ${CURRENT_THREADS}
   order by class.created_at, class.id, thread.audience_type, title, thread.id`,
);

const SELECT_ACCESS = `
  select ${ACCESS_COLUMNS}, class.teacher_id as "teacherId", class.archived as "isClassArchived"
  from ${CURRENT_THREADS}`;

const selectAccessById = definePreparedQuery<ThreadAccess, [userId: string, threadId: string]>(
  'select_thread_access_by_id',
  `${SELECT_ACCESS} where thread.id = $2`,
);

const selectAccessByAudience = definePreparedQuery<
  ThreadAccess,
  [userId: string, classId: string | null, audienceType: string, audienceId: string]
>(
  'select_thread_access_by_audience',
  `${SELECT_ACCESS}
   where thread.class_id = coalesce($2, (select class_id from groups where id = $4))
     and thread.audience_type = $3 and thread.audience_id = $4`,
);

// The cursor stops at an existing message, so a wrong device clock cannot mark future ones read.
const advanceReadCursor = definePreparedQuery<
  { readAt: Date },
  [userId: string, threadId: string, sentAt: Date]
>(
  'advance_read_cursor',
  `update thread_members set read_at = newest.sent_at
   from (select max(sent_at) as sent_at from messages where thread_id = $2 and sent_at <= $3) newest
   where user_id = $1 and thread_id = $2 and newest.sent_at > coalesce(read_at, '-infinity')
   returning read_at as "readAt"`,
);

@Injectable()
export class ThreadsRepository {
  constructor(
    private readonly pool: Pool,
    private readonly database: Database,
  ) {}

  findByMember(userId: string): Promise<Thread[]> {
    return selectThreads(this.pool, userId);
  }

  async findAccessById(userId: string, threadId: string): Promise<ThreadAccess | undefined> {
    const [access] = await selectAccessById(this.pool, userId, threadId);
    return access;
  }

  /** `classId` may be omitted for a group. */
  async findAccessByAudience(
    userId: string,
    { classId, audienceType, audienceId }: Omit<Audience, 'classId'> & Partial<Audience>,
  ): Promise<ThreadAccess | undefined> {
    const [access] = await selectAccessByAudience(
      this.pool,
      userId,
      classId ?? null,
      audienceType,
      audienceId,
    );
    return access;
  }

  /** Returns whether the cursor moved. */
  async advanceReadCursor(userId: string, threadId: string, sentAt: Date): Promise<boolean> {
    const updatedRows = await advanceReadCursor(this.pool, userId, threadId, sentAt);
    return updatedRows.length > 0;
  }

  async setRepliesEnabled(threadId: string, repliesEnabled: boolean): Promise<void> {
    await this.database.update(threads).set({ repliesEnabled }).where(eq(threads.id, threadId));
  }
}
