import { Injectable } from '@nestjs/common';
import { clamp } from 'es-toolkit';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { AccessService } from '../../access/access.service.js';
import { HomeworkService } from '../homework/homework.service.js';
import { AttachmentsService } from '../messages/attachments.service.js';
import type { Message } from '../messages/dto/message.dto.js';
import { MessagesService, type PreparedMessage } from '../messages/messages.service.js';
import type {
  ReturnSubmissionRequest,
  SubmitHomeworkRequest,
} from './dto/submission-requests.dto.js';
import { SubmissionsRepository } from './submissions.repository.js';

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly access: AccessService,
    private readonly submissions: SubmissionsRepository,
    private readonly messages: MessagesService,
    private readonly attachments: AttachmentsService,
    private readonly homework: HomeworkService,
  ) {}

  async listSubmissions(viewerId: string, homeworkId: string): Promise<Message[]> {
    const homeworkMessage = await this.messages.getMessage(viewerId, homeworkId);
    return this.submissions.findByHomework(viewerId, homeworkMessage);
  }

  submitHomework(
    student: AuthenticatedUser,
    homeworkId: string,
    request: SubmitHomeworkRequest,
  ): Promise<Message> {
    return this.messages.storeMessage(student, request.id, async () => {
      const submission = await this.prepareSubmission(student.id, homeworkId, request);
      // Before the insert, because the retry of a stored submission skips this callback.
      await this.homework.saveProgress(student.id, homeworkId, { done: true });
      return submission;
    });
  }

  returnSubmission(
    teacher: AuthenticatedUser,
    submissionId: string,
    request: ReturnSubmissionRequest,
  ): Promise<Message> {
    return this.messages.storeMessage(teacher, request.id, () =>
      this.prepareReturn(teacher.id, submissionId, request),
    );
  }

  private async prepareSubmission(
    studentId: string,
    homeworkId: string,
    { id, attachments = [], submittedAt }: SubmitHomeworkRequest,
  ): Promise<PreparedMessage> {
    const source = await this.homework.getHomeworkMessage(studentId, homeworkId);
    const { classId, sentAt, homework } = source;
    const audience = { classId, audienceType: 'student', audienceId: studentId } as const;
    const thread = await this.access.requirePermission(studentId, 'audience.send', audience);
    if (attachments.length === 0) {
      throw new ApiException('empty_submission');
    }
    const submittedAtMs = clamp(submittedAt.getTime(), Date.parse(sentAt), Date.now());
    return {
      classId,
      threadId: thread.id,
      kind: 'submission',
      text: '',
      attachments: await this.attachments.verifyAttachments(studentId, attachments, source),
      submission: {
        id,
        homeworkId,
        homeworkTitle: homework.title,
        submittedAt: new Date(submittedAtMs).toISOString(),
      },
    };
  }

  private async prepareReturn(
    teacherId: string,
    submissionId: string,
    { text, attachments = [] }: ReturnSubmissionRequest,
  ): Promise<PreparedMessage> {
    const source = await this.messages.getMessage(teacherId, submissionId);
    const { classId, threadId, submission, removed } = source;
    if (submission?.id !== submissionId || removed) {
      throw new ApiException('submission_not_found');
    }
    await this.access.requirePermission(teacherId, 'thread.manage', { threadId });
    return {
      classId,
      threadId,
      kind: 'return',
      text,
      attachments: await this.attachments.verifyAttachments(teacherId, attachments, source),
      submission,
    };
  }
}
