import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { MessagesService } from './messages.service.js';
import { ModerationRepository } from './moderation.repository.js';

@Injectable()
export class ModerationService {
  private readonly logger = new Logger(ModerationService.name);

  constructor(
    private readonly access: AccessService,
    private readonly repository: ModerationRepository,
    private readonly messages: MessagesService,
    private readonly notifier: EventNotifier,
  ) {}

  async removeMessage(teacherId: string, messageId: string): Promise<void> {
    const message = await this.messages.getMessage(teacherId, messageId);
    const { threadId, removed } = message;
    if (!removed) {
      await this.access.requirePermission(teacherId, 'thread.moderate', { threadId });
      await this.repository.markRemoved(teacherId, threadId, [messageId]);
    }
    await this.notifier.notifyMessageChange('message.updated', message);
  }

  async removeMessages(teacherId: string, threadId: string, messageIds: string[]): Promise<void> {
    const { classId } = await this.access.requirePermission(teacherId, 'thread.moderate', {
      threadId,
    });
    await this.repository.markRemoved(teacherId, threadId, messageIds);
    await this.notifier.notifyThreadChange({ classId, threadId });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async purgeRemovedMessages(): Promise<void> {
    for (const threadId of await this.repository.findThreadIdsToPurge()) {
      await this.repository.purgeMessages(threadId).catch((error) => this.logger.error(error));
    }
  }
}
