import { Injectable } from '@nestjs/common';
import type { ClassRow } from '../../database/schema/classes.schema.js';
import type { RealtimeEvents } from './realtime-events.js';
import { RealtimePublisher } from './realtime.publisher.js';
import { RecipientsRepository } from './recipients.repository.js';

type ThreadIds = RealtimeEvents['thread.updated'];

const STUDENT_VISIBLE_FIELDS = ['name', 'schoolYear', 'archived'] as const;

/** Decides who receives each event. A service reports a change here after its commit. */
@Injectable()
export class EventNotifier {
  constructor(
    private readonly recipients: RecipientsRepository,
    private readonly publisher: RealtimePublisher,
  ) {}

  /** Students are notified only when `changes` sets a field that they can see. */
  async notifyClassChange(classId: string, changes: Partial<ClassRow> = {}): Promise<void> {
    const userIds = STUDENT_VISIBLE_FIELDS.some((field) => changes[field] !== undefined)
      ? await this.recipients.findClassMemberIds(classId)
      : await this.recipients.findTeacherIds(classId);
    await this.publisher.publishEvent(userIds, 'class.updated', { classId });
  }

  /** Every member's device lists the roster, and a former student's must purge the class. */
  async notifyRosterChange(classId: string, formerStudentId?: string): Promise<void> {
    const userIds = await this.recipients.findClassMemberIds(classId);
    if (formerStudentId) userIds.push(formerStudentId);
    await this.publisher.publishEvent(userIds, 'class.updated', { classId });
  }

  notifyMuteChange(classId: string, studentId: string): Promise<void> {
    return this.notifyUserAndTeachers(studentId, 'class.updated', { classId });
  }

  /** The students of `previous` are notified too, so that a former member's device purges it. */
  async notifyGroupChange(
    previous: ThreadIds & { id: string; studentIds: string[] },
  ): Promise<void> {
    const { id: groupId, classId, threadId, studentIds } = previous;
    const userIds = [...(await this.recipients.findThreadMemberIds(threadId)), ...studentIds];
    await this.publisher.publishEvent(userIds, 'group.updated', { classId, groupId });
  }

  async notifyThreadChange({ classId, threadId }: ThreadIds): Promise<void> {
    const userIds = await this.recipients.findThreadMemberIds(threadId);
    await this.publisher.publishEvent(userIds, 'thread.updated', { classId, threadId });
  }

  async notifyMessageChange(
    event: 'message.new' | 'message.updated',
    { id: messageId, classId, threadId }: ThreadIds & { id: string },
  ): Promise<void> {
    const userIds = await this.recipients.findAudienceIds(messageId);
    await this.publisher.publishEvent(userIds, event, { classId, threadId, messageId });
  }

  notifyMessageRead(data: RealtimeEvents['message.read']): Promise<void> {
    return this.notifyUserAndTeachers(data.userId, 'message.read', data);
  }

  notifyHomeworkProgress(data: RealtimeEvents['homework.done']): Promise<void> {
    return this.notifyUserAndTeachers(data.userId, 'homework.done', data);
  }

  notifyNewLicences(licences: { ownerId: string }[]): Promise<void> {
    const userIds = licences.map(({ ownerId }) => ownerId);
    return this.publisher.publishEvent(userIds, 'library.updated', {});
  }

  /** Notifies the user's own devices, and everyone whose class or thread list has their name. */
  async notifyProfileChange(profileId: string): Promise<void> {
    await this.publisher.publishEvent([profileId], 'profile.updated', {});
    for (const { classId, viewerIds } of await this.recipients.findViewersByClass(profileId)) {
      await this.publisher.publishEvent(viewerIds, 'class.updated', { classId });
    }
  }

  /** For what classmates must not observe. */
  private async notifyUserAndTeachers<Event extends keyof RealtimeEvents>(
    userId: string,
    event: Event,
    data: RealtimeEvents[Event] & { classId: string },
  ): Promise<void> {
    const teacherIds = await this.recipients.findTeacherIds(data.classId);
    await this.publisher.publishEvent([userId, ...teacherIds], event, data);
  }
}
