import { unwrap, type Schemas } from '@deskleaf/api-client';
import { difference, intersection, isSubset, union, without } from 'es-toolkit';

import type { Database, Queryable } from '@/database/database';
import { findMessage, upsertMessages } from '@/database/messages/messageRepository';
import {
  discardQueueEntry,
  enqueueSend,
  listQueueEntries,
} from '@/database/sync/sendQueueRepository';
import type { SendHandler } from '@/services/sync/sendQueue/sendHandler';
import {
  getEffectiveStepIds,
  isHomeworkDone,
  type Homework,
} from '@/utils/homework/homeworkStatus';

/** What this device has changed. Only entries queued by version 1.0.0 have `completedStepIds`. */
type HomeworkProgress = Schemas['HomeworkProgressRequest'] & { messageId: string };

type ProgressByMessageId = Record<string, HomeworkProgress>;

// One entry and one partition per homework: a change is merged into the one that has not been sent.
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
    // The rest of the response can be older than an edit that the catch-up has stored.
    const homework = { ...message.homework, doneBy, completedStepIds, stepProgress };
    await upsertMessages(transaction, [{ ...message, homework }]);
  },
  // A rejection means that the homework was withdrawn or archived, so a retry cannot succeed.
  onFailed: (transaction, { messageId }) => discardQueueEntry(transaction, getEntryId(messageId)),
};

export async function readPendingProgress(database: Queryable): Promise<ProgressByMessageId> {
  const entries = await listQueueEntries(database, homeworkProgressHandler);
  return Object.fromEntries(entries.map(({ payload }) => [payload.messageId, payload]));
}

/** Returns the student's homework as it will be once the server has merged their queued change. */
export function applyPendingProgress(
  homework: Homework,
  pendingProgress: ProgressByMessageId,
): Homework {
  const progress = pendingProgress[homework.messageId];
  if (!progress) return homework;
  const { stepIds } = homework;
  const { addedStepIds = [], removedStepIds = [] } = progress;
  const baseIds = progress.completedStepIds ?? homework.completedStepIds;
  const changedIds = difference(union(baseIds, addedStepIds), removedStepIds);
  const completedStepIds = intersection(stepIds, changedIds);
  const isReopened = intersection(stepIds, removedStepIds).length > 0;
  const isFinished =
    intersection(stepIds, addedStepIds).length > 0 && isSubset(completedStepIds, stepIds);
  const isDone = progress.done ?? (isFinished || (isHomeworkDone(homework) && !isReopened));
  return { ...homework, doneBy: isDone ? homework.assignedTo : [], completedStepIds };
}

type ProgressChange = (homework: Homework, pending: HomeworkProgress) => Partial<HomeworkProgress>;

export async function enqueueProgress(
  transaction: Queryable,
  messageId: string,
  getChange: ProgressChange,
): Promise<void> {
  const storedHomework = (await findMessage(transaction, messageId))?.homework;
  if (!storedHomework) return;
  const pendingProgress = await readPendingProgress(transaction);
  const homework = applyPendingProgress(storedHomework, pendingProgress);
  const pending = pendingProgress[messageId] ?? { messageId };
  const payload = { ...pending, ...getChange(homework, pending) };
  const id = getEntryId(messageId);
  await enqueueSend(transaction, homeworkProgressHandler, { id, partitionKey: id, payload });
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

/** Completing the last open step marks the homework done, and clearing a step reopens it. */
export function toggleHomeworkStep(
  database: Database,
  messageId: string,
  stepId: string,
): Promise<void> {
  return changeProgress(database, messageId, (homework, pending) => {
    const { stepIds } = homework;
    const completedStepIds = getEffectiveStepIds(homework);
    // Reopening a done plan keeps its other steps as the student saw them.
    const impliedStepIds = difference(completedStepIds, homework.completedStepIds);
    // Dropping deleted steps keeps both lists within the API's limit.
    const addedStepIds = without(
      intersection(stepIds, union(pending.addedStepIds ?? [], impliedStepIds)),
      stepId,
    );
    const removedStepIds = without(
      intersection(stepIds, pending.removedStepIds ?? []),
      stepId,
      ...impliedStepIds,
    );
    // Without `done`, the server derives it from the merged steps.
    if (completedStepIds.includes(stepId)) {
      return { addedStepIds, removedStepIds: [...removedStepIds, stepId], done: undefined };
    }
    const isLastStep = isSubset([...completedStepIds, stepId], stepIds);
    const done = isLastStep ? undefined : pending.done;
    return { addedStepIds: [...addedStepIds, stepId], removedStepIds, done };
  });
}
