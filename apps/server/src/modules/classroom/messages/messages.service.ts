import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { AccessService } from '../../access/access.service.js';
import { EventNotifier } from '../../events/event-notifier.js';
import { createHomework } from './homework-rules.js';
import { AttachmentsService } from './attachments.service.js';
import type { MessagePageQuery, SendMessageRequest } from './dto/message-requests.dto.js';
import { type Message, type MessagePage, toMessagePage } from './dto/message.dto.js';
import { hasParts, MessagesRepository, type NewMessage } from './messages.repository.js';
import { SendRateLimiter } from './send-rate-limiter.js';

const MAX_INSERT_ATTEMPTS = 3;

export type PreparedMessage = Omit<NewMessage, 'id' | 'senderId'> & { classId: string };

@Injectable()
export class MessagesService {
  constructor(
    private readonly access: AccessService,
    private readonly messages: MessagesRepository,
    private readonly attachments: AttachmentsService,
    private readonly notifier: EventNotifier,
    private readonly rateLimiter: SendRateLimiter,
  ) {}

  sendMessage(sender: AuthenticatedUser, request: SendMessageRequest): Promise<Message> {
    return this.storeMessage(sender, request.id, () => this.prepareMessage(sender, request));
  }

  /** Stores and announces the result of `prepareContent`, unless `id` is already stored. */
  async storeMessage(
    sender: AuthenticatedUser,
    id: string,
    prepareContent: () => Promise<PreparedMessage>,
  ): Promise<Message> {
    await this.rateLimiter.consumeSend(sender);

    // An insert fails if a concurrent retry stored the message, a file expired, or the sender lost
    // the right to send. Repeating the checks tells which.
    for (let attemptIndex = 0; attemptIndex < MAX_INSERT_ATTEMPTS; attemptIndex += 1) {
      // A retry is answered before any check: the due date may have passed since the first attempt.
      const storedSenderId = await this.messages.findSenderId(id);
      if (storedSenderId === sender.id) return this.handleRetry(sender.id, id);
      if (storedSenderId) throw ApiException.createIdConflict();

      const newMessage = { ...(await prepareContent()), id, senderId: sender.id };
      const inserted = await this.messages.insertMessage(newMessage);
      if (inserted) {
        await this.notifier.notifyMessageChange('message.new', newMessage);
        return hasParts(newMessage) ? this.getSentMessage(sender.id, id) : inserted;
      }
    }
    throw new Error(
      `Message ${id} passed its checks but ${MAX_INSERT_ATTEMPTS} inserts conflicted`,
    );
  }

  async getMessage(viewerId: string, messageId: string): Promise<Message> {
    const message = await this.messages.findById(viewerId, messageId);
    if (!message) throw new ApiException('message_not_found');
    return message;
  }

  async listMessages(
    viewerId: string,
    threadId: string,
    query: MessagePageQuery,
  ): Promise<MessagePage> {
    if (query.since && query.before) {
      throw ApiException.createInvalidFields({ before: 'before cannot be combined with since' });
    }
    const page = await this.findPage(viewerId, threadId, query);
    // The page's query applies the audience rule, so only an empty page can mean "no access".
    if (page.items.length === 0) {
      await this.access.requirePermission(viewerId, 'thread.read', { threadId });
    }
    return page;
  }

  private async findPage(
    viewerId: string,
    threadId: string,
    { since, before, limit = LIMITS.messagePageDefaultSize }: MessagePageQuery,
  ): Promise<MessagePage> {
    if (since) {
      const changed = await this.messages.findChanged(viewerId, threadId, since, limit + 1);
      return toMessagePage(changed, limit);
    }
    const newest = await this.messages.findNewest(viewerId, threadId, before ?? null, limit + 1);
    const { items, hasMore } = toMessagePage(newest, limit);
    return { items: items.reverse(), hasMore };
  }

  private async handleRetry(senderId: string, messageId: string): Promise<Message> {
    const message = await this.getSentMessage(senderId, messageId);
    // The first attempt may have ended between its commit and its event.
    await this.notifier.notifyMessageChange('message.updated', message);
    return message;
  }

  /** A sender who has left the audience cannot read the message, but must not send it again. */
  private async getSentMessage(senderId: string, messageId: string): Promise<Message> {
    const message = await this.messages.findById(senderId, messageId);
    if (!message) throw new ApiException('already_sent');
    return message;
  }

  private async prepareMessage(
    sender: AuthenticatedUser,
    request: SendMessageRequest,
  ): Promise<PreparedMessage> {
    const { classId, text, attachments = [], homework } = request;
    if (homework && sender.role !== 'teacher') {
      throw new ApiException('homework_forbidden');
    }
    const thread = await this.access.requirePermission(sender.id, 'audience.send', request);
    if (!text && !homework && attachments.length === 0) {
      throw new ApiException('empty_message');
    }
    const message: PreparedMessage = {
      classId,
      threadId: thread.id,
      kind: 'message',
      text,
      homework: homework ? createHomework(homework) : undefined,
      attachments: await this.attachments.verifyAttachments(sender.id, attachments),
    };
    // Last, so that a rejected message or a retry of a stored one is not counted.
    if (sender.role === 'student' && thread.audienceType !== 'student') {
      await this.rateLimiter.consumeSharedThreadSend(sender.id);
    }
    return message;
  }
}
