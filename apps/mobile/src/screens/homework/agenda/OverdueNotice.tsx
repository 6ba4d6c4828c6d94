import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useOpenHomework } from '@/hooks/homework/useAgenda';
import type { AgendaEntry } from '@/services/homework/agendaEntries';

import { AgendaRow } from './AgendaRow';

/** Leads a student to overdue homework, which may be in a month that is not on screen. */
export function OverdueNotice({ onOpenEntry }: { onOpenEntry: (entry: AgendaEntry) => void }) {
  const { formatMessage } = useIntl();
  const { overdue } = useOpenHomework();
  const [isListOpen, setIsListOpen] = useState(false);
  if (overdue.length === 0) {
    if (isListOpen) setIsListOpen(false);
    return null;
  }

  function openEntry(entry: AgendaEntry) {
    setIsListOpen(false);
    onOpenEntry(entry);
  }

  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={formatMessage(
          {
            id: 'homework.overdue.count',
            defaultMessage: '{count, plural, one {# task is overdue} other {# tasks are overdue}}',
          },
          { count: overdue.length },
        )}
        action={
          <Button
            label={formatMessage({ id: 'homework.overdue.show', defaultMessage: 'Show' })}
            variant="link"
            onPress={() => setIsListOpen(true)}
          />
        }
      />
      {isListOpen && (
        <Sheet
          title={formatMessage({
            id: 'homework.overdue.title',
            defaultMessage: 'Overdue homework',
          })}
          onClose={() => setIsListOpen(false)}
        >
          <View>
            {overdue.map((entry) => (
              <AgendaRow key={entry.message.id} entry={entry} onPress={() => openEntry(entry)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
