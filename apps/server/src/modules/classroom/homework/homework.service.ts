import { Injectable } from '@nestjs/common';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { type Message, type MessagePage, toMessagePage } from '../messages/dto/message.dto.js';
import { MessagesService } from '../messages/messages.service.js';
import type {
  CorrectHomeworkRequest,
  HomeworkProgressRequest,
} from './dto/homework-requests.dto.js';
import type { Homework } from '../messages/dto/homework.dto.js';
import { createSteps, verifyDueDate } from '../messages/homework-rules.js';
import { HomeworkRepository } from './homework.repository.js';

@Injectable()
export class HomeworkService {
  constructor(
    private readonly access: AccessService,
    private readonly homework: HomeworkRepository,
    private readonly messages: MessagesService,
    private readonly notifier: EventNotifier,
  ) {}

  async listOpenHomework(viewerId: string, afterId?: string): Promise<MessagePage> {
    const limit = LIMITS.messagePageMaxSize;
    return toMessagePage(await this.homework.findOpen(viewerId, afterId ?? null, limit + 1), limit);
  }

  async correctHomework(
    teacherId: string,
    messageId: string,
    request: CorrectHomeworkRequest,
  ): Promise<Message> {
    const message = await this.getHomeworkMessage(teacherId, messageId);
    await this.access.requirePermission(teacherId, 'thread.manage', message);

    const { title, text, isStudyPlan, dueDate, steps, stepIds } = request;
    const isRescheduled = dueDate !== undefined && dueDate !== message.homework.dueDate;
    await this.homework.applyCorrection(message, {
      title,
      text,
      isStudyPlan,
      dueDate,
      steps: steps && createSteps({ steps, stepIds }, message.homework),
      deliverableUntil: isRescheduled ? verifyDueDate({ ...request, dueDate }) : undefined,
    });
    await this.notifier.notifyMessageChange('message.updated', message);
    return this.messages.getMessage(teacherId, messageId);
  }

  async saveProgress(
    studentId: string,
    messageId: string,
    request: HomeworkProgressRequest,
  ): Promise<Homework> {
    const message = await this.getHomeworkMessage(studentId, messageId);
    const { classId, threadId } = message;
    await this.access.requirePermission(studentId, 'thread.recordProgress', { threadId });

    await this.homework.saveProgress(message, studentId, request);
    await this.notifier.notifyHomeworkProgress({ classId, threadId, messageId, userId: studentId });
    return (await this.getHomeworkMessage(studentId, messageId)).homework;
  }

  async getHomeworkMessage(
    viewerId: string,
    messageId: string,
  ): Promise<Message & { homework: Homework }> {
    const { homework, ...message } = await this.messages.getMessage(viewerId, messageId);
    if (!homework || message.removed) {
      throw new ApiException('homework_not_found');
    }
    return { ...message, homework };
  }
}
