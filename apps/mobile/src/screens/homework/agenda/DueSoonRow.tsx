import { DueHomeworkRow } from '@/components/homework/DueHomeworkRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { formatDay } from '@/utils/common/dateFormats';

import { UnsentHomeworkRow } from './UnsentHomeworkRow';
import type { ListedEntry } from './useUnsentHomework';

interface DueSoonRowProps {
  entry: ListedEntry;
  /** Not called for queued homework, which opens its thread. */
  onOpenEntry: (entry: AgendaEntry) => void;
}

export function DueSoonRow({ entry, onOpenEntry }: DueSoonRowProps) {
  useIntl();
  const today = useToday();
  return 'message' in entry ? (
    <DueHomeworkRow entry={entry} onPress={() => onOpenEntry(entry)} />
  ) : (
    <UnsentHomeworkRow homework={entry} dueDateText={formatDay(entry.date, today)} />
  );
}
