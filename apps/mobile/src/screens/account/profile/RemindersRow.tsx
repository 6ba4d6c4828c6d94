import { SwitchRow } from '@/components/common/SwitchRow';
import { useReminders } from '@/hooks/homework/useReminders';
import { REMINDER_HOUR } from '@/services/homework/reminders/homeworkReminders';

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
