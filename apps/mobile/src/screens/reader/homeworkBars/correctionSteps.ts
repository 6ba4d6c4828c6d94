import type { Attachment } from '@/database/messages/attachmentRepository';
import { getIntl } from '@/i18n/intl';
import {
  isPagedAttachment,
  isReturned,
  type Submission,
} from '@/services/homework/submissions/submissionQueries';
import { compareNames } from '@/utils/common/compare';

export interface CorrectionStep {
  submission: Submission;
  attachment: Attachment;
}

/** Orders each student's latest pages by name, and locates the open attachment among them. */
export function getCorrectionSteps(submissions: Submission[], attachmentId: string) {
  const steps: CorrectionStep[] = submissions
    .filter(
      ({ isLatest, attachments }) => isLatest || attachments.some(({ id }) => id === attachmentId),
    )
    .sort((first, second) => compareNames(first.studentName, second.studentName))
    .flatMap((submission) =>
      submission.attachments
        .filter(isPagedAttachment)
        .map((attachment) => ({ submission, attachment })),
    );
  const index = steps.findIndex(({ attachment }) => attachment.id === attachmentId);
  const current = steps[index];
  return {
    current,
    previous: steps[index - 1],
    next: steps[index + 1],
    nextToCorrect: [...steps.slice(index), ...steps.slice(0, index)].find(
      ({ submission }) => submission !== current?.submission && !isReturned(submission),
    ),
    position: getIntl().formatMessage(
      {
        id: 'homework.correction.position',
        defaultMessage: '{position, number} of {count, number}',
      },
      { position: index + 1, count: steps.length },
    ),
  };
}
