import { unwrap } from '@deskleaf/api-client';

import type { Database, Queryable } from '../../database/database';
import { findMessage, upsertMessages } from '../../database/messageRepository';
import {
  discardQueueEntry,
  enqueueSend,
  listQueueEntries,
} from '../../database/sendQueueRepository';
import { isHomeworkDone, type Homework } from '../../utils/homeworkStatus';
import type { SendHandler } from '../sendQueue/sendHandler';

interface HomeworkProgress {
  messageId: string;
  done: boolean;
  completedStepIds: string[];
}

type ProgressByMessageId = Record<string, HomeworkProgress>;

// One entry and one lane per homework: the latest change replaces any that has not been sent.
function getEntryId(messageId: string): string {
  return `homework-progress:${messageId}`;
}

export const homeworkProgressHandler: SendHandler<HomeworkProgress, Homework> = {
  kind: 'homeworkProgress',
  send: ({ messageId, ...body }, { api }) =>
    unwrap(api.PATCH('/homework/{id}/done', { params: { path: { id: messageId } }, body })),
  async onSent(transaction, { messageId }, { doneBy, completedStepIds, stepProgress }) {
    const message = await findMessage(transaction, messageId);
    if (!message?.homework) return;
    // The rest of the response can be older than a correction that the catch-up has stored.
    const homework = { ...message.homework, doneBy, completedStepIds, stepProgress };
    await upsertMessages(transaction, [{ ...message, homework }]);
  },
  // A refusal means that the homework was withdrawn or archived, so a retry cannot succeed.
  onFailed: (transaction, { messageId }) => discardQueueEntry(transaction, getEntryId(messageId)),
};

export async function readPendingProgress(database: Queryable): Promise<ProgressByMessageId> {
  const entries = await listQueueEntries(database, homeworkProgressHandler);
  return Object.fromEntries(entries.map(({ payload }) => [payload.messageId, payload]));
}

/** Returns the student's homework as it will be once their queued change is sent. */
export function applyPendingProgress(
  homework: Homework,
  pendingProgress: ProgressByMessageId,
): Homework {
  const progress = pendingProgress[homework.messageId];
  if (!progress) return homework;
  return {
    ...homework,
    doneBy: progress.done ? homework.assignedTo : [],
    completedStepIds: progress.completedStepIds,
  };
}

type ProgressChange = (homework: Homework) => Partial<HomeworkProgress>;

export async function enqueueProgress(
  transaction: Queryable,
  messageId: string,
  getChange: ProgressChange,
): Promise<void> {
  const storedHomework = (await findMessage(transaction, messageId))?.homework;
  if (!storedHomework) return;
  const homework = applyPendingProgress(storedHomework, await readPendingProgress(transaction));
  const { completedStepIds } = homework;
  const payload = {
    messageId,
    done: isHomeworkDone(homework),
    completedStepIds,
    ...getChange(homework),
  };
  const id = getEntryId(messageId);
  await enqueueSend(transaction, homeworkProgressHandler, { id, lane: id, payload });
}

function changeProgress(
  database: Database,
  messageId: string,
  getChange: ProgressChange,
): Promise<void> {
  return database.runTransaction((transaction) =>
    enqueueProgress(transaction, messageId, getChange),
  );
}

export function setHomeworkDone(
  database: Database,
  messageId: string,
  done: boolean,
): Promise<void> {
  return changeProgress(database, messageId, () => ({ done }));
}

/** Ticking the last open step marks the homework done, and clearing a step reopens it. */
export function toggleHomeworkStep(
  database: Database,
  messageId: string,
  stepId: string,
): Promise<void> {
  return changeProgress(database, messageId, (homework) => {
    if (homework.completedStepIds.includes(stepId)) {
      return {
        completedStepIds: homework.completedStepIds.filter((id) => id !== stepId),
        done: false,
      };
    }
    const completedStepIds = [...homework.completedStepIds, stepId];
    const isLastStep = homework.stepIds.every((id) => completedStepIds.includes(id));
    return { completedStepIds, done: isLastStep || isHomeworkDone(homework) };
  });
}
