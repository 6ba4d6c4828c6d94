import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, max, type SQL, sql } from 'drizzle-orm';
import { Pool } from 'pg';
import { Database } from '../../../database/database.js';
import { formatIsoTimestamp, queryBuilder, selectValue } from '../../../database/fragments.sql.js';
import { nameColumns, prepareRowQuery } from '../../../database/row-query.js';
import { classes } from '../../../database/schema/classes.schema.js';
import { groups } from '../../../database/schema/groups.schema.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { isCurrentMember } from '../../access/audience.sql.js';
import type { Thread } from './dto/thread.dto.js';
import { canSend, isArchived, selectViewer } from '../../access/thread-access.sql.js';
import {
  getVisibleUpdatedAt,
  selectLastMessage,
  selectReadCursors,
  selectTitle,
  selectUnreadCount,
} from './thread-summary.sql.js';
import { type Audience, threadMembers, threads } from '../../../database/schema/threads.schema.js';

/** A thread and what one of its current members may do in it. */
export interface ThreadAccess extends Audience {
  id: string;
  teacherId: string;
  archived: boolean;
  isClassArchived: boolean;
  repliesEnabled: boolean;
  canSend: boolean;
}

const viewer = selectViewer(sql.placeholder('userId'));

const ACCESS_FIELDS = {
  id: viewer.threadId,
  classId: viewer.classId,
  audienceType: viewer.audienceType,
  audienceId: viewer.audienceId,
  repliesEnabled: viewer.repliesEnabled,
  archived: isArchived(viewer, classes),
  canSend: canSend(viewer, viewer, classes),
};

function selectThreads(database: Database) {
  const title = selectTitle(viewer, classes).as('title');
  return database
    .select({
      ...ACCESS_FIELDS,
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

function selectAccess(database: Database, condition: SQL | undefined) {
  return database
    .select({ ...ACCESS_FIELDS, teacherId: classes.teacherId, isClassArchived: classes.archived })
    .from(viewer)
    .innerJoin(classes, eq(classes.id, viewer.classId))
    .where(and(isCurrentMember(viewer), condition));
}

function selectAccessByAudience(database: Database) {
  const audienceId = sql.placeholder('audienceId');
  const groupClassId = selectValue(groups.classId, groups, eq(groups.id, audienceId));
  return selectAccess(
    database,
    and(
      eq(viewer.classId, sql`coalesce(${sql.placeholder('classId')}, ${groupClassId})`),
      eq(viewer.audienceType, sql.placeholder('audienceType')),
      eq(viewer.audienceId, audienceId),
    ),
  );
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
  private readonly accessByIdQuery;
  private readonly accessByAudienceQuery;
  private readonly readCursorUpdate;

  constructor(
    pool: Pool,
    private readonly database: Database,
  ) {
    const hasThreadId = eq(viewer.threadId, sql.placeholder('threadId'));
    this.selectByMember = prepareRowQuery(
      pool,
      'select_threads',
      nameColumns(selectThreads(database)),
    );
    this.accessByIdQuery = selectAccess(database, hasThreadId).prepare(
      'select_thread_access_by_id',
    );
    this.accessByAudienceQuery = selectAccessByAudience(database).prepare(
      'select_thread_access_by_audience',
    );
    this.readCursorUpdate = updateReadCursor(database).prepare('advance_read_cursor');
  }

  findByMember(userId: string): Promise<Thread[]> {
    return this.selectByMember({ userId });
  }

  async findAccessById(userId: string, threadId: string): Promise<ThreadAccess | undefined> {
    const [access] = await this.accessByIdQuery.execute({ userId, threadId });
    return access;
  }

  /** `classId` may be omitted for a group. */
  async findAccessByAudience(
    userId: string,
    { classId, audienceType, audienceId }: Omit<Audience, 'classId'> & Partial<Audience>,
  ): Promise<ThreadAccess | undefined> {
    const values = { userId, classId, audienceType, audienceId };
    const [access] = await this.accessByAudienceQuery.execute(values);
    return access;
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
