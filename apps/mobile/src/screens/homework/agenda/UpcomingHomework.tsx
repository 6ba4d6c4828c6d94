import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useIntl } from '@/hooks/common/useIntl';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { spacing } from '@/theme';

import { matchesAudience, type AudienceSelection } from './AudienceFilter';
import { DueSoonRow } from './DueSoonRow';
import { getEntryId, useDueSoonEntries, type ListedEntry } from './useUnsentHomework';

interface UpcomingProps {
  /** Its homework is in the day's list, so it is left out here. */
  selectedDate: string;
  audience: AudienceSelection;
  onOpenEntry: (entry: AgendaEntry) => void;
}

function useUpcomingEntries({ selectedDate, audience }: UpcomingProps): ListedEntry[] {
  return useDueSoonEntries().filter(
    ({ date, thread }) => date !== selectedDate && matchesAudience(thread, audience),
  );
}

/** The unfinished homework of the next seven days. Renders nothing when there is none. */
export function UpcomingList(props: UpcomingProps) {
  const { formatMessage } = useIntl();
  const entries = useUpcomingEntries(props);
  if (entries.length === 0) return null;
  return (
    <View style={{ gap: spacing.sm }}>
      <SectionHeader
        title={formatMessage({
          id: 'homework.upcoming.title',
          defaultMessage: 'Also due this week',
        })}
      />
      {entries.map((entry) => (
        <DueSoonRow key={getEntryId(entry)} entry={entry} onOpenEntry={props.onOpenEntry} />
      ))}
    </View>
  );
}

/** Fills a wide window's detail pane until an entry is opened. */
export function UpcomingPane(props: UpcomingProps) {
  const { formatMessage } = useIntl();
  if (useUpcomingEntries(props).length === 0) {
    return (
      <EmptyState
        icon="calendar"
        tone="success"
        title={formatMessage({
          id: 'homework.upcoming.emptyTitle',
          defaultMessage: 'Pick a day in the calendar',
        })}
        hint={formatMessage({
          id: 'homework.upcoming.emptyHint',
          defaultMessage: 'Then tap its homework or a message to open it here.',
        })}
      />
    );
  }
  return (
    <FormScrollView>
      <UpcomingList {...props} />
    </FormScrollView>
  );
}
