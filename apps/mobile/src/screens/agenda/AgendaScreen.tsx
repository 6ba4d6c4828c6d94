import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useProfile } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/routes';
import type { AgendaEntry } from '../../services/homework/agendaEntries';
import { createStyles, spacing } from '../../theme';
import { CalendarPane } from './CalendarPane';
import { MessageDetailPane } from './detail/MessageDetailPane';

/** The teacher's Agenda and the student's Diary. */
export function AgendaScreen() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isWide, screenPadding } = useLayout();
  const today = useToday();
  const title = useProfile().role === 'teacher' ? 'Agenda' : 'Diary';
  // `null` follows today, so a tablet left on overnight opens on the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [messageId, setMessageId] = useState<string>();
  const horizontalPadding = isWide ? spacing.lg : screenPadding;

  function selectDate(date: string) {
    setPickedDate(date === today ? null : date);
    setMessageId(undefined);
  }

  function openEntry({ date, message }: AgendaEntry) {
    if (!isWide) return navigation.navigate('MessageDetail', { messageId: message.id });
    selectDate(date);
    setMessageId(message.id);
  }

  return (
    <Screen>
      <View style={styles.panes}>
        <View style={isWide ? styles.sidePane : styles.mainPane}>
          <TabHeader title={title} horizontalPadding={horizontalPadding}>
            <Chip label="Today" onPress={() => selectDate(today)} />
          </TabHeader>
          <CalendarPane
            selectedDate={pickedDate ?? today}
            selectedMessageId={isWide ? messageId : undefined}
            horizontalPadding={horizontalPadding}
            onSelectDate={selectDate}
            onOpenEntry={openEntry}
          />
        </View>
        {isWide && (
          <View style={styles.mainPane}>
            {messageId ? (
              <MessageDetailPane key={messageId} messageId={messageId} hasBackButton={false} />
            ) : (
              <EmptyState
                icon="calendar"
                tone="success"
                title="Pick something from the list"
                hint="Homework and messages open here."
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: 420, borderRightWidth: 1, borderColor: colors.border },
  mainPane: { flex: 1 },
}));
