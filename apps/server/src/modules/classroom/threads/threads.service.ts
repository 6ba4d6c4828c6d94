import { Injectable } from '@nestjs/common';
import { ApiException } from '../../../common/errors/api-exception.js';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import type { Thread } from './dto/thread.dto.js';
import { ThreadsRepository } from './threads.repository.js';

@Injectable()
export class ThreadsService {
  constructor(
    private readonly access: AccessService,
    private readonly threads: ThreadsRepository,
    private readonly notifier: EventNotifier,
  ) {}

  listThreads(userId: string): Promise<Thread[]> {
    return this.threads.findByMember(userId);
  }

  async setRepliesEnabled(
    teacherId: string,
    threadId: string,
    repliesEnabled: boolean,
  ): Promise<Thread> {
    const { classId, audienceType } = await this.access.requirePermission(
      teacherId,
      'thread.manage',
      { threadId },
    );
    if (audienceType === 'student') {
      throw new ApiException('private_thread');
    }

    await this.threads.setRepliesEnabled(threadId, repliesEnabled);
    await this.notifier.notifyThreadChange({ classId, threadId });
    return (await this.listThreads(teacherId)).find((thread) => thread.id === threadId)!;
  }

  async markRead(userId: string, threadId: string, sentAt: Date): Promise<void> {
    const { classId } = await this.access.requirePermission(userId, 'thread.read', { threadId });
    if (await this.threads.advanceReadCursor(userId, threadId, sentAt)) {
      await this.notifier.notifyMessageRead({ classId, threadId, userId });
    }
  }
}
