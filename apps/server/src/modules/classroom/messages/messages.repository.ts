import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import { Pool } from 'pg';
import { getViolatedConstraint } from '../../../database/database-errors.js';
import { Database } from '../../../database/database.js';
import { homework, type HomeworkContent } from '../../../database/schema/homework.schema.js';
import type { Submission } from './dto/submission.dto.js';
import { isInAudience } from '../../access/audience.sql.js';
import { selectViewer } from '../../access/thread-access.sql.js';
import { deriveAttachmentId } from './attachment-id.js';
import type { Message } from './dto/message.dto.js';
import { buildMessageInsert, type MessageParts } from './message-insert.sql.js';
import {
  selectHomeworkMessageRows,
  selectMessageRows,
  selectVisibleMessages,
} from './message-query.sql.js';
import { prepareMessageQuery } from './message-reader.js';
import { toInsertedMessage } from './message.mapper.js';
import {
  type MessageKind,
  messages,
  type NewAttachment,
} from '../../../database/schema/messages.schema.js';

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

// A concurrent retry stored the message, or an attached file expired after it was verified.
const EXPECTED_CONFLICTS = [
  'messages_pkey',
  'attachments_file_key_files_key_fk',
  'attachments_snapshot_key_files_key_fk',
  'attachment_images_file_key_files_key_fk',
];

const viewerId = sql.placeholder('viewerId');
const hasMessageId = eq(messages.id, sql.placeholder('messageId'));

export function hasParts({ attachments, homework, submission }: NewMessage): boolean {
  return attachments.length > 0 || homework !== undefined || submission !== undefined;
}

function toMessageParts(message: NewMessage): MessageParts {
  const { id: messageId, threadId, submission } = message;
  return {
    attachments: message.attachments.map((attachment) => ({
      ...attachment,
      messageId,
      id: deriveAttachmentId(message, attachment.position),
    })),
    attachmentImages: message.attachments.flatMap(({ position, imageKeys = [] }) =>
      imageKeys.map((fileKey) => ({
        attachmentId: deriveAttachmentId(message, position),
        fileKey,
      })),
    ),
    homework: message.homework ? [{ ...message.homework, messageId, threadId }] : [],
    submissionMessages: submission
      ? [
          {
            ...submission,
            messageId,
            submissionId: submission.id,
            submittedAt: new Date(submission.submittedAt),
          },
        ]
      : [],
  };
}

function selectById(database: Database) {
  const message = selectMessageRows(database).where(hasMessageId).as('message');
  return selectVisibleMessages(database, selectViewer(viewerId), message).query;
}

function selectNewest(database: Database) {
  const viewer = selectViewer(viewerId, sql.placeholder('threadId'));
  const before = sql`coalesce(${sql.placeholder('before')}::timestamptz, 'infinity')`;
  // The page is cut before the other joins, so it applies the audience rule itself.
  const message = selectMessageRows(database)
    .where(and(isInAudience(viewer, messages), lt(messages.sentAt, before)))
    .orderBy(desc(messages.sentAt))
    .limit(sql.placeholder('limit'))
    .as('message');
  return selectVisibleMessages(database, viewer, message).query.orderBy(desc(message.sentAt));
}

function selectChanged(database: Database) {
  const threadId = sql.placeholder('threadId');
  const since = sql.placeholder('since');
  // The subquery hides the value from the planner, which would otherwise plan each execution again.
  const isUpdated = gt(messages.updatedAt, sql`(select ${since}::timestamptz)`);
  const message = unionAll(
    selectMessageRows(database).where(and(eq(messages.threadId, threadId), isUpdated)),
    selectHomeworkMessageRows(database).where(
      and(
        eq(homework.threadId, threadId),
        gt(homework.progressChangedAt, since),
        lte(messages.updatedAt, since),
      ),
    ),
  ).as('message');
  const viewer = selectViewer(viewerId, threadId);
  const { query, changedAt } = selectVisibleMessages(database, viewer, message);
  return query.where(gt(changedAt, since)).orderBy(changedAt).limit(sql.placeholder('limit'));
}

function prepareQueries(pool: Pool, database: Database) {
  return {
    insertText: buildMessageInsert(database, { hasParts: false }).prepare('insert_text_message'),
    insertWithParts: buildMessageInsert(database, { hasParts: true }).prepare('insert_message'),
    senderId: database
      .select({ senderId: messages.senderId })
      .from(messages)
      .where(hasMessageId)
      .prepare('select_message_sender_id'),
    byId: prepareMessageQuery(pool, 'select_message', selectById(database)),
    newest: prepareMessageQuery(pool, 'select_newest_messages', selectNewest(database)),
    changed: prepareMessageQuery(pool, 'select_changed_messages', selectChanged(database)),
  };
}

@Injectable()
export class MessagesRepository {
  private readonly queries;

  constructor(pool: Pool, database: Database) {
    this.queries = prepareQueries(pool, database);
  }

  /**
   * Returns the stored message without its parts. Stores nothing and returns undefined if the ID is
   * taken, an attached file has been deleted, or the sender can no longer send to the thread.
   */
  async insertMessage(message: NewMessage): Promise<Message | undefined> {
    const parts = toMessageParts(message);
    const statement = hasParts(message) ? this.queries.insertWithParts : this.queries.insertText;
    try {
      const [row] = await statement.execute({
        ...message,
        ...mapValues(parts, (rows) => JSON.stringify(rows)),
        deliverableUntil: message.homework?.deliverableUntil,
      });
      return row && toInsertedMessage(message, row);
    } catch (error) {
      if (EXPECTED_CONFLICTS.includes(getViolatedConstraint(error) ?? '')) return undefined;
      throw error;
    }
  }

  async findSenderId(messageId: string): Promise<string | undefined> {
    const [row] = await this.queries.senderId.execute({ messageId });
    return row?.senderId;
  }

  async findById(viewerId: string, messageId: string): Promise<Message | undefined> {
    const [message] = await this.queries.byId(viewerId, { messageId });
    return message;
  }

  /** Newest first. */
  findNewest(
    viewerId: string,
    threadId: string,
    before: Date | null,
    limit: number,
  ): Promise<Message[]> {
    return this.queries.newest(viewerId, { threadId, before, limit });
  }

  findChanged(viewerId: string, threadId: string, since: Date, limit: number): Promise<Message[]> {
    return this.queries.changed(viewerId, { threadId, since, limit });
  }
}
