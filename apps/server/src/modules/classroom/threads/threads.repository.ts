import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, max, sql } from 'drizzle-orm';
import { Pool } from 'pg';
import { Database } from '../../../database/database.js';
import { formatIsoTimestamp, queryBuilder } from '../../../database/fragments.sql.js';
import { nameColumns, prepareRowQuery } from '../../../database/row-query.js';
import { classes } from '../../../database/schema/classes.schema.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { isCurrentMember } from '../../access/audience.sql.js';
import type { Thread } from './dto/thread.dto.js';
import { getAccessFields, selectViewer } from '../../access/thread-access.sql.js';
import {
  getVisibleUpdatedAt,
  selectLastMessage,
  selectReadCursors,
  selectTitle,
  selectUnreadCount,
} from './thread-summary.sql.js';
import { threadMembers, threads } from '../../../database/schema/threads.schema.js';

const viewer = selectViewer(sql.placeholder('userId'));

function selectThreads(database: Database) {
  const title = selectTitle(viewer, classes).as('title');
  return database
    .select({
      ...getAccessFields(viewer, classes),
      className: classes.name,
      title,
      updatedAt: formatIsoTimestamp(getVisibleUpdatedAt(viewer)),
      joinedAt: formatIsoTimestamp(sql`greatest(${viewer.joinedAt}, ${viewer.restoredAt})`),
      readAt: formatIsoTimestamp(viewer.readAt),
      unreadCount: selectUnreadCount(viewer),
      lastMessage: selectLastMessage(viewer),
      readCursors: selectReadCursors(viewer),
    })
    .from(viewer)
    .innerJoin(classes, eq(classes.id, viewer.classId))
    .where(isCurrentMember(viewer))
    .orderBy(classes.createdAt, classes.id, viewer.audienceType, title, viewer.threadId);
}

// The cursor stops at an existing message, so a wrong device clock cannot mark future ones read.
function updateReadCursor(database: Database) {
  const threadId = sql.placeholder('threadId');
  const newest = queryBuilder
    .select({ sentAt: max(messages.sentAt).as('newest_sent_at') })
    .from(messages)
    .where(and(eq(messages.threadId, threadId), lte(messages.sentAt, sql.placeholder('sentAt'))))
    .as('newest');
  return database
    .update(threadMembers)
    .set({ readAt: sql`${newest.sentAt}` })
    .from(newest)
    .where(
      and(
        eq(threadMembers.userId, sql.placeholder('userId')),
        eq(threadMembers.threadId, threadId),
        gt(newest.sentAt, sql`coalesce(${threadMembers.readAt}, '-infinity')`),
      ),
    );
}

@Injectable()
export class ThreadsRepository {
  private readonly selectByMember;
  private readonly readCursorUpdate;

  constructor(
    pool: Pool,
    private readonly database: Database,
  ) {
    this.selectByMember = prepareRowQuery(
      pool,
      'select_threads',
      nameColumns(selectThreads(database)),
    );
    this.readCursorUpdate = updateReadCursor(database).prepare('advance_read_cursor');
  }

  findByMember(userId: string): Promise<Thread[]> {
    return this.selectByMember({ userId });
  }

  /** Returns whether the cursor moved. */
  async advanceReadCursor(userId: string, threadId: string, sentAt: Date): Promise<boolean> {
    const { rowCount } = await this.readCursorUpdate.execute({ userId, threadId, sentAt });
    return rowCount === 1;
  }

  async setRepliesEnabled(threadId: string, repliesEnabled: boolean): Promise<void> {
    await this.database.update(threads).set({ repliesEnabled }).where(eq(threads.id, threadId));
  }
}
