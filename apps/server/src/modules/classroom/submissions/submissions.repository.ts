import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import type { Message } from '../messages/dto/message.dto.js';
import { defineMessageQuery } from '../messages/message-query.sql.js';

const selectByHomework = defineMessageQuery<[homeworkId: string, classId: string]>(
  'select_submission_messages',
  {
    source: `(
      select messages.* from submission_messages join messages on messages.id = message_id
      where homework_id = $2
    )`,
    final: 'where thread.class_id = $3 order by message.sent_at',
  },
);

@Injectable()
export class SubmissionsRepository {
  constructor(private readonly pool: Pool) {}

  /** The submissions and returns that the viewer can see, oldest first. */
  findByHomework(viewerId: string, { id, classId }: Message): Promise<Message[]> {
    return selectByHomework(this.pool, viewerId, id, classId);
  }
}
