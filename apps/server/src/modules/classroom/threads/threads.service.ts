import { Injectable } from '@nestjs/common';
import { ApiException } from '../../../common/errors/api-exception.js';
import { RealtimePublisher } from '../../events/realtime.publisher.js';
import type { Thread } from './dto/thread.dto.js';
import { ThreadMembersRepository } from './thread-members.repository.js';
import { type ThreadAccess, ThreadsRepository } from './threads.repository.js';
import type { Audience } from '../../../database/schema/threads.schema.js';

function assertNotArchived(thread: ThreadAccess): void {
  if (thread.archived) {
    throw new ApiException('thread_archived');
  }
}

@Injectable()
export class ThreadsService {
  constructor(
    private readonly threads: ThreadsRepository,
    private readonly members: ThreadMembersRepository,
    private readonly realtime: RealtimePublisher,
  ) {}

  listThreads(userId: string): Promise<Thread[]> {
    return this.threads.findByMember(userId);
  }

  async setRepliesEnabled(
    teacherId: string,
    threadId: string,
    repliesEnabled: boolean,
  ): Promise<Thread> {
    const { classId, audienceType } = await this.getWritableThread(teacherId, threadId);
    if (audienceType === 'student') {
      throw new ApiException('private_thread');
    }

    await this.threads.setRepliesEnabled(threadId, repliesEnabled);
    await this.publishChange(classId, threadId);
    return (await this.listThreads(teacherId)).find((thread) => thread.id === threadId)!;
  }

  async publishChange(classId: string, threadId: string): Promise<void> {
    const memberIds = await this.members.findMemberIds(threadId);
    await this.realtime.publishEvent(memberIds, 'thread.updated', { classId, threadId });
  }

  async markRead(userId: string, threadId: string, sentAt: Date): Promise<void> {
    const { classId, teacherId } = await this.getReadableThread(userId, threadId);
    if (await this.threads.advanceReadCursor(userId, threadId, sentAt)) {
      const data = { classId, threadId, userId };
      await this.realtime.publishEvent([userId, teacherId], 'message.read', data);
    }
  }

  async getReadableThread(userId: string, threadId: string): Promise<ThreadAccess> {
    const thread = await this.threads.findAccessById(userId, threadId);
    if (!thread) throw new ApiException('thread_not_found');
    return thread;
  }

  async getWritableThread(userId: string, threadId: string): Promise<ThreadAccess> {
    const thread = await this.getReadableThread(userId, threadId);
    assertNotArchived(thread);
    return thread;
  }

  /** The teacher can still moderate the archived thread of a deleted group or a former student. */
  async getModeratableThread(teacherId: string, threadId: string): Promise<ThreadAccess> {
    const thread = await this.getReadableThread(teacherId, threadId);
    if (thread.isClassArchived) assertNotArchived(thread);
    return thread;
  }

  async getSendableThread(userId: string, audience: Audience): Promise<ThreadAccess> {
    const thread = await this.threads.findAccessByAudience(userId, audience);
    if (!thread) throw new ApiException('thread_not_found');
    assertNotArchived(thread);
    if (thread.canSend) return thread;
    throw thread.repliesEnabled
      ? new ApiException('student_muted')
      : new ApiException('replies_disabled');
  }
}
