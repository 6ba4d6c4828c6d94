import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../../../database/database.js';
import type { Message } from '../messages/dto/message.dto.js';
import { selectMessageRows, selectVisibleMessages } from '../messages/message-query.sql.js';
import { MessageReader } from '../messages/message-reader.js';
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
  private readonly byHomeworkQuery;
  private readonly reader;

  constructor(database: Database) {
    this.byHomeworkQuery = selectByHomework(database).prepare('select_submission_messages');
    this.reader = new MessageReader(database);
  }

  /** The submissions and returns that the viewer can see, oldest first. */
  async findByHomework(viewerId: string, { id, classId }: Message): Promise<Message[]> {
    const rows = await this.byHomeworkQuery.execute({ viewerId, homeworkId: id, classId });
    return this.reader.toMessages(viewerId, rows);
  }
}
