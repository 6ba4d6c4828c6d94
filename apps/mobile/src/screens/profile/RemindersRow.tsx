import { SwitchRow } from '@/components/SwitchRow';
import { useReminders } from '@/hooks/useReminders';
import { REMINDER_HOUR } from '@/services/reminders/homeworkReminders';

export function RemindersRow() {
  const { isOn, setEnabled } = useReminders();
  return (
    <SwitchRow
      icon="notifications-outline"
      label="Homework reminders"
      description={`At ${REMINDER_HOUR}:00 on the day before it is due`}
      isOn={isOn}
      onChange={(isEnabled) => setEnabled(isEnabled)}
    />
  );
}
