import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { definePreparedQuery } from '../../../database/prepared-query.js';
import type { HomeworkContent } from '../../../database/schema/homework.schema.js';
import type { Submission } from './dto/submission.dto.js';
import { isInAudience, NO_DELIVERY_DEADLINE } from '../../access/audience.sql.js';
import { CAN_SEND, CURRENT_THREADS } from '../../access/thread-access.sql.js';
import { NEXT_CLOCK_SQL } from '../threads/thread-clock.js';
import { deriveAttachmentId } from './attachment-id.js';
import type { Message } from './dto/message.dto.js';
import { CHANGED_AT, defineMessageQuery } from './message-query.sql.js';
import type { MessageKind, NewAttachment } from '../../../database/schema/messages.schema.js';

export interface NewMessage {
  id: string;
  threadId: string;
  senderId: string;
  kind: MessageKind;
  text: string;
  attachments: NewAttachment[];
  homework?: HomeworkContent & { deliverableUntil: Date };
  submission?: Submission;
}

// One statement, so the thread's lock is never held across a round trip to the application.
// Locking `member` too makes PostgreSQL evaluate CAN_SEND on the latest version of both rows.
const insertMessage = definePreparedQuery<
  object,
  [
    senderId: string,
    threadId: string,
    id: string,
    text: string,
    kind: MessageKind,
    ...json: (string | null)[],
  ]
>(
  'insert_message',
  `with sendable_thread as (
     select thread.id, member.is_teacher and thread.audience_type = 'class' as is_to_class_by_teacher
     from ${CURRENT_THREADS} where thread.id = $2 and ${CAN_SEND}
     for no key update of thread, member
   ), thread as (
     update threads set clock_at = ${NEXT_CLOCK_SQL}, updated_at = ${NEXT_CLOCK_SQL}
     where id = (select id from sendable_thread) returning clock_at
   ), message as (
     insert into messages
       (id, thread_id, sender_id, text, kind, sent_at, updated_at, deliverable_until)
     select $3, $2, $1, $4, $5, clock_at, clock_at, coalesce(
       ($7::json ->> 'deliverableUntil')::timestamptz,
       case when is_to_class_by_teacher then ${NO_DELIVERY_DEADLINE} end
     )
     from thread, sendable_thread returning id
   ), inserted_attachments as (
     insert into attachments
       (message_id, position, type, item_id, title, file_key, snapshot_key, paper, page_count,
        first_page_index, page_height, id)
     select * from message, json_to_recordset($6) as attachment(
       position int, type attachment_type, "itemId" uuid, title text,
       "fileKey" uuid, "snapshotKey" uuid, paper text, "pageCount" int, "firstPageIndex" int,
       "pageHeight" int, id uuid
     )
   ), inserted_homework as (
     insert into homework (thread_id, message_id, title, due_date, is_study_plan, steps)
     select $2, * from message, json_to_record($7)
       as content(title text, "dueDate" date, "isStudyPlan" boolean, steps jsonb)
     where $7 is not null
   ), inserted_submission as (
     insert into submission_messages
       (message_id, submission_id, homework_id, homework_title, submitted_at)
     select * from message, json_to_record($8)
       as submission(id uuid, "homeworkId" uuid, "homeworkTitle" text, "submittedAt" timestamptz)
     where $8 is not null
   )
   select from message`,
);

const selectSenderId = definePreparedQuery<{ senderId: string }, [messageId: string]>(
  'select_message_sender_id',
  'select sender_id as "senderId" from messages where id = $1',
);

const selectRecipientIds = definePreparedQuery<{ userIds: string[] | null }, [messageId: string]>(
  'select_message_recipient_ids',
  `select json_agg(member.user_id) as "userIds"
   from messages message join thread_members member on ${isInAudience('member')}
   where message.id = $1`,
);

const selectById = defineMessageQuery<[messageId: string]>('select_message', {
  final: 'where message.id = $2',
});

const selectNewest = defineMessageQuery<[threadId: string, before: Date | null, limit: number]>(
  'select_newest_messages',
  {
    perThread: `sent_at < coalesce($3::timestamptz, 'infinity') order by sent_at desc limit $4`,
    final: 'where thread.id = $2 order by message.sent_at desc',
  },
);

// The subquery hides $3 from the planner, which would otherwise plan each execution again.
const selectChanged = defineMessageQuery<[threadId: string, since: Date, limit: number]>(
  'select_changed_messages',
  {
    source: `(
      select * from messages where thread_id = $2 and updated_at > (select $3::timestamptz)
      union all
      select messages.* from homework join messages on messages.id = homework.message_id
      where homework.thread_id = $2 and progress_changed_at > $3 and updated_at <= $3
    )`,
    final: `where thread.id = $2 and ${CHANGED_AT} > $3 order by ${CHANGED_AT} limit $4`,
  },
);

@Injectable()
export class MessagesRepository {
  constructor(private readonly pool: Pool) {}

  /** Stores nothing and returns false if the sender can no longer send to the thread. */
  async insertMessage(message: NewMessage): Promise<boolean> {
    const { id, threadId, senderId, text, kind, homework, submission } = message;
    const attachments = message.attachments.map((attachment) => ({
      ...attachment,
      id: deriveAttachmentId(message, attachment.position),
    }));
    const json = [attachments, homework, submission].map((part) =>
      part ? JSON.stringify(part) : null,
    );
    const rows = await insertMessage(this.pool, senderId, threadId, id, text, kind, ...json);
    return rows.length > 0;
  }

  async findSenderId(messageId: string): Promise<string | undefined> {
    const [row] = await selectSenderId(this.pool, messageId);
    return row?.senderId;
  }

  async findRecipientIds(messageId: string): Promise<string[]> {
    const [row] = await selectRecipientIds(this.pool, messageId);
    return row?.userIds ?? [];
  }

  async findById(viewerId: string, messageId: string): Promise<Message | undefined> {
    const [message] = await selectById(this.pool, viewerId, messageId);
    return message;
  }

  /** Newest first. */
  findNewest(
    viewerId: string,
    threadId: string,
    before: Date | null,
    limit: number,
  ): Promise<Message[]> {
    return selectNewest(this.pool, viewerId, threadId, before, limit);
  }

  findChanged(viewerId: string, threadId: string, since: Date, limit: number): Promise<Message[]> {
    return selectChanged(this.pool, viewerId, threadId, since, limit);
  }
}
