import dayjs from 'dayjs';

import { getIntl } from '@/i18n/intl';
import type { Submission } from '@/services/homework/submissions/submissionQueries';
import { formatDate, formatTime } from '@/utils/common/dateFormats';

export function formatInstant(instant: string): string {
  return formatDate(instant, 'weekdayAndTime');
}

/** The two times differ when the student submitted offline. */
export function formatSubmissionTimes({ submittedAt, receivedAt }: Submission): string {
  const isSameDay = dayjs(receivedAt).isSame(submittedAt, 'day');
  const received = isSameDay ? formatTime(receivedAt) : formatInstant(receivedAt);
  return getIntl().formatMessage(
    {
      id: 'homework.submission.times',
      defaultMessage: 'Handed in {submitted} · received {received}',
    },
    { submitted: formatInstant(submittedAt), received },
  );
}
