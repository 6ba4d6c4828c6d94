import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import type { ClassRow } from '../../database/schema/classes.schema.js';
import { ClassAccessRepository } from './class-access.repository.js';
import { FileAccessRepository } from './file-access.repository.js';
import type { ClassResource, Grant, Permission, Resource } from './permissions.js';
import { type ThreadAccess, ThreadAccessRepository } from './thread-access.repository.js';

type PermissionChecks = {
  [Name in Permission]: (userId: string, resource: Resource<Name>) => Promise<Grant<Name>>;
};

@Injectable()
export class AccessService {
  private readonly checks: PermissionChecks = {
    'class.archive': (userId, resource) => this.lockTaughtClass(userId, resource),
    'class.update': async (userId, resource) => {
      const row = await this.lockTaughtClass(userId, resource);
      if (row.archived) throw new ApiException('class_archived');
      return row;
    },
    'thread.read': (userId, { threadId }) => this.getMemberThread(userId, threadId),
    'thread.recordProgress': async (userId, { threadId }) => {
      const thread = await this.getMemberThread(userId, threadId);
      if (thread.archived) throw new ApiException('thread_archived');
      return thread;
    },
    'thread.manage': async (userId, { threadId }) => {
      const thread = await this.getTaughtThread(userId, threadId);
      if (thread.archived) throw new ApiException('thread_archived');
      return thread;
    },
    'thread.moderate': async (userId, { threadId }) => {
      const thread = await this.getTaughtThread(userId, threadId);
      if (thread.isClassArchived) throw new ApiException('thread_archived');
      return thread;
    },
    'audience.read': async (userId, audience) => {
      const thread = await this.threads.findByAudience(userId, audience);
      if (!thread) throw new ApiException(`${audience.audienceType}_not_found`);
      return thread;
    },
    'audience.send': async (userId, audience) => {
      const thread = await this.threads.findByAudience(userId, audience);
      if (!thread) throw new ApiException('thread_not_found');
      if (thread.archived) throw new ApiException('thread_archived');
      if (thread.canSend) return thread;
      throw new ApiException(thread.repliesEnabled ? 'student_muted' : 'replies_disabled');
    },
    'file.read': async (userId, { key }) => {
      const file = await this.files.findReadableFile(userId, key);
      if (!file) throw ApiException.createNotFound();
      return file;
    },
  };

  constructor(
    private readonly classes: ClassAccessRepository,
    private readonly threads: ThreadAccessRepository,
    private readonly files: FileAccessRepository,
  ) {}

  /** Returns the resource, or throws the API's error: 404 if the user may not know that it exists. */
  requirePermission<Name extends Permission>(
    userId: string,
    permission: Name,
    resource: Resource<Name>,
  ): Promise<Grant<Name>> {
    return this.checks[permission](userId, resource);
  }

  private async lockTaughtClass(
    userId: string,
    { transaction, classId }: ClassResource,
  ): Promise<ClassRow> {
    const row = await this.classes.lockTaughtClass(transaction, userId, classId);
    if (!row) throw new ApiException('class_not_found');
    return row;
  }

  private async getMemberThread(userId: string, threadId: string): Promise<ThreadAccess> {
    const thread = await this.threads.findById(userId, threadId);
    if (!thread) throw new ApiException('thread_not_found');
    return thread;
  }

  private async getTaughtThread(userId: string, threadId: string): Promise<ThreadAccess> {
    const thread = await this.getMemberThread(userId, threadId);
    if (!thread.isTeacher) throw new ApiException('thread_not_found');
    return thread;
  }
}
