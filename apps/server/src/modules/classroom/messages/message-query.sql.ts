import type { Pool } from 'pg';
import { formatIsoTimestamp } from '../../../database/iso-timestamp.sql.js';
import { definePreparedQuery } from '../../../database/prepared-query.js';
import { SUBMISSION } from './submission.sql.js';
import { canSeeActivity, canSeeContent, isInAudience } from '../../access/audience.sql.js';
import { selectAttachments } from './attachment-query.sql.js';
import type { Message } from './dto/message.dto.js';
import { type MessageRow, toMessage } from './message.mapper.js';
import { findVisibleMembers } from './visible-members.js';

// In these fragments `member` is the caller's row of thread_members.

/** A student's value ignores classmates' progress, so catch-up does not reveal it. */
export const CHANGED_AT = `greatest(
  message.updated_at,
  case when member.is_teacher then homework.progress_changed_at else own_progress.changed_at end
)`;

/** For the teacher, this includes students who have since left the audience. */
export const VISIBLE_PROGRESS = `
  homework_progress progress
  where progress.message_id = message.id and ${canSeeActivity('member', 'progress.student_id')}`;

const HOMEWORK = `(
  select json_build_object(
    'title', homework.title, 'dueDate', homework.due_date,
    'isStudyPlan', homework.is_study_plan, 'steps', homework.steps,
    'doneBy', json_agg(progress.student_id) filter (where progress.done),
    'stepProgress', json_agg(json_build_object(
      'studentId', progress.student_id, 'completedStepIds', progress.completed_step_ids
    )) filter (where progress.completed_step_ids <> '{}')
  )
  from ${VISIBLE_PROGRESS}
)`;

interface MessageQueryClauses {
  /** A relation with the columns of messages. It can refer to `thread`. */
  source?: string;
  /** Conditions, ordering and a limit that apply within each thread, before the other joins. */
  perThread?: string;
  /** The end of the statement. It can refer to `member`, `thread`, `message` and `homework`. */
  final: string;
}

/** Every read of messages is defined here, so it applies the audience and privacy rules. */
export function defineMessageQuery<Values extends unknown[]>(
  name: string,
  { source = 'messages', perThread = 'true', final }: MessageQueryClauses,
) {
  const selectRows = definePreparedQuery<MessageRow, [viewerId: string, ...Values]>(
    name,
    `select message.id, message.thread_id as "threadId", thread.class_id as "classId",
       thread.audience_type as "audienceType", thread.audience_id as "audienceId",
       message.sender_id as "senderId", message.kind, message.removed,
       coalesce(
         case when member.is_teacher then message.retained_sender_name end,
         (select display_name from profiles where id = message.sender_id)
       ) as "senderName",
       ${formatIsoTimestamp('message.sent_at')} as "sentAt",
       ${formatIsoTimestamp('message.updated_at')} as "updatedAt",
       ${formatIsoTimestamp(CHANGED_AT)} as "changedAt",
       case when ${canSeeContent('member')} then message.text else '' end as text,
       case when ${canSeeContent('member')} then ${selectAttachments()} end as attachments,
       case when ${canSeeContent('member')} and homework.message_id is not null
         then ${HOMEWORK} end as homework,
       case when ${canSeeContent('member')} and message.kind <> 'message'
         then ${SUBMISSION} end as submission
     from thread_members member
     join threads thread on thread.id = member.thread_id and member.user_id = $1
     cross join lateral (
       select * from ${source} message where ${isInAudience('member')} and ${perThread}
     ) message
     left join homework on homework.message_id = message.id and homework.thread_id = thread.id
     left join homework_progress own_progress
       on own_progress.message_id = homework.message_id and own_progress.student_id = $1
     ${final}`,
  );
  return async (pool: Pool, viewerId: string, ...values: Values): Promise<Message[]> => {
    const rows = await selectRows(pool, viewerId, ...values);
    const membersByThreadId = await findVisibleMembers(pool, viewerId, rows);
    return rows.map((row) => toMessage(row, membersByThreadId[row.threadId] ?? [], viewerId));
  };
}
