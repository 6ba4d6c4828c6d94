import { Injectable } from '@nestjs/common';
import { difference, uniq } from 'es-toolkit';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { Database, type Transaction } from '../../../database/database.js';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { ThreadMembersRepository } from '../threads/thread-members.repository.js';
import type { CreateGroupRequest, UpdateGroupRequest } from './dto/group-requests.dto.js';
import type { Group } from './dto/group.dto.js';
import { GroupsRepository } from './groups.repository.js';

@Injectable()
export class GroupsService {
  constructor(
    private readonly access: AccessService,
    private readonly database: Database,
    private readonly groups: GroupsRepository,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly notifier: EventNotifier,
  ) {}

  async createGroup(teacherId: string, request: CreateGroupRequest): Promise<Group> {
    const { classId, name, focusNote, studentIds } = request;
    const { previous, updated } = await this.database.transaction(async (transaction) => {
      await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
      const values = { id: request.id, classId, name, focusNote: focusNote || null };
      const id = await this.groups.upsertGroup(transaction, values);
      if (!id) throw ApiException.createIdConflict();
      if ((await this.groups.countInClass(transaction, classId)) > LIMITS.classMaxGroups) {
        throw new ApiException('too_many_groups', { params: { maxCount: LIMITS.classMaxGroups } });
      }

      const audience = { classId, audienceType: 'group', audienceId: id } as const;
      await this.threadMembers.openThread(transaction, audience);
      const previous = await this.getGroup(transaction, id);
      return { previous, updated: await this.setStudents(transaction, previous, studentIds) };
    });
    await this.notifier.notifyGroupChange(previous);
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
    await this.notifier.notifyGroupChange(previous);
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
    await this.notifier.notifyGroupChange(group);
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
    await this.access.requirePermission(teacherId, 'class.update', { transaction, classId });
    // The group can change while this transaction waits for the class lock.
    return this.getGroup(transaction, groupId);
  }

  private async setStudents(
    transaction: Transaction,
    group: Group,
    studentIds: string[],
  ): Promise<Group> {
    if (!(await this.groups.areClassStudents(transaction, group.classId, uniq(studentIds)))) {
      throw new ApiException('student_not_in_class');
    }
    const addedIds = difference(uniq(studentIds), group.studentIds);
    const removedIds = difference(group.studentIds, studentIds);
    await this.threadMembers.addStudents(transaction, group.threadId, addedIds);
    await this.threadMembers.removeStudents(transaction, group.threadId, removedIds);
    return this.getGroup(transaction, group.id);
  }
}
