import { Injectable } from '@nestjs/common';
import { and, eq, inArray, not, type SQL, sql } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../../database/database.js';
import { type ColumnsOf, queryBuilder } from '../../../database/fragments.sql.js';
import { memberships } from '../../../database/schema/classes.schema.js';
import { isCurrentMember } from '../../access/audience.sql.js';
import { isTeacherOfClass } from '../../access/thread-access.sql.js';
import { threadMembers, threads } from '../../../database/schema/threads.schema.js';
import type { Group } from './dto/group.dto.js';
import { groups } from '../../../database/schema/groups.schema.js';

type GroupValues = typeof groups.$inferInsert;

function selectStudentIds(thread: ColumnsOf<typeof threads, 'id' | 'classId'>): SQL<string[]> {
  const { userId } = threadMembers;
  const students = queryBuilder
    .select({ userId })
    .from(threadMembers)
    .where(
      and(
        eq(threadMembers.threadId, thread.id),
        isCurrentMember(threadMembers),
        not(isTeacherOfClass(userId, thread.classId)),
      ),
    )
    .orderBy(userId);
  return sql`array${students}`;
}

function selectGroups(executor: QueryExecutor, condition: SQL): Promise<Group[]> {
  return executor
    .select({
      id: groups.id,
      classId: groups.classId,
      threadId: threads.id,
      name: groups.name,
      focusNote: groups.focusNote,
      studentIds: selectStudentIds(threads),
    })
    .from(groups)
    .innerJoin(
      threads,
      and(
        eq(threads.classId, groups.classId),
        eq(threads.audienceId, groups.id),
        eq(threads.audienceType, 'group'),
      ),
    )
    .where(and(condition, not(groups.deleted)))
    .orderBy(groups.name, groups.id);
}

/** Reads return the teacher's view, focus notes included. */
@Injectable()
export class GroupsRepository {
  constructor(private readonly database: Database) {}

  findByClassIds(classIds: string[]): Promise<Group[]> {
    return selectGroups(this.database, inArray(groups.classId, classIds));
  }

  async findById(transaction: Transaction, groupId: string): Promise<Group | undefined> {
    const [group] = await selectGroups(transaction, eq(groups.id, groupId));
    return group;
  }

  countInClass(transaction: Transaction, classId: string): Promise<number> {
    return transaction.$count(groups, and(eq(groups.classId, classId), not(groups.deleted)));
  }

  /** `studentIds` has no duplicates. */
  async areClassStudents(
    transaction: Transaction,
    classId: string,
    studentIds: string[],
  ): Promise<boolean> {
    const studentCount = await transaction.$count(
      memberships,
      and(
        eq(memberships.classId, classId),
        eq(memberships.status, 'active'),
        inArray(memberships.studentId, studentIds),
      ),
    );
    return studentCount === studentIds.length;
  }

  /** Returns the group's ID, or undefined when it belongs to a deleted group or another class. */
  async upsertGroup(transaction: Transaction, values: GroupValues): Promise<string | undefined> {
    const { classId, name, focusNote } = values;
    const [row] = await transaction
      .insert(groups)
      .values(values)
      .onConflictDoUpdate({
        target: groups.id,
        set: { name, focusNote },
        setWhere: and(eq(groups.classId, classId), not(groups.deleted)),
      })
      .returning({ id: groups.id });
    return row?.id;
  }

  async updateGroup(
    transaction: Transaction,
    groupId: string,
    changes: Partial<GroupValues>,
  ): Promise<void> {
    await transaction.update(groups).set(changes).where(eq(groups.id, groupId));
  }
}
