import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database } from '../../database/database.js';
import { classTeachers, memberships } from '../../database/schema/classes.schema.js';
import { messages } from '../../database/schema/messages.schema.js';
import { threadMembers, threads } from '../../database/schema/threads.schema.js';
import { isCurrentMember, isInAudience } from '../access/audience.sql.js';

function toUserIds(rows: { userId: string }[]): string[] {
  return rows.map(({ userId }) => userId);
}

@Injectable()
export class RecipientsRepository {
  private readonly audienceQuery;

  constructor(private readonly database: Database) {
    this.audienceQuery = database
      .select({ userIds: sql<string[] | null>`json_agg(${threadMembers.userId})` })
      .from(messages)
      .innerJoin(threadMembers, isInAudience(threadMembers, messages))
      .where(eq(messages.id, sql.placeholder('messageId')))
      .prepare('select_message_recipient_ids');
  }

  async findTeacherIds(classId: string): Promise<string[]> {
    return toUserIds(await this.selectTeachers(classId));
  }

  /** The teachers and the active students. */
  async findClassMemberIds(classId: string): Promise<string[]> {
    const students = this.database
      .select({ userId: memberships.studentId })
      .from(memberships)
      .where(and(eq(memberships.classId, classId), eq(memberships.status, 'active')));
    return toUserIds(await this.selectTeachers(classId).unionAll(students));
  }

  async findThreadMemberIds(threadId: string): Promise<string[]> {
    const rows = await this.database
      .select({ userId: threadMembers.userId })
      .from(threadMembers)
      .where(and(eq(threadMembers.threadId, threadId), isCurrentMember(threadMembers)));
    return toUserIds(rows);
  }

  async findAudienceIds(messageId: string): Promise<string[]> {
    const [row] = await this.audienceQuery.execute({ messageId });
    return row?.userIds ?? [];
  }

  /** Lists the current members of each thread that the profile is or was in, by class. */
  findViewersByClass(profileId: string): Promise<{ classId: string; viewerIds: string[] }[]> {
    const viewer = alias(threadMembers, 'viewer');
    return this.database
      .select({
        classId: threads.classId,
        viewerIds: sql<string[]>`array_agg(distinct ${viewer.userId})`,
      })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .innerJoin(viewer, and(eq(viewer.threadId, threads.id), isCurrentMember(viewer)))
      .where(eq(threadMembers.userId, profileId))
      .groupBy(threads.classId);
  }

  private selectTeachers(classId: string) {
    return this.database
      .select({ userId: classTeachers.teacherId })
      .from(classTeachers)
      .where(eq(classTeachers.classId, classId));
  }
}
