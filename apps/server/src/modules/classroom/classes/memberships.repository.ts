import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../../database/database.js';
import { profiles } from '../../../database/schema/auth.schema.js';
import {
  memberships,
  type MembershipStatus,
  mutedStudents,
} from '../../../database/schema/classes.schema.js';

export interface RosterRow {
  classId: string;
  status: MembershipStatus;
  joinedAt: Date;
  isFromRoster: boolean;
  isMuted: boolean;
  id: string;
  displayName: string;
  email: string;
}

function isMembership(classId: string, studentId: string) {
  return and(eq(memberships.classId, classId), eq(memberships.studentId, studentId));
}

@Injectable()
export class MembershipsRepository {
  constructor(private readonly database: Database) {}

  findRosters(classIds: string[]): Promise<RosterRow[]> {
    return this.database
      .select({
        classId: memberships.classId,
        status: memberships.status,
        joinedAt: memberships.joinedAt,
        isFromRoster: memberships.isFromRoster,
        isMuted: isNotNull(mutedStudents.studentId).mapWith(Boolean),
        id: profiles.id,
        displayName: profiles.displayName,
        email: profiles.email,
      })
      .from(memberships)
      .innerJoin(profiles, eq(profiles.id, memberships.studentId))
      .leftJoin(
        mutedStudents,
        and(
          eq(mutedStudents.classId, memberships.classId),
          eq(mutedStudents.studentId, memberships.studentId),
        ),
      )
      .where(inArray(memberships.classId, classIds))
      .orderBy(profiles.displayName, profiles.id);
  }

  async findActiveStudentIds(executor: QueryExecutor, classId: string): Promise<string[]> {
    const rows = await executor
      .select({ studentId: memberships.studentId })
      .from(memberships)
      .where(and(eq(memberships.classId, classId), eq(memberships.status, 'active')));
    return rows.map((row) => row.studentId);
  }

  async findMembership(transaction: Transaction, classId: string, studentId: string) {
    const [row] = await transaction
      .select()
      .from(memberships)
      .where(isMembership(classId, studentId));
    return row;
  }

  async findStatus(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<MembershipStatus | undefined> {
    return (await this.findMembership(transaction, classId, studentId))?.status;
  }

  async insertMembership(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<void> {
    await transaction.insert(memberships).values({ classId, studentId });
  }

  async markRemoved(transaction: Transaction, classId: string, studentId: string): Promise<void> {
    await transaction
      .update(memberships)
      .set({ status: 'removed' })
      .where(isMembership(classId, studentId));
  }

  async setMuted(
    transaction: Transaction,
    classId: string,
    studentId: string,
    isMuted: boolean,
  ): Promise<void> {
    if (isMuted) {
      await transaction.insert(mutedStudents).values({ classId, studentId }).onConflictDoNothing();
    } else {
      await transaction
        .delete(mutedStudents)
        .where(and(eq(mutedStudents.classId, classId), eq(mutedStudents.studentId, studentId)));
    }
  }

  async deleteMembership(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<void> {
    await transaction.delete(memberships).where(isMembership(classId, studentId));
  }
}
