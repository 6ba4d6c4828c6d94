import { Injectable } from '@nestjs/common';
import { difference, uniq } from 'es-toolkit';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { Database, type Transaction } from '../../../database/database.js';
import { assertEditableClass } from '../classes/class-access.js';
import { ClassesRepository } from '../classes/classes.repository.js';
import { MembershipsRepository } from '../classes/memberships.repository.js';
import { RealtimePublisher } from '../../events/realtime.publisher.js';
import { ThreadMembersRepository } from '../threads/thread-members.repository.js';
import type { CreateGroupRequest, UpdateGroupRequest } from './dto/group-requests.dto.js';
import type { Group } from './dto/group.dto.js';
import { GroupsRepository } from './groups.repository.js';

@Injectable()
export class GroupsService {
  constructor(
    private readonly database: Database,
    private readonly classes: ClassesRepository,
    private readonly memberships: MembershipsRepository,
    private readonly groups: GroupsRepository,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly realtime: RealtimePublisher,
  ) {}

  async createGroup(teacherId: string, request: CreateGroupRequest): Promise<Group> {
    const { classId, name, focusNote, studentIds } = request;
    const { previous, updated } = await this.database.transaction(async (transaction) => {
      assertEditableClass(await this.classes.lockById(transaction, classId), teacherId);
      const values = { id: request.id, classId, name, focusNote: focusNote || null };
      const id = await this.groups.upsertGroup(transaction, values);
      if (!id) throw ApiException.createIdConflict();
      if ((await this.groups.countInClass(transaction, classId)) > LIMITS.classMaxGroups) {
        throw new ApiException('too_many_groups', { params: { maxCount: LIMITS.classMaxGroups } });
      }

      const audience = { classId, audienceType: 'group', audienceId: id } as const;
      await this.threadMembers.openThread(transaction, audience, teacherId);
      const previous = await this.getGroup(transaction, id);
      return { previous, updated: await this.setStudents(transaction, previous, studentIds) };
    });
    await this.publishChange(teacherId, updated, previous.studentIds);
    return updated;
  }

  async updateGroup(
    teacherId: string,
    groupId: string,
    request: UpdateGroupRequest,
  ): Promise<Group> {
    const { previous, updated } = await this.database.transaction(async (transaction) => {
      const previous = await this.lockEditableGroup(transaction, teacherId, groupId);
      const { name, focusNote, studentIds } = { ...previous, ...request };
      await this.groups.updateGroup(transaction, groupId, { name, focusNote: focusNote || null });
      return { previous, updated: await this.setStudents(transaction, previous, studentIds) };
    });
    await this.publishChange(teacherId, updated, previous.studentIds);
    return updated;
  }

  async deleteGroup(teacherId: string, groupId: string): Promise<void> {
    const group = await this.database.transaction(async (transaction) => {
      const group = await this.lockEditableGroup(transaction, teacherId, groupId);
      await this.groups.updateGroup(transaction, groupId, { deleted: true, focusNote: null });
      await this.threadMembers.archiveThread(transaction, {
        classId: group.classId,
        audienceType: 'group',
        audienceId: groupId,
      });
      return group;
    });
    await this.publishChange(teacherId, group);
  }

  private async getGroup(transaction: Transaction, groupId: string): Promise<Group> {
    const group = await this.groups.findById(transaction, groupId);
    if (!group) throw new ApiException('group_not_found');
    return group;
  }

  private async lockEditableGroup(
    transaction: Transaction,
    teacherId: string,
    groupId: string,
  ): Promise<Group> {
    const { classId } = await this.getGroup(transaction, groupId);
    assertEditableClass(await this.classes.lockById(transaction, classId), teacherId);
    // The group can change while this transaction waits for the class lock.
    return this.getGroup(transaction, groupId);
  }

  private async setStudents(
    transaction: Transaction,
    group: Group,
    studentIds: string[],
  ): Promise<Group> {
    const rosterIds = await this.memberships.findActiveStudentIds(transaction, group.classId);
    if (difference(studentIds, rosterIds).length > 0) {
      throw new ApiException('student_not_in_class');
    }
    const addedIds = difference(uniq(studentIds), group.studentIds);
    const removedIds = difference(group.studentIds, studentIds);
    await this.threadMembers.addStudents(transaction, group.threadId, addedIds);
    await this.threadMembers.removeStudents(transaction, group.threadId, removedIds);
    return this.getGroup(transaction, group.id);
  }

  private publishChange(
    teacherId: string,
    { id: groupId, classId, studentIds }: Group,
    formerStudentIds: string[] = [],
  ): Promise<void> {
    const recipientIds = [teacherId, ...studentIds, ...formerStudentIds];
    return this.realtime.publishEvent(recipientIds, 'group.updated', { classId, groupId });
  }
}
