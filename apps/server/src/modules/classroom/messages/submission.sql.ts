import { formatIsoTimestamp } from '../../../database/iso-timestamp.sql.js';

// SQL fragments. The enclosing query has the messages table under the alias `message`.

export const SUBMISSION = `(
  select json_build_object(
    'id', submission_id, 'homeworkId', homework_id, 'homeworkTitle', homework_title,
    'submittedAt', ${formatIsoTimestamp('submitted_at')}
  )
  from submission_messages where message_id = message.id
)`;

/** A submission that has been neither returned nor replaced by a later one. */
export const AWAITS_RETURN = `(
  message.kind = 'submission' and not exists (
    select from submission_messages own
    join submission_messages other on other.homework_id = own.homework_id
      and other.submission_id in (other.message_id, own.message_id)
    join messages later on later.id = other.message_id
    where own.message_id = message.id and later.thread_id = message.thread_id
      and later.sent_at > message.sent_at and not later.removed
  )
)`;
