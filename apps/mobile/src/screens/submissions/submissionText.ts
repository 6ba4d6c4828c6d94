import dayjs from 'dayjs';

import type { Submission } from '../../services/submissions/submissionQueries';
import { formatTime } from '../../utils/calendarDates';

export function formatInstant(instant: string): string {
  return dayjs(instant).format('ddd D MMM, H:mm');
}

/** The two times differ when the student handed in offline. */
export function formatSubmissionTimes({ submittedAt, receivedAt }: Submission): string {
  const isSameDay = dayjs(receivedAt).isSame(submittedAt, 'day');
  const received = isSameDay ? formatTime(receivedAt) : formatInstant(receivedAt);
  return `Handed in ${formatInstant(submittedAt)} · received ${received}`;
}
