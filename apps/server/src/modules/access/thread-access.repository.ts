import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { selectValue } from '../../database/fragments.sql.js';
import { classes } from '../../database/schema/classes.schema.js';
import { groups } from '../../database/schema/groups.schema.js';
import type { Audience } from '../../database/schema/threads.schema.js';
import { isCurrentMember } from './audience.sql.js';
import { getAccessFields, selectViewer } from './thread-access.sql.js';

/** `classId` may be omitted for a group. */
export type AudienceFilter = Omit<Audience, 'classId'> & Partial<Audience>;

/** A thread and what one of its current members may do in it. */
export interface ThreadAccess extends Audience {
  id: string;
  isTeacher: boolean;
  archived: boolean;
  isClassArchived: boolean;
  repliesEnabled: boolean;
  canSend: boolean;
}

const viewer = selectViewer(sql.placeholder('userId'));

function selectAccess(database: Database, condition: SQL | undefined) {
  return database
    .select({
      ...getAccessFields(viewer, classes),
      isTeacher: viewer.isTeacher,
      isClassArchived: classes.archived,
    })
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

@Injectable()
export class ThreadAccessRepository {
  private readonly accessByIdQuery;
  private readonly accessByAudienceQuery;

  constructor(database: Database) {
    const hasThreadId = eq(viewer.threadId, sql.placeholder('threadId'));
    this.accessByIdQuery = selectAccess(database, hasThreadId).prepare(
      'select_thread_access_by_id',
    );
    this.accessByAudienceQuery = selectAccessByAudience(database).prepare(
      'select_thread_access_by_audience',
    );
  }

  async findById(userId: string, threadId: string): Promise<ThreadAccess | undefined> {
    const [access] = await this.accessByIdQuery.execute({ userId, threadId });
    return access;
  }

  async findByAudience(
    userId: string,
    { classId, audienceType, audienceId }: AudienceFilter,
  ): Promise<ThreadAccess | undefined> {
    const values = { userId, classId, audienceType, audienceId };
    const [access] = await this.accessByAudienceQuery.execute(values);
    return access;
  }
}
