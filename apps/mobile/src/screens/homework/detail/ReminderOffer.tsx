import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useReminders } from '@/hooks/homework/useReminders';

/** Leads to the system's permission prompt while the student is looking at homework to do. */
export function ReminderOffer() {
  const { shouldOffer, setEnabled } = useReminders();
  if (!shouldOffer) return null;
  return (
    <ListRow
      title="Turn on reminders"
      subtitle="The day before it is due"
      leading={<IconTile icon="notifications" tone="warning" />}
      trailingAction={
        <IconButton
          icon="close"
          label="No reminders"
          color="mutedText"
          onPress={() => setEnabled(false)}
        />
      }
      onPress={() => setEnabled(true)}
    />
  );
}
