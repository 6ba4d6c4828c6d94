import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, gt, isNull, not, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { difference } from 'es-toolkit';
import { Pool } from 'pg';
import { Database, type Transaction } from '../../../database/database.js';
import { toLiteral } from '../../../database/fragments.sql.js';
import { classes } from '../../../database/schema/classes.schema.js';
import type { Message } from '../messages/dto/message.dto.js';
import {
  selectHomeworkMessageRows,
  selectMessageRows,
  selectVisibleMessages,
} from '../messages/message-query.sql.js';
import { prepareMessageQuery } from '../messages/message-reader.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { isAwaitingReturn } from '../messages/submission.sql.js';
import { isArchived, selectViewer } from '../../access/thread-access.sql.js';
import { advanceThreadClock } from '../threads/thread-clock.js';
import { threadMembers } from '../../../database/schema/threads.schema.js';
import type { HomeworkProgressRequest } from './dto/homework-requests.dto.js';
import { mergeProgress } from './homework-progress.js';
import {
  homework,
  type HomeworkContent,
  homeworkProgress,
} from '../../../database/schema/homework.schema.js';
import { hasUnfinishedAssignee } from '../messages/homework.sql.js';

interface HomeworkCorrection extends Partial<HomeworkContent> {
  text?: string;
  deliverableUntil?: Date;
}

function selectOpenHomework(database: Database) {
  const viewer = selectViewer(sql.placeholder('viewerId'));
  const afterId = sql`${sql.placeholder('afterId')}::uuid`;
  const message = unionAll(
    selectHomeworkMessageRows(database).where(eq(homework.threadId, viewer.threadId)),
    selectMessageRows(database).where(
      and(
        eq(viewer.audienceType, toLiteral('student')),
        eq(messages.threadId, viewer.threadId),
        eq(messages.kind, toLiteral('submission')),
      ),
    ),
  ).as('message');
  const { query, isHomework } = selectVisibleMessages(database, viewer, message);
  const isOpen = or(
    gt(message.deliverableUntil, sql`now()`),
    hasUnfinishedAssignee(viewer, message),
  );
  return query
    .innerJoin(classes, eq(classes.id, viewer.classId))
    .where(
      and(
        or(isNull(afterId), gt(message.id, afterId)),
        not(message.removed),
        not(isArchived(viewer, classes)),
        or(and(isHomework, isOpen), isAwaitingReturn(message)),
      ),
    )
    .orderBy(message.id)
    .limit(sql.placeholder('limit'));
}

@Injectable()
export class HomeworkRepository {
  private readonly selectOpen;

  constructor(
    pool: Pool,
    private readonly database: Database,
  ) {
    this.selectOpen = prepareMessageQuery(
      pool,
      'select_open_homework',
      selectOpenHomework(database),
    );
  }

  findOpen(viewerId: string, afterId: string | null, limit: number): Promise<Message[]> {
    return this.selectOpen(viewerId, { afterId, limit });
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
