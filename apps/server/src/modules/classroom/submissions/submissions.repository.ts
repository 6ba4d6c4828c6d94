import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Pool } from 'pg';
import { Database } from '../../../database/database.js';
import type { Message } from '../messages/dto/message.dto.js';
import { selectMessageRows, selectVisibleMessages } from '../messages/message-query.sql.js';
import { prepareMessageQuery } from '../messages/message-reader.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { selectViewer } from '../../access/thread-access.sql.js';
import { submissionMessages } from '../../../database/schema/submissions.schema.js';

function selectByHomework(database: Database) {
  const viewer = selectViewer(sql.placeholder('viewerId'));
  const message = selectMessageRows(database)
    .innerJoin(submissionMessages, eq(submissionMessages.messageId, messages.id))
    .where(eq(submissionMessages.homeworkId, sql.placeholder('homeworkId')))
    .as('message');
  return selectVisibleMessages(database, viewer, message)
    .query.where(eq(viewer.classId, sql.placeholder('classId')))
    .orderBy(message.sentAt);
}

@Injectable()
export class SubmissionsRepository {
  private readonly selectSubmissions;

  constructor(pool: Pool, database: Database) {
    this.selectSubmissions = prepareMessageQuery(
      pool,
      'select_submission_messages',
      selectByHomework(database),
    );
  }

  /** The submissions and returns that the viewer can see, oldest first. */
  findByHomework(viewerId: string, { id, classId }: Message): Promise<Message[]> {
    return this.selectSubmissions(viewerId, { homeworkId: id, classId });
  }
}
