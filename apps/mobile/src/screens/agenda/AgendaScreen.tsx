import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useProfile } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/routes';
import type { AgendaEntry } from '../../services/homework/agendaEntries';
import { createStyles, spacing } from '../../theme';
import { useAudienceSelection } from './AudienceFilter';
import { CalendarPane } from './CalendarPane';
import { MessageDetailPane } from './detail/MessageDetailPane';
import { SetHomeworkSheet } from './set/SetHomeworkSheet';
import { UpcomingPane } from './UpcomingHomework';

/** The teacher's Agenda and the student's Diary. */
export function AgendaScreen() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isWide, screenPadding } = useLayout();
  const today = useToday();
  const isTeacher = useProfile().role === 'teacher';
  // `null` follows today, so a tablet left on overnight opens on the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [messageId, setMessageId] = useState<string>();
  const [audience, setAudience] = useAudienceSelection();
  const [isSettingHomework, setIsSettingHomework] = useState(false);
  const selectedDate = pickedDate ?? today;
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
          <TabHeader title={isTeacher ? 'Agenda' : 'Diary'} horizontalPadding={horizontalPadding}>
            <Chip label="Today" onPress={() => selectDate(today)} />
            {isTeacher && (
              <IconButton
                icon="add"
                label="New homework"
                variant="tinted"
                onPress={() => setIsSettingHomework(true)}
              />
            )}
          </TabHeader>
          <CalendarPane
            selectedDate={selectedDate}
            audience={audience}
            selectedMessageId={isWide ? messageId : undefined}
            horizontalPadding={horizontalPadding}
            onSelectDate={selectDate}
            onSelectAudience={setAudience}
            onOpenEntry={openEntry}
            onSetHomework={() => setIsSettingHomework(true)}
          />
        </View>
        {isWide && (
          <View style={styles.mainPane}>
            {messageId ? (
              <MessageDetailPane
                key={messageId}
                messageId={messageId}
                hasBackButton={false}
                onWithdrawn={() => setMessageId(undefined)}
              />
            ) : (
              <UpcomingPane
                selectedDate={selectedDate}
                audience={audience}
                onOpenEntry={openEntry}
              />
            )}
          </View>
        )}
      </View>
      {isSettingHomework && (
        <SetHomeworkSheet
          audienceId={audience.groupId ?? audience.classId}
          dueDate={selectedDate > today ? selectedDate : undefined}
          onClose={() => setIsSettingHomework(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: 420, borderRightWidth: 1, borderColor: colors.border },
  mainPane: { flex: 1 },
}));
