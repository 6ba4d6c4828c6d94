import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SplitView } from '@/components/common/SplitView';
import { TabHeader } from '@/components/common/TabHeader';
import { usePermission } from '@/hooks/account/usePermission';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useToday } from '@/hooks/common/useToday';
import { useRootNavigation } from '@/navigation/routes';
import { SetHomeworkSheet } from '@/screens/homework/compose/SetHomeworkSheet';
import { MessageDetailPane } from '@/screens/homework/detail/MessageDetailPane';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { spacing } from '@/theme';

import { useAudienceSelection } from './AudienceFilter';
import { CalendarPane } from './CalendarPane';
import { UpcomingPane } from './UpcomingHomework';

const CALENDAR_PANE_WIDTH = 420;

/** The teacher's Agenda and the student's Diary. */
export function AgendaScreen() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { isWide, screenPadding } = useLayout();
  const today = useToday();
  const { role } = useProfile();
  const canCreate = usePermission('homework.create');
  // `null` follows today, so a tablet left on overnight opens on the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [messageId, setMessageId] = useState<string>();
  const [audience, setAudience] = useAudienceSelection();
  const [isSettingHomework, setIsSettingHomework] = useState(false);
  const selectedDate = pickedDate ?? today;
  const horizontalPadding = isWide ? spacing.lg : screenPadding;
  const closeDetail = () => setMessageId(undefined);

  function selectDate(date: string) {
    setPickedDate(date === today ? null : date);
    closeDetail();
  }

  function openEntry({ date, message }: AgendaEntry) {
    if (!isWide) return navigation.navigate('MessageDetail', { messageId: message.id });
    selectDate(date);
    setMessageId(message.id);
  }

  return (
    <Screen>
      <SplitView
        isSplit={isWide}
        listWidth={CALENDAR_PANE_WIDTH}
        detail={
          messageId && (
            <MessageDetailPane
              key={messageId}
              messageId={messageId}
              hasBackButton={!isWide}
              onWithdrawn={closeDetail}
            />
          )
        }
        placeholder={
          <UpcomingPane selectedDate={selectedDate} audience={audience} onOpenEntry={openEntry} />
        }
        onCloseDetail={closeDetail}
      >
        <TabHeader
          title={formatMessage(
            {
              id: 'homework.agenda.title',
              defaultMessage: '{role, select, teacher {Agenda} other {Diary}}',
            },
            { role },
          )}
          horizontalPadding={horizontalPadding}
        >
          <Chip
            label={formatMessage({ id: 'homework.agenda.today', defaultMessage: 'Today' })}
            onPress={() => selectDate(today)}
          />
          {canCreate && (
            <IconButton
              icon="add"
              label={formatMessage({
                id: 'homework.agenda.newHomework',
                defaultMessage: 'New homework',
              })}
              variant="tinted"
              onPress={() => setIsSettingHomework(true)}
            />
          )}
        </TabHeader>
        <CalendarPane
          selectedDate={selectedDate}
          audience={audience}
          selectedMessageId={messageId}
          horizontalPadding={horizontalPadding}
          onSelectDate={selectDate}
          onSelectAudience={setAudience}
          onOpenEntry={openEntry}
          onSetHomework={() => setIsSettingHomework(true)}
        />
      </SplitView>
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
