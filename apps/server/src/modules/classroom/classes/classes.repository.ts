import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { Database, type Transaction } from '../../../database/database.js';
import { queryBuilder } from '../../../database/fragments.sql.js';
import { profiles } from '../../../database/schema/auth.schema.js';
import {
  classes,
  type ClassRow,
  classTeachers,
  memberships,
} from '../../../database/schema/classes.schema.js';
import { isTeacherOfClass } from '../../access/thread-access.sql.js';

function selectTaughtClassIds(teacherId: string) {
  return queryBuilder
    .select({ classId: classTeachers.classId })
    .from(classTeachers)
    .where(eq(classTeachers.teacherId, teacherId));
}

@Injectable()
export class ClassesRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the ID belongs to another teacher's class. */
  async upsertClass(
    transaction: Transaction,
    values: typeof classes.$inferInsert,
  ): Promise<ClassRow | undefined> {
    const { name, schoolYear, teacherId } = values;
    const [row] = await transaction
      .insert(classes)
      .values(values)
      .onConflictDoUpdate({
        target: classes.id,
        set: { name, schoolYear },
        setWhere: eq(classes.teacherId, teacherId),
      })
      .returning();
    if (row) {
      await transaction
        .insert(classTeachers)
        .values({ classId: row.id, teacherId })
        .onConflictDoNothing();
    }
    return row;
  }

  async updateClass(
    transaction: Transaction,
    classId: string,
    changes: Partial<ClassRow>,
  ): Promise<void> {
    // Drizzle rejects an empty update, so the ID is always set.
    await transaction
      .update(classes)
      .set({ ...changes, id: classId })
      .where(eq(classes.id, classId));
  }

  findVisible(
    user: AuthenticatedUser,
    classId?: string,
  ): Promise<(Omit<ClassRow, 'rosterKey'> & { teacherName: string; isViewerTeacher: boolean })[]> {
    return this.database
      .select({
        ...omit(getTableColumns(classes), ['rosterKey']),
        teacherName: profiles.displayName,
        isViewerTeacher: isTeacherOfClass(sql.param(user.id), classes.id),
      })
      .from(classes)
      .innerJoin(profiles, eq(profiles.id, classes.teacherId))
      .where(and(this.isVisibleTo(user), classId ? eq(classes.id, classId) : undefined))
      .orderBy(classes.createdAt, classes.id);
  }

  lockById(transaction: Transaction, classId: string): Promise<ClassRow | undefined> {
    return this.lockWhere(transaction, eq(classes.id, classId));
  }

  /** Locks the classes that the user teaches or has a membership in, in a fixed order. */
  lockByUser(transaction: Transaction, userId: string): Promise<ClassRow[]> {
    const memberClassIds = transaction
      .select({ classId: memberships.classId })
      .from(memberships)
      .where(eq(memberships.studentId, userId));
    return transaction
      .select()
      .from(classes)
      .where(inArray(classes.id, selectTaughtClassIds(userId).union(memberClassIds)))
      .orderBy(classes.id)
      .for('no key update');
  }

  lockByJoinCode(transaction: Transaction, joinCode: string): Promise<ClassRow | undefined> {
    return this.lockWhere(transaction, eq(classes.joinCode, joinCode));
  }

  /** Every change to a class, its roster or its groups takes this lock before any thread's. */
  private async lockWhere(transaction: Transaction, condition: SQL): Promise<ClassRow | undefined> {
    const [row] = await transaction.select().from(classes).where(condition).for('no key update');
    return row;
  }

  private isVisibleTo(user: AuthenticatedUser): SQL {
    if (user.role === 'teacher') return inArray(classes.id, selectTaughtClassIds(user.id));
    const joinedClassIds = this.database
      .select({ classId: memberships.classId })
      .from(memberships)
      .where(and(eq(memberships.studentId, user.id), eq(memberships.status, 'active')));
    return inArray(classes.id, joinedClassIds);
  }
}
