import { difference, intersection, isSubset, union } from 'es-toolkit';
import type { HomeworkProgressRequest } from './dto/homework-requests.dto.js';

interface Progress {
  done: boolean;
  completedStepIds: string[];
}

/** Applies a student's change per step, so that changes from two devices both count. */
export function mergeProgress(
  stepIds: string[],
  stored: Progress,
  { addedStepIds = [], removedStepIds = [], ...request }: HomeworkProgressRequest,
): Progress {
  const baseIds = request.completedStepIds ?? stored.completedStepIds;
  const changedIds = difference(union(baseIds, addedStepIds), removedStepIds);
  const completedStepIds = intersection(stepIds, changedIds);
  const isReopened = intersection(stepIds, removedStepIds).length > 0;
  const isFinished =
    intersection(stepIds, addedStepIds).length > 0 && isSubset(completedStepIds, stepIds);
  return { completedStepIds, done: request.done ?? (isFinished || (stored.done && !isReopened)) };
}
