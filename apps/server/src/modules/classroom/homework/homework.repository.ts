import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { Pool } from 'pg';
import { Database, type Transaction } from '../../../database/database.js';
import type { Message } from '../messages/dto/message.dto.js';
import { defineMessageQuery, VISIBLE_PROGRESS } from '../messages/message-query.sql.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { AWAITS_RETURN } from '../messages/submission.sql.js';
import { canSeeActivity, isInAudience } from '../../access/audience.sql.js';
import { IS_ARCHIVED } from '../../access/thread-access.sql.js';
import { advanceThreadClock } from '../threads/thread-clock.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';
import type { HomeworkProgressRequest } from './dto/homework-requests.dto.js';
import { mergeProgress } from './homework-progress.js';
import {
  homework,
  type HomeworkContent,
  homeworkProgress,
} from '../../../database/schema/homework.schema.js';

interface HomeworkCorrection extends Partial<HomeworkContent> {
  text?: string;
  deliverableUntil?: Date;
}

const ASSIGNEE_IDS = `array(
  select assignee.user_id from thread_members assignee
  where ${isInAudience('assignee')} and not assignee.is_teacher
    and ${canSeeActivity('member', 'assignee.user_id')}
)`;

const selectOpenHomework = defineMessageQuery<[afterId: string | null, limit: number]>(
  'select_open_homework',
  {
    source: `(
      select messages.* from homework join messages on messages.id = homework.message_id
      where homework.thread_id = thread.id
      union all
      select * from messages
      where thread.audience_type = 'student' and thread_id = thread.id and kind = 'submission'
    )`,
    final: `
      join classes class on class.id = thread.class_id
      where ($2::uuid is null or message.id > $2)
        and not (message.removed or ${IS_ARCHIVED})
        and (
          homework.message_id is not null and (
            message.deliverable_until > now()
            or not ${ASSIGNEE_IDS} <@ array(select student_id from ${VISIBLE_PROGRESS} and done)
          )
          or ${AWAITS_RETURN}
        )
      order by message.id limit $3`,
  },
);

@Injectable()
export class HomeworkRepository {
  constructor(
    private readonly pool: Pool,
    private readonly database: Database,
  ) {}

  findOpen(viewerId: string, afterId: string | null, limit: number): Promise<Message[]> {
    return selectOpenHomework(this.pool, viewerId, afterId, limit);
  }

  async applyCorrection(
    { id: messageId, threadId }: Message,
    { text, deliverableUntil, ...content }: HomeworkCorrection,
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const updatedAt = await advanceThreadClock(transaction, threadId, { changesMessage: true });
      // An earlier due date must not take the homework from a student who has already joined.
      const newDeliverableUntil =
        deliverableUntil &&
        sql`greatest(least(${messages.deliverableUntil}, ${updatedAt}), ${deliverableUntil})`;
      await transaction
        .update(messages)
        .set({ text, updatedAt, deliverableUntil: newDeliverableUntil })
        .where(eq(messages.id, messageId));
      if (content.steps) {
        const stepIds = content.steps.map((step) => step.id);
        await this.updateDoneForSteps(transaction, messageId, stepIds);
      }
      // Drizzle rejects an empty update, so the ID is always set.
      await transaction
        .update(homework)
        .set({ ...content, messageId })
        .where(eq(homework.messageId, messageId));
    });
  }

  async saveProgress(
    { id: messageId, threadId }: Message,
    studentId: string,
    request: HomeworkProgressRequest,
  ): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const changedAt = await advanceThreadClock(transaction, threadId);
      const [stored = { done: false, completedStepIds: [] }] = await transaction
        .select()
        .from(homeworkProgress)
        .where(
          and(eq(homeworkProgress.messageId, messageId), eq(homeworkProgress.studentId, studentId)),
        );
      const stepIds = await this.findStepIds(transaction, messageId);
      const progress = { ...mergeProgress(stepIds, stored, request), changedAt };
      await transaction
        .insert(homeworkProgress)
        .values({ messageId, studentId, ...progress })
        .onConflictDoUpdate({
          target: [homeworkProgress.messageId, homeworkProgress.studentId],
          set: progress,
        });
      await transaction
        .update(homework)
        .set({ progressChangedAt: changedAt })
        .where(eq(homework.messageId, messageId));
      await transaction
        .update(threadMembers)
        .set({ progressChangedAt: changedAt })
        .where(and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, studentId)));
    });
  }

  private async findStepIds(transaction: Transaction, messageId: string): Promise<string[]> {
    const rows = await transaction
      .select({ steps: homework.steps })
      .from(homework)
      .where(eq(homework.messageId, messageId));
    return rows.flatMap(({ steps }) => steps.map((step) => step.id));
  }

  /**
   * A new step reopens the homework, and deleting a student's last open step completes it. Call it
   * before `stepIds` replace the stored steps.
   */
  private async updateDoneForSteps(
    transaction: Transaction,
    messageId: string,
    stepIds: string[],
  ): Promise<void> {
    const previousIds = await this.findStepIds(transaction, messageId);
    const hasAddedStep = difference(stepIds, previousIds).length > 0;
    const hasDeletedStep = difference(previousIds, stepIds).length > 0;
    if (stepIds.length === 0 || !(hasAddedStep || hasDeletedStep)) return;
    const isFinished = arrayContains(homeworkProgress.completedStepIds, stepIds);
    await transaction
      .update(homeworkProgress)
      .set({ done: hasAddedStep ? isFinished : sql`${homeworkProgress.done} or ${isFinished}` })
      .where(eq(homeworkProgress.messageId, messageId));
  }
}
