import { Injectable } from '@nestjs/common';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { Database, type Transaction } from '../../../database/database.js';
import { defineAttemptLimit } from '../../attempts/attempt-limit.js';
import { AttemptsService } from '../../attempts/attempts.service.js';
import { RealtimePublisher } from '../../events/realtime.publisher.js';
import { insertMembershipNotice } from '../threads/membership-notices.js';
import { ThreadMembersRepository } from '../threads/thread-members.repository.js';
import { assertEditableClass, createClassNotFoundError } from './class-access.js';
import { ClassesRepository } from './classes.repository.js';
import type { ClassRow } from '../../../database/schema/classes.schema.js';
import { MembershipsRepository } from './memberships.repository.js';

const JOIN_LIMIT = defineAttemptLimit('join-class', LIMITS.joinMaxAttempts);

@Injectable()
export class MembershipsService {
  constructor(
    private readonly database: Database,
    private readonly classes: ClassesRepository,
    private readonly memberships: MembershipsRepository,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly attempts: AttemptsService,
    private readonly realtime: RealtimePublisher,
  ) {}

  /** Returns the class ID. */
  async joinClass(studentId: string, joinCode: string): Promise<string> {
    const { id: classId, teacherId } = await this.attempts.limitGuesses(
      JOIN_LIMIT,
      studentId,
      'join_code_invalid',
      () => this.joinByCode(studentId, joinCode),
    );
    await this.publishRosterChange(classId, [teacherId, studentId]);
    return classId;
  }

  async leaveClass(studentId: string, classId: string): Promise<void> {
    const { teacherId, ...notice } = await this.database.transaction(async (transaction) => {
      const row = await this.classes.lockById(transaction, classId);
      if (!row) throw createClassNotFoundError();
      const threadId = await this.leaveThreads(transaction, classId, studentId);
      await this.memberships.deleteMembership(transaction, classId, studentId);
      const messageId = await insertMembershipNotice(transaction, 'studentLeft', {
        threadId,
        studentId,
      });
      return { teacherId: row.teacherId, threadId, messageId };
    });
    await this.publishRosterChange(classId, [teacherId, studentId]);
    await this.realtime.publishEvent([teacherId, studentId], 'message.new', { classId, ...notice });
  }

  async removeStudent(teacherId: string, classId: string, studentId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      assertEditableClass(await this.classes.lockById(transaction, classId), teacherId);
      await this.leaveThreads(transaction, classId, studentId);
      await this.memberships.markRemoved(transaction, classId, studentId);
    });
    await this.publishRosterChange(classId, [teacherId, studentId]);
  }

  async allowRejoin(teacherId: string, classId: string, studentId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      assertEditableClass(await this.classes.lockById(transaction, classId), teacherId);
      if ((await this.memberships.findStatus(transaction, classId, studentId)) === 'removed') {
        await this.memberships.deleteMembership(transaction, classId, studentId);
      }
    });
    await this.realtime.publishEvent([teacherId], 'class.updated', { classId });
  }

  async setMuted(
    teacherId: string,
    classId: string,
    studentId: string,
    isMuted: boolean,
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      assertEditableClass(await this.classes.lockById(transaction, classId), teacherId);
      if ((await this.memberships.findStatus(transaction, classId, studentId)) !== 'active') {
        throw new ApiException('membership_ended');
      }
      await this.memberships.setMuted(transaction, classId, studentId, isMuted);
    });
    await this.realtime.publishEvent([teacherId, studentId], 'class.updated', { classId });
  }

  /** Ends any membership without a notice. The caller holds the class's lock. */
  async eraseMembership(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<void> {
    if ((await this.memberships.findStatus(transaction, classId, studentId)) === 'active') {
      await this.leaveThreads(transaction, classId, studentId);
    }
    await this.memberships.deleteMembership(transaction, classId, studentId);
  }

  /** Every student's device lists the class's members, so each of them receives the event. */
  private async publishRosterChange(classId: string, otherUserIds: string[]): Promise<void> {
    const studentIds = await this.memberships.findActiveStudentIds(this.database, classId);
    await this.realtime.publishEvent([...otherUserIds, ...studentIds], 'class.updated', {
      classId,
    });
  }

  private joinByCode(studentId: string, joinCode: string): Promise<ClassRow> {
    return this.database.transaction(async (transaction) => {
      const row = await this.classes.lockByJoinCode(transaction, joinCode);
      if (!row) {
        throw new ApiException('join_code_invalid');
      }
      const status = await this.memberships.findStatus(transaction, row.id, studentId);
      if (status === 'removed') {
        throw new ApiException('removed_from_class');
      }
      if (!status) await this.addStudent(transaction, row, studentId);
      return row;
    });
  }

  private async addStudent(
    transaction: Transaction,
    { id: classId, teacherId, archived, joiningOpen }: ClassRow,
    studentId: string,
  ): Promise<void> {
    if (archived || !joiningOpen) {
      throw new ApiException('joining_closed');
    }
    const studentIds = await this.memberships.findActiveStudentIds(transaction, classId);
    if (studentIds.length >= LIMITS.classMaxStudents) {
      throw new ApiException('class_full');
    }

    await this.memberships.insertMembership(transaction, classId, studentId);
    const openThread = (audienceType: 'class' | 'student', audienceId: string) =>
      this.threadMembers.openThread(transaction, { classId, audienceType, audienceId }, teacherId);
    await openThread('student', studentId);
    const classThreadId = await openThread('class', classId);
    await this.threadMembers.addStudents(transaction, classThreadId, [studentId]);
  }

  /** Returns the ID of the private thread, which stays as a read-only thread. */
  private async leaveThreads(
    transaction: Transaction,
    classId: string,
    studentId: string,
  ): Promise<string> {
    if ((await this.memberships.findStatus(transaction, classId, studentId)) !== 'active') {
      throw createClassNotFoundError();
    }
    await this.threadMembers.removeFromSharedThreads(transaction, classId, studentId);
    const audience = { classId, audienceType: 'student', audienceId: studentId } as const;
    return this.threadMembers.archiveThread(transaction, audience);
  }
}
