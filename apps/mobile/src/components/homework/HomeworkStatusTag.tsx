import { defineMessage } from '@formatjs/intl';
import type { ReactNode } from 'react';

import { Tag } from '@/components/common/Tag';
import { useIntl } from '@/hooks/common/useIntl';
import { useHandInStatus } from '@/hooks/homework/useSubmissions';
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
  refused: {
    tone: 'error',
    label: defineMessage({ id: 'homework.status.rejected', defaultMessage: 'Not sent' }),
  },
  handedIn: {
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

/** A student's done homework shows what became of their hand-in, and a refused one always shows. */
export function HomeworkStatusTag({ homeworkId, status, openTag }: HomeworkStatusTagProps) {
  const handInStatus = useHandInStatus(homeworkId);
  if (handInStatus === 'refused') return <StatusTag status="refused" />;
  if (status === 'open') return openTag;
  return <StatusTag status={status === 'done' ? (handInStatus ?? status) : status} />;
}
