import { defineMessage } from '@formatjs/intl';
import type { ReactNode } from 'react';

import { Tag } from '@/components/common/Tag';
import { useIntl } from '@/hooks/common/useIntl';
import { useSubmissionStatus } from '@/hooks/homework/useSubmissions';
import type { HomeworkStatus } from '@/utils/homework/homeworkStatus';

const TAGS = {
  overdue: {
    tone: 'error',
    label: defineMessage({ id: 'homework.status.overdue', defaultMessage: 'Overdue' }),
  },
  done: {
    tone: 'success',
    label: defineMessage({ id: 'homework.status.done', defaultMessage: 'Done' }),
  },
  pending: {
    tone: 'warning',
    label: defineMessage({ id: 'homework.status.sending', defaultMessage: 'Sending' }),
  },
  offline: {
    tone: 'warning',
    label: defineMessage({
      id: 'homework.status.offline',
      defaultMessage: 'Waiting for connection',
    }),
  },
  rejected: {
    tone: 'error',
    label: defineMessage({ id: 'homework.status.rejected', defaultMessage: 'Not sent' }),
  },
  submitted: {
    tone: 'success',
    label: defineMessage({ id: 'homework.status.submitted', defaultMessage: 'Handed in' }),
  },
  returned: {
    tone: 'watch',
    label: defineMessage({ id: 'homework.status.returned', defaultMessage: 'Returned' }),
  },
} as const;

function StatusTag({ status }: { status: keyof typeof TAGS }) {
  const { formatMessage } = useIntl();
  const { tone, label } = TAGS[status];
  return <Tag tone={tone} label={formatMessage(label)} />;
}

interface HomeworkStatusTagProps {
  homeworkId: string;
  status: HomeworkStatus;
  /** Shown while the homework is open. */
  openTag?: ReactNode;
}

/** A student's done homework shows the status of their submission, and a rejected one always shows. */
export function HomeworkStatusTag({ homeworkId, status, openTag }: HomeworkStatusTagProps) {
  const submissionStatus = useSubmissionStatus(homeworkId);
  if (submissionStatus === 'rejected') return <StatusTag status="rejected" />;
  if (status === 'open') return openTag;
  return <StatusTag status={status === 'done' ? (submissionStatus ?? status) : status} />;
}
