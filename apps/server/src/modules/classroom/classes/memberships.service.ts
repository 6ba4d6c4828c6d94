import { Injectable } from '@nestjs/common';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { Database, type Transaction } from '../../../database/database.js';
import { AccessService } from '../../access/access.service.js';
import { defineAttemptLimit } from '../../attempts/attempt-limit.js';
import { AttemptsService } from '../../attempts/attempts.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { insertMembershipNotice } from '../threads/membership-notices.js';
import { ThreadMembersRepository } from '../threads/thread-members.repository.js';
import { ClassesRepository } from './classes.repository.js';
import type { ClassRow } from '../../../database/schema/classes.schema.js';
import { MembershipsRepository } from './memberships.repository.js';

const JOIN_LIMIT = defineAttemptLimit('join-class', LIMITS.joinMaxAttempts);

@Injectable()
export class MembershipsService {
  constructor(
    private readonly access: AccessService,
    private readonly database: Database,
    private readonly classes: ClassesRepository,
    private readonly memberships: MembershipsRepository,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly attempts: AttemptsService,
    private readonly notifier: EventNotifier,
  ) {}

  /** Returns the class ID. */
  async joinClass(studentId: string, joinCode: string): Promise<string> {
    const { id: classId } = await this.attempts.limitGuesses(
      JOIN_LIMIT,
      studentId,
      'join_code_invalid',
      () => this.joinByCode(studentId, joinCode),
    );
    await this.notifier.notifyRosterChange(classId);
    return classId;
  }

  async leaveClass(studentId: string, classId: string): Promise<void> {
    const notice = await this.database.transaction(async (transaction) => {
      const row = await this.classes.lockById(transaction, classId);
      if (!row) throw new ApiException('class_not_found');
      const threadId = await this.leaveThreads(transaction, classId, studentId);
      await this.memberships.deleteMembership(transaction, classId, studentId);
      const id = await insertMembershipNotice(transaction, 'studentLeft', {
        threadId,
        studentId,
      });
      return { id, classId, threadId };
    });
    await this.notifier.notifyRosterChange(classId, studentId);
    await this.notifier.notifyMessageChange('message.new', notice);
  }

  async removeStudent(teacherId: string, classId: string, studentId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
      await this.leaveThreads(transaction, classId, studentId);
      await this.memberships.markRemoved(transaction, classId, studentId);
    });
    await this.notifier.notifyRosterChange(classId, studentId);
  }

  async allowRejoin(teacherId: string, classId: string, studentId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
      if ((await this.memberships.findStatus(transaction, classId, studentId)) === 'removed') {
        await this.memberships.deleteMembership(transaction, classId, studentId);
      }
    });
    await this.notifier.notifyClassChange(classId);
  }

  async setMuted(
    teacherId: string,
    classId: string,
    studentId: string,
    isMuted: boolean,
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
      if ((await this.memberships.findStatus(transaction, classId, studentId)) !== 'active') {
        throw new ApiException('membership_ended');
      }
      await this.memberships.setMuted(transaction, classId, studentId, isMuted);
    });
    await this.notifier.notifyMuteChange(classId, studentId);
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
    { id: classId, archived, joiningOpen }: ClassRow,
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
      this.threadMembers.openThread(transaction, { classId, audienceType, audienceId });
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
      throw new ApiException('class_not_found');
    }
    await this.threadMembers.removeFromSharedThreads(transaction, classId, studentId);
    const audience = { classId, audienceType: 'student', audienceId: studentId } as const;
    return this.threadMembers.archiveThread(transaction, audience);
  }
}
