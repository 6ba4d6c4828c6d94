import dayjs from 'dayjs';

import { SwitchRow } from '@/components/common/SwitchRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useReminders } from '@/hooks/homework/useReminders';
import { REMINDER_HOUR } from '@/services/homework/reminders/homeworkReminders';
import { formatTime } from '@/utils/common/dateFormats';

export function RemindersRow() {
  const { formatMessage } = useIntl();
  const { isOn, setEnabled } = useReminders();
  return (
    <SwitchRow
      icon="notifications-outline"
      label={formatMessage({
        id: 'account.preferences.reminders',
        defaultMessage: 'Homework reminders',
      })}
      description={formatMessage(
        {
          id: 'account.preferences.remindersHint',
          defaultMessage: 'At {time} on the day before it is due',
        },
        { time: formatTime(dayjs().hour(REMINDER_HOUR).minute(0)) },
      )}
      isOn={isOn}
      onChange={(isEnabled) => setEnabled(isEnabled)}
    />
  );
}
