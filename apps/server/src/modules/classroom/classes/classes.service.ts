import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { isUniqueViolation } from '../../../database/database-errors.js';
import { Database, type Transaction } from '../../../database/database.js';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { GroupsRepository } from '../groups/groups.repository.js';
import { ThreadMembersRepository } from '../threads/thread-members.repository.js';
import { toClassRoom } from './class-room.mapper.js';
import { ClassesRepository } from './classes.repository.js';
import type { CreateClassRequest, UpdateClassRequest } from './dto/class-requests.dto.js';
import type { ClassRoom } from './dto/class-room.dto.js';
import { generateJoinCode } from './join-code.js';
import { MembershipsRepository } from './memberships.repository.js';

@Injectable()
export class ClassesService {
  constructor(
    private readonly access: AccessService,
    private readonly database: Database,
    private readonly classes: ClassesRepository,
    private readonly memberships: MembershipsRepository,
    private readonly groups: GroupsRepository,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly notifier: EventNotifier,
  ) {}

  async listClasses(user: AuthenticatedUser, classId?: string): Promise<ClassRoom[]> {
    const rows = await this.classes.findVisible(user, classId);
    const classIds = rows.map((row) => row.id);
    const [rosters, groups] = await Promise.all([
      this.memberships.findRosters(classIds),
      this.groups.findByClassIds(classIds),
    ]);
    return rows.map((row) => {
      const isInClass = (item: { classId: string }) => item.classId === row.id;
      const roster = rosters.filter(isInClass);
      return toClassRoom({ ...row, roster, groups: groups.filter(isInClass) }, user.id);
    });
  }

  async getClass(user: AuthenticatedUser, classId: string): Promise<ClassRoom> {
    const [classRoom] = await this.listClasses(user, classId);
    if (!classRoom) throw new ApiException('class_not_found');
    return classRoom;
  }

  async createClass(teacher: AuthenticatedUser, request: CreateClassRequest): Promise<ClassRoom> {
    const teacherId = teacher.id;
    const classId = await this.runWithUnusedJoinCode(async (transaction, joinCode) => {
      const row = await this.classes.upsertClass(transaction, { ...request, teacherId, joinCode });
      if (!row) throw ApiException.createIdConflict();
      const { id } = row;
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId: id });
      const audience = { classId: id, audienceType: 'class', audienceId: id } as const;
      await this.threadMembers.openThread(transaction, audience);
      return id;
    });
    await this.notifier.notifyClassChange(classId);
    return this.getClass(teacher, classId);
  }

  async updateClass(
    teacher: AuthenticatedUser,
    classId: string,
    request: UpdateClassRequest,
  ): Promise<ClassRoom> {
    const { name, schoolYear, archived, joiningOpen } = request;
    const isArchiveChangeOnly = (name ?? schoolYear ?? joiningOpen) === undefined;
    const permission = isArchiveChangeOnly || archived === false ? 'class.archive' : 'class.update';

    await this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacher.id, permission, { transaction, classId });
      await this.classes.updateClass(transaction, classId, request);
    });
    await this.notifier.notifyClassChange(classId, request);
    return this.getClass(teacher, classId);
  }

  async resetJoinCode(teacher: AuthenticatedUser, classId: string): Promise<ClassRoom> {
    await this.runWithUnusedJoinCode(async (transaction, joinCode) => {
      await this.access.requirePermission(teacher.id, 'class.update', { transaction, classId });
      await this.classes.updateClass(transaction, classId, { joinCode });
    });
    await this.notifier.notifyClassChange(classId);
    return this.getClass(teacher, classId);
  }

  /** Repeats the transaction with a new code when the code belongs to another class. */
  private async runWithUnusedJoinCode<Result>(
    writeClass: (transaction: Transaction, joinCode: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.database.transaction((transaction) =>
        writeClass(transaction, generateJoinCode()),
      );
    } catch (error) {
      if (isUniqueViolation(error)) return this.runWithUnusedJoinCode(writeClass);
      throw error;
    }
  }
}
