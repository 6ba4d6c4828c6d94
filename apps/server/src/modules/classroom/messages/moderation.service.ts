import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { ThreadsService } from '../threads/threads.service.js';
import { MessagesService } from './messages.service.js';
import { ModerationRepository } from './moderation.repository.js';

@Injectable()
export class ModerationService {
  private readonly logger = new Logger(ModerationService.name);

  constructor(
    private readonly repository: ModerationRepository,
    private readonly messages: MessagesService,
    private readonly threads: ThreadsService,
  ) {}

  async removeMessage(teacherId: string, messageId: string): Promise<void> {
    const message = await this.messages.getMessage(teacherId, messageId);
    if (!message.removed) {
      await this.threads.getModeratableThread(teacherId, message.threadId);
      await this.repository.markRemoved(teacherId, message.threadId, [messageId]);
    }
    await this.messages.publishChange('message.updated', message);
  }

  async removeMessages(teacherId: string, threadId: string, messageIds: string[]): Promise<void> {
    const { classId } = await this.threads.getModeratableThread(teacherId, threadId);
    await this.repository.markRemoved(teacherId, threadId, messageIds);
    await this.threads.publishChange(classId, threadId);
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async purgeRemovedMessages(): Promise<void> {
    for (const threadId of await this.repository.findThreadIdsToPurge()) {
      await this.repository.purgeMessages(threadId).catch((error) => this.logger.error(error));
    }
  }
}
