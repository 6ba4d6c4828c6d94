import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Transaction } from '../../../database/database.js';
import { classTeachers } from '../../../database/schema/classes.schema.js';
import { isCurrentMember } from '../../access/audience.sql.js';
import { insertRejoinNotices } from './membership-notices.js';
import { advanceThreadClock } from './thread-clock.js';
import { type Audience, threadMembers, threads } from '../../../database/schema/threads.schema.js';

/** Callers that write hold the class row's lock, which serializes membership changes. */
@Injectable()
export class ThreadMembersRepository {
  /** Creates or unarchives the audience's thread with its permanent members; returns its ID. */
  async openThread(transaction: Transaction, audience: Audience): Promise<string> {
    const [threadId] = await this.openThreads(transaction, [audience]);
    return threadId!;
  }

  async openThreads(transaction: Transaction, audiences: Audience[]): Promise<string[]> {
    const rows = await transaction
      .insert(threads)
      .values(audiences)
      .onConflictDoUpdate({
        target: [threads.classId, threads.audienceId, threads.audienceType],
        set: { archived: false },
      })
      .returning();

    const classIds = uniq(audiences.map(({ classId }) => classId));
    const teachers = await transaction
      .select()
      .from(classTeachers)
      .where(inArray(classTeachers.classId, classIds));
    const members = rows.flatMap(({ id: threadId, clockAt: joinedAt, ...audience }) => {
      const userIds = teachers
        .filter(({ classId }) => classId === audience.classId)
        .map(({ teacherId }) => teacherId);
      if (audience.audienceType === 'student') userIds.push(audience.audienceId);
      return userIds.map((userId) => ({ threadId, joinedAt, userId }));
    });
    await transaction.insert(threadMembers).values(members).onConflictDoNothing();
    const threadIds = rows.map((row) => row.id);
    await insertRejoinNotices(transaction, threadIds);
    return threadIds;
  }

  /** Returns the thread's ID. */
  async archiveThread(transaction: Transaction, audience: Audience): Promise<string> {
    const [thread] = await transaction
      .update(threads)
      .set({ archived: true })
      .where(
        and(
          eq(threads.classId, audience.classId),
          eq(threads.audienceId, audience.audienceId),
          eq(threads.audienceType, audience.audienceType),
        ),
      )
      .returning({ id: threads.id });
    return thread!.id;
  }

  async addStudents(
    transaction: Transaction,
    threadId: string,
    studentIds: string[],
  ): Promise<void> {
    if (studentIds.length === 0) return;
    const joinedAt = await advanceThreadClock(transaction, threadId);
    const periods = sql`tstzmultirange(tstzrange(${joinedAt}, null))`;
    await transaction
      .insert(threadMembers)
      .values(studentIds.map((userId) => ({ threadId, userId, joinedAt, periods })))
      .onConflictDoUpdate({
        target: [threadMembers.threadId, threadMembers.userId],
        set: { joinedAt, periods: sql`${threadMembers.periods} + excluded.periods` },
      });
    await this.markHomeworkAudienceChanged(transaction, threadId);
  }

  async removeStudents(
    transaction: Transaction,
    threadId: string,
    studentIds: string[],
  ): Promise<void> {
    if (studentIds.length === 0) return;
    const leftAt = await advanceThreadClock(transaction, threadId);
    await transaction
      .update(threadMembers)
      .set({ periods: sql`${threadMembers.periods} - tstzmultirange(tstzrange(${leftAt}, null))` })
      .where(and(eq(threadMembers.threadId, threadId), inArray(threadMembers.userId, studentIds)));
    await this.markHomeworkAudienceChanged(transaction, threadId);
  }

  async removeFromSharedThreads(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<void> {
    const sharedThreads = await transaction
      .select({ id: threads.id })
      .from(threads)
      .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
      .where(
        and(
          eq(threads.classId, classId),
          ne(threads.audienceType, 'student'),
          eq(threadMembers.userId, studentId),
          isCurrentMember(threadMembers),
        ),
      );
    for (const { id } of sharedThreads) await this.removeStudents(transaction, id, [studentId]);
  }

  /** Lets the teacher's catch-up refresh assignedTo. Paging needs a distinct timestamp per row. */
  private async markHomeworkAudienceChanged(
    transaction: Transaction,
    threadId: string,
  ): Promise<void> {
    await transaction.execute(sql`
      with changed as (
        update homework set progress_changed_at = numbered.changed_at
        from (
          select message_id, clock_at + row_number() over () * interval '1 millisecond' as changed_at
          from homework join threads on threads.id = homework.thread_id
          where threads.id = ${threadId}
        ) numbered
        where homework.message_id = numbered.message_id
        returning numbered.changed_at
      )
      update threads set clock_at = greatest(clock_at, (select max(changed_at) from changed))
      where id = ${threadId}`);
  }
}
