import type { ReactNode } from 'react';

import { Tag } from '@/components/common/Tag';
import { useHandInStatus } from '@/hooks/homework/useSubmissions';
import type { HomeworkStatus } from '@/utils/homework/homeworkStatus';

const TAGS = {
  overdue: { tone: 'error', label: 'Overdue' },
  done: { tone: 'success', label: 'Done' },
  pending: { tone: 'warning', label: 'Sending' },
  offline: { tone: 'warning', label: 'Waiting for connection' },
  refused: { tone: 'error', label: 'Not sent' },
  handedIn: { tone: 'success', label: 'Handed in' },
  returned: { tone: 'watch', label: 'Returned' },
} as const;

interface HomeworkStatusTagProps {
  homeworkId: string;
  status: HomeworkStatus;
  /** Shown while the homework is open. */
  openTag?: ReactNode;
}

/** A student's done homework shows what became of their hand-in, and a refused one always shows. */
export function HomeworkStatusTag({ homeworkId, status, openTag }: HomeworkStatusTagProps) {
  const handInStatus = useHandInStatus(homeworkId);
  if (handInStatus === 'refused') return <Tag {...TAGS.refused} />;
  if (status === 'open') return openTag;
  return <Tag {...TAGS[status === 'done' ? (handInStatus ?? status) : status]} />;
}
